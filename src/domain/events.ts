import { formatDateValue, formatFullDay, formatTime, formatTimeRange } from './dateLabels';
import { getDayKey, getDueMs, getStartMs, toDayKey } from './dates';
import type { CalendarEvent, DayKey } from './types';

export function getEventTitle(event: CalendarEvent): string {
  return event.title.trim() || 'Untitled event';
}

/** The last millisecond of `event`. A timed end is exclusive, unless the event has no length. */
function getLastMs(event: CalendarEvent): number {
  return event.allDay
    ? getDueMs(event.end)
    : Math.max(getStartMs(event.end) - 1, getStartMs(event.start));
}

export function overlapsDay(event: CalendarEvent, day: DayKey): boolean {
  return getStartMs(event.start) <= getDueMs(day) && getLastMs(event) >= getStartMs(day);
}

export function coversDay(event: CalendarEvent, day: DayKey): boolean {
  return getStartMs(event.start) <= getStartMs(day) && getLastMs(event) >= getDueMs(day);
}

/** The part of `event` on `day`: "09:30–09:45", "From 22:00", "Until 06:00" or "All day". */
export function formatEventTime(
  event: CalendarEvent,
  day: DayKey,
  uses24HourClock: boolean,
): string {
  if (coversDay(event, day)) return 'All day';
  if (getDayKey(event.start) < day) return `Until ${formatTime(event.end, uses24HourClock)}`;
  if (getLastMs(event) > getDueMs(day)) return `From ${formatTime(event.start, uses24HourClock)}`;
  return formatTimeRange(getStartMs(event.start), getStartMs(event.end), uses24HourClock);
}

/** The whole span of `event`, as two lines. */
export function formatEventSpan(event: CalendarEvent, uses24HourClock: boolean): [string, string] {
  const firstDay = getDayKey(event.start);
  if (getLastMs(event) <= getDueMs(firstDay)) {
    return [formatFullDay(firstDay), formatEventTime(event, firstDay, uses24HourClock)];
  }
  const formatBoundary = (value: string) =>
    formatFullDay(getDayKey(value)) +
    (event.allDay ? '' : `, ${formatTime(value, uses24HourClock)}`);
  return [formatBoundary(event.start), `Until ${formatBoundary(event.end)}`];
}

/** The timed event of `today` that is under way, or else the next one. */
export function findNextEvent(
  events: readonly CalendarEvent[],
  today: DayKey,
  nowMs: number,
): CalendarEvent | null {
  const remainingEvents = events
    .filter((event) => overlapsDay(event, today) && !coversDay(event, today))
    .filter((event) => getLastMs(event) >= nowMs)
    .sort((a, b) => getStartMs(a.start) - getStartMs(b.start));
  return remainingEvents[0] ?? null;
}

/** "Free until 14:00 · Design review", or "Busy until 15:00 · Design review" once it has begun. */
export function formatNextEvent(
  event: CalendarEvent,
  nowMs: number,
  uses24HourClock: boolean,
): string {
  const title = getEventTitle(event);
  if (getStartMs(event.start) > nowMs) {
    return `Free until ${formatTime(event.start, uses24HourClock)} · ${title}`;
  }
  const today = toDayKey(nowMs);
  const endLabel =
    getLastMs(event) > getDueMs(today)
      ? formatDateValue(event.end, { today, uses24HourClock })
      : formatTime(event.end, uses24HourClock);
  return `Busy until ${endLabel} · ${title}`;
}
