import type { DeviceCalendar } from '../domain/types';
import { useCalendarQuery } from './useCalendarQuery';
import type { CalendarQuery } from './useCalendarQuery';

export function useDeviceCalendars(): CalendarQuery<DeviceCalendar> {
  return useCalendarQuery('calendars', (calendarSource) => calendarSource.listCalendars());
}
