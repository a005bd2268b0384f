import { LABEL_CONTEXT, parseLocalTime, TIME_ZONES } from '../../test/createTaskFixture';
import {
  formatAge,
  formatDateValue,
  formatDay,
  formatDayHeading,
  formatDuration,
  formatTime,
} from './dateLabels';
import { createDateValue, MINUTE_MS } from './dates';

test.each([
  ['2027-03-11', 'today'],
  ['2027-03-12', 'tomorrow'],
  ['2027-03-10', 'yesterday'],
  ['2027-03-13', 'Sat'],
  ['2027-03-17', 'Wed'],
  ['2027-03-18', '18 Mar'],
  ['2027-03-09', '9 Mar'],
  ['2028-03-25', '25 Mar 2028'],
])('on 11 March 2027, %s reads "%s"', (day, expectedLabel) => {
  expect(formatDay(day, '2027-03-11')).toBe(expectedLabel);
});

test.each([
  ['the new year', '2027-12-31', '2028-01-01'],
  ['a 23-hour day', '2027-03-28', '2027-03-29'],
  ['a 25-hour day', '2027-10-31', '2027-11-01'],
])('the next day is "tomorrow" across %s', (_name, today, day) => {
  expect(formatDay(day, today)).toBe('tomorrow');
});

test.each(TIME_ZONES)('an all-day value keeps its date and shows no time in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDateValue('2027-03-25', LABEL_CONTEXT)).toBe('25 Mar');
});

test('17:00 in New York in January reads 23:00 in Berlin', () => {
  setTimeZone('America/New_York');
  const dueAt = createDateValue('2027-01-15', { hours: 17, minutes: 0 });

  setTimeZone('Europe/Berlin');

  expect(formatDateValue(dueAt, LABEL_CONTEXT)).toBe('15 Jan 23:00');
});

test.each([
  ['00:05', '12:05 AM'],
  ['09:00', '9:00 AM'],
  ['12:00', '12:00 PM'],
])('%s reads "%s" on a 12-hour clock', (time, expectedLabel) => {
  expect(formatTime(parseLocalTime(`2027-03-11T${time}`), false)).toBe(expectedLabel);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [200, '3 h 20 min'],
])('a duration of %i minutes reads "%s"', (minutes, expectedLabel) => {
  expect(formatDuration(minutes)).toBe(expectedLabel);
});

test.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
])('an age of %d minutes reads "%s"', (minutes, expectedLabel) => {
  const instant = '2027-03-11T09:00:00.000Z';

  expect(formatAge(instant, Date.parse(instant) + minutes * MINUTE_MS)).toBe(expectedLabel);
});

test.each([
  ['2027-03-12', { title: 'Tomorrow', detail: '12 March' }],
  ['2027-03-13', { title: 'Saturday', detail: '13 March' }],
])('the heading of %s is %j', (day, expectedHeading) => {
  expect(formatDayHeading(day, '2027-03-11')).toEqual(expectedHeading);
});
