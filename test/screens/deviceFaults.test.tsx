import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { openTab, press } from '../userActions';

const ALERT_SCENARIO = {
  places: [{ name: 'Work', latitude: 52.52, longitude: 13.405, arrivalAlert: true }],
  settings: { alertsEnabled: true },
};

test('Now says when a revoked permission has switched alerts off', async () => {
  const { controls } = await renderApp(ALERT_SCENARIO);

  await controls.setPermission('backgroundLocation', 'denied');

  expect(screen.getByText('Alerts need location access set to “Always”.')).toBeOnTheScreen();
});

test('the notice of a revoked permission can be dismissed', async () => {
  const { controls } = await renderApp(ALERT_SCENARIO);
  await controls.setPermission('notifications', 'denied');

  await press('Dismiss');

  expect(screen.queryByText('Notifications are turned off.')).toBeNull();
});

test('one unreadable permission does not hide the revocation of another', async () => {
  const { controls, getServices, readStoredData } = await renderApp(ALERT_SCENARIO);
  const { permissionGateway } = getServices();
  const getPermission = permissionGateway.getPermission.bind(permissionGateway);
  jest
    .spyOn(permissionGateway, 'getPermission')
    .mockImplementation((name) =>
      name === 'calendar' ? Promise.reject(new Error('Simulated fault')) : getPermission(name),
    );

  await controls.setPermission('notifications', 'denied');

  expect((await readStoredData()).settings.alertsEnabled).toBe(false);
});

test('"Delete all data" reaches Onboarding when clearing the regions stalls', async () => {
  const { getServices } = await renderApp(ALERT_SCENARIO);
  jest
    .spyOn(getServices().alertGateway, 'clearRegions')
    .mockReturnValue(new Promise(() => undefined));
  await openTab('Settings');
  await press('Delete all data');

  await press('Delete everything');
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});
