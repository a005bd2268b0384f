import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, openTab, press } from '../userActions';

const HOME = { name: 'Home', latitude: 52.5386, longitude: 13.4244 };
const WORK = { name: 'Work', latitude: 52.5076, longitude: 13.3904, arrivalAlert: true };

async function openPlaces(scenario = {}) {
  const app = await renderApp({
    places: [HOME, WORK, { name: 'Gym' }],
    settings: { alertsEnabled: true },
    ...scenario,
  });
  await openTab('Places');
  return app;
}

const createAlertPlaces = (length) =>
  Array.from({ length }, (_, index) => ({ ...WORK, name: `Shop ${index + 1}` }));
const toggleAlert = () => press(/^Arrival alert/, 'switch');
const getAlertSwitch = () => screen.getByRole('switch', { name: /^Arrival alert/ });

test('a launch registers exactly the pinned places with alerts on', async () => {
  const { controls } = await openPlaces();

  expect(controls.getMonitoredPlaceIds()).toEqual(['work']);
});

test("a place's region is registered on Save, not on the switch", async () => {
  const { controls } = await openPlaces();
  await press(/^Home/);

  await toggleAlert();
  expect(controls.getMonitoredPlaceIds()).toEqual(['work']);

  await press('Save');
  expect(controls.getMonitoredPlaceIds()).toEqual(['home', 'work']);
});

test('a moved pin is registered again', async () => {
  const { getServices } = await openPlaces();
  const registerRegions = jest.spyOn(getServices().alertGateway, 'registerRegions');

  await press(/^Work/);
  await enterText('Latitude', '48.14, 11.58');
  await press('Save');

  expect(registerRegions).toHaveBeenLastCalledWith([
    expect.objectContaining({ id: 'work', latitude: 48.14, longitude: 11.58 }),
  ]);
});

test.each([
  ['switching its alert off', /^Arrival alert/, 'switch'],
  ['removing its pin', 'Remove pin', 'button'],
  ['making it online', 'Online', 'radio'],
])('%s clears the region of a place', async (_change, name, role) => {
  const { controls } = await openPlaces();

  await press(/^Work/);
  await press(name, role);
  await press('Save');

  expect(controls.getMonitoredPlaceIds()).toEqual([]);
});

test('deleting a place clears its region', async () => {
  const { controls } = await openPlaces();

  await press(/^Work/);
  await press('Delete place');
  await press('Delete');

  expect(controls.getMonitoredPlaceIds()).toEqual([]);
});

test('switching alerts off clears every region, and on restores them', async () => {
  const { controls } = await openPlaces();
  await openTab('Settings');

  await toggleAlert();
  expect(controls.getMonitoredPlaceIds()).toEqual([]);

  await toggleAlert();
  expect(controls.getMonitoredPlaceIds()).toEqual(['work']);
});

test('a place with no pin cannot have an alert', async () => {
  await openPlaces();
  await press(/^Gym/);

  await toggleAlert();
  expect(screen.getByText('Add a pin first')).toBeOnTheScreen();

  await press('OK');
  expect(getAlertSwitch()).not.toBeChecked();
});

test("a place's alert switch runs the permission flow when alerts are off", async () => {
  const { controls, device } = await openPlaces({ places: [HOME], settings: {} });
  await press(/^Home/);

  await toggleAlert();
  await press('Continue');
  await press('Save');

  expect(device.state.requestedPermissions).toContain('backgroundLocation');
  expect(controls.getMonitoredPlaceIds()).toEqual(['home']);
});

test("a place's alert stays off, with a banner, when notifications are refused", async () => {
  await openPlaces({ settings: {}, device: { permissionResponses: { notifications: 'denied' } } });
  await press(/^Home/);

  await toggleAlert();
  await press('Continue');

  expect(getAlertSwitch()).not.toBeChecked();
  expect(screen.getByText('Notifications are turned off.')).toBeOnTheScreen();
});

test('the 20th alert is accepted', async () => {
  const { controls } = await openPlaces({ places: [HOME, ...createAlertPlaces(19)] });

  await press(/^Home/);
  await toggleAlert();
  await press('Save');

  expect(controls.getMonitoredPlaceIds()).toHaveLength(20);
});

test('the 21st alert is refused with an explanation', async () => {
  await openPlaces({ places: [HOME, ...createAlertPlaces(20)] });
  await press(/^Home/);

  await toggleAlert();
  expect(screen.getByText(/at most 20 places/)).toBeOnTheScreen();

  await press('OK');
  expect(getAlertSwitch()).not.toBeChecked();
});

describe('a failed registration', () => {
  test.each(['error', 'timeout'])(
    'by %s keeps the place and switches alerts off',
    async (fault) => {
      const { controls, readStoredData } = await openPlaces();
      await controls.setServiceFault('alerts', fault);

      await press(/^Home/);
      await toggleAlert();
      await press('Save');
      await advanceTime(10_000);

      expect(screen.getByText(/^Arrival alerts are off/)).toBeOnTheScreen();
      expect(controls.getMonitoredPlaceIds()).toEqual([]);
      const { places, settings } = await readStoredData();
      expect([places[0].arrivalAlert, settings.alertsEnabled]).toEqual([true, false]);
    },
  );

  test('can be retried from its banner', async () => {
    const { controls } = await openPlaces({ device: { serviceFaults: { alerts: 'error' } } });
    await controls.setServiceFault('alerts', null);

    await press('Try again');

    expect(controls.getMonitoredPlaceIds()).toEqual(['work']);
    expect(screen.queryByText(/^Arrival alerts are off/)).toBeNull();
  });
});
