import { addCalendarDays, getStartMs, toInstant } from './dates';
import { compareStrings } from './text';
import type { DayKey, Task } from './types';

export const DONE_VISIBLE_DAY_COUNT = 30;

/** A done task with its completion time parsed once, so that sorting compares numbers. */
export interface DoneTask {
  task: Task;
  completedMs: number;
}

export interface DoneSections {
  recent: Task[];
  older: Task[];
}

/** Separates the tasks done more than `DONE_VISIBLE_DAY_COUNT` days ago, keeping the order. */
export function buildDoneSections(doneTasks: readonly Task[], today: DayKey): DoneSections {
  const cutoff = toInstant(getStartMs(addCalendarDays(today, -DONE_VISIBLE_DAY_COUNT)));
  const isRecent = (task: Task) => getCompletionTime(task) >= cutoff;
  return { recent: doneTasks.filter(isRecent), older: doneTasks.filter((task) => !isRecent(task)) };
}

/** Most recently done first, then most recently created. */
export function compareByCompletion(a: DoneTask, b: DoneTask): number {
  return b.completedMs - a.completedMs || compareStrings(b.task.createdAt, a.task.createdAt);
}

export function parseDoneTask(task: Task): DoneTask {
  return { task, completedMs: Date.parse(getCompletionTime(task)) };
}

function getCompletionTime(task: Task): string {
  return task.completedAt ?? task.updatedAt;
}
