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

/** Saves a backup and returns the path of the file. */
async function saveBackup(app) {
  await openSettings(app, ALL_ON);
  const download = app.page.waitForEvent('download');
  await app.press(/^Save a backup/);
  await app.expectText('Backup ready');
  return (await download).path();
}

async function pickBackupFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(/^Restore a backup/);
  await (await fileChooser).setFiles(file);
}

function scrollToResult(app) {
  return app.page
    .getByRole('alert')
    .evaluate((banner) => banner.scrollIntoView({ block: 'center' }));
}

export const SETTINGS_STATES = {
  'all-off': (app) => openSettings(app, {}),
  'all-on': (app) => openSettings(app, ALL_ON),
  'denied-location': (app) =>
    showDenials(app, { permissions: { location: 'denied' } }, 'Location access is off'),
  'denied-others': (app) =>
    showDenials(
      app,
      { permissions: { notifications: 'denied', calendar: 'denied', reminders: 'denied' } },
      'Reminders access is off',
    ),
  'denied-background': (app) =>
    showDenials(app, { permissions: { backgroundLocation: 'denied' } }, '“Always”'),
  'approximate-location': (app) =>
    showDenials(app, { isLocationApproximate: true }, 'Alerts need precise location'),
  'registration-failure': (app) =>
    showDenials(app, { serviceFaults: { alerts: 'error' } }, 'Arrival alerts are off'),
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
    await scrollToResult(app);
  },
  async 'backup-result'(app) {
    await saveBackup(app);
    await scrollToResult(app);
  },
  async 'restore-dialog'(app) {
    await pickBackupFile(app, await saveBackup(app));
    await app.expectText('It was made on');
  },
  async 'restore-result'(app) {
    const backupPath = await saveBackup(app);
    await openSettings(app, {});
    await pickBackupFile(app, backupPath);
    await app.press('Restore');
    await app.expectText('Restored 18 tasks');
    await scrollToResult(app);
  },
  async 'restore-failure'(app) {
    await openSettings(app, {});
    await pickBackupFile(app, {
      name: 'notes.json',
      mimeType: 'application/json',
      buffer: Buffer.from('{"notes":[]}'),
    });
    await scrollToResult(app);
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
