import type { ThemeColors } from '../../constants/theme';
import type { TaskEntry } from '../../domain/agenda';
import { overlapsDay } from '../../domain/events';
import { formatCount } from '../../domain/text';
import type { CalendarEvent, DayKey } from '../../domain/types';
import type { DayMarks } from '../dates/DayCell';

const MAX_EVENT_DOTS = 3;

export function getCalendarColor(color: string | null, colors: ThemeColors): string {
  return color ?? colors.outline;
}

/** One dot in each calendar color that a day has events in, and one in the accent for its tasks. */
export function buildDayMarks(
  tasksByDay: ReadonlyMap<DayKey, readonly TaskEntry[]>,
  events: readonly CalendarEvent[],
  colors: ThemeColors,
): Map<DayKey, DayMarks> {
  const marksByDay = new Map<DayKey, DayMarks>();
  for (const [day, tasks] of tasksByDay) {
    const dayEvents = events.filter((event) => overlapsDay(event, day));
    const eventColors = new Set(
      dayEvents.map((event) => getCalendarColor(event.calendarColor, colors)),
    );
    const dotColors = [...eventColors].slice(0, MAX_EVENT_DOTS);
    const counts = dayEvents.length > 0 ? [formatCount(dayEvents.length, 'event')] : [];
    if (tasks.length > 0) {
      dotColors.push(colors.accent);
      counts.push(formatCount(tasks.length, 'task'));
    }
    marksByDay.set(day, { dotColors, description: counts.join(', ') });
  }
  return marksByDay;
}
