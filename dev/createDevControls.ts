import type { Coordinate, LocationFix } from '../src/domain/types';
import type { ArrivalAlert } from '../src/services/AlertGateway';
import type { PermissionName, PermissionStatus } from '../src/services/PermissionGateway';
import { toPersistedState } from '../src/store/persistedState';
import { writeCommit } from '../src/store/persistence/writeCommit';
import type { AppLauncher } from './AppLauncher';
import { DEFAULT_DEVICE_STATE } from './fakes/FakeDevice';
import type { FaultyService, ServiceFault, StorageFault } from './fakes/FakeDevice';
import { buildScenario } from './scenarios/buildScenario';
import type { Scenario } from './scenarios/buildScenario';

export interface DevControls {
  loadScenario(scenario: Scenario): Promise<void>;
  /** Erases the data and the device state, as a fresh install finds them. */
  reinstallApp(): Promise<void>;
  restartApp(): Promise<void>;
  /** Sends the app to the background and back. */
  resumeApp(): Promise<void>;
  advanceClock(minutes: number): Promise<void>;
  setLocation(location: Coordinate & Partial<LocationFix>): Promise<void>;
  setNetworkReachability(isOnline: boolean): Promise<void>;
  /** Changes the permission as system settings do, so the app resumes afterwards. */
  setPermission(name: PermissionName, status: PermissionStatus): Promise<void>;
  setPermissionResponse(name: PermissionName, status: PermissionStatus): Promise<void>;
  simulateRegionEntry(placeId: string): Promise<void>;
  simulateNotificationTap(placeId: string): Promise<void>;
  simulateBackPress(): Promise<void>;
  setServiceFault(name: FaultyService, fault: ServiceFault): Promise<void>;
  setStorageFault(fault: StorageFault): Promise<void>;
  getPostedNotifications(): ArrivalAlert[];
  getMonitoredPlaceIds(): string[];
}

export function createDevControls(launcher: AppLauncher): DevControls {
  const { device, keyValueStore } = launcher;

  async function resumeApp(): Promise<void> {
    device.update({ isInForeground: false });
    device.update({ isInForeground: true });
  }

  return {
    async loadScenario(scenario) {
      const { data, deviceState } = buildScenario(scenario, Date.now());
      await launcher.stopApp();
      await writeCommit(keyValueStore, toPersistedState(data), null);
      device.update(deviceState);
      await launcher.startApp();
    },
    async reinstallApp() {
      await launcher.stopApp();
      await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
      device.update(DEFAULT_DEVICE_STATE);
      await launcher.startApp();
    },
    restartApp: () => launcher.restartApp(),
    resumeApp,
    async advanceClock(minutes) {
      device.update({ clockOffsetMs: device.state.clockOffsetMs + minutes * 60_000 });
    },
    setLocation: async (location) => device.update({ location: { accuracyM: 20, ...location } }),
    setNetworkReachability: async (isOnline) => device.update({ isOnline }),
    async setPermission(name, status) {
      device.update({ permissions: { ...device.state.permissions, [name]: status } });
      await resumeApp();
    },
    async setPermissionResponse(name, status) {
      device.update({
        permissionResponses: { ...device.state.permissionResponses, [name]: status },
      });
    },
    simulateRegionEntry: async (placeId) =>
      launcher.process?.services.alertGateway.simulateRegionEntry(placeId),
    simulateNotificationTap: async (placeId) =>
      launcher.process?.services.alertGateway.simulateNotificationTap(placeId),
    simulateBackPress: async () => launcher.process?.services.appHost.simulateBackPress(),
    async setServiceFault(name, fault) {
      device.update({ serviceFaults: { ...device.state.serviceFaults, [name]: fault } });
    },
    setStorageFault: async (storageFault) => device.update({ storageFault }),
    getPostedNotifications: () => device.state.postedNotifications,
    getMonitoredPlaceIds: () => device.state.monitoredPlaceIds,
  };
}
