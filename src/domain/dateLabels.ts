import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { getDayKey, getStartMs, isAllDay, MINUTE_MS } from './dates';
import { capitalize, formatCount } from './text';
import type { DateValue, DayKey, Instant } from './types';

/** What a date label depends on besides the date. */
export interface LabelContext {
  today: DayKey;
  uses24HourClock: boolean;
}

const MAX_WEEKDAY_LABEL_OFFSET = 6;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "today", "tomorrow", "yesterday", "Thu", "25 Mar" or "25 Mar 2028". */
export function formatDay(day: DayKey, today: DayKey): string {
  const dayMs = getStartMs(day);
  const todayMs = getStartMs(today);
  const dayOffset = differenceInCalendarDays(dayMs, todayMs);
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset > 0 && dayOffset <= MAX_WEEKDAY_LABEL_OFFSET) return format(dayMs, 'EEE');
  return format(dayMs, isSameYear(dayMs, todayMs) ? 'd MMM' : 'd MMM yyyy');
}

/** "Thursday 11 March". */
export function formatFullDay(day: DayKey): string {
  return format(getStartMs(day), 'EEEE d MMMM');
}

export function formatTime(time: Instant | number, uses24HourClock: boolean): string {
  return format(new Date(time), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** The day label, followed by the time unless `value` is all-day. */
export function formatDateValue(value: DateValue, context: LabelContext): string {
  const dayLabel = formatDay(getDayKey(value), context.today);
  return isAllDay(value) ? dayLabel : `${dayLabel} ${formatTime(value, context.uses24HourClock)}`;
}

/** "14:00–15:30". */
export function formatTimeRange(startMs: number, endMs: number, uses24HourClock: boolean): string {
  return `${formatTime(startMs, uses24HourClock)}–${formatTime(endMs, uses24HourClock)}`;
}

/** "45 min", "2 h" or "3 h 20 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "2 min ago", "3 h ago" or "2 days ago". */
export function formatAge(instant: Instant, nowMs: number): string {
  const minutes = Math.floor((nowMs - Date.parse(instant)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}

/** A day as a section heading: "Tomorrow" with "12 March", or "Saturday" with "13 March". */
export function formatDayHeading(day: DayKey, today: DayKey): { title: string; detail: string } {
  const dayMs = getStartMs(day);
  const isAdjacent = Math.abs(differenceInCalendarDays(dayMs, getStartMs(today))) <= 1;
  return {
    title: isAdjacent ? capitalize(formatDay(day, today)) : format(dayMs, 'EEEE'),
    detail: format(dayMs, 'd MMMM'),
  };
}
