export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'calendar',
  'reminders',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  status: PermissionStatus;
  /** False when only system settings can grant it. */
  canAskAgain: boolean;
  /** True when `location` is granted with reduced accuracy, which geofencing cannot use. */
  isApproximate: boolean;
}

export interface PermissionGateway {
  /** Never prompts. */
  getPermission(name: PermissionName): Promise<Permission>;
  requestPermission(name: PermissionName): Promise<Permission>;
  openSystemSettings(): Promise<void>;
}
