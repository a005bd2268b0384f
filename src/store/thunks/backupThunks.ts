import { getBackupFileName, serializeBackup } from '../../domain/backup/backupFormat';
import type { Backup } from '../../domain/backup/backupFormat';
import { toInstant } from '../../domain/dates';
import { shareFile } from '../backup/shareFile';
import { writeBackup } from '../backup/writeBackup';
import { pickPersistedState } from '../persistedState';
import { persistedStateReplaced } from '../rootReducer';
import { selectAllTasks } from '../selectors/taskSelectors';
import { deviceChanged } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { syncRegions } from './alertThunks';

/** Opens the share sheet with a backup of all data, and resolves to that backup. */
export function saveBackup(): AppThunk<Promise<Backup>> {
  return async (_dispatch, getState, { services, commitChange }) => {
    const state = getState();
    const savedAt = toInstant(services.clock.getNowMs());
    const backup: Backup = {
      savedAt,
      data: {
        ...pickPersistedState(state),
        tasks: selectAllTasks(state),
        settings: { ...state.settings, lastBackupAt: savedAt },
      },
    };
    await shareFile(services.fileGateway, getBackupFileName(backup), serializeBackup(backup));
    // The file has been shared, so a failure to store its time must not report a failed backup.
    await commitChange(() => [settingsChanged({ lastBackupAt: savedAt })]).catch(() => undefined);
    return backup;
  };
}

/** Replaces all data with `backup` in one write. */
export function restoreBackup(backup: Backup): AppThunk {
  return async (dispatch, _getState, { services, commitChange }) => {
    await writeBackup(backup, services, (state) =>
      commitChange(() => [persistedStateReplaced(state)]),
    );
    dispatch(deviceChanged({ featureBlockers: {} }));
    await dispatch(syncRegions());
  };
}
