import type { AppData } from '../domain/types';
import { splitIntoShards } from './taskShards';
import type { TaskShards } from './taskShards';

/** The slices that are written to storage. */
export type PersistedState = Omit<AppData, 'tasks'> & { tasks: TaskShards };

export const PERSISTED_KEYS = [
  'tasks',
  'places',
  'contextState',
  'settings',
  'alertLog',
] satisfies (keyof PersistedState)[];

export function pickPersistedState(state: PersistedState): PersistedState {
  const { tasks, places, contextState, settings, alertLog } = state;
  return { tasks, places, contextState, settings, alertLog };
}

export function toPersistedState(data: AppData): PersistedState {
  return { ...data, tasks: splitIntoShards(data.tasks) };
}
