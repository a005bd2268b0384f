import * as fc from 'fast-check';
import { parseLocalTime, TIME_ZONES } from '../../test/createTaskFixture';
import {
  addCalendarDays,
  createDateValue,
  getDayKey,
  getDueMs,
  getNextMidnightMs,
  getStartMs,
  getTimeOfDay,
  isDueBeforeStart,
  moveToDay,
  toDayKey,
} from './dates';

const HOUR_MS = 3_600_000;
const DAYS_OF_2027 = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2027, 0, index + 1)).toISOString().slice(0, 10),
);

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('an all-day value starts and ends on its own date', () => {
    expect(DAYS_OF_2027.map((day) => toDayKey(getStartMs(day)))).toEqual(DAYS_OF_2027);
    expect(DAYS_OF_2027.map((day) => toDayKey(getDueMs(day)))).toEqual(DAYS_OF_2027);
  });

  test('adding calendar days skips and repeats no date', () => {
    const days = DAYS_OF_2027.map((_, index) => addCalendarDays('2027-01-01', index));

    expect(days).toEqual(DAYS_OF_2027);
  });

  test('moving a daytime value to any day keeps its local time', () => {
    const dayArbitrary = fc.constantFrom(...DAYS_OF_2027);
    const timeArbitrary = fc.record({
      hours: fc.integer({ min: 4, max: 23 }),
      minutes: fc.integer({ min: 0, max: 59 }),
    });

    fc.assert(
      fc.property(dayArbitrary, dayArbitrary, timeArbitrary, (firstDay, secondDay, time) => {
        const movedValue = moveToDay(createDateValue(firstDay, time), secondDay);
        expect([getDayKey(movedValue), getTimeOfDay(movedValue)]).toEqual([secondDay, time]);
      }),
      { seed: 1 },
    );
  });

  test('a start at 15:00 is in order with an all-day due on the same day', () => {
    expect(isDueBeforeStart(parseLocalTime('2027-05-10T15:00'), '2027-05-10')).toBe(false);
  });
});

test('an all-day value spans 00:00 to 23:59:59.999 local time', () => {
  expect(getStartMs('2027-03-11')).toBe(Date.parse('2027-03-11T00:00:00+01:00'));
  expect(getDueMs('2027-03-11')).toBe(Date.parse('2027-03-11T23:59:59.999+01:00'));
});

test('a timed value falls on its local date', () => {
  setTimeZone('Asia/Tokyo');

  expect(getDayKey('2027-03-11T20:00:00.000Z')).toBe('2027-03-12');
});

test('in New York one day added twice to 13 March 2027 is 14 March, then 15 March', () => {
  setTimeZone('America/New_York');

  const nextDay = addCalendarDays('2027-03-13', 1);

  expect([nextDay, addCalendarDays(nextDay, 1)]).toEqual(['2027-03-14', '2027-03-15']);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('the midnight after %s is %i hours after its start', (day, expectedHours) => {
  const startMs = getStartMs(day);

  expect(getNextMidnightMs(startMs) - startMs).toBe(expectedHours * HOUR_MS);
});

test('19:00 moved across a daylight-saving change is still 19:00', () => {
  expect(moveToDay('2027-03-27T18:00:00.000Z', '2027-03-28')).toBe('2027-03-28T17:00:00.000Z');
});

test('a time that daylight saving skips becomes the hour after', () => {
  expect(createDateValue('2027-03-28', { hours: 2, minutes: 30 })).toBe('2027-03-28T01:30:00.000Z');
});

test('an all-day value stays all-day when moved', () => {
  expect(moveToDay('2027-03-11', '2027-03-12')).toBe('2027-03-12');
});

test.each([
  ['2027-05-10', '2027-05-09', true],
  ['2027-05-10', '2027-05-10', false],
  ['2027-05-10T13:00:00.000Z', '2027-05-10T13:00:00.000Z', false],
  ['2027-05-10T13:00:00.000Z', '2027-05-10T12:59:00.000Z', true],
  ['2027-05-10', '2027-05-09T22:00:00.000Z', false],
  [null, '2027-05-09', false],
  ['2027-05-10', null, false],
])('isDueBeforeStart(%s, %s) is %s', (startAt, dueAt, expectedResult) => {
  expect(isDueBeforeStart(startAt, dueAt)).toBe(expectedResult);
});
