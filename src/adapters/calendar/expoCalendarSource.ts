import { addDays } from 'date-fns/addDays';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { getDueMs, getStartMs } from '../../domain/dates';
import type { CalendarEvent, DeviceCalendar, Reminder } from '../../domain/types';
import type { CalendarSource, TimeRange } from '../../services/CalendarSource';
import { isCancelled, toCalendarEvent, toDeviceCalendar, toReminder } from './calendarRecords';

const SUPPORTS_REMINDERS = Platform.OS === 'ios';

function overlapsRange(event: CalendarEvent, range: TimeRange): boolean {
  const startMs = getStartMs(event.start);
  // The second comparison alone would drop an event with no duration at the start of the range.
  const reachesRange = startMs >= range.startMs || getDueMs(event.end) > range.startMs;
  return reachesRange && startMs < range.endMs;
}

async function listCalendars(): Promise<DeviceCalendar[]> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  // Android returns no events for a calendar that is hidden on the device.
  return calendars.filter((calendar) => calendar.isVisible !== false).map(toDeviceCalendar);
}

async function listEvents(
  calendarIds: readonly string[],
  range: TimeRange,
): Promise<CalendarEvent[]> {
  const calendars = (await listCalendars()).filter(({ id }) => calendarIds.includes(id));
  // Both platforms read an empty list as every calendar.
  if (calendars.length === 0) return [];

  // The padding includes Android's all-day events, which are matched by their UTC boundaries.
  const events = await Calendar.listEvents(
    calendars.map(({ id }) => id),
    addDays(range.startMs, -1),
    addDays(range.endMs, 1),
  );
  const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
  return events
    .flatMap((event) => {
      const calendar = calendarsById.get(event.calendarId);
      return calendar && !isCancelled(event) ? toCalendarEvent(event, calendar) : [];
    })
    .filter((event) => overlapsRange(event, range));
}

async function listOpenReminders(): Promise<Reminder[]> {
  if (!SUPPORTS_REMINDERS) return [];
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.REMINDER);
  // With no date limits, the query includes undated reminders.
  const reminderLists = await Promise.all(
    calendars.map((calendar) =>
      calendar.listReminders(null, null, Calendar.ReminderStatus.INCOMPLETE),
    ),
  );
  return reminderLists.flat().flatMap((reminder) => toReminder(reminder) ?? []);
}

export const expoCalendarSource: CalendarSource = {
  supportsReminders: SUPPORTS_REMINDERS,
  listCalendars,
  listEvents,
  listOpenReminders,
};
