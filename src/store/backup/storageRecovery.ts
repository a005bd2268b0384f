import type { Backup } from '../../domain/backup/backupFormat';
import { toDayKey } from '../../domain/dates';
import { UserError } from '../../domain/UserError';
import type { Services } from '../../services/Services';
import { listDataKeys } from '../persistence/readCommit';
import { activateCommit, writeCommit } from '../persistence/writeCommit';
import { shareFile } from './shareFile';
import { writeBackup } from './writeBackup';

// These functions work on the rows directly, because unreadable data leaves the app with no store.

/** Shares every row as it is stored. A row that cannot be read is null. */
export async function shareStoredRows({
  keyValueStore,
  fileGateway,
  clock,
}: Services): Promise<void> {
  const keys = await listDataKeys(keyValueStore).catch(() => {
    throw new UserError("Couldn't read any stored data. Close the app fully and open it again.");
  });
  const rows: Record<string, string | null> = {};
  // One read per row, because one unreadable row fails a whole `multiGet`.
  for (const key of keys) rows[key] = await keyValueStore.getItem(key).catch(() => null);
  const fileName = `hereabouts-stored-data-${toDayKey(clock.getNowMs())}.json`;
  await shareFile(fileGateway, fileName, JSON.stringify(rows, null, 2));
}

export function replaceStoredRows(backup: Backup, services: Services): Promise<void> {
  return writeBackup(backup, services, (state) => writeCommit(services.keyValueStore, state, null));
}

export async function eraseStoredRows({
  keyValueStore,
  alertGateway,
  fileGateway,
}: Services): Promise<void> {
  await activateCommit(keyValueStore, null);
  // The next launch clears the regions, because it finds alerts switched off.
  await Promise.allSettled([alertGateway.clearNotifications(), fileGateway.clearTemporaryFiles()]);
}
