import * as fc from 'fast-check';
import {
  createTaskFixture,
  LOCAL_NOW,
  parseLocalTime,
  TIME_ZONES,
} from '../../test/createTaskFixture';
import { getDueMs, isDueBeforeStart } from './dates';
import { getDayShortcuts, getLaterOptions, getRescheduledDue } from './postponing';

describe('getLaterOptions', () => {
  function getOptions(fields, now = LOCAL_NOW) {
    return getLaterOptions(createTaskFixture(fields), Date.parse(now));
  }

  test.each(TIME_ZONES)('offers local times in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(getOptions({}, '2027-03-13T10:40:30').map(({ startAt }) => startAt)).toEqual(
      ['2027-03-13T11:40', '2027-03-13T18:00', '2027-03-14T09:00'].map(parseLocalTime),
    );
  });

  test.each([
    ['once the evening has begun', {}, '2027-03-11T18:00', ['hour', 'morning']],
    ['with an all-day due today', { dueAt: '2027-03-11' }, LOCAL_NOW, ['hour', 'evening']],
    ['with a due in exactly 1 hour', { dueAt: '2027-03-11T11:40' }, LOCAL_NOW, ['hour']],
    ['with a due in 59 minutes', { dueAt: '2027-03-11T11:39' }, LOCAL_NOW, []],
    ['with a start tonight', { startAt: '2027-03-11T19:00' }, LOCAL_NOW, ['morning']],
  ])('offers only later starts up to the due %s', (_name, fields, now, expectedIds) => {
    expect(getOptions(fields, now).map(({ id }) => id)).toEqual(expectedIds);
  });
});

test.each([
  ['Thursday', '2027-03-11', ['2027-03-11', '2027-03-12', '2027-03-15']],
  ['Sunday', '2027-03-14', ['2027-03-14', '2027-03-15', '2027-03-22']],
  ['Monday', '2027-03-15', ['2027-03-15', '2027-03-16', '2027-03-22']],
])('on a %s the day shortcuts are three different days', (_weekday, today, expectedDays) => {
  expect(getDayShortcuts(today).map(({ day }) => day)).toEqual(expectedDays);
});

describe('getRescheduledDue', () => {
  function getDue(fields, day) {
    return getRescheduledDue(createTaskFixture(fields), day, Date.parse(LOCAL_NOW));
  }

  test('keeps the time', () => {
    expect(getDue({ dueAt: '2027-03-11T19:00' }, '2027-03-12')).toBe(
      parseLocalTime('2027-03-12T19:00'),
    );
  });

  test('becomes all-day when the kept time has passed today', () => {
    expect(getDue({ dueAt: '2027-03-10T09:00' }, '2027-03-11')).toBe('2027-03-11');
  });

  test('moves to the day of a later start', () => {
    expect(getDue({ startAt: '2027-03-13', dueAt: '2027-03-10' }, '2027-03-11')).toBe('2027-03-13');
  });

  test('is never overdue and never before the start', () => {
    const days = ['2027-03-10', '2027-03-11', '2027-03-12'];
    const dates = days.flatMap((day) => [day, `${day}T09:00`, `${day}T19:00`]);
    const fieldsArbitrary = fc.record({
      startAt: fc.constantFrom(null, ...dates),
      dueAt: fc.constantFrom(...dates),
    });

    fc.assert(
      fc.property(fieldsArbitrary, fc.constantFrom('2027-03-11', '2027-03-12'), (fields, day) => {
        const dueAt = getDue(fields, day);
        expect(getDueMs(dueAt)).toBeGreaterThanOrEqual(Date.parse(LOCAL_NOW));
        expect(isDueBeforeStart(createTaskFixture(fields).startAt, dueAt)).toBe(false);
      }),
      { seed: 1 },
    );
  });
});
