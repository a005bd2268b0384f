import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, getTaskTitles, openTab, press } from '../userActions';

const REMINDERS = [
  { id: 'milk', title: 'Buy milk', notes: 'Oat' },
  { id: 'rent', title: 'Pay rent', dueAt: '2027-03-15' },
];

async function openSettings({ tasks = [], ...device } = {}) {
  const app = await renderApp({
    tasks,
    device: { supportsReminders: true, reminders: REMINDERS, ...device },
  });
  await openTab('Settings');
  const readTasks = async () =>
    (await app.readStoredData()).tasks.sort((a, b) => a.title.localeCompare(b.title));
  return { ...app, readTasks };
}

const importReminders = () => press(/^Import from Reminders/);

test('Settings has reminder rows on iOS and none on Android', async () => {
  await renderApp({});

  await openTab('Settings');

  const rows = screen.queryAllByLabelText(/^(Reminder import|Import from Reminders)/);
  expect(rows).toHaveLength(Platform.select({ ios: 2, android: 0 }));
});

test('the result says when notes had to be cut', async () => {
  await openSettings({ reminders: [{ title: 'Minutes', notes: 'x'.repeat(5001) }] });

  await importReminders();

  expect(screen.getByText(/^1 imported\. 1 very long note was cut/)).toBeOnTheScreen();
});

test('reminders become open tasks at Anywhere with their due', async () => {
  const { readTasks } = await openSettings();

  await importReminders();

  expect(screen.getByText('2 imported')).toBeOnTheScreen();
  const commonFields = { status: 'open', placeId: 'anywhere', startAt: null };
  expect(await readTasks()).toMatchObject([
    { ...commonFields, title: 'Buy milk', notes: 'Oat', dueAt: null, sourceReminderId: 'milk' },
    { ...commonFields, title: 'Pay rent', dueAt: '2027-03-15', dueAllDay: true },
  ]);
});

test('switching the import on imports nothing yet', async () => {
  const { readTasks } = await openSettings();

  await press(/^Reminder import/, 'switch');

  expect(await readTasks()).toEqual([]);
});

test('a repeated import neither duplicates nor overwrites an edited task', async () => {
  await openSettings();
  await importReminders();
  await openTab('Plan');
  await press(/^Buy milk/);
  await enterText('Title', 'Buy cream');
  await press('Save');

  await openTab('Settings');
  await importReminders();

  expect(screen.getByText('0 imported, 2 already here')).toBeOnTheScreen();
  await openTab('Plan');
  expect(getTaskTitles()).toEqual(['Buy cream']);
});

test('a reminder whose task is done does not come back', async () => {
  await openSettings({ tasks: [{ title: 'Buy milk', status: 'done', sourceReminderId: 'milk' }] });

  await importReminders();

  expect(screen.getByText('1 imported, 1 already here')).toBeOnTheScreen();
});

test('a refused permission imports nothing and shows a banner', async () => {
  const { readTasks } = await openSettings({ permissionResponses: { reminders: 'denied' } });

  await importReminders();

  expect(screen.getByText('Reminders access is off.')).toBeOnTheScreen();
  expect(await readTasks()).toEqual([]);
});

test('a stalled read shows progress, then fails and changes nothing', async () => {
  const { readTasks } = await openSettings({ serviceFaults: { calendar: 'timeout' } });

  await importReminders();
  expect(screen.getByText('Importing…')).toBeOnTheScreen();

  await advanceTime(10_000);
  expect(screen.getByText(/Nothing was imported/)).toBeOnTheScreen();
  expect(await readTasks()).toEqual([]);
});

test('a failed write imports nothing, so a retry imports everything', async () => {
  const { controls } = await openSettings();
  await press(/^Reminder import/, 'switch');
  await controls.setStorageFault('write');

  await importReminders();
  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();

  await controls.setStorageFault(null);
  await importReminders();
  expect(screen.getByText('2 imported')).toBeOnTheScreen();
});
