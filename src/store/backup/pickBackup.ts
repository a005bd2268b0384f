import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import type { Backup } from '../../domain/backup/backupFormat';
import { parseBackup } from '../../domain/backup/parseBackup';
import { RestoreError } from '../../domain/backup/RestoreError';
import type { FileGateway, PickedFile } from '../../services/FileGateway';

function throwUnreadableFile(): never {
  throw new RestoreError("Couldn't read this file. Save a copy on this phone and choose that.");
}

async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new RestoreError(
      `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Hereabouts backup.`,
    );
  }
  return parseBackup(await file.readText().catch(throwUnreadableFile));
}

/** Resolves to null when the user cancels, and rejects with a `RestoreError` for a refused file. */
export async function pickBackup(fileGateway: FileGateway): Promise<Backup | null> {
  const file = await fileGateway.pickFile().catch(throwUnreadableFile);
  if (!file) return null;
  // The picker leaves a copy in the cache, which may be large or hold every task.
  return readBackup(file).finally(() => fileGateway.clearTemporaryFiles().catch(() => undefined));
}
