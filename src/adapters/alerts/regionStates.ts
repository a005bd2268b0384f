// Both platforms send ENTER for a region that the device is already inside, whenever it is
// registered and at every process start. Stored state tells those events from real arrivals.
import { MINUTE_MS } from '../../domain/dates';
import { containsCoordinate } from '../../domain/geometry';
import type { Coordinate, LocationFix, PinnedPlace } from '../../domain/types';
import type { KeyValueStore } from '../../services/KeyValueStore';

const STORAGE_KEY = 'regions/states';

/** How long after registration the first event may only describe where the device already was. */
const INITIAL_EVENT_WINDOW_MS = 2 * MINUTE_MS;

export type Presence = 'inside' | 'outside' | 'unknown';

/** The coordinate is the place's pin. The coordinates of a fix are never stored. */
export interface RegionState extends Coordinate {
  placeId: string;
  radiusM: number;
  presence: Presence;
  registeredAtMs: number;
}

function getPresence(place: PinnedPlace, fix: LocationFix | null): Presence {
  if (!fix) return 'unknown';
  if (containsCoordinate(place, fix)) return 'inside';
  const widenedPlace = { ...place, radiusM: place.radiusM + (fix.accuracyM ?? 0) };
  return containsCoordinate(widenedPlace, fix) ? 'unknown' : 'outside';
}

export function createRegionState(
  place: PinnedPlace,
  fix: LocationFix | null,
  nowMs: number,
): RegionState {
  return {
    placeId: place.id,
    latitude: place.latitude,
    longitude: place.longitude,
    radiusM: place.radiusM,
    presence: getPresence(place, fix),
    registeredAtMs: nowMs,
  };
}

/** Finds nothing when `place` is new, moved or resized. */
export function findRegionState(
  states: readonly RegionState[],
  place: PinnedPlace,
): RegionState | undefined {
  return states.find(
    (state) =>
      state.placeId === place.id &&
      state.latitude === place.latitude &&
      state.longitude === place.longitude &&
      state.radiusM === place.radiusM,
  );
}

/** Whether an ENTER event at `nowMs` means that the device came from outside the region. */
export function wasOutside(state: RegionState, nowMs: number): boolean {
  if (state.presence === 'unknown') return nowMs - state.registeredAtMs > INITIAL_EVENT_WINDOW_MS;
  return state.presence === 'outside';
}

export async function readRegionStates(store: KeyValueStore): Promise<RegionState[]> {
  return JSON.parse((await store.getItem(STORAGE_KEY)) ?? '[]');
}

export function writeRegionStates(
  store: KeyValueStore,
  states: readonly RegionState[],
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(states));
}

export function removeRegionStates(store: KeyValueStore): Promise<void> {
  return store.multiRemove([STORAGE_KEY]);
}
