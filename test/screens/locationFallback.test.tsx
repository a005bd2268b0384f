import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { getContextChip, press } from '../userActions';

const HOME_PIN = { latitude: 52.5386, longitude: 13.4244 };
const WORK_PIN = { latitude: 52.5076, longitude: 13.3904 };
const LOCATION_FAILURE = { serviceFaults: { location: 'error' } };

/** Automatic mode, with Home as the last detected place. */
function renderAtHome(device = {}) {
  return renderApp({
    places: [
      { name: 'Home', ...HOME_PIN },
      { name: 'Work', ...WORK_PIN },
    ],
    contextState: { mode: 'auto', lastAutoPlaceId: 'home' },
    device: { location: HOME_PIN, ...device },
  });
}

function delayPermissionReads({ permissionGateway }) {
  const getPermission = permissionGateway.getPermission.bind(permissionGateway);
  jest.spyOn(permissionGateway, 'getPermission').mockImplementation(async (name) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return getPermission(name);
  });
}

test('revoking permission keeps the place when the fix fails before permissions are read', async () => {
  const { controls, getServices } = await renderAtHome();
  delayPermissionReads(getServices());
  await controls.setPermission('location', 'denied');

  await controls.advanceClock(6);

  expect(getContextChip()).toHaveAccessibleName('Home · manual');
});

test('a fix that arrives after a failure changes the place at once', async () => {
  const { controls } = await renderAtHome(LOCATION_FAILURE);
  await controls.setServiceFault('location', null);

  await controls.setLocation(WORK_PIN);

  expect(getContextChip()).toHaveAccessibleName(/^Work/);
});

test('a fix does not replace a place that the user picked after a failure', async () => {
  const { controls } = await renderAtHome(LOCATION_FAILURE);
  await press('Home · manual');
  await press(/^Home/, 'radio');
  await controls.setServiceFault('location', null);

  await controls.setLocation(WORK_PIN);

  expect(getContextChip()).toHaveAccessibleName('Home · manual');
});

test('after a failure the picker says that there is no fix', async () => {
  await renderAtHome({ location: { ...WORK_PIN, accuracyM: 3000 } });

  await press('Home · manual');

  expect(screen.getByRole('radio', { name: /^Automatic, Can't find you/ })).toBeOnTheScreen();
});

test('Now says why the place is manual after a failure', async () => {
  await renderAtHome(LOCATION_FAILURE);

  expect(screen.getByText("Couldn't find you. Trying again soon.")).toBeOnTheScreen();
});

test('Now names approximate location as the cause', async () => {
  await renderAtHome({ isLocationApproximate: true, location: { ...HOME_PIN, accuracyM: 3000 } });

  expect(screen.getByText('Detecting your place needs precise location.')).toBeOnTheScreen();
});

test('the notice of a failure goes once a fix arrives', async () => {
  const { controls } = await renderAtHome(LOCATION_FAILURE);
  await controls.setServiceFault('location', null);

  await controls.setLocation(WORK_PIN);

  expect(screen.queryByText(/^Couldn't find you/)).toBeNull();
});
