import { getDistance } from 'geolib';
import { executeTasks, registeredTasks, waitForTasks } from './expoTaskManager';
import { createPermissionMock } from './permissionMock';

const types = jest.requireActual('expo-location/build/Location.types');
export const Accuracy = types.LocationAccuracy;
export const GeofencingEventType = types.LocationGeofencingEventType;
export const GeofencingRegionState = types.LocationGeofencingRegionState;

export const foregroundPermission = createPermissionMock();
export const backgroundPermission = createPermissionMock();
export const getForegroundPermissionsAsync = foregroundPermission.get;
export const requestForegroundPermissionsAsync = foregroundPermission.request;
export const getBackgroundPermissionsAsync = backgroundPermission.get;
export const requestBackgroundPermissionsAsync = backgroundPermission.request;

function createDevice() {
  return {
    /** Where the device is, or null while the system cannot tell. */
    coordinate: null,
    /** `{ latitude, longitude, accuracy, ageMs }`, or null. */
    cachedFix: null,
    areServicesEnabled: true,
    watchers: new Set(),
  };
}

export const device = createDevice();
beforeEach(() => {
  Object.assign(device, createDevice());
});

function getCurrentLocation() {
  return { coords: { ...device.coordinate, accuracy: 10 } };
}

export async function hasServicesEnabledAsync() {
  return device.areServicesEnabled;
}

export async function getLastKnownPositionAsync({
  maxAge = Infinity,
  requiredAccuracy = Infinity,
}) {
  foregroundPermission.assertGranted();
  const fix = device.cachedFix;
  return fix && fix.ageMs <= maxAge && fix.accuracy <= requiredAccuracy ? { coords: fix } : null;
}

export const getCurrentPositionAsync = jest.fn(async () => {
  foregroundPermission.assertGranted();
  if (!device.coordinate) throw new Error('Current location is unavailable');
  return getCurrentLocation();
});

export const watchPositionAsync = jest.fn(async (_options, callback) => {
  foregroundPermission.assertGranted();
  device.watchers.add(callback);
  return { remove: () => device.watchers.delete(callback) };
});

export function getMonitoredRegions() {
  return [...registeredTasks.values()].flatMap((options) => options.regions);
}

function isDeviceInside(region) {
  return device.coordinate !== null && getDistance(region, device.coordinate) <= region.radius;
}

function sendRegionEvent(region) {
  const isInside = isDeviceInside(region);
  if (!(isInside ? region.notifyOnEnter : region.notifyOnExit)) return;
  const eventType = isInside ? GeofencingEventType.Enter : GeofencingEventType.Exit;
  const state = isInside ? GeofencingRegionState.Inside : GeofencingRegionState.Outside;
  executeTasks({ data: { eventType, region: { ...region, state } } });
}

/** What both platforms do at registration and at every process start. */
export function sendInitialRegionEvents() {
  if (device.coordinate) getMonitoredRegions().forEach(sendRegionEvent);
}

export async function startGeofencingAsync(taskName, regions) {
  if (regions.length === 0) throw new Error('Regions array cannot be empty');
  backgroundPermission.assertGranted();
  registeredTasks.set(taskName, { regions });
  sendInitialRegionEvents();
}

/** Sends the events that the move causes, and resolves when the app has handled them. */
export async function moveDevice(coordinate) {
  const previousRegions = getMonitoredRegions().filter(isDeviceInside);
  device.coordinate = coordinate;
  device.watchers.forEach((watcher) => watcher(getCurrentLocation()));
  getMonitoredRegions()
    .filter((region) => isDeviceInside(region) !== previousRegions.includes(region))
    .forEach(sendRegionEvent);
  await waitForTasks();
}
