import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { getTaskTitles, openTab, press, swipeTask } from '../userActions';

async function openSegment(segment, tasks) {
  const app = await renderApp({ tasks });
  await openTab('Plan');
  await openTab(segment);
  const readTask = async (title) =>
    (await app.readStoredData()).tasks.find((task) => task.title === title);
  return { ...app, readTask };
}

describe('the quick actions of Inbox', () => {
  const openInbox = () => openSegment('Inbox', [{ title: 'Essay' }]);

  test.each([
    ['Start', { startAt: '2027-03-12', dueAt: null }],
    ['Due', { startAt: null, dueAt: '2027-03-12' }],
  ])('%s sets that date only, and the task leaves Inbox', async (action, expectedFields) => {
    const { readTask } = await openInbox();

    await press(`${action} for Essay`);
    await press('Tomorrow');

    expect(getTaskTitles()).toEqual([]);
    expect(await readTask('Essay')).toMatchObject(expectedFields);
  });

  test('Place moves the task out of Inbox', async () => {
    const { readTask } = await openInbox();

    await press('Place for Essay');
    await press('Work', 'radio');

    expect(getTaskTitles()).toEqual([]);
    expect(await readTask('Essay')).toMatchObject({ placeId: 'work' });
  });

  test.each([
    ['Due', 'Tomorrow', 'button'],
    ['Place', 'Work', 'radio'],
  ])('Undo after %s returns the task to Inbox', async (action, choice, role) => {
    await openInbox();
    await press(`${action} for Essay`);
    await press(choice, role);

    await press('Undo');

    expect(getTaskTitles()).toEqual(['Essay']);
  });

  test('a failed write says so and keeps the sheet open for a retry', async () => {
    const { controls, readTask } = await openInbox();
    await press('Due for Essay');
    await controls.setStorageFault('write');

    await press('Tomorrow');
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();

    await controls.setStorageFault(null);
    await press('Tomorrow');
    expect(await readTask('Essay')).toMatchObject({ dueAt: '2027-03-12' });
  });
});

describe('Reschedule', () => {
  const OVERDUE_TASKS = [
    { id: 'rent', title: 'Rent', dueAt: '2027-03-08' },
    { title: 'Call', startAt: '2027-03-09', dueAt: '2027-03-09T09:00' },
    { title: 'Report', dueAt: '2027-03-10T19:00' },
  ];
  const openOverdue = () => openSegment('Overdue', OVERDUE_TASKS);

  test('keeps the time of the due and leaves an empty start empty', async () => {
    const { readTask } = await openOverdue();

    await press('Reschedule Report');
    await press(/^Tomorrow/);

    const expectedFields = { dueAt: '2027-03-12T18:00:00.000Z', startAt: null };
    expect(await readTask('Report')).toMatchObject(expectedFields);
    expect(getTaskTitles()).toEqual(['Rent', 'Call']);
  });

  test('to today makes a time that has passed all-day and keeps the start', async () => {
    const { readTask } = await openOverdue();

    await press('Reschedule Call');
    await press(/^Today/);

    const expectedFields = { dueAt: '2027-03-11', dueAllDay: true, startAt: '2027-03-09' };
    expect(await readTask('Call')).toMatchObject(expectedFields);
  });

  test('to a picked day after the change to summer time keeps the local time', async () => {
    const { readTask } = await openOverdue();

    await press('Reschedule Report');
    await press('Pick a date');
    await press('Monday 29 March', 'radio');
    await press('Done');

    expect(await readTask('Report')).toMatchObject({ dueAt: '2027-03-29T17:00:00.000Z' });
  });

  test('offers no day in the past', async () => {
    await openOverdue();

    await press('Reschedule Rent');
    await press('Pick a date');

    expect(screen.getByRole('radio', { name: 'Wednesday 10 March' })).toBeDisabled();
  });

  test('opens with a left swipe on an overdue task', async () => {
    await openOverdue();

    await swipeTask('rent', 'left');

    expect(screen.getByRole('heading', { name: 'Reschedule' })).toBeOnTheScreen();
  });

  test('all to today empties Overdue', async () => {
    await openOverdue();

    await press('Reschedule all');
    await press(/^Today/);

    expect(screen.getByText('Nothing is overdue')).toBeOnTheScreen();
  });

  test('all is undone in one step', async () => {
    const { readTask } = await openOverdue();
    await press('Reschedule all');
    await press(/^Today/);

    await press('Undo');

    expect(getTaskTitles()).toEqual(['Rent', 'Call', 'Report']);
    const expectedFields = { dueAt: '2027-03-09T08:00:00.000Z', dueAllDay: false };
    expect(await readTask('Call')).toMatchObject(expectedFields);
  });
});

describe('Done', () => {
  const TASKS = [
    { title: 'Open' },
    { title: 'Day 30', status: 'done', completedAt: '2027-02-09T12:00:00.000Z' },
    { title: 'Yesterday', status: 'done', completedAt: '2027-03-10T12:00:00.000Z' },
    { title: 'Day 31', status: 'done', completedAt: '2027-02-08T12:00:00.000Z' },
    { title: 'Last year', status: 'done', completedAt: '2026-03-01T12:00:00.000Z' },
  ];

  async function openDone(tasks = TASKS) {
    const app = await openSegment('Inbox', tasks);
    await press('Done');
    const readTitles = async () => (await app.readStoredData()).tasks.map(({ title }) => title);
    return { ...app, readTitles };
  }

  test('lists the last 30 days, newest first, and folds the rest into one row', async () => {
    await openDone();

    expect(getTaskTitles()).toEqual(['Yesterday', 'Day 30']);
    expect(screen.getByText('2 older tasks')).toBeOnTheScreen();
  });

  test('with no done task has its own message and nothing to clear', async () => {
    await openDone([{ title: 'Open' }]);

    expect(screen.getByText('Nothing done lately')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
  });

  test('reopens a task with its checkbox', async () => {
    const { readTask } = await openDone();

    await press('Complete Yesterday', 'checkbox');

    expect(getTaskTitles()).toEqual(['Day 30']);
    expect(await readTask('Yesterday')).toMatchObject({ status: 'open', completedAt: null });
  });

  test('restores the completion time when a reopening is undone', async () => {
    await openDone();
    await press('Complete Day 30', 'checkbox');

    await press('Undo');

    expect(getTaskTitles()).toEqual(['Yesterday', 'Day 30']);
  });

  test('deletes only the older tasks once Clear is confirmed', async () => {
    const { readTitles } = await openDone();

    await press('Clear');
    await press('Clear');

    expect((await readTitles()).sort()).toEqual(['Day 30', 'Open', 'Yesterday']);
  });

  test('deletes nothing when Clear is cancelled', async () => {
    const { readTitles } = await openDone();

    await press('Clear');
    await press('Cancel');

    expect(await readTitles()).toHaveLength(TASKS.length);
  });
});
