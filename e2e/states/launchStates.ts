import { createWorkday } from './scenarios';

/** Raises the format version in the stored index row, as a later release would. */
function storeNewerVersion(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const rows = database.transaction('keyval', 'readwrite').objectStore('keyval');
    const indexKey = await getResult(rows.get('data/root'));
    await getResult(rows.put(JSON.stringify({ version: 99 }), indexKey));
  });
}

/** Keeps a write transaction open, so that the launch waits for its first read. */
function restartWithBusyStorage(page) {
  return page.evaluate(() => {
    indexedDB.open('keyval-store').onsuccess = ({ target }) => {
      const rows = target.result.transaction('keyval', 'readwrite').objectStore('keyval');
      const extendTransaction = () => (rows.count().onsuccess = extendTransaction);
      extendTransaction();
      globalThis.devControls.restartApp();
    };
  });
}

export const LAUNCH_STATES = {
  async splash(app) {
    await restartWithBusyStorage(app.page);
    await app.getControl('Hereabouts', 'img').first().waitFor();
  },
  async unreadable(app) {
    await app.runControl('setStorageFault', 'read');
    await app.runControl('restartApp');
    await app.expectText("Couldn't open your tasks");
  },
  async 'newer-version'(app) {
    await app.loadScenario({});
    await storeNewerVersion(app.page);
    await app.runControl('restartApp');
    await app.expectText('Update Hereabouts');
  },
  async 'render-error'(app, consoleProblems) {
    await app.runControl(
      'loadScenario',
      createWorkday({ places: [{ name: 'Work', icon: 'unknown' }] }),
    );
    await app.expectText('Something went wrong');
    // React logs the error that this state provokes.
    consoleProblems.length = 0;
  },
};

export const ONBOARDING_STATES = {
  presets: (app) => app.expectText('Only what you can do here and now'),
  async location(app) {
    await app.press(/^Work/);
    await app.expectText('Allow location');
  },
  async denied(app) {
    await app.runControl('setPermissionResponse', 'location', 'denied');
    await app.press(/^Work/);
    await app.press('Allow location');
    await app.expectText('Location is off');
  },
};
