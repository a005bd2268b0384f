import { act, screen } from '@testing-library/react-native';
import { FakeLocationSource } from '../../dev/fakes/FakeLocationSource';
import { advanceTime, renderApp } from '../renderApp';
import { getContextChip, getTaskTitles } from '../userActions';

const HOME_PIN = { latitude: 52.5386, longitude: 13.4244 };
const WORK_PIN = { latitude: 52.5076, longitude: 13.3904 };
const PARK = { latitude: 52.4731, longitude: 13.4039 };
const LOCATION_TIMEOUT_MS = 10_000;

/** Automatic mode, with Home as the last detected place. */
function renderAtHome(device = {}, contextState = {}) {
  return renderApp({
    places: [
      { name: 'Home', ...HOME_PIN },
      { name: 'Work', ...WORK_PIN },
    ],
    tasks: [
      { title: 'Cook', placeId: 'home' },
      { title: 'Print the slides', placeId: 'work' },
    ],
    contextState: { mode: 'auto', lastAutoPlaceId: 'home', ...contextState },
    settings: { locationEnabled: true },
    device: { location: HOME_PIN, ...device },
  });
}

describe('a fix', () => {
  test('at launch replaces the last detected place', async () => {
    await renderAtHome({ location: WORK_PIN });

    expect(getContextChip()).toHaveAccessibleName('Work · auto');
  });

  test('at another place changes the list with no touch', async () => {
    const { controls } = await renderAtHome();

    await controls.setLocation(WORK_PIN);

    expect(getTaskTitles()).toEqual(['Print the slides']);
  });

  test('outside every place is Elsewhere', async () => {
    const { controls } = await renderAtHome();

    await controls.setLocation(PARK);

    expect(getContextChip()).toHaveAccessibleName('Elsewhere · auto');
    expect(getTaskTitles()).toEqual([]);
  });

  test('does not replace a manual place', async () => {
    const { controls } = await renderAtHome({}, { mode: 'manual', manualPlaceId: 'home' });

    await controls.setLocation(WORK_PIN);

    expect(getContextChip()).toHaveAccessibleName('Home · manual');
  });

  test('less accurate than 500 m is ignored while the app is open', async () => {
    const { controls } = await renderAtHome();

    await controls.setLocation({ ...WORK_PIN, accuracyM: 501 });

    expect(getContextChip()).toHaveAccessibleName('Home · auto');
  });

  test('leaves no coordinates in storage', async () => {
    const { controls, readStoredData } = await renderAtHome();

    await controls.setLocation(PARK);

    expect(JSON.stringify(await readStoredData())).not.toContain(String(PARK.latitude));
  });
});

describe('no fix', () => {
  test('the chip reads "Locating…" until the first fix', async () => {
    await renderAtHome({ serviceFaults: { location: 'timeout' } }, { lastAutoPlaceId: null });

    expect(screen.getByRole('button', { name: 'Locating…' })).toBeBusy();
  });

  test('a timeout keeps the last place as a manual one', async () => {
    await renderAtHome({ serviceFaults: { location: 'timeout' } });
    expect(getContextChip()).toHaveAccessibleName('Home · auto');

    await advanceTime(LOCATION_TIMEOUT_MS);
    await advanceTime();

    expect(getContextChip()).toHaveAccessibleName('Home · manual');
  });

  test.each([
    ['a failure', { serviceFaults: { location: 'error' } }],
    ['an inaccurate fix', { location: { ...WORK_PIN, accuracyM: 501 } }],
  ])('%s at launch keeps the last place as a manual one', async (_name, device) => {
    await renderAtHome(device);

    expect(getContextChip()).toHaveAccessibleName('Home · manual');
  });

  test('a failure with no detected place is Elsewhere', async () => {
    await renderAtHome({ serviceFaults: { location: 'error' } }, { lastAutoPlaceId: null });

    expect(getContextChip()).toHaveAccessibleName('Elsewhere · manual');
  });

  test('automatic mode resumes 5 minutes after a failure', async () => {
    const { controls } = await renderAtHome({
      location: WORK_PIN,
      serviceFaults: { location: 'error' },
    });
    await controls.setServiceFault('location', null);

    await controls.advanceClock(5);
    await advanceTime();

    expect(getContextChip()).toHaveAccessibleName('Work · auto');
  });

  test('a failure does not shorten an override that the user set', async () => {
    const { controls } = await renderAtHome(
      { serviceFaults: { location: 'error' } },
      { mode: 'manual', manualPlaceId: 'work' },
    );
    await controls.setServiceFault('location', null);

    await controls.advanceClock(6);

    expect(getContextChip()).toHaveAccessibleName('Work · manual');
  });
});

describe('revoked permission', () => {
  test('found on resume switches Location off', async () => {
    const { controls, readStoredData } = await renderAtHome();

    await controls.setPermission('location', 'denied');

    expect(getContextChip()).toHaveAccessibleName('Home · manual');
    expect((await readStoredData()).settings.locationEnabled).toBe(false);
  });

  test('found on resume keeps the current place indefinitely', async () => {
    const { controls } = await renderAtHome();
    await controls.setPermission('location', 'denied');

    await controls.advanceClock(60);

    expect(getContextChip()).toHaveAccessibleName('Home · manual');
  });

  test('found at launch keeps the current place indefinitely and prompts for nothing', async () => {
    const { controls, device } = await renderAtHome({ permissions: { location: 'denied' } });

    await controls.advanceClock(60);

    expect(getContextChip()).toHaveAccessibleName('Home · manual');
    expect(device.state.requestedPermissions).toEqual([]);
  });
});

describe('location is not read', () => {
  let getCurrentFix;
  let watchFixes;

  beforeEach(() => {
    getCurrentFix = jest.spyOn(FakeLocationSource.prototype, 'getCurrentFix').mockClear();
    watchFixes = jest.spyOn(FakeLocationSource.prototype, 'watchFixes').mockClear();
  });

  test('in a background launch until the app comes to the foreground', async () => {
    const { device } = await renderAtHome({ location: WORK_PIN, isInForeground: false });
    expect(getCurrentFix).not.toHaveBeenCalled();
    expect(watchFixes).not.toHaveBeenCalled();

    act(() => device.update({ isInForeground: true }));
    await advanceTime();

    expect(getContextChip()).toHaveAccessibleName('Work · auto');
  });

  test('after the app moves to the background', async () => {
    const { controls, device, readStoredData } = await renderAtHome();
    act(() => device.update({ isInForeground: false }));

    await controls.setLocation(WORK_PIN);

    expect((await readStoredData()).contextState.lastAutoPlaceId).toBe('home');
  });

  test('with permission granted but Location off', async () => {
    await renderApp({ device: { permissions: { location: 'granted' } } });

    expect(getCurrentFix).not.toHaveBeenCalled();
    expect(watchFixes).not.toHaveBeenCalled();
  });
});
