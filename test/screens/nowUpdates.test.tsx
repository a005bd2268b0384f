import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, getTaskTitles, press } from '../userActions';

async function updateDevice(device, changes) {
  act(() => device.update(changes));
  await advanceTime();
}

async function changeTimeZone({ controls, device }, timeZone) {
  await updateDevice(device, { timeZone });
  await controls.resumeApp();
}

describe('as time passes', () => {
  test('a task becomes available at its start and not before', async () => {
    const { controls } = await renderApp({
      tasks: [{ title: 'Call the bank', startAt: '2027-03-11T11:00' }],
    });

    await controls.advanceClock(19);
    expect(getTaskTitles()).toEqual([]);

    await controls.advanceClock(1);
    expect(getTaskTitles()).toEqual(['Call the bank']);
  });

  test('a scheduled task counts down and becomes available when its block begins', async () => {
    const { controls } = await renderApp({
      tasks: [{ title: 'Study', placeId: 'home', scheduledStart: '2027-03-11T11:00' }],
    });

    await controls.advanceClock(5);
    expect(screen.getByText('in 15 min')).toBeOnTheScreen();

    await controls.advanceClock(15);
    expect(screen.queryByRole('heading', { name: 'Scheduled' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Available' })).toBeOnTheScreen();
  });

  test('a task is marked overdue when its due passes', async () => {
    const { controls } = await renderApp({ tasks: [{ title: 'Pay', dueAt: '2027-03-11T11:00' }] });
    expect(screen.queryByText(/^Overdue/)).toBeNull();

    await controls.advanceClock(20);

    expect(screen.getByText('Overdue · today 11:00')).toBeOnTheScreen();
  });

  test('collapsed Waiting reports a due that passes', async () => {
    const { controls } = await renderApp({
      tasks: [{ title: 'Print the slides', placeId: 'work', dueAt: '2027-03-11T11:00' }],
    });

    await controls.advanceClock(20);

    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  });

  test.each([
    ['changes the date', {}, /^Friday 12 March/],
    ['starts an all-day task', { startAt: '2027-03-12' }, 'Pack'],
    ['ends an all-day due', { dueAt: '2027-03-11' }, 'Overdue · yesterday'],
  ])('midnight %s', async (_effect, fields, expectedText) => {
    const tasks = [{ title: 'Pack', ...fields }];
    const { controls } = await renderApp({ tasks }, { now: '2027-03-11T23:59:00+01:00' });
    expect(screen.queryByText(expectedText)).toBeNull();

    await controls.advanceClock(1);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('as the network changes', () => {
  const tasks = [{ title: 'Book the train', placeId: 'online' }];

  test('going offline moves Online tasks to Waiting and says why', async () => {
    const { controls } = await renderApp({ tasks });

    await controls.setNetworkReachability(false);

    expect(getTaskTitles()).toEqual([]);
    expect(screen.getByText('1 needs Online')).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  test('reconnecting makes Online tasks available', async () => {
    const { controls } = await renderApp({ tasks, device: { isOnline: false } });

    await controls.setNetworkReachability(true);

    expect(getTaskTitles()).toEqual(['Book the train']);
    expect(screen.queryByText(/^You're offline/)).toBeNull();
  });
});

describe('on resume', () => {
  test('the clock is read before any timer fires', async () => {
    const { device } = await renderApp({ tasks: [{ title: 'Pack', startAt: '2027-03-12' }] });
    await updateDevice(device, { isInForeground: false });

    jest.setSystemTime(new Date('2027-03-12T08:00:00+01:00'));
    await act(async () => device.update({ isInForeground: true }));

    expect(getTaskTitles()).toEqual(['Pack']);
  });

  test('a network lost in the background is noticed', async () => {
    const { device } = await renderApp({ tasks: [{ title: 'Book', placeId: 'online' }] });
    await updateDevice(device, { isInForeground: false });
    await updateDevice(device, { isOnline: false });

    await updateDevice(device, { isInForeground: true });

    expect(screen.getByText('1 needs Online')).toBeOnTheScreen();
  });

  test('a changed clock format is applied', async () => {
    const { controls, device } = await renderApp({
      tasks: [{ title: 'Pay', dueAt: '2027-03-11T17:00' }],
    });
    await updateDevice(device, { locale: { uses24HourClock: false, firstWeekday: 1 } });

    await controls.resumeApp();

    expect(screen.getByText('Today 5:00 PM')).toBeOnTheScreen();
  });
});

describe('in a new time zone', () => {
  test('the app reloads once', async () => {
    const app = await renderApp({});
    const firstServices = app.getServices();

    await changeTimeZone(app, 'Asia/Tokyo');
    const secondServices = app.getServices();
    await app.controls.resumeApp();

    expect(secondServices).not.toBe(firstServices);
    expect(app.getServices()).toBe(secondServices);
  });

  test('the reload waits until the open editor is saved', async () => {
    const app = await renderApp({});
    const firstServices = app.getServices();
    await press('Add task');
    await enterText('Title', 'Buy a rail pass');

    await changeTimeZone(app, 'Asia/Tokyo');
    await press('Save');

    expect(app.getServices()).not.toBe(firstServices);
    expect((await app.readStoredData()).tasks).toMatchObject([{ title: 'Buy a rail pass' }]);
  });

  test('a due of 17:00 in New York reads 23:00 in Berlin, on Now and in the editor', async () => {
    setTimeZone('America/New_York');
    const app = await renderApp(
      {
        tasks: [{ title: 'Pay', dueAt: '2027-01-15T17:00' }],
        device: { timeZone: 'America/New_York' },
      },
      { now: '2027-01-15T12:00:00Z' },
    );

    setTimeZone('Europe/Berlin');
    await changeTimeZone(app, 'Europe/Berlin');
    await press(/^Pay, Today 23:00/);

    expect(screen.getByRole('button', { name: 'Due, today 23:00' })).toBeOnTheScreen();
  });
});
