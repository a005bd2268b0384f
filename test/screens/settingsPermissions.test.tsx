import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab, press } from '../userActions';

const WORK = { name: 'Work', latitude: 52.52, longitude: 13.405, arrivalAlert: true };
const ALL_ON = { alertsEnabled: true, calendarEnabled: true, remindersEnabled: true };

/** The device is at Work. */
async function openSettings({ settings = {}, ...device } = {}) {
  const app = await renderApp({
    places: [{ name: 'Home' }, WORK],
    settings,
    device: { supportsReminders: true, ...device },
  });
  await openTab('Settings');
  return app;
}

const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(`^${title},`) });
const toggleSwitch = (title) => press(new RegExp(`^${title},`), 'switch');

async function switchOn(title) {
  await toggleSwitch(title);
  if (title === 'Arrival alerts') await press('Continue');
}

test.each([
  ['Location', ['location']],
  ['Arrival alerts', ['notifications', 'location', 'backgroundLocation']],
  ['Calendar overlay', ['calendar']],
  ['Reminder import', ['reminders']],
])('%s requests %j, and only the first time', async (title, expectedPermissions) => {
  const { device } = await openSettings();

  await switchOn(title);
  await toggleSwitch(title);
  await toggleSwitch(title);

  expect(getSwitch(title)).toBeChecked();
  expect(device.state.requestedPermissions).toEqual(expectedPermissions);
});

test('declining the explanation of alerts requests nothing', async () => {
  const { device } = await openSettings();

  await toggleSwitch('Arrival alerts');
  await press('Not now');

  expect(getSwitch('Arrival alerts')).not.toBeChecked();
  expect(device.state.requestedPermissions).toEqual([]);
});

describe.each([
  ['Location', 'location', 'Location access is off.'],
  ['Arrival alerts', 'notifications', 'Notifications are turned off.'],
  ['Arrival alerts', 'backgroundLocation', 'Alerts need location access set to “Always”.'],
  ['Calendar overlay', 'calendar', 'Calendar access is off.'],
  ['Reminder import', 'reminders', 'Reminders access is off.'],
])('%s without %s', (title, permission, expectedBanner) => {
  test('stays off after a denial, and its banner links to system settings', async () => {
    const { device } = await openSettings({ permissionResponses: { [permission]: 'denied' } });

    await switchOn(title);
    await press('Open settings');

    expect(getSwitch(title)).not.toBeChecked();
    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
    expect(device.state.systemSettingsOpenCount).toBe(1);
  });

  test('opens system settings instead of a prompt after a permanent denial', async () => {
    const { device } = await openSettings({ permissions: { [permission]: 'denied' } });

    await switchOn(title);

    expect(device.state.requestedPermissions).not.toContain(permission);
    expect(device.state.systemSettingsOpenCount).toBe(1);
  });

  test('goes off with a banner when the permission is revoked', async () => {
    const { controls } = await openSettings({ settings: ALL_ON });

    await controls.setPermission(permission, 'denied');

    expect(getSwitch(title)).not.toBeChecked();
    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
  });

  test('loses its banner once the permission is granted in system settings', async () => {
    const { controls } = await openSettings({ permissionResponses: { [permission]: 'denied' } });
    await switchOn(title);

    await controls.setPermission(permission, 'granted');

    expect(screen.queryByText(expectedBanner)).toBeNull();
  });
});

test("Location's banner goes when the flow for alerts obtains the permission", async () => {
  const { controls } = await openSettings({ permissionResponses: { location: 'denied' } });
  await switchOn('Location');
  await controls.setPermissionResponse('location', 'granted');

  await switchOn('Arrival alerts');

  expect(getSwitch('Location')).toBeChecked();
  expect(screen.queryByText('Location access is off.')).toBeNull();
});

test('refused notifications lead to no location prompt', async () => {
  const { device } = await openSettings({ permissionResponses: { notifications: 'denied' } });

  await switchOn('Arrival alerts');

  expect(device.state.requestedPermissions).toEqual(['notifications']);
});

test('switching Location on detects the place', async () => {
  await openSettings();

  await switchOn('Location');
  await openTab('Now');

  expect(screen.getByRole('button', { name: 'Work · auto' })).toBeOnTheScreen();
});

test('switching Location off switches alerts off and clears the regions', async () => {
  const { controls } = await openSettings({ settings: ALL_ON });

  await toggleSwitch('Location');

  expect(getSwitch('Arrival alerts')).not.toBeChecked();
  expect(controls.getMonitoredPlaceIds()).toEqual([]);
});

test.each(['notifications', 'location', 'backgroundLocation'])(
  'revoking %s clears the regions',
  async (permission) => {
    const { controls } = await openSettings({ settings: ALL_ON });

    await controls.setPermission(permission, 'denied');

    expect(controls.getMonitoredPlaceIds()).toEqual([]);
  },
);

test('switching Location off after a failed fix keeps the current place indefinitely', async () => {
  const { controls } = await openSettings({ settings: ALL_ON });
  await controls.setServiceFault('location', 'error');
  await controls.resumeApp();

  await toggleSwitch('Location');
  await openTab('Now');
  await controls.advanceClock(24 * 60);

  expect(screen.getByRole('button', { name: 'Work · manual' })).toBeOnTheScreen();
});

describe('with approximate location', () => {
  test('alerts stay off with a banner, and background location is not requested', async () => {
    const { device } = await openSettings({ isLocationApproximate: true });

    await switchOn('Arrival alerts');

    expect(getSwitch('Arrival alerts')).not.toBeChecked();
    expect(screen.getByText('Alerts need precise location.')).toBeOnTheScreen();
    expect(device.state.requestedPermissions).not.toContain('backgroundLocation');
  });

  test('the banner goes once precise location is switched on', async () => {
    const { controls, device } = await openSettings({ isLocationApproximate: true });
    await switchOn('Arrival alerts');
    device.update({ isLocationApproximate: false });

    await controls.resumeApp();

    expect(screen.queryByText('Alerts need precise location.')).toBeNull();
  });

  test('alerts that were on go off on resume', async () => {
    const { controls, device } = await openSettings({ settings: ALL_ON });
    device.update({ isLocationApproximate: true });

    await controls.resumeApp();

    expect(screen.getByText('Alerts need precise location.')).toBeOnTheScreen();
    expect(controls.getMonitoredPlaceIds()).toEqual([]);
  });

  test('the Location row says that it cannot detect places', async () => {
    await openSettings({ isLocationApproximate: true });

    await switchOn('Location');

    expect(screen.getByText('Needs precise location to detect places')).toBeOnTheScreen();
  });
});
