import type { UnknownAction } from '@reduxjs/toolkit';
import { readPermissions } from '../../services/readPermissions';
import {
  FEATURE_PERMISSIONS,
  FEATURE_SETTINGS,
  FEATURES,
  findFeatureBlocker,
} from '../featureRequirements';
import type { RootState } from '../rootReducer';
import { selectCurrentPlace, selectIsFallbackOverride } from '../selectors/placeSelectors';
import { overrideCleared, overrideSet } from '../slices/contextStateSlice';
import {
  featureBlocked,
  featureLost,
  featureUnblocked,
  permissionsRead,
} from '../slices/deviceSlice';
import type { Feature } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { syncRegions } from './alertThunks';
import { listCalendars } from './calendarThunks';
import { obtainPermission } from './permissionThunks';

function createEnableActions(state: RootState, feature: Feature): UnknownAction[] {
  const enableAction = settingsChanged({ [FEATURE_SETTINGS[feature]]: true });
  const startsLocation =
    feature === 'location' || (feature === 'alerts' && !state.settings.locationEnabled);
  return startsLocation
    ? [enableAction, settingsChanged({ locationEnabled: true }), overrideCleared()]
    : [enableAction];
}

function createDisableActions(state: RootState, feature: Feature): UnknownAction[] {
  if (feature !== 'location') return [settingsChanged({ [FEATURE_SETTINGS[feature]]: false })];
  const { place, manualUntil } = selectCurrentPlace(state);
  // A revoked permission can fail a fix first, and that fallback must not expire into Elsewhere.
  const until = selectIsFallbackOverride(state) ? null : manualUntil;
  return [
    settingsChanged({ locationEnabled: false, alertsEnabled: false }),
    overrideSet({ placeId: place?.id ?? null, until }),
  ];
}

/** Prompts for each missing permission, and resolves to whether `feature` has all that it needs. */
function obtainFeaturePermissions(feature: Feature): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const getBlocker = () => findFeatureBlocker(feature, getState().device.permissions);
    for (const name of FEATURE_PERMISSIONS[feature]) {
      const isGranted = await dispatch(obtainPermission(name));
      if (!isGranted || (name === 'location' && getBlocker() === 'approximateLocation')) break;
    }
    const blocker = getBlocker();
    dispatch(blocker ? featureBlocked({ feature, blocker }) : featureUnblocked(feature));
    return blocker === null;
  };
}

/**
 * Resolves to whether `feature` is now on; if not, `device.featureBlockers` holds the reason.
 * Location starts automatic mode, alerts need Location, and the overlay selects every calendar.
 */
export function enableFeature(feature: Feature): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { commitChange }) => {
    if (!(await dispatch(obtainFeaturePermissions(feature)))) return false;
    const calendars = feature === 'calendar' ? await dispatch(listCalendars()) : null;
    await commitChange((state) => [
      ...createEnableActions(state, feature),
      ...(calendars ? [settingsChanged({ calendarIds: calendars.map(({ id }) => id) })] : []),
    ]);
    if (feature === 'alerts') await dispatch(syncRegions());
    return getState().settings[FEATURE_SETTINGS[feature]];
  };
}

/** Switching Location off keeps the current place as a manual one and switches alerts off. */
export function disableFeature(feature: Feature): AppThunk {
  return async (dispatch, _getState, { commitChange }) => {
    await commitChange((state) => createDisableActions(state, feature));
    await dispatch(syncRegions());
  };
}

/** Reads the permissions, switches off each feature that lost one, and registers the regions. */
export function reconcileFeatures(): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(permissionsRead(await readPermissions(services.permissionGateway)));
    for (const feature of FEATURES) {
      const { settings, device } = getState();
      const blocker = findFeatureBlocker(feature, device.permissions);
      // A permission that could not be read has not been revoked.
      const isKnown = FEATURE_PERMISSIONS[feature].every((name) => device.permissions[name]);
      if (isKnown && blocker !== null && settings[FEATURE_SETTINGS[feature]]) {
        dispatch(featureLost({ feature, blocker }));
        await dispatch(disableFeature(feature));
      }
    }
    await dispatch(syncRegions());
  };
}
