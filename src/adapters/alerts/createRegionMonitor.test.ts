import {
  asyncStorageMock,
  BLOCKED,
  GRANTED,
  locationMock,
  taskManagerMock,
} from '../../../test/mocks/expoModules';
import { MINUTE_MS } from '../../domain/dates';
import { createRegionMonitor } from './createRegionMonitor';

const { device, moveDevice } = locationMock;
const { executeTasks, waitForTasks } = taskManagerMock;

const HOME = { id: 'home', latitude: 52.52, longitude: 13.405, radiusM: 150 };
const WORK = { id: 'work', latitude: 52.5, longitude: 13.3, radiusM: 200 };
const AT_HOME = { latitude: 52.52031, longitude: 13.40517 };
const AT_WORK = { latitude: 52.50012, longitude: 13.30024 };
const ELSEWHERE = { latitude: 52.41234, longitude: 13.11234 };

let nowMs;
let monitor;
let handleEntry;

function startProcess() {
  taskManagerMock.simulateProcessExit();
  monitor = createRegionMonitor(asyncStorageMock, { getNowMs: () => nowMs });
  handleEntry = jest.fn(async () => undefined);
  monitor.onRegionEntry(handleEntry);
}

async function registerRegions(places) {
  await monitor.registerRegions(places);
  await waitForTasks();
}

function getMonitoredIds() {
  return locationMock.getMonitoredRegions().map((region) => region.identifier);
}

beforeEach(() => {
  nowMs = Date.parse('2027-03-11T08:00:00Z');
  locationMock.foregroundPermission.response = GRANTED;
  locationMock.backgroundPermission.response = GRANTED;
  device.coordinate = ELSEWHERE;
  startProcess();
});

describe('registration', () => {
  test('a region has the pin and radius of its place', async () => {
    await registerRegions([WORK]);
    expect(locationMock.getMonitoredRegions()).toMatchObject([
      { identifier: 'work', latitude: 52.5, longitude: 13.3, radius: 200 },
    ]);
  });

  test('an empty list clears the regions', async () => {
    await registerRegions([HOME]);
    await registerRegions([]);
    expect(getMonitoredIds()).toEqual([]);
  });

  test('the last of two overlapping calls wins', async () => {
    await Promise.all([monitor.registerRegions([HOME]), monitor.clearRegions()]);
    expect(getMonitoredIds()).toEqual([]);
  });

  test('the 21st region is refused and the first 20 stay monitored', async () => {
    const places = Array.from({ length: 21 }, (_, index) => ({ ...HOME, id: `place-${index}` }));
    await registerRegions(places.slice(0, 20));
    await expect(monitor.registerRegions(places)).rejects.toThrow('the limit is 20');
    expect(getMonitoredIds()).toHaveLength(20);
  });

  test('registration rejects when location services are disabled', async () => {
    device.areServicesEnabled = false;
    await expect(monitor.registerRegions([HOME])).rejects.toThrow('services are disabled');
  });

  test('registration rejects with approximate location', async () => {
    locationMock.foregroundPermission.response = { ...GRANTED, ios: { accuracy: 'reduced' } };
    await expect(monitor.registerRegions([HOME])).rejects.toThrow('approximate');
  });

  test('clearing succeeds with nothing registered and no permission', async () => {
    locationMock.backgroundPermission.response = BLOCKED;
    await expect(monitor.clearRegions()).resolves.toBeUndefined();
  });

  test('clearing erases the stored states', async () => {
    await registerRegions([HOME]);
    await monitor.clearRegions();
    expect(await asyncStorageMock.getAllKeys()).toEqual([]);
  });

  test('the coordinates of a fix are not stored', async () => {
    device.cachedFix = { ...AT_HOME, accuracy: 10, ageMs: 0 };
    await registerRegions([HOME]);
    const storedText = await asyncStorageMock.getItem('regions/states');
    expect(storedText).not.toMatch(/52\.52031|13\.40517/);
  });
});

describe('a real arrival', () => {
  test('is reported once', async () => {
    await registerRegions([HOME, WORK]);
    await moveDevice(AT_WORK);
    expect(handleEntry.mock.calls).toEqual([['work']]);
  });

  test('is reported after leaving and returning', async () => {
    device.coordinate = AT_HOME;
    await registerRegions([HOME]);
    await moveDevice(ELSEWHERE);
    await moveDevice(AT_HOME);
    expect(handleEntry.mock.calls).toEqual([['home']]);
  });

  test('is reported once by the process that it launches', async () => {
    await registerRegions([WORK]);
    startProcess();
    const arrival = moveDevice(AT_WORK);
    locationMock.sendInitialRegionEvents();
    await Promise.all([arrival, waitForTasks()]);
    expect(handleEntry.mock.calls).toEqual([['work']]);
  });

  test('is reported within two minutes when a fix showed the device outside', async () => {
    device.coordinate = null;
    device.cachedFix = { ...ELSEWHERE, accuracy: 10, ageMs: 0 };
    await registerRegions([WORK]);
    await moveDevice(AT_WORK);
    expect(handleEntry.mock.calls).toEqual([['work']]);
  });

  test('is reported after two minutes when nothing showed where the device was', async () => {
    device.coordinate = null;
    await registerRegions([WORK]);
    nowMs += 3 * MINUTE_MS;
    await registerRegions([WORK]);
    await moveDevice(AT_WORK);
    expect(handleEntry.mock.calls).toEqual([['work']]);
  });
});

describe('nothing is reported', () => {
  test('when the app is relaunched at Home two hours after arriving', async () => {
    await registerRegions([HOME]);
    await moveDevice(AT_HOME);
    nowMs += 120 * MINUTE_MS;
    startProcess();
    locationMock.sendInitialRegionEvents();
    await registerRegions([HOME]);
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test('when the user pins the spot where they stand, with no cached fix', async () => {
    device.coordinate = AT_HOME;
    await registerRegions([HOME]);
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test('when the initial ENTER is late but a fix showed the device inside', async () => {
    device.coordinate = null;
    device.cachedFix = { ...AT_HOME, accuracy: 10, ageMs: 0 };
    await registerRegions([HOME]);
    nowMs += 6 * MINUTE_MS;
    await moveDevice(AT_HOME);
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test('when the fix was outside by less than its accuracy', async () => {
    device.coordinate = AT_HOME;
    device.cachedFix = { latitude: 52.5218, longitude: 13.405, accuracy: 90, ageMs: 0 };
    await registerRegions([HOME]);
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test.each([
    ['moved', ELSEWHERE],
    ['resized', { radiusM: 30_000 }],
  ])('when a region is %s to contain the device', async (_change, fields) => {
    await registerRegions([HOME]);
    await registerRegions([{ ...HOME, ...fields }]);
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test('when iOS loses the state of a region and finds the device inside again', async () => {
    device.coordinate = AT_HOME;
    await registerRegions([HOME]);
    const region = { identifier: 'home', state: locationMock.GeofencingRegionState.Unknown };
    executeTasks({ data: { eventType: locationMock.GeofencingEventType.Exit, region } });
    await registerRegions([HOME]);
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test('for an error event', async () => {
    await registerRegions([HOME]);
    executeTasks({ error: { message: 'Geofencing not available.' } });
    await waitForTasks();
    expect(handleEntry).not.toHaveBeenCalled();
  });

  test('for a region that is no longer registered', async () => {
    await registerRegions([HOME, WORK]);
    await registerRegions([HOME]);
    const region = { identifier: 'work' };
    executeTasks({ data: { eventType: locationMock.GeofencingEventType.Enter, region } });
    await waitForTasks();
    expect(handleEntry).not.toHaveBeenCalled();
  });
});

describe('entry handlers', () => {
  test('run one at a time and finish before the task does', async () => {
    const steps = [];
    handleEntry.mockImplementation(async (placeId) => {
      steps.push(`start ${placeId}`);
      await new Promise((resolve) => setTimeout(resolve, 10));
      steps.push(`end ${placeId}`);
    });
    await registerRegions([HOME, { ...HOME, id: 'gym' }]);
    await moveDevice(AT_HOME);
    expect(steps).toEqual(['start home', 'end home', 'start gym', 'end gym']);
  });

  test('do not block registration', async () => {
    handleEntry.mockImplementation(() => monitor.registerRegions([WORK]));
    await registerRegions([HOME]);
    await moveDevice(AT_HOME);
    expect(getMonitoredIds()).toEqual(['work']);
  });

  test('still run after one has rejected', async () => {
    handleEntry.mockRejectedValueOnce(new Error('Write failed'));
    await registerRegions([HOME, WORK]);
    await expect(moveDevice(AT_HOME)).rejects.toThrow('Write failed');
    await moveDevice(AT_WORK);
    expect(handleEntry).toHaveBeenLastCalledWith('work');
  });
});
