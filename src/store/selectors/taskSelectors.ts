import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareByDue, parseTask } from '../../domain/taskRules';
import type { ParsedTask } from '../../domain/taskRules';
import type { Task } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { findTask } from '../taskShards';
import type { TaskShards } from '../taskShards';
import { createAppSelector } from './createAppSelector';

const selectTaskShards = (state: RootState): TaskShards => state.tasks;

// Cached per shard, so a change parses the dates of one shard and not those of every task.
const parseOpenTasks = weakMapMemoize((shard: Task[]): ParsedTask[] =>
  shard.filter((task) => task.status === 'open').map(parseTask),
);

export const selectAllTasks = createAppSelector([selectTaskShards], (shards) => shards.flat());

/** The open tasks, sorted by `compareByDue`. */
export const selectOpenTasks = createAppSelector([selectTaskShards], (shards) =>
  shards.flatMap((shard) => parseOpenTasks(shard)).sort(compareByDue),
);

export function selectTaskById(state: RootState, taskId: string): Task | null {
  return findTask(state.tasks, taskId);
}

export function selectHasTasks(state: RootState): boolean {
  return state.tasks.some((shard) => shard.length > 0);
}
