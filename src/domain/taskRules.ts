import { getDueMs, getNextMidnightMs, getStartMs } from './dates';
import { getAnywherePlace } from './places';
import { compareStrings } from './text';
import type { Place, Task, TaskBucket } from './types';

/** A task with its dates parsed once, so that filters and comparators compare numbers. */
export interface ParsedTask {
  task: Task;
  startMs: number | null;
  dueMs: number | null;
  blockStartMs: number | null;
}

/** The time and places against which tasks are classified. */
export interface TaskContext {
  nowMs: number;
  nextMidnightMs: number;
  anywherePlaceId: string;
  matchedPlaceIds: ReadonlySet<string>;
}

export function parseTask(task: Task): ParsedTask {
  return {
    task,
    startMs: task.startAt === null ? null : getStartMs(task.startAt),
    dueMs: task.dueAt === null ? null : getDueMs(task.dueAt),
    blockStartMs: task.scheduledStart === null ? null : Date.parse(task.scheduledStart),
  };
}

function isPlaceMatched(place: Place, currentPlaceId: string | null, isOnline: boolean): boolean {
  switch (place.kind) {
    case 'anywhere':
      return true;
    case 'online':
      return isOnline;
    case 'physical':
      return place.id === currentPlaceId;
  }
}

export function createTaskContext(
  places: readonly Place[],
  currentPlaceId: string | null,
  isOnline: boolean,
  nowMs: number,
): TaskContext {
  const matchedPlaces = places.filter((place) => isPlaceMatched(place, currentPlaceId, isOnline));
  return {
    nowMs,
    nextMidnightMs: getNextMidnightMs(nowMs),
    anywherePlaceId: getAnywherePlace(places).id,
    matchedPlaceIds: new Set(matchedPlaces.map((place) => place.id)),
  };
}

export function needsPlanning(
  task: Pick<Task, 'startAt' | 'dueAt' | 'placeId'>,
  anywherePlaceId: string,
): boolean {
  return task.startAt === null && task.dueAt === null && task.placeId === anywherePlaceId;
}

/** Whether a block begins after `timeMs` and on the same day, which ends at `midnightMs`. */
export function isBlockAhead(
  blockStartMs: number | null,
  timeMs: number,
  midnightMs: number,
): blockStartMs is number {
  return blockStartMs !== null && blockStartMs > timeMs && blockStartMs < midnightMs;
}

export function getTaskBucket(parsedTask: ParsedTask, context: TaskContext): TaskBucket {
  const { task, startMs, blockStartMs } = parsedTask;
  if (task.status === 'done') return 'done';
  if (needsPlanning(task, context.anywherePlaceId)) return 'planning';
  if (startMs !== null && startMs > context.nowMs) return 'waiting_time';
  if (!context.matchedPlaceIds.has(task.placeId)) return 'waiting_place';
  return isBlockAhead(blockStartMs, context.nowMs, context.nextMidnightMs)
    ? 'scheduled'
    : 'available';
}

export function isOverdue({ task, dueMs }: ParsedTask, nowMs: number): boolean {
  return task.status === 'open' && dueMs !== null && dueMs < nowMs;
}

/** Earlier times first, and null last. */
export function compareTimes(a: number | null, b: number | null): number {
  return (a ?? Number.MAX_SAFE_INTEGER) - (b ?? Number.MAX_SAFE_INTEGER);
}

/** By due with undated tasks last, then by creation time. */
export function compareByDue(a: ParsedTask, b: ParsedTask): number {
  return compareTimes(a.dueMs, b.dueMs) || compareStrings(a.task.createdAt, b.task.createdAt);
}

/** The number of tasks of `place` that would be available if the user were there. */
export function countTasksAvailableAt(
  place: Place,
  openTasks: readonly ParsedTask[],
  places: readonly Place[],
  isOnline: boolean,
  nowMs: number,
): number {
  const context = createTaskContext(places, place.id, isOnline, nowMs);
  return openTasks.filter(
    (parsedTask) =>
      parsedTask.task.placeId === place.id && getTaskBucket(parsedTask, context) === 'available',
  ).length;
}

/** The earliest time after `nowMs` at which a task starts, begins its block or becomes overdue. */
export function findNextTransitionMs(openTasks: readonly ParsedTask[], nowMs: number): number {
  let nextMs = Infinity;
  for (const { startMs, dueMs, blockStartMs } of openTasks) {
    if (startMs !== null && startMs > nowMs && startMs < nextMs) nextMs = startMs;
    if (dueMs !== null && dueMs >= nowMs && dueMs < nextMs) nextMs = dueMs + 1;
    if (blockStartMs !== null && blockStartMs > nowMs && blockStartMs < nextMs) {
      nextMs = blockStartMs;
    }
  }
  return nextMs;
}
