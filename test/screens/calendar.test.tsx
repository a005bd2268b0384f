import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { enterText, getRowLabels, getTaskTitles, openTab, press } from '../userActions';

const REVIEW = { title: 'Design review', start: '2027-03-11T14:00', end: '2027-03-11T15:00' };

async function openCalendar({ tasks = [], events = [] }, options?) {
  const scenario = { tasks, settings: { calendarEnabled: true }, device: { events } };
  const app = await renderApp(scenario, options);
  await openTab('Calendar');
  return app;
}

const getDay = (name) => screen.getByRole('radio', { name });
const getEventLabels = () => getRowLabels(/, event$/);

function getDotColors(dayName) {
  return getDay(dayName)
    .findAll((node) => node.type === 'View' && node.props.style?.[1]?.backgroundColor)
    .map((dot) => dot.props.style[1].backgroundColor);
}

test('each day says how many events and open tasks it holds', async () => {
  await openCalendar({
    tasks: [
      { title: 'Report', startAt: '2027-03-11', dueAt: '2027-03-15' },
      { title: 'Finished', dueAt: '2027-03-16', status: 'done' },
    ],
    events: [REVIEW],
  });

  expect(getDay('Thursday 11 March, 1 event, 1 task')).toBeChecked();
  expect(getDay('Monday 15 March, 1 task')).toBeOnTheScreen();
  expect(getDay('Tuesday 16 March')).toBeOnTheScreen();
});

test("dots use the calendar's color for events and the accent for tasks", async () => {
  await openCalendar({
    tasks: [{ title: 'Report', dueAt: '2027-03-15' }],
    events: [{ title: 'Holiday', start: '2027-03-15', calendarColor: '#FF8800' }],
  });

  expect(getDotColors(/^Monday 15 March/)).toEqual(['#FF8800', '#0072B1']);
});

test('the agenda merges all-day items, events, tasks and the current time in order', async () => {
  await openCalendar({
    tasks: [
      { title: 'Report', dueAt: '2027-03-11T17:00' },
      { title: 'Focus', dueAt: '2027-03-11', scheduledStart: '2027-03-11T11:00' },
      { title: 'Rent', dueAt: '2027-03-11' },
    ],
    events: [
      REVIEW,
      { title: 'Standup', start: '2027-03-11T09:30', end: '2027-03-11T09:45' },
      { title: 'Holiday', start: '2027-03-11' },
    ],
  });

  expect(getRowLabels(/, event$|^Complete |^Current time/)).toEqual([
    'Holiday, All day, event',
    'Complete Rent',
    'Standup, 09:30–09:45, event',
    'Current time, 10:40',
    'Complete Focus',
    'Design review, 14:00–15:00, event',
    'Complete Report',
  ]);
});

test('another day has no current-time line', async () => {
  await openCalendar({ tasks: [{ title: 'Report', dueAt: '2027-03-12' }] });

  await press(/^Friday 12 March/, 'radio');

  expect(getTaskTitles()).toEqual(['Report']);
  expect(screen.queryByLabelText(/^Current time/)).toBeNull();
});

test('an empty day says so', async () => {
  await openCalendar({});

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('an overnight event is on both of its days, also across two months', async () => {
  await openCalendar({
    events: [{ title: 'Night train', start: '2027-03-31T22:00', end: '2027-04-01T06:00' }],
  });

  await press(/^Wednesday 31 March/, 'radio');
  expect(getEventLabels()).toEqual(['Night train, From 22:00, event']);

  await press('Next month');
  await press(/^Thursday 1 April/, 'radio');
  expect(getEventLabels()).toEqual(['Night train, Until 06:00, event']);
});

test('a multi-day event marks each of its days and no other', async () => {
  await openCalendar({ events: [{ title: 'Trip', start: '2027-03-27', end: '2027-03-29' }] });

  const markedDays = screen.getAllByRole('radio', { name: /1 event$/ });

  expect(markedDays.map((day) => day.props.accessibilityLabel)).toEqual([
    'Saturday 27 March, 1 event',
    'Sunday 28 March, 1 event',
    'Monday 29 March, 1 event',
  ]);
});

test('paging back crosses into the previous year', async () => {
  await openCalendar(
    { tasks: [{ title: 'Tax return', dueAt: '2026-12-31' }] },
    { now: '2027-01-31T10:00:00+01:00' },
  );

  await press('Previous month');

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  expect(getDay('Thursday 31 December, 1 task')).toBeOnTheScreen();
});

test('Today returns from another month to the current day', async () => {
  await openCalendar({ events: [REVIEW] });
  await press('Next month');

  await press('Today');

  expect(getDay(/^Thursday 11 March/)).toBeChecked();
  expect(getEventLabels()).toEqual(['Design review, 14:00–15:00, event']);
});

test('the agenda follows today across midnight into a new month', async () => {
  const { controls } = await openCalendar(
    { events: [{ title: 'Holiday', start: '2027-04-01' }] },
    { now: '2027-03-31T23:59:00+02:00' },
  );

  await controls.advanceClock(2);

  expect(getDay(/^Thursday 1 April/)).toBeChecked();
  expect(getEventLabels()).toEqual(['Holiday, All day, event']);
});

test('a task added from a calendar day is due on that day', async () => {
  const { readStoredData } = await openCalendar({});
  await press('Saturday 20 March', 'radio');

  await press('Add task');
  await enterText('Title', 'Pack');
  await press('Save');

  expect(getTaskTitles()).toEqual(['Pack']);
  expect((await readStoredData()).tasks).toMatchObject([{ dueAt: '2027-03-20' }]);
});

test('tapping a task opens it in the editor', async () => {
  await openCalendar({ tasks: [{ title: 'Report', dueAt: '2027-03-11' }] });

  await press(/^Report/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Report');
});

test('tapping an event shows its details read-only', async () => {
  await openCalendar({ events: [{ ...REVIEW, location: 'Room 4', notes: 'Bring the mockups' }] });

  await press(/^Design review/);

  for (const text of ['Thursday 11 March', 'Room 4', 'Personal', 'Bring the mockups']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
});

test('an event with no title is listed as untitled', async () => {
  await openCalendar({ events: [{ ...REVIEW, title: '' }] });

  expect(getEventLabels()).toEqual(['Untitled event, 14:00–15:00, event']);
});

test('a day that was selected yesterday gives way to today', async () => {
  const { controls } = await renderApp({});
  await openTab('Calendar');
  await press('Tuesday 9 March', 'radio');

  await controls.advanceClock(24 * 60);

  expect(screen.getByRole('radio', { name: 'Friday 12 March' })).toBeChecked();
});
