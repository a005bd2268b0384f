import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, openTab, press } from '../userActions';

async function openNewPlace(device = {}) {
  const app = await renderApp({ device });
  await openTab('Places');
  await press('Add place');
  await enterText('Name', 'Gym');
  const readNewPlaces = async () =>
    (await app.readStoredData()).places.filter(({ name }) => name === 'Gym');
  return { ...app, readNewPlaces };
}

const getCoordinateTexts = () =>
  ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);

async function typeKeyByKey(label, text) {
  for (const character of text) {
    await enterText(label, screen.getByLabelText(label).props.value + character);
  }
}

test('a name alone makes a physical place with a 150 m radius and no pin', async () => {
  const { readNewPlaces } = await openNewPlace();

  await press('Save');

  expect(
    screen.getByRole('button', { name: /^Gym, No tasks, Add a pin to detect it/ }),
  ).toBeOnTheScreen();
  expect(await readNewPlaces()).toMatchObject([
    { kind: 'physical', radiusM: 150, latitude: null, arrivalAlert: false },
  ]);
});

test('the chosen icon and radius are stored', async () => {
  const { readNewPlaces } = await openNewPlace();

  await press('Dumbbell icon', 'radio');
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 400);
  await press('Save');

  expect(await readNewPlaces()).toMatchObject([{ icon: 'gym', radiusM: 400 }]);
});

test('an online place has no pin fields and drops what they held', async () => {
  const { readNewPlaces } = await openNewPlace();
  await enterText('Latitude', '999');

  await press('Online', 'radio');
  expect(screen.queryByLabelText('Latitude')).toBeNull();

  await press('Save');
  expect(await readNewPlaces()).toMatchObject([{ kind: 'online', latitude: null }]);
});

test.each([
  ['Name', ' wORK ', 'You already have a place named Work'],
  ['Name', 'anywhere', 'You already have a place named Anywhere'],
  ['Name', '  ', 'Give the place a name'],
  ['Latitude', '91', 'Latitude must be between -90 and 90'],
  ['Latitude', '52.52', 'Enter the longitude too'],
])('%s %p is refused with %p and kept', async (label, text, expectedMessage) => {
  await openNewPlace();

  await enterText(label, text);
  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test('an error goes as soon as its input is corrected', async () => {
  await openNewPlace();
  await enterText('Latitude', '52.52');
  await press('Save');

  await enterText('Longitude', '13.405');

  expect(screen.queryByText('Enter the longitude too')).toBeNull();
});

test('a failed write keeps the editor open, and the retry creates one place', async () => {
  const { controls, readNewPlaces } = await openNewPlace();
  await controls.setStorageFault('write');

  await press('Save');
  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();

  await controls.setStorageFault(null);
  await press('Save');
  expect(await readNewPlaces()).toHaveLength(1);
});

test('leaving with unsaved input asks first', async () => {
  await openNewPlace();

  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
});

describe('coordinates', () => {
  test('may be typed with decimal commas', async () => {
    const { readNewPlaces } = await openNewPlace();

    await typeKeyByKey('Latitude', '52,52');
    await typeKeyByKey('Longitude', '-13,405');
    await press('Save');

    expect(await readNewPlaces()).toMatchObject([{ latitude: 52.52, longitude: -13.405 }]);
  });

  test.each(['Latitude', 'Longitude'])(
    'pasted as a pair into %s fill both fields',
    async (label) => {
      await openNewPlace();

      await enterText(label, '52.52, 13.405');

      expect(getCoordinateTexts()).toEqual(['52.52', '13.405']);
    },
  );

  test('typed as a pair are not split before the last digit', async () => {
    const { readNewPlaces } = await openNewPlace();

    await typeKeyByKey('Latitude', '52.52, 13.405');
    await press('Save');

    expect(await readNewPlaces()).toMatchObject([{ latitude: 52.52, longitude: 13.405 }]);
  });
});

describe('the map', () => {
  test('is not loaded at first, and the offer says who serves it', async () => {
    await openNewPlace();

    expect(screen.getByText(/^Apple or Google serves the map/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
  });

  test('sets the pin on a tap', async () => {
    await openNewPlace();

    await press('Show map');
    await press('Map');

    expect(getCoordinateTexts()).toEqual(['52.52', '13.405']);
  });

  test('stays on after a restart', async () => {
    const { controls } = await openNewPlace();
    await press('Show map');

    await controls.restartApp();
    await openTab('Places');
    await press(/^Home/);

    expect(screen.getByRole('button', { name: 'Map' })).toBeOnTheScreen();
  });

  test('is not offered where there is none', async () => {
    await openNewPlace({ serviceFaults: { map: 'error' } });

    expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Use current location' })).toBeOnTheScreen();
  });
});

describe('"Use current location"', () => {
  test('requests foreground location only and fills both fields', async () => {
    const { device } = await openNewPlace({ location: { latitude: -33.87, longitude: 151.21 } });

    await press('Use current location');

    expect(getCoordinateTexts()).toEqual(['-33.87', '151.21']);
    expect(device.state.requestedPermissions).toEqual(['location']);
  });

  test.each([
    [/access is off/, { permissionResponses: { location: 'denied' } }],
    [/location services are on/, { serviceFaults: { location: 'error' } }],
    [/took too long/, { serviceFaults: { location: 'timeout' } }],
    [/too imprecise/, { location: { latitude: 1, longitude: 2, accuracyM: 501 } }],
  ])('fails with %p and keeps the input', async (expectedMessage, device) => {
    await openNewPlace(device);
    await enterText('Latitude', '48.14, 11.58');

    await press('Use current location');
    await advanceTime(10_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getCoordinateTexts()).toEqual(['48.14', '11.58']);
  });

  test('works on a second try after a failure', async () => {
    const { controls } = await openNewPlace({ serviceFaults: { location: 'error' } });
    await press('Use current location');
    await controls.setServiceFault('location', null);

    await press('Use current location');

    expect(getCoordinateTexts()).toEqual(['52.52', '13.405']);
  });
});

test("Now's offer pins a place at the current location, where it is then detected", async () => {
  await renderApp({ contextState: { mode: 'auto' } });

  await press('Pin Work here');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Work · auto' })).toBeOnTheScreen();
});

test('a slow fix does not replace coordinates that were typed meanwhile', async () => {
  const { getServices } = await openNewPlace();
  const slowFix = { latitude: 1, longitude: 2, accuracyM: 10 };
  jest
    .spyOn(getServices().locationSource, 'getCurrentFix')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 3000, slowFix)));
  await press('Use current location');

  await enterText('Latitude', '48.1, 11.5');
  await advanceTime(3000);

  expect(getCoordinateTexts()).toEqual(['48.1', '11.5']);
});

test('Elsewhere is refused as a name', async () => {
  await openNewPlace();
  await enterText('Name', 'elsewhere');

  await press('Save');

  expect(screen.getByText(/^Elsewhere means none of your places/)).toBeOnTheScreen();
});
