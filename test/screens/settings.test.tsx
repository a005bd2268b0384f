import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { renderApp } from '../renderApp';
import { openTab, press } from '../userActions';

async function openSettings(scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  return app;
}

test('the appearance follows the system at first', async () => {
  await openSettings();

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('Dark recolors the app at once', async () => {
  await openSettings();

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3F5F8' });
});

test('the appearance is applied to native views again after a restart', async () => {
  const { controls, getServices } = await openSettings();
  await press('Dark', 'radio');

  await controls.restartApp();

  expect(getServices().appHost.appliedTheme).toBe('dark');
});

test('a switch stays off when its write fails', async () => {
  const { controls } = await openSettings();
  await controls.setStorageFault('write');

  await press(/^Calendar overlay/, 'switch');

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Calendar overlay/ })).not.toBeChecked();
});

test('Settings shows the version', async () => {
  await openSettings();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('the privacy page says that nothing is collected', async () => {
  await openSettings();

  await press(/^Privacy/);
  expect(screen.getByText(/collects nothing about you/)).toBeOnTheScreen();
});

test('the privacy page leads back to Settings', async () => {
  await openSettings();
  await press(/^Privacy/);

  await press('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('"Delete all data"', () => {
  async function openDeleteDialog({ storageFault = null } = {}) {
    const app = await openSettings({
      places: [{ name: 'Clinic', latitude: 52.5076, longitude: 13.3904, arrivalAlert: true }],
      tasks: [{ title: 'Collect results', placeId: 'clinic' }],
      settings: { alertsEnabled: true, calendarEnabled: true, theme: 'dark' },
    });
    await app.controls.simulateRegionEntry('clinic');
    await app.controls.setStorageFault(storageFault);
    await press('Delete all data');
    return app;
  }

  test('can be cancelled', async () => {
    const { readStoredData } = await openDeleteDialog();

    await press('Cancel');

    expect((await readStoredData()).tasks).toHaveLength(1);
  });

  test('leaves no task, place or coordinate in any stored row', async () => {
    const { keyValueStore } = await openDeleteDialog();

    await press('Delete everything');

    const storedText = [...keyValueStore.rows.values()].join();
    expect(storedText).not.toMatch(/Collect results|clinic|52\.5076/i);
  });

  test('clears regions and notifications', async () => {
    const { controls } = await openDeleteDialog();

    await press('Delete everything');

    expect(controls.getMonitoredPlaceIds()).toEqual([]);
    expect(controls.getPostedNotifications()).toEqual([]);
  });

  test('reopens Onboarding, also after a restart', async () => {
    const { controls } = await openDeleteDialog();

    await press('Delete everything');
    expect(screen.getByRole('button', { name: /^Study/ })).toBeOnTheScreen();

    await controls.restartApp();
    expect(screen.getByRole('button', { name: /^Study/ })).toBeOnTheScreen();
  });

  test('brings nothing back when the app is set up again', async () => {
    const { readStoredData } = await openDeleteDialog();
    await press('Delete everything');

    await press(/^Study/);
    await press('Choose place manually');

    expect(await readStoredData()).toMatchObject({
      tasks: [],
      alertLog: [],
      settings: { alertsEnabled: false, calendarEnabled: false, theme: 'system' },
    });
  });

  test('keeps the data and the regions when the write fails', async () => {
    const { controls, readStoredData } = await openDeleteDialog({ storageFault: 'write' });

    await press('Delete everything');

    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
    expect((await readStoredData()).tasks).toHaveLength(1);
    expect(controls.getMonitoredPlaceIds()).toEqual(['clinic']);
  });
});
