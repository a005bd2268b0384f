import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getStartMs, toDayKey } from './dates';
import type { DayKey, LocalePreferences } from './types';

const DAYS_PER_WEEK = 7;

/** A month is named by its first day. */
export function getMonthStart(day: DayKey): DayKey {
  return toDayKey(startOfMonth(getStartMs(day)));
}

export function addCalendarMonths(month: DayKey, monthCount: number): DayKey {
  return toDayKey(addMonths(getStartMs(month), monthCount));
}

/** The whole weeks that cover `month`, including the days of the neighboring months. */
export function getMonthWeeks(
  month: DayKey,
  weekStartsOn: LocalePreferences['firstWeekday'],
): DayKey[][] {
  const monthMs = getStartMs(month);
  const days = eachDayOfInterval({
    start: startOfWeek(monthMs, { weekStartsOn }),
    end: endOfWeek(endOfMonth(monthMs), { weekStartsOn }),
  }).map(toDayKey);
  return Array.from({ length: days.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

export function getMonthEnd(day: DayKey): DayKey {
  return toDayKey(endOfMonth(getStartMs(day)));
}
