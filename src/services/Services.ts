import type { AlertGateway } from './AlertGateway';
import type { AppHost } from './AppHost';
import type { CalendarSource } from './CalendarSource';
import type { Clock } from './Clock';
import type { FileGateway } from './FileGateway';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { LocaleSource } from './LocaleSource';
import type { LocationSource } from './LocationSource';
import type { NativeViews } from './NativeViews';
import type { PermissionGateway } from './PermissionGateway';
import type { Reachability } from './Reachability';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  alertGateway: AlertGateway;
  appHost: AppHost;
  calendarSource: CalendarSource;
  clock: Clock;
  fileGateway: FileGateway;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  localeSource: LocaleSource;
  locationSource: LocationSource;
  permissionGateway: PermissionGateway;
  reachability: Reachability;
  views: NativeViews;
}
