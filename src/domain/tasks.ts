import { isAllDay, toInstant } from './dates';
import type { Task } from './types';

/** The fields that a change may set. The all-day flags and `updatedAt` follow from them. */
export type TaskChanges = Partial<
  Omit<Task, 'id' | 'startAllDay' | 'dueAllDay' | 'createdAt' | 'updatedAt'>
>;

export function createTask(
  id: string,
  fields: TaskChanges & Pick<Task, 'title' | 'placeId'>,
  nowMs: number,
): Task {
  const blankTask: Task = {
    id,
    title: fields.title,
    notes: '',
    status: 'open',
    startAt: null,
    startAllDay: false,
    dueAt: null,
    dueAllDay: false,
    placeId: fields.placeId,
    scheduledStart: null,
    scheduledMinutes: null,
    completedAt: null,
    sourceReminderId: null,
    createdAt: toInstant(nowMs),
    updatedAt: toInstant(nowMs),
  };
  return applyTaskChanges(blankTask, fields, nowMs);
}

export function applyTaskChanges(task: Task, changes: TaskChanges, nowMs: number): Task {
  const changedTask = { ...task, ...changes };
  return {
    ...changedTask,
    startAllDay: changedTask.startAt !== null && isAllDay(changedTask.startAt),
    dueAllDay: changedTask.dueAt !== null && isAllDay(changedTask.dueAt),
    updatedAt: toInstant(nowMs),
  };
}

/** The changes that restore the fields of `task` that `changes` would overwrite. */
export function invertTaskChanges(task: Task, changes: TaskChanges): TaskChanges {
  return Object.fromEntries(Object.entries(task).filter(([field]) => field in changes));
}
