import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import type { DateValue, DayKey, Instant } from './types';

export const MINUTE_MS = 60_000;

const DAY_KEY_LENGTH = 'YYYY-MM-DD'.length;

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export function isAllDay(value: DateValue): boolean {
  return value.length === DAY_KEY_LENGTH;
}

export function toInstant(time: Date | number): Instant {
  return new Date(time).toISOString();
}

/** The local calendar date of `time`. Built by hand because selectors call it once per task. */
export function toDayKey(time: Date | number): DayKey {
  const date = new Date(time);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function getDayKey(value: DateValue): DayKey {
  return isAllDay(value) ? value : toDayKey(Date.parse(value));
}

/** The first millisecond of `value`: local midnight when it is all-day. */
export function getStartMs(value: DateValue): number {
  // A date-time string without an offset is parsed as local time; a bare date would be UTC.
  return Date.parse(isAllDay(value) ? `${value}T00:00:00` : value);
}

/** The last millisecond of `value`: 23:59:59.999 local time when it is all-day. */
export function getDueMs(value: DateValue): number {
  return Date.parse(isAllDay(value) ? `${value}T23:59:59.999` : value);
}

export function addCalendarDays(day: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(getStartMs(day), dayCount));
}

export function getNextHour(nowMs: number): Instant {
  return toInstant(startOfHour(addHours(nowMs, 1)));
}

export function getNextMidnightMs(nowMs: number): number {
  return getStartMs(addCalendarDays(toDayKey(nowMs), 1));
}

/** The local time of `value`, or null when it is all-day. */
export function getTimeOfDay(value: DateValue): TimeOfDay | null {
  if (isAllDay(value)) return null;
  const date = new Date(value);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

/** A timed value on `day`, or an all-day value when `time` is null. */
export function createDateValue(day: DayKey, time: TimeOfDay | null): DateValue {
  return time ? toInstant(set(getStartMs(day), time)) : day;
}

/** Moves `value` to `day` and keeps its local time. */
export function moveToDay(value: DateValue, day: DayKey): DateValue {
  return createDateValue(day, getTimeOfDay(value));
}

export function isDueBeforeStart(startAt: DateValue | null, dueAt: DateValue | null): boolean {
  return startAt !== null && dueAt !== null && getDueMs(dueAt) < getStartMs(startAt);
}
