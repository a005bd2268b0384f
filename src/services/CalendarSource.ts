import type { CalendarEvent, DeviceCalendar, Reminder } from '../domain/types';

export interface TimeRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** Read-only access to the device's calendars and reminders. */
export interface CalendarSource {
  readonly supportsReminders: boolean;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** The events of `calendarIds` that overlap `range`, without cancelled ones. */
  listEvents(calendarIds: readonly string[], range: TimeRange): Promise<CalendarEvent[]>;
  listOpenReminders(): Promise<Reminder[]>;
}
