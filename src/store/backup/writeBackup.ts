import type { Backup } from '../../domain/backup/backupFormat';
import { RestoreError } from '../../domain/backup/RestoreError';
import type { Services } from '../../services/Services';
import { toPersistedState } from '../persistedState';
import type { PersistedState } from '../persistedState';
import { StorageFullError } from '../persistence/storageErrors';
import { adaptToDevice } from './adaptToDevice';

/** Stores `backup` through one call of `writeState`, then clears the alerts of the replaced data. */
export async function writeBackup(
  backup: Backup,
  services: Services,
  writeState: (state: PersistedState) => Promise<unknown>,
): Promise<void> {
  const data = await adaptToDevice(backup.data, services);
  await writeState(toPersistedState(data)).catch((error: unknown) => {
    throw error instanceof StorageFullError
      ? new RestoreError('This backup holds more than Hereabouts can store.')
      : error;
  });
  // The data is restored at this point, so a failure here must not report a failed restore.
  await services.alertGateway.clearNotifications().catch(() => undefined);
}
