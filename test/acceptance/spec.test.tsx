import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { enterText, getTab, getTaskTitles, openTab, press, swipeTask } from '../userActions';

const HOME = { name: 'Home', latitude: 52.5386, longitude: 13.4244 };
const WORK = { name: 'Work', latitude: 52.5076, longitude: 13.3904 };

async function openNewTask(title) {
  await press('Add task');
  await enterText('Title', title);
}

test('1. the Study preset creates its five places and no tasks', async () => {
  const { readStoredData } = await renderApp();

  await press(/^Study/);
  await press('Choose place manually');
  await openTab('Places');

  const expectedNames = ['Home', 'Campus', 'Library', 'Online', 'Anywhere'];
  for (const name of expectedNames) expect(screen.getByText(name)).toBeOnTheScreen();
  const { places, tasks } = await readStoredData();
  expect(places.map((place) => place.name)).toEqual(expectedNames);
  expect(tasks).toEqual([]);
});

test('2. a task with no dates and the place Anywhere is in Inbox and not on Now', async () => {
  await renderApp({});

  await openNewTask('Read chapter');
  await press('Save');
  expect(getTaskTitles()).toEqual([]);

  await openTab('Plan');
  expect(getTab('Inbox')).toBeSelected();
  expect(getTaskTitles()).toEqual(['Read chapter']);
});

test('3. a Work task waits at Home and becomes available at Work', async () => {
  await renderApp({ contextState: { manualPlaceId: 'home' } });

  await openNewTask('Print the slides');
  await press('Work', 'radio');
  await press('Save');
  await press(/^Waiting/);
  expect(screen.getByText('needs Work')).toBeOnTheScreen();

  await press('Home · manual');
  await press(/^Work/, 'radio');
  expect(screen.getByRole('heading', { name: 'Available' })).toBeOnTheScreen();
  expect(screen.queryByText('needs Work')).toBeNull();
  expect(getTaskTitles()).toEqual(['Print the slides']);
});

test('4. a task that starts tomorrow waits on Now and is upcoming', async () => {
  await renderApp({});

  await openNewTask('Call the bank');
  await press('Start');
  await press('09:00', 'radio');
  await press('Tomorrow');
  await press('Save');
  await press(/^Waiting/);
  expect(screen.getByText('starts tomorrow 09:00')).toBeOnTheScreen();

  await openTab('Plan');
  await openTab('Upcoming');
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(getTaskTitles()).toEqual(['Call the bank']);
});

test('5. a task due yesterday is overdue until a swipe completes it', async () => {
  await renderApp({
    tasks: [{ id: 'rent', title: 'Pay rent', placeId: 'work', dueAt: '2027-03-10' }],
  });
  await openTab('Plan');
  await openTab('Overdue');
  expect(getTaskTitles()).toEqual(['Pay rent']);

  await swipeTask('rent', 'right');

  expect(getTaskTitles()).toEqual([]);
  expect(screen.getByText('Nothing is overdue')).toBeOnTheScreen();
});

test('6. a due before the start blocks Save', async () => {
  const { readStoredData } = await renderApp({});

  await openNewTask('Plan the trip');
  await press('Start');
  await press('Next month');
  await press('Next month');
  await press('Monday 10 May', 'radio');
  await press('Done');
  await press('Due');
  await press('Sunday 9 May', 'radio');
  await press('Done');
  await press('Save');

  expect(screen.getByText('Due must be after start')).toBeOnTheScreen();
  expect((await readStoredData()).tasks).toEqual([]);
});

test('7. with location denied the place is manual and the picker never prompts', async () => {
  const { controls, device } = await renderApp();
  await controls.setPermissionResponse('location', 'denied');

  await press(/^Work/);
  await press('Allow location');
  await press('Home · manual');
  await press(/^Work/, 'radio');

  expect(screen.getByRole('button', { name: 'Work · manual' })).toBeOnTheScreen();
  expect(device.state.requestedPermissions).toEqual(['location']);
});

test('8. an arrival posts one alert, and a second within 30 minutes posts none', async () => {
  const { controls } = await renderApp({
    places: [HOME, { ...WORK, arrivalAlert: true }],
    tasks: [
      { title: 'Print the slides', placeId: 'work' },
      { title: 'Water the plant', placeId: 'work' },
    ],
    settings: { alertsEnabled: true },
  });

  await controls.simulateRegionEntry('work');
  await controls.advanceClock(29);
  await controls.simulateRegionEntry('work');

  expect(controls.getPostedNotifications()).toEqual([
    { title: 'At Work', body: '2 tasks you can do here', placeId: 'work' },
  ]);
});

test('9. the day view shows an event and a task due that day together', async () => {
  await renderApp({
    tasks: [{ title: 'Send the report', dueAt: '2027-03-11' }],
    device: {
      events: [{ title: 'Design review', start: '2027-03-11T14:00', end: '2027-03-11T15:00' }],
    },
  });

  await openTab('Calendar');
  await press('Connect calendar');

  expect(screen.getByRole('button', { name: /^Design review, 14:00–15:00/ })).toBeOnTheScreen();
  expect(getTaskTitles()).toEqual(['Send the report']);
});

test('10. with calendar access denied Calendar shows tasks and offers to connect', async () => {
  await renderApp({
    tasks: [{ title: 'Send the report', dueAt: '2027-03-11' }],
    device: {
      permissions: { calendar: 'denied' },
      events: [{ title: 'Design review', start: '2027-03-11T14:00', end: '2027-03-11T15:00' }],
    },
  });

  await openTab('Calendar');

  expect(getTaskTitles()).toEqual(['Send the report']);
  expect(screen.queryByText('Design review')).toBeNull();
  expect(screen.getByRole('button', { name: 'Connect calendar' })).toBeOnTheScreen();
});

test('11. deleting a place moves its tasks to Anywhere', async () => {
  await renderApp({
    places: [{ name: 'Home' }, { name: 'Campus' }],
    tasks: ['Essay', 'Lab', 'Seminar'].map((title) => ({
      title,
      placeId: 'campus',
      dueAt: '2027-03-20',
    })),
  });

  await openTab('Places');
  await press(/^Campus/);
  await press('Delete place');
  await press(/move to Anywhere/);
  await openTab('Now');

  expect(screen.getAllByRole('button', { name: /, 20 Mar, Anywhere$/ })).toHaveLength(3);
});

test('12. offline, tasks are created, edited and deleted, and Online is unmatched', async () => {
  const { readStoredData } = await renderApp({ device: { isOnline: false } });
  const readTitles = async () => (await readStoredData()).tasks.map((task) => task.title);

  await openNewTask('Book the train');
  await press('Online', 'radio');
  await press('Save');
  await press(/^Waiting/);
  expect(screen.getByText('needs Online')).toBeOnTheScreen();

  await press(/^Book the train/);
  await enterText('Title', 'Book the ferry');
  await press('Save');
  expect(await readTitles()).toEqual(['Book the ferry']);

  await press(/^Book the ferry/);
  await press('Delete task');
  await press('Delete');
  expect(await readTitles()).toEqual([]);
});
