import { createInitialData } from '../../domain/initialData';
import type { Settings } from '../../domain/types';
import { withTimeout } from '../../services/withTimeout';
import { toPersistedState } from '../persistedState';
import { persistedStateReplaced } from '../rootReducer';
import { deviceChanged } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** For settings that need no permission. Features go through `enableFeature`. */
export function changeSettings(changes: Partial<Pick<Settings, 'theme' | 'mapEnabled'>>): AppThunk {
  return (_dispatch, _getState, { commitChange }) => commitChange(() => [settingsChanged(changes)]);
}

export function toggleCalendar(calendarId: string): AppThunk {
  return (_dispatch, _getState, { commitChange }) =>
    commitChange(({ settings: { calendarIds } }) => {
      const otherIds = calendarIds.filter((id) => id !== calendarId);
      const isShown = calendarIds.includes(calendarId);
      return [settingsChanged({ calendarIds: isShown ? otherIds : [...otherIds, calendarId] })];
    });
}

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { services: { alertGateway, fileGateway }, commitChange }) => {
    await commitChange(() => [persistedStateReplaced(toPersistedState(createInitialData()))]);
    dispatch(deviceChanged({ featureBlockers: {} }));
    // The data is gone at this point, so one failure here must not skip the other steps.
    await Promise.allSettled([
      withTimeout(alertGateway.clearRegions()),
      alertGateway.clearNotifications(),
      fileGateway.clearTemporaryFiles(),
    ]);
  };
}
