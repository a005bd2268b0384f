import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getStartMs } from './dates';
import { createDayRange } from './dayRange';
import { coversDay, overlapsDay } from './events';
import type { ParsedTask } from './taskRules';
import type { CalendarEvent, DayKey, Task } from './types';

/** `timeMs` is null for an all-day entry. */
export interface TaskEntry {
  task: Task;
  timeMs: number | null;
}

export interface EventEntry {
  event: CalendarEvent;
  timeMs: number | null;
}

export type AgendaEntry = TaskEntry | EventEntry;

/** The tasks of each day of `month`. A task appears once a day, by its block, due or start. */
export function groupTasksByDay(
  openTasks: readonly ParsedTask[],
  month: DayKey,
): Map<DayKey, TaskEntry[]> {
  const { days, findDay } = createDayRange(month, getDaysInMonth(getStartMs(month)));
  const entriesByDay = new Map(days.map((day) => [day, [] as TaskEntry[]]));

  for (const { task, startMs, dueMs, blockStartMs } of openTasks) {
    const blockDay = findDay(blockStartMs);
    const dueDay = findDay(dueMs);
    const startDay = findDay(startMs);
    if (blockDay) entriesByDay.get(blockDay)?.push({ task, timeMs: blockStartMs });
    if (dueDay && dueDay !== blockDay) {
      entriesByDay.get(dueDay)?.push({ task, timeMs: task.dueAllDay ? null : dueMs });
    }
    if (startDay && startDay !== blockDay && startDay !== dueDay) {
      entriesByDay.get(startDay)?.push({ task, timeMs: task.startAllDay ? null : startMs });
    }
  }
  return entriesByDay;
}

/** All-day entries first, then by time. At equal times events precede tasks. */
export function buildAgenda(
  day: DayKey,
  events: readonly CalendarEvent[],
  taskEntries: readonly TaskEntry[],
): AgendaEntry[] {
  const eventEntries = events
    .filter((event) => overlapsDay(event, day))
    .map((event) => ({
      event,
      timeMs: coversDay(event, day) ? null : Math.max(getStartMs(event.start), getStartMs(day)),
    }));
  return [...eventEntries, ...taskEntries].sort((a, b) => (a.timeMs ?? 0) - (b.timeMs ?? 0));
}
