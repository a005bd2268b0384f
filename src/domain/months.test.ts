import * as fc from 'fast-check';
import { TIME_ZONES } from '../../test/createTaskFixture';
import { addCalendarMonths, getMonthEnd, getMonthStart, getMonthWeeks } from './months';

const DAY_MS = 24 * 3_600_000;

test('February of a leap year runs from the 1st to the 29th', () => {
  expect([getMonthStart('2028-02-15'), getMonthEnd('2028-02-15')]).toEqual([
    '2028-02-01',
    '2028-02-29',
  ]);
});

test('adding months crosses the new year in both directions', () => {
  expect(addCalendarMonths('2027-12-01', 1)).toBe('2028-01-01');
  expect(addCalendarMonths('2027-01-01', -1)).toBe('2026-12-01');
});

test.each([
  ['2027-02-01', 1, 4],
  ['2027-02-01', 0, 5],
  ['2027-05-01', 1, 6],
])('the month of %s with first weekday %i has %i weeks', (month, firstWeekday, expectedCount) => {
  expect(getMonthWeeks(month, firstWeekday)).toHaveLength(expectedCount);
});

test.each(TIME_ZONES)('weeks are consecutive days that cover the month in %s', (timeZone) => {
  setTimeZone(timeZone);

  fc.assert(
    fc.property(fc.nat(23), fc.nat(6), (monthOffset, firstWeekday) => {
      const month = addCalendarMonths('2027-01-01', monthOffset);
      const days = getMonthWeeks(month, firstWeekday).flat();
      const offsets = days.map((day) => (Date.parse(day) - Date.parse(days[0])) / DAY_MS);
      expect(new Date(days[0]).getUTCDay()).toBe(firstWeekday);
      expect(offsets).toEqual([...days.keys()]);
      expect(days).toEqual(expect.arrayContaining([month, getMonthEnd(month)]));
    }),
    { seed: 1 },
  );
});
