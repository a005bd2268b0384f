import * as Location from 'expo-location';
import { MINUTE_MS } from '../domain/dates';
import { MIN_RADIUS_M } from '../domain/limits';
import type { LocationFix } from '../domain/types';
import type { LocationSource } from '../services/LocationSource';

const PIN_OPTIONS: Location.LocationOptions = { accuracy: Location.Accuracy.High };

const DETECTION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
};

const WATCH_OPTIONS: Location.LocationOptions = {
  ...DETECTION_OPTIONS,
  distanceInterval: 25,
  timeInterval: 10_000,
};

function toFix({ coords }: Location.LocationObject): LocationFix {
  return { latitude: coords.latitude, longitude: coords.longitude, accuracyM: coords.accuracy };
}

/** The system's last fix, if it is recent and precise. Unlike a new fix, it never hangs. */
export async function getCachedFix(): Promise<LocationFix | null> {
  const location = await Location.getLastKnownPositionAsync({
    maxAge: MINUTE_MS,
    requiredAccuracy: MIN_RADIUS_M,
  });
  return location && toFix(location);
}

export const expoLocationSource: LocationSource = {
  async getCurrentFix(purpose) {
    if (purpose === 'pin') return toFix(await Location.getCurrentPositionAsync(PIN_OPTIONS));
    const cachedFix = await getCachedFix();
    return cachedFix ?? toFix(await Location.getCurrentPositionAsync(DETECTION_OPTIONS));
  },

  watchFixes(listener) {
    let isSubscribed = true;
    const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
      if (isSubscribed) listener(toFix(location));
    })
      // To the caller, a watch that cannot start is the same as one that ended without notice.
      .catch(() => null);

    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
