import type { UnknownAction } from '@reduxjs/toolkit';
import { isPinned } from '../../domain/geometry';
import { upsertPlace } from '../../domain/places';
import { applyTaskChanges } from '../../domain/tasks';
import type { Place } from '../../domain/types';
import { selectAnywherePlace, selectPlaces } from '../selectors/placeSelectors';
import { selectAllTasks } from '../selectors/taskSelectors';
import { detectedPlaceCleared, overrideCleared } from '../slices/contextStateSlice';
import { placesReplaced } from '../slices/placesSlice';
import { tasksSaved } from '../slices/tasksSlice';
import type { AppThunk } from '../types';
import { syncRegions } from './alertThunks';

export function savePlace(place: Place): AppThunk {
  return async (dispatch, _getState, { commitChange }) => {
    await commitChange((state) => {
      const actions: UnknownAction[] = [placesReplaced(upsertPlace(selectPlaces(state), place))];
      const wasDetected = state.contextState.lastAutoPlaceId === place.id;
      if (wasDetected && !isPinned(place)) actions.push(detectedPlaceCleared());
      return actions;
    });
    void dispatch(syncRegions());
  };
}

/** Moves the place's open and done tasks to Anywhere in the same write. */
export function deletePlace(placeId: string): AppThunk {
  return async (dispatch, _getState, { services, commitChange }) => {
    await commitChange((state) => {
      const anywherePlaceId = selectAnywherePlace(state).id;
      if (placeId === anywherePlaceId)
        throw new Error(`Place ${placeId} is Anywhere and cannot be deleted`);
      const nowMs = services.clock.getNowMs();
      const movedTasks = selectAllTasks(state)
        .filter((task) => task.placeId === placeId)
        .map((task) => applyTaskChanges(task, { placeId: anywherePlaceId }, nowMs));
      const actions: UnknownAction[] = [
        tasksSaved(movedTasks),
        placesReplaced(selectPlaces(state).filter((place) => place.id !== placeId)),
      ];
      if (state.contextState.manualPlaceId === placeId) actions.push(overrideCleared());
      if (state.contextState.lastAutoPlaceId === placeId) actions.push(detectedPlaceCleared());
      return actions;
    });
    void dispatch(syncRegions());
  };
}

/** Swaps the place with its neighbor: the previous one for -1, the next one for 1. */
export function movePlace(placeId: string, direction: -1 | 1): AppThunk {
  return (_dispatch, _getState, { commitChange }) =>
    commitChange((state) => {
      const places = [...selectPlaces(state)];
      const index = places.findIndex((place) => place.id === placeId);
      const movedPlaces = places.splice(index, 1);
      places.splice(Math.max(index + direction, 0), 0, ...movedPlaces);
      return [placesReplaced(places)];
    });
}
