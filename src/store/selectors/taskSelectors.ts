import { parseDoneTask, compareByCompletion } from '../../domain/doneTasks';
import { compareByDue, parseTask } from '../../domain/taskRules';
import type { Task } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { findTask } from '../taskShards';
import type { TaskShards } from '../taskShards';
import { createAppSelector } from './createAppSelector';
import { createShardSorter } from './createShardSorter';

const selectTaskShards = (state: RootState): TaskShards => state.tasks;

export const selectAllTasks = createAppSelector([selectTaskShards], (shards) => shards.flat());

/** The open tasks, sorted by `compareByDue`. */
export const selectOpenTasks = createAppSelector(
  [selectTaskShards],
  createShardSorter(
    (shard) => shard.filter((task) => task.status === 'open').map(parseTask),
    compareByDue,
  ),
);

/** The done tasks, sorted by `compareByCompletion`. */
export const selectDoneTasks = createAppSelector(
  [selectTaskShards],
  createShardSorter(
    (shard) => shard.filter((task) => task.status === 'done').map(parseDoneTask),
    compareByCompletion,
  ),
);

export function selectTaskById(state: RootState, taskId: string): Task | null {
  return findTask(state.tasks, taskId);
}

export function selectHasTasks(state: RootState): boolean {
  return state.tasks.some((shard) => shard.length > 0);
}
