import type { Settings } from '../domain/types';
import type { PermissionName } from '../services/PermissionGateway';
import type { Permissions } from '../services/readPermissions';
import type { Feature, FeatureBlocker } from './slices/deviceSlice';

export const FEATURES: readonly Feature[] = ['location', 'alerts', 'calendar', 'reminders'];

export const FEATURE_SETTINGS = {
  location: 'locationEnabled',
  alerts: 'alertsEnabled',
  calendar: 'calendarEnabled',
  reminders: 'remindersEnabled',
} as const satisfies Record<Feature, keyof Settings>;

/** In request order: background location can only be requested after foreground location. */
export const FEATURE_PERMISSIONS: Record<Feature, readonly PermissionName[]> = {
  location: ['location'],
  alerts: ['notifications', 'location', 'backgroundLocation'],
  calendar: ['calendar'],
  reminders: ['reminders'],
};

/** The first requirement of `feature` that `permissions` does not meet, or null. */
export function findFeatureBlocker(
  feature: Feature,
  permissions: Permissions,
): FeatureBlocker | null {
  for (const name of FEATURE_PERMISSIONS[feature]) {
    const permission = permissions[name];
    if (permission?.status !== 'granted') return name;
    if (feature === 'alerts' && name === 'location' && permission.isApproximate) {
      return 'approximateLocation';
    }
  }
  return null;
}

/** Whether `permissions` now meets the requirement that `blocker` names. */
export function isBlockerResolved(blocker: FeatureBlocker, permissions: Permissions): boolean {
  if (blocker === 'regionRegistration') return false;
  if (blocker === 'approximateLocation') {
    return permissions.location?.status === 'granted' && !permissions.location.isApproximate;
  }
  return permissions[blocker]?.status === 'granted';
}
