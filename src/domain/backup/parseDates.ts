import { toInstant } from '../dates';
import type { DateValue, DayKey, Instant } from '../types';

const DAY = '\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const HOUR_AND_MINUTE = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const TIME = `${HOUR_AND_MINUTE}(?::[0-5]\\d(?:\\.\\d+)?)?`;
// Required: without an offset the instant would depend on the phone's time zone.
const OFFSET = 'Z|[+-](?:[01]\\d|2[0-3]):?[0-5]\\d';

const DAY_PATTERN = new RegExp(`^${DAY}$`);
const STORED_INSTANT_PATTERN = new RegExp(`^${DAY}T${HOUR_AND_MINUTE}:[0-5]\\d\\.\\d{3}Z$`);
const INSTANT_PATTERN = new RegExp(`^(${DAY})[T ](${TIME})(${OFFSET})$`);

const SHORTEST_MONTH_DAY_COUNT = 28;

// `Date` rolls 30 February over into March, which changes the day of the month.
function startsWithCalendarDate(value: DateValue): boolean {
  const dayOfMonth = Number(value.slice(8, 10));
  if (dayOfMonth <= SHORTEST_MONTH_DAY_COUNT) return true;
  const day: DayKey = value.slice(0, 10);
  return new Date(day).getUTCDate() === dayOfMonth;
}

/** Converts an ISO 8601 date and time to UTC. Returns undefined for any other value. */
export function parseInstant(value: unknown): Instant | undefined {
  if (typeof value !== 'string' || !startsWithCalendarDate(value)) return undefined;
  // Nearly every value is already in the stored form, and converting it would double the parse time.
  if (STORED_INSTANT_PATTERN.test(value)) return value;
  const [, day, time, offset] = INSTANT_PATTERN.exec(value) ?? [];
  if (offset === undefined) return undefined;
  // ECMAScript's date format has a "T" and a colon in the offset; other forms vary by engine.
  return toInstant(Date.parse(`${day}T${time}${offset.replace(/(\d\d)(\d\d)/, '$1:$2')}`));
}

export function parseDateValue(value: unknown): DateValue | undefined {
  if (typeof value !== 'string' || !DAY_PATTERN.test(value)) return parseInstant(value);
  return startsWithCalendarDate(value) ? value : undefined;
}
