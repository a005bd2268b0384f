import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services/Services';
import { createArrivalNotifications } from './alerts/arrivalNotifications';
import { createRegionMonitor } from './alerts/createRegionMonitor';
import { expoCalendarSource } from './calendar/expoCalendarSource';
import { expoAppHost } from './expoAppHost';
import { expoFileGateway } from './expoFileGateway';
import { expoHaptics } from './expoHaptics';
import { expoLocaleSource } from './expoLocaleSource';
import { expoLocationSource } from './expoLocationSource';
import { expoPermissionGateway } from './expoPermissionGateway';
import { expoReachability } from './expoReachability';
import { systemClock } from './systemClock';
import { getNativeViews } from './views/getNativeViews';

/**
 * Call this once, at module scope of the entry. It defines the geofencing task, which a background
 * launch needs although it may render nothing.
 */
export function createExpoServices(): Services {
  return {
    alertGateway: {
      ...createRegionMonitor(AsyncStorage, systemClock),
      ...createArrivalNotifications(),
    },
    appHost: expoAppHost,
    calendarSource: expoCalendarSource,
    clock: systemClock,
    fileGateway: expoFileGateway,
    haptics: expoHaptics,
    keyValueStore: AsyncStorage,
    localeSource: expoLocaleSource,
    locationSource: expoLocationSource,
    permissionGateway: expoPermissionGateway,
    reachability: expoReachability,
    views: getNativeViews(),
  };
}
