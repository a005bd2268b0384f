// expo-calendar returns native objects whose fields are getters and can be null whatever their
// types say. These functions copy them into plain records.
import type { ExpoCalendar, ExpoCalendarEvent, ExpoCalendarReminder } from 'expo-calendar';
import { Platform } from 'react-native';
import { getStartMs, toDayKey, toInstant } from '../../domain/dates';
import type {
  CalendarEvent,
  DateValue,
  DayKey,
  DeviceCalendar,
  Reminder,
} from '../../domain/types';

// iOS formats a color outside sRGB with too many digits.
const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

const CANCELLED_STATUSES: readonly string[] = ['cancelled', 'canceled'];

export function toDeviceCalendar({ id, title, color }: ExpoCalendar): DeviceCalendar {
  return { id, title: title ?? '', color: color && HEX_COLOR_PATTERN.test(color) ? color : null };
}

/** iOS and Android spell the status differently. */
export function isCancelled(event: ExpoCalendarEvent): boolean {
  return CANCELLED_STATUSES.includes(event.status);
}

/** Android stores the boundaries of an all-day event in UTC, and iOS in local time. */
function toEventDayKey(timeMs: number): DayKey {
  return Platform.OS === 'android'
    ? toInstant(timeMs).slice(0, 'YYYY-MM-DD'.length)
    : toDayKey(timeMs);
}

export function toCalendarEvent(event: ExpoCalendarEvent, calendar: DeviceCalendar): CalendarEvent {
  const { allDay } = event;
  const startMs = new Date(event.startDate).getTime();
  const endMs = new Date(event.endDate).getTime();
  // An all-day event ends at the next midnight on Android, and at 23:59:59 on iOS.
  const lastMs = Math.max(startMs, endMs - 1);

  return {
    // The occurrences of a recurring event share `event.id`.
    id: `${event.id}@${startMs}`,
    calendarId: calendar.id,
    title: event.title?.trim() ?? '',
    start: allDay ? toEventDayKey(startMs) : toInstant(startMs),
    end: allDay ? toEventDayKey(lastMs) : toInstant(endMs),
    allDay,
    calendarColor: calendar.color,
    calendarTitle: calendar.title,
    location: event.location ?? '',
    notes: event.notes ?? '',
  };
}

/** A reminder's `allDay` is unreliable, so a due at local midnight counts as all-day. */
function toReminderDue(dueDate: Date): DateValue {
  const day = toDayKey(dueDate);
  return getStartMs(day) === dueDate.getTime() ? day : toInstant(dueDate);
}

/** Returns null for a reminder with no id, which an import could not deduplicate. */
export function toReminder({ id, title, notes, dueDate }: ExpoCalendarReminder): Reminder | null {
  if (!id) return null;
  const dueAt = dueDate ? toReminderDue(new Date(dueDate)) : null;
  return { id, title: title ?? '', notes: notes ?? '', dueAt };
}
