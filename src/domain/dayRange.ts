import { addCalendarDays, getStartMs } from './dates';
import type { DayKey } from './types';

const DAY_MS = 24 * 60 * 60_000;

/** Consecutive local days, with a lookup that builds no `Date` and so suits a pass over all tasks. */
export interface DayRange {
  days: DayKey[];
  /** The day that holds `timeMs`, or undefined when it is null or outside the range. */
  findDay(timeMs: number | null): DayKey | undefined;
}

export function createDayRange(firstDay: DayKey, dayCount: number): DayRange {
  const days = Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDay, index));
  const midnights = [...days, addCalendarDays(firstDay, dayCount)].map(getStartMs);
  const firstMidnightMs = getStartMs(firstDay);
  return {
    days,
    findDay(timeMs) {
      if (timeMs === null) return undefined;
      // Days last 23 to 25 hours, so the division only finds the nearest midnight.
      const index = Math.round((timeMs - firstMidnightMs) / DAY_MS);
      const midnightMs = midnights[index];
      if (midnightMs === undefined) return undefined;
      return days[timeMs < midnightMs ? index - 1 : index];
    },
  };
}
