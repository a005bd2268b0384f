import { addCalendarDays, toDayKey } from './dates';
import { createDayRange } from './dayRange';
import { isOverdue, needsPlanning } from './taskRules';
import type { ParsedTask } from './taskRules';
import type { DayKey, Task } from './types';

export type PlanSegment = 'inbox' | 'today' | 'upcoming' | 'overdue';

export const UPCOMING_DAY_COUNT = 14;

export interface PlanSections {
  inbox: Task[];
  today: Task[];
  /** The days that hold a task, each with its tasks in order of time. */
  upcoming: { day: DayKey; tasks: Task[] }[];
  overdue: Task[];
}

/** `openTasks` must be sorted by `compareByDue`. */
export function buildPlanSections(
  openTasks: readonly ParsedTask[],
  anywherePlaceId: string,
  nowMs: number,
): PlanSections {
  const todayRange = createDayRange(toDayKey(nowMs), 1);
  const upcomingRange = createDayRange(addCalendarDays(toDayKey(nowMs), 1), UPCOMING_DAY_COUNT);
  const entriesByDay = new Map(
    upcomingRange.days.map((day) => [day, [] as { task: Task; timeMs: number }[]]),
  );
  const inbox: Task[] = [];
  const today: Task[] = [];
  const overdue: Task[] = [];

  for (const parsedTask of openTasks) {
    const { task, startMs, dueMs } = parsedTask;
    if (needsPlanning(task, anywherePlaceId)) inbox.push(task);
    if (todayRange.findDay(startMs) ?? todayRange.findDay(dueMs)) today.push(task);
    if (isOverdue(parsedTask, nowMs)) overdue.push(task);

    const timeMs = Math.min(
      startMs !== null && upcomingRange.findDay(startMs) ? startMs : Infinity,
      dueMs !== null && upcomingRange.findDay(dueMs) ? dueMs : Infinity,
    );
    const day = upcomingRange.findDay(timeMs);
    if (day) entriesByDay.get(day)?.push({ task, timeMs });
  }

  const upcoming = [...entriesByDay]
    .filter(([, entries]) => entries.length > 0)
    .map(([day, entries]) => ({
      day,
      tasks: entries.sort((a, b) => a.timeMs - b.timeMs).map(({ task }) => task),
    }));
  return { inbox, today, upcoming, overdue };
}
