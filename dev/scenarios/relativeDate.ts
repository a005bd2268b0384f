import { addCalendarDays, createDateValue, toDayKey } from '../../src/domain/dates';
import type { DateValue } from '../../src/domain/types';

/** The date `dayOffset` days from `nowMs`: at `time` ("HH:mm"), or all-day without it. */
export function createRelativeDate(nowMs: number, dayOffset: number, time?: string): DateValue {
  const day = addCalendarDays(toDayKey(nowMs), dayOffset);
  if (time === undefined) return day;
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return createDateValue(day, { hours, minutes });
}
