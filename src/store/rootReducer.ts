import { combineSlices, createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { PersistedState } from './persistedState';
import { alertLogSlice } from './slices/alertLogSlice';
import { contextStateSlice } from './slices/contextStateSlice';
import { deviceSlice } from './slices/deviceSlice';
import { placesSlice } from './slices/placesSlice';
import { settingsSlice } from './slices/settingsSlice';
import { tasksSlice } from './slices/tasksSlice';

const reduceSlices = combineSlices(
  tasksSlice,
  placesSlice,
  contextStateSlice,
  settingsSlice,
  alertLogSlice,
  deviceSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Replaces every persisted slice at once: a rollback, a restore or a reset. */
export const persistedStateReplaced = createAction<PersistedState>('persistedStateReplaced');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = reduceSlices(state, action);
  return persistedStateReplaced.match(action) ? { ...nextState, ...action.payload } : nextState;
}
