import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Instant, LocalePreferences } from '../../domain/types';
import type { PermissionName } from '../../services/PermissionGateway';
import type { Permissions } from '../../services/readPermissions';
import { FEATURES, isBlockerResolved } from '../featureRequirements';

export type Feature = 'location' | 'alerts' | 'calendar' | 'reminders';

/** Why a feature was switched off: a missing permission, or a fault of the device. */
export type FeatureBlocker = PermissionName | 'approximateLocation' | 'regionRegistration';

/** What the app knows about the device at the moment. Never stored. */
export interface DeviceState {
  nowMs: number;
  isInForeground: boolean;
  /** Rises each time the app comes to the foreground. Effects depend on it to run on resume. */
  resumeCount: number;
  isOnline: boolean;
  isLocating: boolean;
  /** True from a failed read of the location until the next fix. */
  isFixMissing: boolean;
  /** The end of the last override that a missing fix caused, which tells it from a user's pick. */
  fallbackUntil: Instant | null;
  locale: LocalePreferences;
  timeZone: string | null;
  launchTimeZone: string | null;
  /** A permission is absent until it has been read. */
  permissions: Permissions;
  featureBlockers: Partial<Record<Feature, FeatureBlocker>>;
  /** The features that the device switched off while they were on, until the user has seen why. */
  lostFeatures: Feature[];
}

const initialState: DeviceState = {
  nowMs: 0,
  isInForeground: false,
  resumeCount: 0,
  isOnline: true,
  isLocating: false,
  isFixMissing: false,
  fallbackUntil: null,
  locale: { uses24HourClock: true, firstWeekday: 1 },
  timeZone: null,
  launchTimeZone: null,
  permissions: {},
  featureBlockers: {},
  lostFeatures: [],
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
    foregroundRead(state, { payload: isInForeground }: PayloadAction<boolean>) {
      if (isInForeground && !state.isInForeground) state.resumeCount += 1;
      state.isInForeground = isInForeground;
    },
    permissionsRead(state, action: PayloadAction<Permissions>) {
      Object.assign(state.permissions, action.payload);
      for (const feature of FEATURES) {
        const blocker = state.featureBlockers[feature];
        if (blocker && isBlockerResolved(blocker, state.permissions)) {
          delete state.featureBlockers[feature];
        }
      }
    },
    featureBlocked(state, action: PayloadAction<{ feature: Feature; blocker: FeatureBlocker }>) {
      state.featureBlockers[action.payload.feature] = action.payload.blocker;
    },
    featureLost(state, action: PayloadAction<{ feature: Feature; blocker: FeatureBlocker }>) {
      state.featureBlockers[action.payload.feature] = action.payload.blocker;
      state.lostFeatures.push(action.payload.feature);
    },
    featureUnblocked(state, action: PayloadAction<Feature>) {
      delete state.featureBlockers[action.payload];
      state.lostFeatures = state.lostFeatures.filter((feature) => feature !== action.payload);
    },
  },
});

export const {
  deviceChanged,
  foregroundRead,
  permissionsRead,
  featureBlocked,
  featureLost,
  featureUnblocked,
} = deviceSlice.actions;
