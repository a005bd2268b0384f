import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const DUE_ERROR = 'Due must be after start';

async function openTask(fields = {}, device = {}) {
  const app = await renderApp({ tasks: [{ title: 'Cook', placeId: 'home', ...fields }], device });
  await press(/^Cook/);
  return app;
}

async function saveAndReadTask({ readStoredData }) {
  await press('Save');
  return (await readStoredData()).tasks[0];
}

async function openNewTask() {
  const app = await renderApp({});
  await press('Add task');
  await enterText('Title', 'Study');
  return app;
}

async function scheduleBlock(dayShortcut) {
  await press(/^Schedule/);
  await press(dayShortcut);
  await press('Done');
}

test.each(['Due', 'Schedule'])(
  'the empty %s sheet opens on a start that is still ahead',
  async (field) => {
    await openTask({ startAt: '2027-03-11' });
    await press(/^Start, /);
    await press('Thursday 25 March', 'radio');
    await press('Done');

    await press(field);

    expect(screen.getByRole('radio', { name: 'Thursday 25 March' })).toBeChecked();
  },
);

describe('start and due', () => {
  test('a start at 15:00 saves with an all-day due on the same day', async () => {
    const app = await openTask({ dueAt: '2027-03-25' });

    await press('Start');
    await press('Thursday 25 March', 'radio');
    await press('Other time', 'radio');
    await enterText('Time (HH:mm)', '15:00');
    await press('Done');

    expect(await saveAndReadTask(app)).toMatchObject({
      startAt: '2027-03-25T14:00:00.000Z',
      startAllDay: false,
      dueAt: '2027-03-25',
      dueAllDay: true,
    });
  });

  test('a due at 19:00 moved to tomorrow keeps its time and leaves the start empty', async () => {
    const app = await openTask({ dueAt: '2027-03-11T19:00' });

    await press(/^Due/);
    await press('Tomorrow');

    expect(await saveAndReadTask(app)).toMatchObject({
      startAt: null,
      dueAt: '2027-03-12T18:00:00.000Z',
    });
  });

  test('"All day" removes the time', async () => {
    const app = await openTask({ dueAt: '2027-03-11T19:00' });

    await press(/^Due/);
    await press('All day', 'radio');
    await press('Done');

    expect(await saveAndReadTask(app)).toMatchObject({ dueAt: '2027-03-11', dueAllDay: true });
  });

  test('clearing the due keeps the start', async () => {
    const app = await openTask({ startAt: '2027-03-10', dueAt: '2027-03-12' });

    await press('Clear due');

    expect(await saveAndReadTask(app)).toMatchObject({
      startAt: '2027-03-10',
      dueAt: null,
      dueAllDay: false,
    });
  });

  test('a start moved past the due shows the error until it is cleared', async () => {
    await openTask({ dueAt: '2027-03-11' });

    await press('Start');
    await press('Tomorrow');
    expect(screen.getByText(DUE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Due, today' })).toBeOnTheScreen();

    await press('Clear start');
    expect(screen.queryByText(DUE_ERROR)).toBeNull();
  });

  test('a stored start after the due opens without an error and fails only on Save', async () => {
    await openTask({ startAt: '2027-03-11T01:00', dueAt: '2027-03-10' });
    expect(screen.queryByText(DUE_ERROR)).toBeNull();

    await press('Save');

    expect(screen.getByText(DUE_ERROR)).toBeOnTheScreen();
  });
});

describe('the date sheet', () => {
  test('the back button closes only the sheet and keeps the date', async () => {
    const { controls } = await openTask({ dueAt: '2027-03-12' });
    await press(/^Due/);
    await press('Thursday 25 March', 'radio');

    await controls.simulateBackPress();

    expect(screen.getByRole('button', { name: 'Due, tomorrow' })).toBeOnTheScreen();
  });

  test('times follow a 12-hour clock', async () => {
    await openTask({}, { locale: { uses24HourClock: false, firstWeekday: 1 } });

    await press('Due');
    await press('5:00 PM', 'radio');
    await press('Today');

    expect(screen.getByRole('button', { name: 'Due, today 5:00 PM' })).toBeOnTheScreen();
  });

  test.each([
    [0, 'SMTWTFS'],
    [1, 'MTWTFSS'],
  ])('with first weekday %i the columns are %s', async (firstWeekday, expectedInitials) => {
    await openTask({}, { locale: { uses24HourClock: true, firstWeekday } });

    await press('Due');

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map(({ props }) => props.children).join('')).toBe(expectedInitials);
  });
});

describe('a scheduled block', () => {
  test('is stored with its start and duration', async () => {
    const app = await openTask();

    await press('Schedule');
    await press('17:00', 'radio');
    await press('30 min', 'radio');
    await press('Done');

    expect(await saveAndReadTask(app)).toMatchObject({
      scheduledStart: '2027-03-11T16:00:00.000Z',
      scheduledMinutes: 30,
    });
  });

  test('sets no start on a task with a place', async () => {
    const app = await openTask();

    await scheduleBlock('Tomorrow');

    expect(await saveAndReadTask(app)).toMatchObject({ startAt: null });
  });

  test('on an Inbox task visibly fills the start with its day', async () => {
    await openNewTask();

    await scheduleBlock('Tomorrow');

    expect(screen.getByRole('button', { name: 'Start, tomorrow' })).toBeOnTheScreen();
    expect(screen.getByText('Waits until tomorrow')).toBeOnTheScreen();
  });

  test('moved to an earlier day takes the start that it filled along', async () => {
    await openNewTask();
    await scheduleBlock('Tomorrow');

    await scheduleBlock('Today');

    expect(screen.getByText('Scheduled for 11:00')).toBeOnTheScreen();
  });

  test('when cleared takes the start that it filled along', async () => {
    await openNewTask();
    await scheduleBlock('Tomorrow');

    await press('Clear schedule');

    expect(screen.getByText('Goes to Inbox')).toBeOnTheScreen();
  });

  test('after the due gets a warning', async () => {
    await openTask({ dueAt: '2027-03-11' });

    await scheduleBlock('Tomorrow');

    expect(screen.getByText('Scheduled after it is due')).toBeOnTheScreen();
  });

  test('leaves a start that the user chose', async () => {
    await openTask({ placeId: 'anywhere', startAt: '2027-03-10' });

    await scheduleBlock('Tomorrow');

    expect(screen.getByRole('button', { name: 'Start, yesterday' })).toBeOnTheScreen();
  });

  test('with a duration out of range keeps the sheet open until it is corrected', async () => {
    const app = await openTask();
    await press('Schedule');
    await press('Other duration', 'radio');

    await enterText('Minutes', '721');
    await press('Done');
    expect(screen.getByText('A block lasts from 5 minutes to 12 hours')).toBeOnTheScreen();

    await enterText('Minutes', '720');
    await press('Done');
    expect(await saveAndReadTask(app)).toMatchObject({ scheduledMinutes: 720 });
  });

  test('is cleared together with its duration', async () => {
    const app = await openTask({ scheduledStart: '2027-03-11T14:00' });

    await press(/^Schedule/);
    await press('Clear');

    expect(await saveAndReadTask(app)).toMatchObject({
      scheduledStart: null,
      scheduledMinutes: null,
    });
  });
});
