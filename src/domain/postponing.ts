import { nextDay } from 'date-fns/nextDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import {
  addCalendarDays,
  createDateValue,
  getDayKey,
  getDueMs,
  getStartMs,
  isDueBeforeStart,
  MINUTE_MS,
  moveToDay,
  toDayKey,
  toInstant,
} from './dates';
import type { DateValue, DayKey, Task } from './types';

const MORNING = { hours: 9, minutes: 0 };
const EVENING = { hours: 18, minutes: 0 };
const MONDAY = 1;

export interface LaterOption {
  id: 'hour' | 'evening' | 'morning';
  startAt: DateValue;
}

export interface DayShortcut {
  id: 'today' | 'tomorrow' | 'nextWeek';
  day: DayKey;
}

/** The suggested starts that are later than the task's current start and not after its due. */
export function getLaterOptions(task: Task, nowMs: number): LaterOption[] {
  const today = toDayKey(nowMs);
  const earliestMs = Math.max(nowMs, task.startAt === null ? nowMs : getStartMs(task.startAt));
  const options: LaterOption[] = [
    { id: 'hour', startAt: toInstant(startOfMinute(nowMs + 60 * MINUTE_MS)) },
    { id: 'evening', startAt: createDateValue(today, EVENING) },
    { id: 'morning', startAt: createDateValue(addCalendarDays(today, 1), MORNING) },
  ];
  return options.filter(
    ({ startAt }) => getStartMs(startAt) > earliestMs && !isDueBeforeStart(startAt, task.dueAt),
  );
}

export function getDayShortcuts(today: DayKey): DayShortcut[] {
  const tomorrow = addCalendarDays(today, 1);
  return [
    { id: 'today', day: today },
    { id: 'tomorrow', day: tomorrow },
    // Counted from tomorrow, so that on a Sunday the two shortcuts differ.
    { id: 'nextWeek', day: toDayKey(nextDay(getStartMs(tomorrow), MONDAY)) },
  ];
}

/**
 * The due of `task` moved to `day`, or to the start's day when that is later. It keeps its time,
 * unless that time has passed or precedes the start; then it is all-day.
 */
export function getRescheduledDue(task: Task, day: DayKey, nowMs: number): DateValue {
  const startDay = task.startAt === null ? day : getDayKey(task.startAt);
  const dueDay = startDay > day ? startDay : day;
  const dueAt = task.dueAt === null ? dueDay : moveToDay(task.dueAt, dueDay);
  return getDueMs(dueAt) < nowMs || isDueBeforeStart(task.startAt, dueAt) ? dueDay : dueAt;
}
