import type { Task } from '../domain/types';

/** Part of the stored format: changing the count or the hash needs a migration. */
export const SHARD_COUNT = 64;

/**
 * All tasks, split by a hash of their id. A change replaces only the shards that it touches, so
 * storage and selectors skip the others by comparing references.
 */
export type TaskShards = Task[][];

function getShardIndex(taskId: string): number {
  let hash = 0;
  for (let index = 0; index < taskId.length; index += 1) {
    hash = (hash * 31 + taskId.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

export function splitIntoShards(tasks: readonly Task[]): TaskShards {
  const shards: TaskShards = Array.from({ length: SHARD_COUNT }, () => []);
  for (const task of tasks) shards[getShardIndex(task.id)]?.push(task);
  return shards;
}

export function findTask(shards: TaskShards, taskId: string): Task | null {
  return shards[getShardIndex(taskId)]?.find((task) => task.id === taskId) ?? null;
}

export function upsertTasks(shards: TaskShards, tasks: readonly Task[]): TaskShards {
  const incomingShards = splitIntoShards(tasks);
  return shards.map((shard, shardIndex) => {
    const incomingTasks = incomingShards[shardIndex] ?? [];
    if (incomingTasks.length === 0) return shard;
    const incomingIds = new Set(incomingTasks.map((task) => task.id));
    return shard.filter((task) => !incomingIds.has(task.id)).concat(incomingTasks);
  });
}

export function omitTasks(shards: TaskShards, taskIds: readonly string[]): TaskShards {
  const omittedIds = new Set(taskIds);
  const affectedIndexes = new Set(taskIds.map(getShardIndex));
  return shards.map((shard, shardIndex) =>
    affectedIndexes.has(shardIndex) ? shard.filter((task) => !omittedIds.has(task.id)) : shard,
  );
}
