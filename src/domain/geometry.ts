import { getDistance } from 'geolib';
import { MAX_FIX_ACCURACY_M } from './limits';
import type { Coordinate, LocationFix, PinnedPlace, Place } from './types';

export function isPinned(place: Place): place is PinnedPlace {
  return place.kind === 'physical' && place.latitude !== null && place.longitude !== null;
}

export function isUsableFix(fix: LocationFix): boolean {
  return fix.accuracyM === null || fix.accuracyM <= MAX_FIX_ACCURACY_M;
}

export function containsCoordinate(place: PinnedPlace, coordinate: Coordinate): boolean {
  return getDistance(place, coordinate) <= place.radiusM;
}

/** Among the places that contain `coordinate`, the nearest center wins, then `sortOrder`. */
export function findPlaceAt(places: readonly Place[], coordinate: Coordinate): Place | null {
  const candidates = places
    .filter(isPinned)
    .filter((place) => containsCoordinate(place, coordinate))
    .sort(
      (a, b) =>
        getDistance(a, coordinate) - getDistance(b, coordinate) || a.sortOrder - b.sortOrder,
    );
  return candidates[0] ?? null;
}
