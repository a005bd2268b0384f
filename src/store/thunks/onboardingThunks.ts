import { createPresetPlaces, HOME_PLACE_ID } from '../../domain/presets';
import type { PresetId } from '../../domain/types';
import { overrideCleared, overrideSet } from '../slices/contextStateSlice';
import { permissionsRead } from '../slices/deviceSlice';
import { placesReplaced } from '../slices/placesSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** Stores both Onboarding choices in one write. Without location the context starts at Home. */
export function finishOnboarding(
  presetId: PresetId,
  requestsLocation: boolean,
): AppThunk<Promise<{ locationEnabled: boolean }>> {
  return async (dispatch, _getState, { services, commitChange }) => {
    const location = requestsLocation
      ? await services.permissionGateway.requestPermission('location')
      : null;
    if (location) dispatch(permissionsRead({ location }));
    const locationEnabled = location?.status === 'granted';
    await commitChange(() => [
      placesReplaced(createPresetPlaces(presetId)),
      settingsChanged({ onboardingDone: true, presetId, locationEnabled }),
      locationEnabled ? overrideCleared() : overrideSet({ placeId: HOME_PLACE_ID, until: null }),
    ]);
    return { locationEnabled };
  };
}
