import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { getContextChip, getTaskTitles, press } from '../userActions';

const HOME_PIN = { latitude: 52.5386, longitude: 13.4244 };
const AUTOMATIC_AT_HOME = {
  places: [{ name: 'Home', ...HOME_PIN }, { name: 'Work' }],
  contextState: { mode: 'auto' },
  device: { location: HOME_PIN },
};
const MINUTES_UNTIL_MIDNIGHT = 13 * 60 + 20;

function openPicker() {
  return press(/ · (auto|manual)$/);
}

async function pickWork(expiry) {
  await openPicker();
  await press(expiry, 'radio');
  await press(/^Work/, 'radio');
}

describe('with Location on', () => {
  test.each([
    ['1 hour', 60],
    ['Until tonight', MINUTES_UNTIL_MIDNIGHT],
  ])('"%s" returns to automatic after %i minutes', async (expiry, minutes) => {
    const { controls } = await renderApp(AUTOMATIC_AT_HOME);
    await pickWork(expiry);

    await controls.advanceClock(minutes - 1);
    expect(getContextChip()).toHaveAccessibleName('Work · manual');

    await controls.advanceClock(2);
    expect(getContextChip()).toHaveAccessibleName('Home · auto');
  });

  test('"Indefinite" outlasts a week and a restart', async () => {
    const { controls } = await renderApp(AUTOMATIC_AT_HOME);
    await pickWork('Indefinite');

    await controls.advanceClock(7 * 24 * 60);
    await controls.restartApp();

    expect(getContextChip()).toHaveAccessibleName('Work · manual');
  });

  test('Automatic ends the override', async () => {
    await renderApp(AUTOMATIC_AT_HOME);
    await pickWork('Indefinite');

    await openPicker();
    await press(/^Automatic/, 'radio');

    expect(getContextChip()).toHaveAccessibleName('Home · auto');
  });

  test('the picker shows the override and when it ends', async () => {
    await renderApp(AUTOMATIC_AT_HOME);
    await pickWork('1 hour');

    await openPicker();

    expect(screen.getByText('Work until 11:40')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Work/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: '1 hour' })).toBeChecked();
  });

  test('the picker shows the age of the last fix', async () => {
    const { controls } = await renderApp(AUTOMATIC_AT_HOME);
    await controls.advanceClock(3.5);

    await openPicker();

    expect(screen.getByRole('radio', { name: 'Automatic, At Home · 3 min ago' })).toBeChecked();
  });
});

describe('with Location off', () => {
  test('there is no Automatic row without permission', async () => {
    await renderApp({});

    await openPicker();

    expect(screen.queryByText('Automatic')).toBeNull();
  });

  test('the expiry starts as indefinite', async () => {
    await renderApp({});

    await openPicker();

    expect(screen.getByRole('radio', { name: 'Indefinite' })).toBeChecked();
  });

  test('an expired override becomes Elsewhere', async () => {
    const { controls } = await renderApp({});
    await pickWork('1 hour');

    await controls.advanceClock(61);

    expect(getContextChip()).toHaveAccessibleName('Elsewhere · manual');
  });

  test('with permission granted, Automatic switches Location on', async () => {
    const { readStoredData } = await renderApp({
      places: AUTOMATIC_AT_HOME.places,
      device: { location: HOME_PIN, permissions: { location: 'granted' } },
    });

    await openPicker();
    await press(/^Automatic/, 'radio');

    expect(getContextChip()).toHaveAccessibleName('Home · auto');
    expect((await readStoredData()).settings.locationEnabled).toBe(true);
  });
});

test('each place counts its own tasks that would be available there', async () => {
  await renderApp({
    tasks: [
      { title: 'Print the slides', placeId: 'work' },
      { title: 'Starts tomorrow', placeId: 'work', startAt: '2027-03-12' },
      { title: 'Pay', dueAt: '2027-03-12' },
    ],
  });

  await openPicker();

  expect(screen.getByRole('radio', { name: 'Work, 1 task you can do here' })).toBeOnTheScreen();
});

test('picking Online while offline matches neither Online nor a physical place', async () => {
  await renderApp({
    tasks: [
      { title: 'Cook', placeId: 'home' },
      { title: 'Book the train', placeId: 'online' },
      { title: 'Pay', dueAt: '2027-03-12' },
    ],
    device: { isOnline: false },
  });

  await openPicker();
  await press(/^Online/, 'radio');

  expect(getTaskTitles()).toEqual(['Pay']);
});

test('the back button closes the picker and keeps the place', async () => {
  const { controls } = await renderApp({});
  await openPicker();

  await controls.simulateBackPress();

  expect(getContextChip()).toHaveAccessibleName('Home · manual');
});

test.each([
  ['place', /^Work/, /^Home/],
  ['expiry', '1 hour', 'Indefinite'],
])('a failed write keeps the previous %s', async (_name, choice, expectedChoice) => {
  const { controls } = await renderApp({});
  await openPicker();
  await controls.setStorageFault('write');

  await press(choice, 'radio');

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: expectedChoice })).toBeChecked();
});
