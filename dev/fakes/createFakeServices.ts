import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { NativeViews } from '../../src/services/NativeViews';
import type { Services } from '../../src/services/Services';
import { FakeAlertGateway } from './FakeAlertGateway';
import { FakeAppHost } from './FakeAppHost';
import { FakeCalendarSource } from './FakeCalendarSource';
import { FakeClock } from './FakeClock';
import type { FakeDevice } from './FakeDevice';
import { FakeFileGateway } from './FakeFileGateway';
import { FakeLocationSource } from './FakeLocationSource';
import { FakePermissionGateway } from './FakePermissionGateway';
import { withStorageFaults } from './withStorageFaults';

export interface FakeServices extends Services {
  alertGateway: FakeAlertGateway;
  appHost: FakeAppHost;
  fileGateway: FakeFileGateway;
}

const EMPTY_VIEWS: NativeViews = { TimePicker: () => null, PinMap: null };

/** Imports no React Native, so that store tests and benchmarks can run on it in plain Node. */
export function createFakeServices(
  device: FakeDevice,
  keyValueStore: KeyValueStore,
  reloadApp: () => Promise<void> = async () => undefined,
): FakeServices {
  return {
    alertGateway: new FakeAlertGateway(device),
    appHost: new FakeAppHost(device, reloadApp),
    calendarSource: new FakeCalendarSource(device),
    clock: new FakeClock(device),
    fileGateway: new FakeFileGateway(),
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
    keyValueStore: withStorageFaults(keyValueStore, () => device.state.storageFault),
    localeSource: {
      getLocalePreferences: () => device.state.locale,
      getTimeZone: () => device.state.timeZone,
    },
    locationSource: new FakeLocationSource(device),
    permissionGateway: new FakePermissionGateway(device),
    reachability: {
      watchReachability(listener) {
        listener(device.state.isOnline);
        return device.watchField('isOnline', listener);
      },
    },
    views: EMPTY_VIEWS,
  };
}
