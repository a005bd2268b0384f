import type {
  CalendarEvent,
  DeviceCalendar,
  LocalePreferences,
  LocationFix,
  Reminder,
} from '../../src/domain/types';
import type { ArrivalAlert } from '../../src/services/AlertGateway';
import type { PermissionName, PermissionStatus } from '../../src/services/PermissionGateway';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export type FaultyService = 'location' | 'calendar' | 'alerts' | 'map';
export type ServiceFault = 'error' | 'timeout' | null;
export type StorageFault = 'read' | 'write' | null;

export interface FakeDeviceState {
  location: LocationFix | null;
  isLocationApproximate: boolean;
  isOnline: boolean;
  isInForeground: boolean;
  clockOffsetMs: number;
  locale: LocalePreferences;
  timeZone: string;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** The answer to the next prompt for each permission. */
  permissionResponses: Partial<Record<PermissionName, PermissionStatus>>;
  calendars: DeviceCalendar[];
  events: CalendarEvent[];
  reminders: Reminder[];
  supportsReminders: boolean;
  serviceFaults: Partial<Record<FaultyService, ServiceFault>>;
  storageFault: StorageFault;

  // What the app has asked of the device.
  requestedPermissions: PermissionName[];
  systemSettingsOpenCount: number;
  monitoredPlaceIds: string[];
  postedNotifications: ArrivalAlert[];
}

export const DEFAULT_DEVICE_STATE: FakeDeviceState = {
  location: { latitude: 52.52, longitude: 13.405, accuracyM: 20 },
  isLocationApproximate: false,
  isOnline: true,
  isInForeground: true,
  clockOffsetMs: 0,
  locale: { uses24HourClock: true, firstWeekday: 1 },
  timeZone: 'Europe/Berlin',
  permissions: {},
  permissionResponses: {},
  calendars: [{ id: 'personal', title: 'Personal', color: '#7C5CD6' }],
  events: [],
  reminders: [],
  supportsReminders: true,
  serviceFaults: {},
  storageFault: null,
  requestedPermissions: [],
  systemSettingsOpenCount: 0,
  monitoredPlaceIds: [],
  postedNotifications: [],
};

/** The observable state behind all fakes. It outlives restarts of the app, as a phone does. */
export class FakeDevice {
  private readonly listeners = new Set<() => void>();

  constructor(public state: FakeDeviceState = DEFAULT_DEVICE_STATE) {}

  update(changes: Partial<FakeDeviceState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.listeners]) listener();
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Calls `listener` whenever `field` changes. */
  watchField<Field extends keyof FakeDeviceState>(
    field: Field,
    listener: (value: FakeDeviceState[Field]) => void,
  ): Unsubscribe {
    let previousValue = this.state[field];
    return this.subscribe(() => {
      if (this.state[field] === previousValue) return;
      previousValue = this.state[field];
      listener(previousValue);
    });
  }

  /** Rejects under an `error` fault of `service`, and never settles under a `timeout` fault. */
  async applyFault(service: FaultyService): Promise<void> {
    const fault = this.state.serviceFaults[service];
    if (fault === 'error') throw new Error(`Simulated ${service} fault`);
    if (fault === 'timeout') await new Promise(() => undefined);
  }
}
