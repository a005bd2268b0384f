import { useStore } from 'react-redux';
import { formatContents } from '../domain/backup/backupLabels';
import type { RestoreResult } from '../domain/backup/backupLabels';
import { FEATURE_SETTINGS, FEATURES } from '../store/featureRequirements';
import type { RootState } from '../store/rootReducer';
import { selectAllTasks } from '../store/selectors/taskSelectors';
import { restoreBackup } from '../store/thunks/backupThunks';
import { useAppDispatch } from './useAppStore';
import { useChooseBackup } from './useChooseBackup';
import { useToast } from './useToast';

/** Returns the restore flow, which resolves to null when the user cancels. */
export function useRestoreBackup(): () => Promise<RestoreResult | null> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const chooseBackup = useChooseBackup();
  const showToast = useToast();

  return async () => {
    const state = store.getState();
    const contents = formatContents({ tasks: selectAllTasks(state), places: state.places });
    const backup = await chooseBackup(
      state.settings.onboardingDone ? `your settings and the ${contents}` : null,
    );
    if (!backup) return null;
    // An Undo that is still on screen would edit the restored tasks.
    showToast(null);
    await dispatch(restoreBackup(backup));

    const { settings } = store.getState();
    const hasDisabledFeature = FEATURES.map((feature) => FEATURE_SETTINGS[feature]).some(
      (setting) => backup.data.settings[setting] && !settings[setting],
    );
    return { data: backup.data, hasDisabledFeature };
  };
}
