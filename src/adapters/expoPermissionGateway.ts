import * as Calendar from 'expo-calendar';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Permission, PermissionGateway, PermissionName } from '../services/PermissionGateway';
import { createArrivalChannel } from './alerts/arrivalNotifications';
import { expoCalendarSource } from './calendar/expoCalendarSource';

interface PermissionMethods {
  get(): Promise<Permission>;
  request(): Promise<Permission>;
}

const UNSUPPORTED_PERMISSION: Permission = {
  status: 'denied',
  canAskAgain: false,
  isApproximate: false,
};

// Reads `status`, because Android sets `granted` even when notifications are switched off.
function toPermission({ status, canAskAgain }: Location.PermissionResponse): Permission {
  return { status, canAskAgain, isApproximate: false };
}

function toLocationPermission(response: Location.LocationPermissionResponse): Permission {
  const isReduced = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return { ...toPermission(response), isApproximate: response.granted && isReduced };
}

async function requestNotificationPermission(): Promise<Permission> {
  // Android shows no prompt until the app has a channel.
  await createArrivalChannel();
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return toPermission(response);
}

const PERMISSION_METHODS: Record<PermissionName, PermissionMethods> = {
  location: {
    get: () => Location.getForegroundPermissionsAsync().then(toLocationPermission),
    request: () => Location.requestForegroundPermissionsAsync().then(toLocationPermission),
  },
  backgroundLocation: {
    get: () => Location.getBackgroundPermissionsAsync().then(toPermission),
    request: () => Location.requestBackgroundPermissionsAsync().then(toPermission),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync().then(toPermission),
    request: requestNotificationPermission,
  },
  calendar: {
    get: () => Calendar.getCalendarPermissions().then(toPermission),
    request: () => Calendar.requestCalendarPermissions().then(toPermission),
  },
  reminders: {
    get: () => Calendar.getRemindersPermissions().then(toPermission),
    request: () => Calendar.requestRemindersPermissions().then(toPermission),
  },
};

function isSupported(name: PermissionName): boolean {
  return name !== 'reminders' || expoCalendarSource.supportsReminders;
}

export const expoPermissionGateway: PermissionGateway = {
  getPermission: async (name) =>
    isSupported(name) ? PERMISSION_METHODS[name].get() : UNSUPPORTED_PERMISSION,

  requestPermission: async (name) =>
    isSupported(name) ? PERMISSION_METHODS[name].request() : UNSUPPORTED_PERMISSION,

  openSystemSettings: () => Linking.openSettings(),
};
