import { getDueMs, getStartMs } from '../domain/dates';
import type { CalendarEvent, DayKey } from '../domain/types';
import { useAppSelector } from './useAppStore';
import { useCalendarQuery } from './useCalendarQuery';
import type { CalendarQuery } from './useCalendarQuery';

/** The events of the chosen calendars from `firstDay` through `lastDay`. They are never stored. */
export function useCalendarEvents(firstDay: DayKey, lastDay: DayKey): CalendarQuery<CalendarEvent> {
  const calendarIds = useAppSelector((state) => state.settings.calendarIds);
  const range = { startMs: getStartMs(firstDay), endMs: getDueMs(lastDay) + 1 };
  return useCalendarQuery(JSON.stringify([range, calendarIds]), (calendarSource) =>
    calendarSource.listEvents(calendarIds, range),
  );
}
