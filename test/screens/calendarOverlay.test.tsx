import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { getTaskTitles, openTab, press } from '../userActions';

const REVIEW = { title: 'Design review', start: '2027-03-11T14:00', end: '2027-03-11T15:00' };
const EVENTS = [
  { ...REVIEW, calendarId: 'office' },
  { title: 'Dinner', start: '2027-03-11T19:00', end: '2027-03-11T21:00', calendarId: 'family' },
];
const CALENDARS = [
  { id: 'office', title: 'Office', color: null },
  { id: 'family', title: 'Family', color: null },
];

function renderCalendarApp({ calendarEnabled = true, ...device } = {}) {
  return renderApp({
    tasks: [{ title: 'Report', dueAt: '2027-03-11' }],
    settings: calendarEnabled ? { calendarEnabled } : { calendarIds: [] },
    device: { calendars: CALENDARS, events: EVENTS, ...device },
  });
}

describe('connecting', () => {
  test('shows the events of every calendar', async () => {
    const { device } = await renderCalendarApp({ calendarEnabled: false });
    await openTab('Calendar');

    await press('Connect calendar');

    expect(screen.getByText('Design review')).toBeOnTheScreen();
    expect(screen.getByText('Dinner')).toBeOnTheScreen();
    expect(device.state.requestedPermissions).toEqual(['calendar']);
  });

  test('is still offered after a refusal, with the reason', async () => {
    await renderCalendarApp({
      calendarEnabled: false,
      permissionResponses: { calendar: 'denied' },
    });
    await openTab('Calendar');

    await press('Connect calendar');

    expect(screen.getByText('Calendar access is off.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect calendar' })).toBeOnTheScreen();
  });

  test('is offered again, and events vanish, when access is revoked', async () => {
    const { controls } = await renderCalendarApp();
    await openTab('Calendar');

    await controls.setPermission('calendar', 'denied');

    expect(screen.queryByText('Design review')).toBeNull();
    expect(screen.getByRole('button', { name: 'Connect calendar' })).toBeOnTheScreen();
  });
});

describe('reading events', () => {
  test('shows the tasks and a progress indicator meanwhile', async () => {
    await renderCalendarApp({ serviceFaults: { calendar: 'timeout' } });

    await openTab('Calendar');

    expect(screen.getByLabelText('Loading events')).toBeOnTheScreen();
    expect(getTaskTitles()).toEqual(['Report']);
  });

  test.each(['error', 'timeout'])('keeps the tasks and offers a retry on %s', async (fault) => {
    const { controls } = await renderCalendarApp({ serviceFaults: { calendar: fault } });
    await openTab('Calendar');
    await advanceTime(10_000);
    expect(getTaskTitles()).toEqual(['Report']);

    await controls.setServiceFault('calendar', null);
    await press('Try again');

    expect(screen.getByText('Design review')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't read your calendar.")).toBeNull();
  });

  test('drops a slow reply for an earlier month', async () => {
    const { getServices } = await renderCalendarApp({
      events: [{ title: 'May Day', start: '2027-05-01' }],
    });
    await openTab('Calendar');
    let resolveAprilRead;
    jest
      .spyOn(getServices().calendarSource, 'listEvents')
      .mockReturnValueOnce(new Promise((resolve) => (resolveAprilRead = resolve)));
    await press('Next month');
    await press('Next month');

    resolveAprilRead([]);
    await advanceTime();

    expect(screen.getByText('May Day')).toBeOnTheScreen();
  });

  test('is repeated on resume', async () => {
    const { controls, device } = await renderCalendarApp();
    await openTab('Calendar');
    device.update({ events: device.state.events.slice(1) });

    await controls.resumeApp();

    expect(screen.queryByText('Design review')).toBeNull();
    expect(screen.getByText('Dinner')).toBeOnTheScreen();
  });

  test('stores none of them', async () => {
    const { keyValueStore } = await renderCalendarApp();
    await openTab('Calendar');

    await press('Complete Report', 'checkbox');

    expect(screen.getByText('Design review')).toBeOnTheScreen();
    expect([...keyValueStore.rows.values()].join()).not.toContain('Design review');
  });
});

test('a calendar that is unticked in Settings stays hidden after a restart', async () => {
  const { controls } = await renderCalendarApp();
  await openTab('Settings');
  await press('Calendars, 2 of 2 calendars shown');

  await press('Office', 'checkbox');
  await controls.restartApp();
  await openTab('Calendar');

  expect(screen.queryByText('Design review')).toBeNull();
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
});

describe("Now's event line", () => {
  test('moves from the next event to the current one and on, with no touch', async () => {
    const { controls } = await renderCalendarApp();
    expect(screen.getByText('Free until 14:00 · Design review')).toBeOnTheScreen();

    await controls.advanceClock(200);
    expect(screen.getByText('Busy until 15:00 · Design review')).toBeOnTheScreen();

    await controls.advanceClock(60);
    expect(screen.getByText('Free until 19:00 · Dinner')).toBeOnTheScreen();
  });

  test('opens the details of its event', async () => {
    await renderCalendarApp();

    await press(/^Free until/);

    expect(screen.getByRole('heading', { name: 'Design review' })).toBeOnTheScreen();
  });

  test('goes when the overlay is switched off', async () => {
    await renderCalendarApp();
    await openTab('Settings');

    await press(/^Calendar overlay/, 'switch');
    await openTab('Now');

    expect(screen.queryByText(/^Free until/)).toBeNull();
  });

  test('names the day on which a multi-day event ends', async () => {
    await renderCalendarApp({
      events: [{ title: 'Offsite', start: '2027-03-11T09:00', end: '2027-03-13T17:00' }],
    });

    expect(screen.getByText('Busy until Sat 17:00 · Offsite')).toBeOnTheScreen();
  });
});
