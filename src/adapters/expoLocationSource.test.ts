import { BLOCKED, GRANTED, locationMock } from '../../test/mocks/expoModules';
import { MINUTE_MS } from '../domain/dates';
import { expoLocationSource } from './expoLocationSource';

const { device, moveDevice } = locationMock;
const { getCurrentFix, watchFixes } = expoLocationSource;

const CURRENT_COORDINATE = { latitude: 52.52, longitude: 13.405 };
const CACHED_COORDINATE = { latitude: 52.5, longitude: 13.3 };

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  locationMock.foregroundPermission.response = GRANTED;
  device.coordinate = CURRENT_COORDINATE;
  device.cachedFix = { ...CACHED_COORDINATE, accuracy: 30, ageMs: 5000 };
});

test('detection uses a recent cached fix', async () => {
  expect(await getCurrentFix('detection')).toEqual({ ...CACHED_COORDINATE, accuracyM: 30 });
});

test.each([
  ['old', { ageMs: 5 * MINUTE_MS }],
  ['imprecise', { accuracy: 400 }],
])('detection requests a new fix when the cached one is %s', async (_name, fields) => {
  Object.assign(device.cachedFix, fields);
  expect(await getCurrentFix('detection')).toMatchObject(CURRENT_COORDINATE);
});

test('detection shows no settings dialog', async () => {
  device.cachedFix = null;
  await getCurrentFix('detection');
  expect(locationMock.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('a pin gets a new fix at high accuracy', async () => {
  expect(await getCurrentFix('pin')).toMatchObject(CURRENT_COORDINATE);
  expect(locationMock.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: locationMock.Accuracy.High,
  });
});

test('getCurrentFix rejects when the device has no fix', async () => {
  device.coordinate = null;
  await expect(getCurrentFix('pin')).rejects.toThrow('unavailable');
});

test('a watch reports movement', async () => {
  const listener = jest.fn();
  watchFixes(listener);
  await moveDevice(CACHED_COORDINATE);
  expect(listener).toHaveBeenCalledWith({ ...CACHED_COORDINATE, accuracyM: 10 });
});

test('unsubscribing before the watch has started reports nothing and stops it', async () => {
  const listener = jest.fn();
  const unsubscribe = watchFixes(listener);
  unsubscribe();
  await moveDevice(CACHED_COORDINATE);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
  expect(device.watchers.size).toBe(0);
});

test('a watch without permission reports nothing', async () => {
  locationMock.foregroundPermission.response = BLOCKED;
  const listener = jest.fn();
  watchFixes(listener);
  await moveDevice(CACHED_COORDINATE);
  expect(listener).not.toHaveBeenCalled();
});
