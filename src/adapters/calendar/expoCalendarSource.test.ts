import { Platform } from 'react-native';
import { calendarMock, GRANTED } from '../../../test/mocks/expoModules';
import { addCalendarDays, getStartMs } from '../../domain/dates';
import { expoCalendarSource } from './expoCalendarSource';

const { device } = calendarMock;

const TEAM_CALENDAR = { id: 'team', title: 'Team', color: '#FF9500' };

function createEvent(fields) {
  return {
    id: 'event-1',
    calendarId: 'team',
    title: 'Design review',
    startDate: '2027-03-11T13:00:00.000Z',
    endDate: '2027-03-11T14:00:00.000Z',
    allDay: false,
    status: 'confirmed',
    location: null,
    notes: null,
    ...fields,
  };
}

/** An all-day event as the platform under test stores it. */
function createAllDayEvent(firstDay, lastDay) {
  const [start, end] = Platform.select({
    ios: [`${firstDay}T00:00:00`, `${lastDay}T23:59:59`],
    android: [`${firstDay}T00:00:00Z`, `${addCalendarDays(lastDay, 1)}T00:00:00Z`],
  });
  return createEvent({
    allDay: true,
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
  });
}

function listEventsOn(day, calendarIds = ['team']) {
  const range = { startMs: getStartMs(day), endMs: getStartMs(addCalendarDays(day, 1)) };
  return expoCalendarSource.listEvents(calendarIds, range);
}

async function listDaysWithEvents() {
  const days = ['09', '10', '11', '12', '13', '14', '15'].map((day) => `2027-03-${day}`);
  const eventLists = await Promise.all(days.map((day) => listEventsOn(day)));
  return days.filter((_day, index) => eventLists[index].length > 0);
}

beforeEach(() => {
  calendarMock.calendarPermission.response = GRANTED;
  device.calendars = [TEAM_CALENDAR];
});

describe('calendars', () => {
  test('are listed without the reminders permission', async () => {
    expect(await expoCalendarSource.listCalendars()).toEqual([TEAM_CALENDAR]);
  });

  test.each([null, '#1079500'])('the native color %s becomes null', async (color) => {
    device.calendars = [{ ...TEAM_CALENDAR, color }];
    expect(await expoCalendarSource.listCalendars()).toMatchObject([{ color: null }]);
  });

  test('a calendar that is hidden on the device is left out', async () => {
    device.calendars = [{ ...TEAM_CALENDAR, isVisible: false }];
    expect(await expoCalendarSource.listCalendars()).toEqual([]);
  });
});

describe('events', () => {
  test("a timed event is copied with its calendar's title and color", async () => {
    device.events = [createEvent({ location: 'Room 4', notes: 'Bring sketches' })];
    expect(await listEventsOn('2027-03-11')).toEqual([
      {
        id: expect.any(String),
        calendarId: 'team',
        title: 'Design review',
        start: '2027-03-11T13:00:00.000Z',
        end: '2027-03-11T14:00:00.000Z',
        allDay: false,
        calendarColor: '#FF9500',
        calendarTitle: 'Team',
        location: 'Room 4',
        notes: 'Bring sketches',
      },
    ]);
  });

  test('a null title, location and notes become empty strings', async () => {
    device.events = [createEvent({ title: null })];
    expect(await listEventsOn('2027-03-11')).toMatchObject([
      { title: '', location: '', notes: '' },
    ]);
  });

  test.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati'])(
    'an all-day event viewed in %s is on one day, the right one',
    async (timeZone) => {
      setTimeZone(timeZone);
      device.events = [createAllDayEvent('2027-03-11', '2027-03-11')];
      expect(await listDaysWithEvents()).toEqual(['2027-03-11']);
    },
  );

  test('a multi-day event ends on its last day, across a daylight-saving change', async () => {
    setTimeZone('America/New_York');
    device.events = [createAllDayEvent('2027-03-12', '2027-03-14')];
    expect(await listEventsOn('2027-03-13')).toMatchObject([
      { allDay: true, start: '2027-03-12', end: '2027-03-14' },
    ]);
  });

  test.each([
    ['an overnight event', '2027-03-11T22:00', '2027-03-12T02:00', ['2027-03-11', '2027-03-12']],
    ['an event that ends at midnight', '2027-03-11T22:00', '2027-03-12T00:00', ['2027-03-11']],
    ['a zero-length event at midnight', '2027-03-12T00:00', '2027-03-12T00:00', ['2027-03-12']],
  ])('%s is on the days that it overlaps', async (_name, start, end, expectedDays) => {
    const [startDate, endDate] = [start, end].map((time) => new Date(time).toISOString());
    device.events = [createEvent({ startDate, endDate })];
    expect(await listDaysWithEvents()).toEqual(expectedDays);
  });

  test('the occurrences of a recurring event have different ids', async () => {
    device.events = [
      createEvent(),
      createEvent({ startDate: '2027-03-11T15:00:00.000Z', endDate: '2027-03-11T16:00:00.000Z' }),
    ];
    const [first, second] = await listEventsOn('2027-03-11');
    expect(first.id).not.toBe(second.id);
  });

  test('a cancelled event is left out', async () => {
    const status = Platform.select({ ios: 'cancelled', android: 'canceled' });
    device.events = [createEvent({ status })];
    expect(await listEventsOn('2027-03-11')).toEqual([]);
  });

  test.each([[[]], [['deleted-calendar']]])('the selection %j has no events', async (ids) => {
    device.events = [createEvent()];
    expect(await listEventsOn('2027-03-11', ids)).toEqual([]);
  });
});

if (Platform.OS === 'ios') {
  describe('reminders', () => {
    beforeEach(() => {
      calendarMock.remindersPermission.response = GRANTED;
    });

    test('the open reminders of every list are returned, including undated ones', async () => {
      device.reminderLists = [
        [{ id: 'a', title: 'Buy milk', notes: null, dueDate: null }],
        [
          { id: 'b', title: 'Pay rent', completed: true },
          { id: 'c', title: null, notes: 'Ask Sam' },
        ],
      ];
      expect(await expoCalendarSource.listOpenReminders()).toEqual([
        { id: 'a', title: 'Buy milk', notes: '', dueAt: null },
        { id: 'c', title: '', notes: 'Ask Sam', dueAt: null },
      ]);
    });

    test.each([
      ['at local midnight is all-day', '2027-03-10T23:00:00.000Z', '2027-03-11'],
      ['at another time is timed', '2027-03-11T00:00:00.000Z', '2027-03-11T00:00:00.000Z'],
    ])('a due %s', async (_name, dueDate, expectedDueAt) => {
      device.reminderLists = [[{ id: 'a', title: 'Buy milk', dueDate }]];
      expect(await expoCalendarSource.listOpenReminders()).toMatchObject([
        { dueAt: expectedDueAt },
      ]);
    });
  });
} else {
  test('reminders are unsupported and empty', async () => {
    expect(expoCalendarSource.supportsReminders).toBe(false);
    expect(await expoCalendarSource.listOpenReminders()).toEqual([]);
  });
}
