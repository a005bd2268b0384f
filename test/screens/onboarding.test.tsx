import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

test.each([
  ['Work', 'work', ['Home', 'Work', 'Online', 'Anywhere']],
  ['Daily life', 'daily', ['Home', 'Errands', 'Online', 'Anywhere']],
  ['Skip', 'none', ['Home', 'Online', 'Anywhere']],
])('%s creates its places and no tasks', async (choice, expectedPresetId, expectedNames) => {
  const { readStoredData } = await renderApp();

  await press(new RegExp(`^${choice}`));
  await press('Choose place manually');

  const { places, tasks, settings } = await readStoredData();
  expect(places.map((place) => place.name)).toEqual(expectedNames);
  expect(tasks).toEqual([]);
  expect(settings.presetId).toBe(expectedPresetId);
});

test('choosing the place manually starts at Home and requests no permission', async () => {
  const { device } = await renderApp();

  await press(/^Work/);
  await press('Choose place manually');

  expect(screen.getByRole('button', { name: 'Home · manual' })).toBeOnTheScreen();
  expect(device.state.requestedPermissions).toEqual([]);
});

test('allowing location starts automatic mode and requests no other permission', async () => {
  const { device } = await renderApp();

  await press(/^Work/);
  await press('Allow location');

  expect(screen.getByRole('button', { name: 'Elsewhere · auto' })).toBeOnTheScreen();
  expect(device.state.requestedPermissions).toEqual(['location']);
});

test('a denied prompt leaves Location off and says how to change the place', async () => {
  const { controls, readStoredData } = await renderApp();
  await controls.setPermissionResponse('location', 'denied');

  await press(/^Work/);
  await press('Allow location');

  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  expect((await readStoredData()).settings.locationEnabled).toBe(false);
});

test('the back button returns to the presets, and the last choice counts', async () => {
  const { controls, readStoredData } = await renderApp();

  await press(/^Work/);
  await controls.simulateBackPress();
  await press(/^Daily life/);
  await press('Choose place manually');

  expect((await readStoredData()).settings.presetId).toBe('daily');
});

test('a restart after Onboarding opens Now', async () => {
  const { controls } = await renderApp();
  await press('Skip');
  await press('Choose place manually');

  await controls.restartApp();

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});

test('a restart before the location step is answered shows the presets again', async () => {
  const { controls } = await renderApp();
  await press(/^Study/);

  await controls.restartApp();

  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('a failed write stays on the location step, where a retry succeeds', async () => {
  const { controls } = await renderApp();
  await press(/^Study/);
  await controls.setStorageFault('write');

  await press('Choose place manually');
  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();

  await controls.setStorageFault(null);
  await press('Choose place manually');
  expect(screen.getByRole('button', { name: 'Home · manual' })).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't save; try again")).toBeNull();
});
