import { createInitialData } from '../../domain/presets';
import type { Settings } from '../../domain/types';
import { toPersistedState } from '../persistedState';
import { persistedStateReplaced } from '../rootReducer';
import { deviceChanged } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** For settings that need no permission. Features go through `enableFeature`. */
export function changeSettings(
  changes: Partial<Pick<Settings, 'theme' | 'mapEnabled' | 'calendarIds'>>,
): AppThunk {
  return (_dispatch, _getState, { commitChange }) => commitChange(() => [settingsChanged(changes)]);
}

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { services: { alertGateway, fileGateway }, commitChange }) => {
    await commitChange(() => [persistedStateReplaced(toPersistedState(createInitialData()))]);
    dispatch(deviceChanged({ featureBlockers: {} }));
    // The data is gone at this point, so one failure here must not skip the other steps.
    await Promise.allSettled([
      alertGateway.clearRegions(),
      alertGateway.clearNotifications(),
      fileGateway.clearTemporaryFiles(),
    ]);
  };
}
