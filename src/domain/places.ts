import { DEFAULT_RADIUS_M } from './limits';
import { formatCount, formatNumber } from './text';
import type { Place, Task } from './types';

export function createPlace(fields: Pick<Place, 'id' | 'name'> & Partial<Place>): Place {
  return {
    kind: 'physical',
    icon: 'pin',
    latitude: null,
    longitude: null,
    radiusM: DEFAULT_RADIUS_M,
    arrivalAlert: false,
    sortOrder: 0,
    ...fields,
  };
}

export function findPlaceById(places: readonly Place[], placeId: string | null): Place | null {
  return places.find((place) => place.id === placeId) ?? null;
}

export function getAnywherePlace(places: readonly Place[]): Place {
  const anywherePlace = places.find((place) => place.kind === 'anywhere');
  if (!anywherePlace) throw new Error('places holds no place of kind "anywhere"');
  return anywherePlace;
}

/** Two names are the same place when their keys are equal. */
export function toPlaceNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Replaces the place with the same id. A new place goes after the last physical one. */
export function upsertPlace(places: readonly Place[], place: Place): Place[] {
  if (findPlaceById(places, place.id)) {
    return places.map((other) => (other.id === place.id ? place : other));
  }
  const index = places.findLastIndex((other) => other.kind === 'physical') + 1;
  return [...places.slice(0, index), place, ...places.slice(index)];
}

/** What deleting a place does to `tasks`, which are all of its open and done tasks. */
export function formatDeletionEffect(tasks: readonly Task[]): string {
  if (tasks.length === 0) return 'It has no tasks.';
  const doneCount = tasks.filter((task) => task.status === 'done').length;
  const doneNote = doneCount > 0 ? ` (${formatNumber(doneCount)} done)` : '';
  return `${formatCount(tasks.length, 'task')}${doneNote} will move to Anywhere. Open tasks with no date will land in Inbox.`;
}
