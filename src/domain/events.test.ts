import {
  findNextEvent,
  formatEventSpan,
  formatEventTime,
  formatNextEvent,
  getEventTitle,
  overlapsDay,
} from './events';

const DAYS = ['2027-03-13', '2027-03-14', '2027-03-15', '2027-03-16'];

function createEvent(localStart, localEnd, title = 'Review') {
  const [start, end] = [localStart, localEnd].map((time) => new Date(time).toISOString());
  return { title, start, end, allDay: false };
}

const createAllDayEvent = (start, end) => ({ title: 'Holiday', start, end, allDay: true });
const getEventDays = (event) => DAYS.filter((day) => overlapsDay(event, day));

// Los Angeles changes to summer time on 14 March 2027.
describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('an all-day event is on its own day only', () => {
    expect(getEventDays(createAllDayEvent('2027-03-14', '2027-03-14'))).toEqual(['2027-03-14']);
  });

  test('an event that ends at midnight is not on the next day', () => {
    const event = createEvent('2027-03-14T22:00', '2027-03-15T00:00');

    expect(getEventDays(event)).toEqual(['2027-03-14']);
  });

  test('an event of no length at midnight is on the day that begins', () => {
    const event = createEvent('2027-03-15T00:00', '2027-03-15T00:00');

    expect(getEventDays(event)).toEqual(['2027-03-15']);
  });

  test('a multi-day event shows its part of each day', () => {
    const event = createEvent('2027-03-13T22:00', '2027-03-15T06:00');

    const labels = getEventDays(event).map((day) => formatEventTime(event, day, true));

    expect(labels).toEqual(['From 22:00', 'All day', 'Until 06:00']);
  });
});

test('event times follow a 12-hour clock', () => {
  const event = createEvent('2027-03-11T11:30', '2027-03-11T12:15');

  expect(formatEventTime(event, '2027-03-11', false)).toBe('11:30 AM–12:15 PM');
});

test('the span of an overnight event names both days and times', () => {
  expect(formatEventSpan(createEvent('2027-03-11T22:00', '2027-03-12T06:00'), true)).toEqual([
    'Thursday 11 March, 22:00',
    'Until Friday 12 March, 06:00',
  ]);
});

test('the span of an all-day event of several days has no times', () => {
  expect(formatEventSpan(createAllDayEvent('2027-03-11', '2027-03-13'), true)).toEqual([
    'Thursday 11 March',
    'Until Saturday 13 March',
  ]);
});

test('a blank title reads "Untitled event"', () => {
  expect(getEventTitle({ title: ' ' })).toBe('Untitled event');
});

describe('the next event of 11 March', () => {
  function getLine(events, localTime) {
    const nowMs = Date.parse(`2027-03-11T${localTime}`);
    const event = findNextEvent(events, '2027-03-11', nowMs);
    return event && formatNextEvent(event, nowMs, true);
  }

  test.each([
    ['08:59', 'Free until 09:00 · Standup'],
    ['09:00', 'Busy until 09:15 · Standup'],
    ['09:15', 'Free until 14:00 · Review'],
    ['15:00', null],
  ])('at %s is %p', (localTime, expectedLine) => {
    const events = [
      createEvent('2027-03-11T14:00', '2027-03-11T15:00', 'Review'),
      createEvent('2027-03-11T09:00', '2027-03-11T09:15', 'Standup'),
      createEvent('2027-03-12T09:00', '2027-03-12T09:15', 'Tomorrow'),
    ];

    expect(getLine(events, localTime)).toBe(expectedLine);
  });

  test('is never an all-day event', () => {
    expect(getLine([createAllDayEvent('2027-03-11', '2027-03-11')], '10:00')).toBeNull();
  });
});
