import { createCrowdedScenario, createWorkday, LONG_PLACE_NAME } from './scenarios';

async function openPlaces(app, scenario) {
  await app.loadScenario(scenario);
  await app.openTab('Places');
}

async function openPlaceEditor(app, name, scenario) {
  await openPlaces(app, scenario);
  await app.press(new RegExp(`^${name}`));
  await app.expectText('Edit place');
}

async function requestFixWithFault(app, fault, expectedText) {
  await openPlaceEditor(app, 'Errands', createWorkday());
  await app.runControl('setServiceFault', 'location', fault);
  await app.press('Use current location');
  await app.expectText(expectedText);
}

export const PLACE_STATES = {
  list: (app) => openPlaces(app, createWorkday()),
  crowded: (app) => openPlaces(app, createCrowdedScenario()),
  async reorder(app) {
    await openPlaces(app, createWorkday());
    await app.press('Reorder places');
  },
  'editor-map': (app) =>
    openPlaceEditor(app, 'Work', createWorkday({ settings: { mapEnabled: true } })),
  'editor-map-offer': (app) => openPlaceEditor(app, 'Errands', createWorkday()),
  'editor-no-map': (app) =>
    openPlaceEditor(app, 'Work', createWorkday({ device: { serviceFaults: { map: 'error' } } })),
  'editor-online': (app) => openPlaceEditor(app, 'Online', createWorkday()),
  locating: (app) => requestFixWithFault(app, 'timeout', 'Locating…'),
  'location-failure': (app) => requestFixWithFault(app, 'error', "Couldn't get your location"),
  async 'invalid-input'(app) {
    await openPlaces(app, createWorkday());
    await app.press('Add place');
    await app.enterText('Name', 'work');
    await app.enterText('Latitude', '95');
    await app.press('Save');
    await app.expectText('You already have a place named Work');
  },
  async 'alert-limit'(app) {
    await openPlaceEditor(app, LONG_PLACE_NAME, createCrowdedScenario());
    await app.press(/^Arrival alert/, 'switch');
    await app.expectText('at most 20 places');
  },
  async 'delete-dialog'(app) {
    await openPlaceEditor(app, 'Work', createWorkday());
    await app.press('Delete place');
    await app.expectText('Delete Work?');
  },
};
