import { createDayRange } from './dayRange';

// Each range holds a daylight-saving change, except Tokyo's. Santiago changes at midnight.
describe.each([
  ['Europe/Berlin', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['Europe/Berlin', ['2027-10-30', '2027-10-31', '2027-11-01']],
  ['America/New_York', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['America/Santiago', ['2027-09-04', '2027-09-05', '2027-09-06']],
  ['America/Santiago', ['2027-04-02', '2027-04-03', '2027-04-04']],
  ['Australia/Lord_Howe', ['2027-10-02', '2027-10-03', '2027-10-04']],
  ['Asia/Tokyo', ['2027-12-31', '2028-01-01', '2028-01-02']],
])('in %s over %j', (timeZone, days) => {
  const getMidnightMs = (day) => Date.parse(`${day}T00:00`);

  function createRange() {
    setTimeZone(timeZone);
    return createDayRange(days[0], days.length);
  }

  test('the range lists each calendar day once', () => {
    expect(createRange().days).toEqual(days);
  });

  test('the first millisecond of a day belongs to it', () => {
    const { findDay } = createRange();

    expect(days.map((day) => findDay(getMidnightMs(day)))).toEqual(days);
  });

  test('the millisecond before midnight belongs to the previous day', () => {
    const { findDay } = createRange();

    const foundDays = days.map((day) => findDay(getMidnightMs(day) - 1));

    expect(foundDays).toEqual([undefined, days[0], days[1]]);
  });

  test('the range ends with the last millisecond of its last day', () => {
    const { findDay } = createRange();
    const lastMs = Date.parse(`${days[2]}T23:59:59.999`);

    expect([findDay(lastMs), findDay(lastMs + 1)]).toEqual([days[2], undefined]);
  });
});

test.each([null, Infinity, 0])('the time %p is on no day of a range', (timeMs) => {
  expect(createDayRange('2027-03-11', 14).findDay(timeMs)).toBeUndefined();
});
