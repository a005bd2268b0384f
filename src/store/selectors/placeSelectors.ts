import { resolveCurrentPlace } from '../../domain/currentPlace';
import { isPinned } from '../../domain/geometry';
import { findPlaceById, getAnywherePlace } from '../../domain/places';
import { countTasksAvailableAt } from '../../domain/taskRules';
import type { Place } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { createAppSelector } from './createAppSelector';
import { selectIsOnline, selectNowMs } from './deviceSelectors';
import { selectOpenTasks } from './taskSelectors';

/** The places, sorted by `sortOrder`. */
export const selectPlaces = createAppSelector([(state: RootState) => state.places], (places) =>
  [...places].sort((a, b) => a.sortOrder - b.sortOrder),
);

export const selectPinnedPlaces = createAppSelector([selectPlaces], (places) =>
  places.filter(isPinned),
);

export function selectAnywherePlace(state: RootState): Place {
  return getAnywherePlace(state.places);
}

/** The place with `placeId`, or Anywhere when it has been deleted. */
export function selectPlaceOrAnywhere(state: RootState, placeId: string): Place {
  return findPlaceById(state.places, placeId) ?? selectAnywherePlace(state);
}

export const selectCurrentPlace = createAppSelector(
  [
    (state: RootState) => state.contextState,
    selectPlaces,
    (state: RootState) => state.settings.locationEnabled,
    selectNowMs,
  ],
  resolveCurrentPlace,
);

/** True while the current override stands in for a missing fix. */
export function selectIsFallbackOverride(state: RootState): boolean {
  const { manualUntil } = selectCurrentPlace(state);
  return manualUntil !== null && manualUntil === state.device.fallbackUntil;
}

export const selectAvailableCountsByPlace = createAppSelector(
  [selectOpenTasks, selectPlaces, selectIsOnline, selectNowMs],
  (openTasks, places, isOnline, nowMs) =>
    places.map((place) => ({
      place,
      taskCount: countTasksAvailableAt(place, openTasks, places, isOnline, nowMs),
    })),
);

export const selectOpenCountsByPlaceId = createAppSelector([selectOpenTasks], (openTasks) => {
  const counts = new Map<string, number>();
  for (const { task } of openTasks) counts.set(task.placeId, (counts.get(task.placeId) ?? 0) + 1);
  return counts;
});
