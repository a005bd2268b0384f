import { screen } from '@testing-library/react-native';
import { FakeAlertGateway } from '../../dev/fakes/FakeAlertGateway';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, getTab, openTab, press } from '../userActions';

const HOME = { name: 'Home', latitude: 52.5386, longitude: 13.4244, arrivalAlert: true };
const WORK = { name: 'Work', latitude: 52.5076, longitude: 13.3904, arrivalAlert: true };
const WORK_TASK = { title: 'Print the slides', placeId: 'work' };
const HOME_TASK = { title: 'Water the plant', placeId: 'home' };

/** The device is at Home. */
function renderAlertApp(scenario = {}) {
  return renderApp({
    places: [HOME, WORK],
    tasks: [HOME_TASK, WORK_TASK],
    settings: { alertsEnabled: true },
    device: { location: { latitude: HOME.latitude, longitude: HOME.longitude } },
    ...scenario,
  });
}

const getChip = (name) => screen.getByRole('button', { name });

describe('an arrival', () => {
  test("counts only that place's tasks that are available there", async () => {
    const { controls } = await renderAlertApp({
      tasks: [
        WORK_TASK,
        HOME_TASK,
        { title: 'Anywhere', dueAt: '2027-03-11' },
        { title: 'Not started', placeId: 'work', startAt: '2027-03-12' },
        { title: 'Scheduled', placeId: 'work', scheduledStart: '2027-03-11T15:00' },
        { title: 'Finished', placeId: 'work', status: 'done' },
      ],
    });

    await controls.simulateRegionEntry('work');

    expect(controls.getPostedNotifications()).toEqual([
      { title: 'At Work', body: '1 task you can do here', placeId: 'work' },
    ]);
  });

  test('with a count of 0 posts nothing and starts no cooldown', async () => {
    const { controls } = await renderAlertApp({
      tasks: [{ ...WORK_TASK, startAt: '2027-03-11T10:45' }],
    });

    await controls.simulateRegionEntry('work');
    expect(controls.getPostedNotifications()).toEqual([]);

    await controls.advanceClock(6);
    await controls.simulateRegionEntry('work');
    expect(controls.getPostedNotifications()).toHaveLength(1);
  });

  test('that is reported twice at once posts one alert', async () => {
    const { controls, getServices } = await renderAlertApp();
    const { alertGateway } = getServices();

    const entries = [1, 2].map(() => alertGateway.simulateRegionEntry('work'));
    await advanceTime();
    await Promise.all(entries);

    expect(controls.getPostedNotifications()).toHaveLength(1);
  });

  test.each([
    ['alerts are off', { settings: { alertsEnabled: false } }],
    ["the place's alert is off", { places: [HOME, { ...WORK, arrivalAlert: false }] }],
    ['the place is deleted', { places: [HOME], tasks: [HOME_TASK] }],
  ])('posts nothing when %s', async (_condition, scenario) => {
    const { controls } = await renderAlertApp(scenario);

    await controls.simulateRegionEntry('work');

    expect(controls.getPostedNotifications()).toEqual([]);
  });
});

describe('the cooldown', () => {
  test('allows one alert for arrivals at minutes 0, 5 and 29 with restarts between', async () => {
    const { controls } = await renderAlertApp();

    for (const minutesSinceLastArrival of [0, 5, 24]) {
      await controls.advanceClock(minutesSinceLastArrival);
      await controls.restartApp();
      await controls.simulateRegionEntry('work');
    }

    expect(controls.getPostedNotifications()).toHaveLength(1);
  });

  test('is not started by an alert that could not be posted', async () => {
    const { controls, getServices } = await renderAlertApp();
    jest
      .spyOn(getServices().alertGateway, 'post')
      .mockRejectedValueOnce(new Error('Simulated fault'));
    await controls.simulateRegionEntry('work');

    await controls.simulateRegionEntry('work');

    expect(controls.getPostedNotifications()).toHaveLength(1);
  });

  test('is not extended by a suppressed arrival', async () => {
    const { controls } = await renderAlertApp();

    for (const minutesSinceLastArrival of [0, 20, 10]) {
      await controls.advanceClock(minutesSinceLastArrival);
      await controls.simulateRegionEntry('work');
    }

    expect(controls.getPostedNotifications()).toHaveLength(2);
  });

  test('of one place does not silence another', async () => {
    const { controls } = await renderAlertApp();

    for (const placeId of ['work', 'home', 'work']) await controls.simulateRegionEntry(placeId);

    const titles = controls.getPostedNotifications().map(({ title }) => title);
    expect(titles).toEqual(['At Work', 'At Home']);
  });

  test('keeps no log of earlier arrivals', async () => {
    const { controls, readStoredData } = await renderAlertApp({
      alertLog: [{ id: 'old', placeId: 'home', firedAt: '2027-03-01T08:00:00.000Z' }],
    });

    await controls.simulateRegionEntry('work');

    expect((await readStoredData()).alertLog).toMatchObject([{ placeId: 'work' }]);
  });
});

describe('a notification tap', () => {
  test('opens Now at that place from another tab, each time', async () => {
    const { controls } = await renderAlertApp();

    for (const tabName of ['Plan', 'Settings']) {
      await openTab(tabName);
      await controls.simulateNotificationTap('work');
      expect(getChip('Work · manual')).toBeOnTheScreen();
    }
  });

  test('overrides the place for one hour', async () => {
    const { controls } = await renderAlertApp();
    await controls.simulateNotificationTap('work');

    await controls.advanceClock(59);
    expect(getChip('Work · manual')).toBeOnTheScreen();

    await controls.advanceClock(1);
    expect(getChip('Home · auto')).toBeOnTheScreen();
  });

  test('overrides the place indefinitely with Location off', async () => {
    const { controls } = await renderAlertApp({ settings: {} });

    await controls.simulateNotificationTap('work');
    await controls.advanceClock(48 * 60);

    expect(getChip('Work · manual')).toBeOnTheScreen();
  });

  test('opens Now at that place from a cold start', async () => {
    const { controls } = await renderAlertApp();
    // The gateway holds a launching tap until the app subscribes.
    jest
      .spyOn(FakeAlertGateway.prototype, 'onNotificationTap')
      .mockImplementationOnce(function (handler) {
        void this.simulateNotificationTap('work');
        return this.onNotificationTap(handler);
      });

    await controls.restartApp();

    expect(getChip('Work · manual')).toBeOnTheScreen();
  });

  test('for a deleted place is ignored', async () => {
    const { controls } = await renderAlertApp();
    await openTab('Plan');

    await controls.simulateNotificationTap('deleted');

    expect(getTab('Plan')).toBeSelected();
    await openTab('Now');
    expect(getChip('Home · auto')).toBeOnTheScreen();
  });

  test('closes the pages above the tabs', async () => {
    const { controls } = await renderAlertApp();
    await openTab('Plan');
    await press('Search');

    await controls.simulateNotificationTap('work');

    expect(getChip('Work · manual')).toBeOnTheScreen();
  });

  test('does not discard unsaved input without asking', async () => {
    const { controls } = await renderAlertApp();
    await press('Add task');
    await enterText('Title', 'Half a thought');

    await controls.simulateNotificationTap('work');
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
  });
});
