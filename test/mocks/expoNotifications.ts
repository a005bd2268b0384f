import { Platform } from 'react-native';
import { createPermissionMock } from './permissionMock';

export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);

function createDevice() {
  return {
    channels: new Map(),
    /** Notification requests: `{ identifier, content, trigger }`. */
    delivered: [],
    foregroundHandler: null,
    lastResponse: null,
    responseListeners: new Set(),
  };
}

export const device = createDevice();
beforeEach(() => {
  Object.assign(device, createDevice());
});

export const permission = createPermissionMock();
export const getPermissionsAsync = permission.get;

export function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || device.channels.size > 0;
  return canPrompt ? permission.request() : permission.get();
}

export async function setNotificationChannelAsync(channelId, channel) {
  if (Platform.OS === 'android') device.channels.set(channelId, channel);
}

export function setNotificationHandler(handler) {
  device.foregroundHandler = handler;
}

export async function scheduleNotificationAsync({ content, trigger }) {
  const identifier = crypto.randomUUID();
  device.delivered.push({ identifier, content, trigger });
  return identifier;
}

export const cancelAllScheduledNotificationsAsync = jest.fn(async () => undefined);

export async function dismissAllNotificationsAsync() {
  device.delivered = [];
}

export function addNotificationResponseReceivedListener(listener) {
  device.responseListeners.add(listener);
  return { remove: () => device.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return device.lastResponse;
}

export function clearLastNotificationResponse() {
  device.lastResponse = null;
}

export function tapNotification(request) {
  const response = { notification: { request } };
  device.lastResponse = response;
  device.responseListeners.forEach((listener) => listener(response));
}
