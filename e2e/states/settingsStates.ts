import { createWorkday } from './scenarios';

const ALL_ON = createWorkday({
  settings: { remindersEnabled: true, calendarIds: ['team', 'personal'] },
});

async function openSettings(app, scenario) {
  await app.loadScenario(scenario);
  await app.openTab('Settings');
}

async function showDenials(app, device, expectedText) {
  await openSettings(app, { ...ALL_ON, device: { ...ALL_ON.device, ...device } });
  await app.expectText(expectedText);
}

export const SETTINGS_STATES = {
  'all-off': (app) => openSettings(app, {}),
  'all-on': (app) => openSettings(app, ALL_ON),
  'denied-location': (app) =>
    showDenials(app, { permissions: { location: 'denied' } }, 'Location access is turned off'),
  'denied-others': (app) =>
    showDenials(
      app,
      { permissions: { notifications: 'denied', calendar: 'denied', reminders: 'denied' } },
      'Reminders access is turned off',
    ),
  'denied-background': (app) =>
    showDenials(app, { permissions: { backgroundLocation: 'denied' } }, '“Always”'),
  'approximate-location': (app) =>
    showDenials(app, { isLocationApproximate: true }, 'Alerts need precise location'),
  'registration-failure': (app) =>
    showDenials(app, { serviceFaults: { alerts: 'error' } }, "couldn't watch"),
  async 'alert-explanation'(app) {
    await openSettings(app, {});
    await app.press(/^Arrival alerts/, 'switch');
    await app.expectText('Get an alert when you arrive');
  },
  async 'calendar-choice'(app) {
    await openSettings(app, ALL_ON);
    await app.press(/^Calendars/);
    await app.expectText('Holidays');
  },
  async 'import-result'(app) {
    await openSettings(app, ALL_ON);
    await app.press(/^Import from Reminders/);
    await app.expectText('3 imported');
  },
  async privacy(app) {
    await openSettings(app, {});
    await app.press(/^Privacy/);
    await app.expectText('Everything stays on this phone');
  },
  async 'delete-dialog'(app) {
    await openSettings(app, ALL_ON);
    await app.press('Delete all data');
    await app.expectText('Delete all data?');
  },
};
