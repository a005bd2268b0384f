import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, getTab, getTaskTitles, openTab, press } from '../userActions';

const TASKS = [
  { title: 'Unsorted' },
  { title: 'Undated at Work', placeId: 'work' },
  { title: 'Due yesterday', dueAt: '2027-03-10' },
  { title: 'Due this morning', dueAt: '2027-03-11T09:00' },
  { title: 'Starts tonight', startAt: '2027-03-11T19:00' },
  { title: 'Due tomorrow', dueAt: '2027-03-12' },
  { title: 'Due in 14 days', dueAt: '2027-03-25' },
  { title: 'Due in 15 days', dueAt: '2027-03-26' },
  { title: 'Finished', dueAt: '2027-03-11T08:00', status: 'done' },
];

async function openSegment(segment, tasks, options?) {
  const app = await renderApp({ tasks }, options);
  await openTab('Plan');
  await openTab(segment);
  return app;
}

test.each([
  ['Inbox', ['Unsorted']],
  ['Today', ['Due this morning', 'Starts tonight']],
  ['Upcoming', ['Due tomorrow', 'Due in 14 days']],
  ['Overdue', ['Due yesterday', 'Due this morning']],
])('%s lists only its own open tasks', async (segment, expectedTitles) => {
  await openSegment(segment, TASKS);

  expect(getTaskTitles()).toEqual(expectedTitles);
});

test.each([
  ['Inbox', 'Inbox is clear'],
  ['Today', 'Nothing planned for today'],
  ['Upcoming', 'Nothing coming up'],
  ['Overdue', 'Nothing is overdue'],
])('an empty %s says %p', async (segment, expectedMessage) => {
  await openSegment(segment, []);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Upcoming has a heading for each day that holds a task', async () => {
  await openSegment('Upcoming', TASKS);

  expect(screen.getByText('12 March')).toBeOnTheScreen();
  expect(screen.getByText('25 March')).toBeOnTheScreen();
  expect(screen.queryByText('13 March')).toBeNull();
});

test('the Overdue segment shows its count from the other segments', async () => {
  await openSegment('Inbox', TASKS);

  expect(getTab('Overdue, 2')).toBeOnTheScreen();
});

test('a task added from Today is due today', async () => {
  const { readStoredData } = await openSegment('Today', []);

  await press('Add task');
  await enterText('Title', 'Pay rent');
  await press('Save');

  expect(getTaskTitles()).toEqual(['Pay rent']);
  expect((await readStoredData()).tasks).toMatchObject([{ dueAt: '2027-03-11', startAt: null }]);
});

test('a task added from Inbox after a visit to Today has no due', async () => {
  await openSegment('Today', []);
  await openTab('Inbox');

  await press('Add task');
  await enterText('Title', 'Read chapter');
  await press('Save');

  expect(getTaskTitles()).toEqual(['Read chapter']);
});

test("Now's planning link opens Inbox, whatever Plan showed last", async () => {
  await openSegment('Overdue', TASKS);
  await press('Done');
  await openTab('Now');

  await press('1 task needs planning');

  expect(getTaskTitles()).toEqual(['Unsorted']);
});

test('a task enters Overdue when its due passes, with no touch', async () => {
  const tasks = [{ title: 'Submit the form', dueAt: '2027-03-11T10:45' }];
  const { controls } = await openSegment('Overdue', tasks);
  expect(getTaskTitles()).toEqual([]);

  await controls.advanceClock(6);

  expect(getTaskTitles()).toEqual(['Submit the form']);
});

test('Today moves on at midnight, with no touch', async () => {
  const { controls } = await openSegment('Today', TASKS, { now: '2027-03-11T23:59:00+01:00' });

  await controls.advanceClock(2);

  expect(getTaskTitles()).toEqual(['Due tomorrow']);
});

test('Upcoming is current on a resume the next day, before any timer fires', async () => {
  const { device } = await openSegment('Upcoming', TASKS);
  act(() => device.update({ isInForeground: false }));

  act(() => device.update({ clockOffsetMs: 24 * 60 * 60_000, isInForeground: true }));
  await advanceTime(0);

  expect(getTaskTitles()).toEqual(['Due in 14 days', 'Due in 15 days']);
});

test('a long list mounts only the rows near the viewport', async () => {
  const tasks = Array.from({ length: 300 }, (_, index) => ({
    title: `Task ${index}`,
    dueAt: '2027-03-11',
  }));

  await openSegment('Today', tasks);

  expect(getTaskTitles()).toContain('Task 0');
  expect(getTaskTitles().length).toBeLessThan(60);
});
