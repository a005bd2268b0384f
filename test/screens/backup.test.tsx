import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { BACKUP_TEXT, createPickedFile } from '../storage/backupFixture';
import { getTaskTitles, openTab, press } from '../userActions';

const SCENARIO = { tasks: [{ id: 'rent', title: 'Pay the rent', placeId: 'home' }] };

async function renderSettings() {
  const app = await renderApp(SCENARIO);
  await openTab('Settings');
  return app;
}

async function pickFile(app, text) {
  app.getServices().fileGateway.pickedFile = createPickedFile(text);
  await press(/^Restore a backup/);
}

async function readStoredTitles(app) {
  return (await app.readStoredData()).tasks.map((task) => task.title);
}

describe('Save a backup', () => {
  test('shares one dated file that holds the tasks', async () => {
    const app = await renderSettings();

    await press(/^Save a backup/);

    const [file, ...otherFiles] = app.getServices().fileGateway.sharedFiles;
    expect(otherFiles).toEqual([]);
    expect(file.fileName).toBe('hereabouts-backup-2027-03-11.json');
    expect(JSON.parse(file.text).tasks).toMatchObject([{ title: 'Pay the rent' }]);
    expect(screen.getByText(/^Backup ready with 1 task and 4 places/)).toBeOnTheScreen();
  });

  test('says when the last one was made, also after a restart', async () => {
    const { controls } = await renderSettings();
    expect(screen.getByText('No backup made yet')).toBeOnTheScreen();

    await press(/^Save a backup/);
    await controls.restartApp();
    await openTab('Settings');

    expect(screen.getByText('Last shared today 10:40')).toBeOnTheScreen();
  });

  test('reports a failed share and records no backup', async () => {
    const app = await renderSettings();
    jest.spyOn(app.getServices().fileGateway, 'shareJsonFile').mockRejectedValue(new Error());

    await press(/^Save a backup/);

    expect(screen.getByText(/^Couldn't share the file/)).toBeOnTheScreen();
    expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
  });

  test('works while storage refuses writes', async () => {
    const { controls } = await renderSettings();
    await controls.setStorageFault('write');

    await press(/^Save a backup/);

    expect(screen.getByText(/^Backup ready/)).toBeOnTheScreen();
  });
});

describe('Restore a backup in Settings', () => {
  test('says what the file holds and what it will replace', async () => {
    await pickFile(await renderSettings(), BACKUP_TEXT);

    expect(
      screen.getByText(/made on 8 March 2027 and holds 4 tasks and 5 places/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/replace your settings and the 1 task and 4 places/)).toBeOnTheScreen();
  });

  test('shows the restored tasks once confirmed', async () => {
    const app = await renderSettings();

    await pickFile(app, BACKUP_TEXT);
    await press('Restore');
    expect(screen.getByText(/^Restored 4 tasks and 5 places/)).toBeOnTheScreen();

    await openTab('Now');
    expect(getTaskTitles()).toEqual(['Print the slides']);
  });

  test('says so when a feature stays off for lack of a permission', async () => {
    await pickFile(await renderSettings(), BACKUP_TEXT);

    await press('Restore');

    expect(screen.getByText(/Features that need permission were left off/)).toBeOnTheScreen();
  });

  test('changes nothing when the dialog is cancelled', async () => {
    const app = await renderSettings();

    await pickFile(app, BACKUP_TEXT);
    await press('Cancel');

    expect(await readStoredTitles(app)).toEqual(['Pay the rent']);
  });

  test('shows no message when the picker is cancelled', async () => {
    await renderSettings();

    await press(/^Restore a backup/);

    expect(screen.queryByText(/Nothing was changed|Couldn't|Restore this backup/)).toBeNull();
    expect(screen.getByText('Replaces what is on this phone')).toBeOnTheScreen();
  });

  test('refuses a truncated file and changes nothing', async () => {
    const app = await renderSettings();

    await pickFile(app, BACKUP_TEXT.slice(0, -100));

    expect(screen.getByText(/^This file is incomplete or damaged/)).toBeOnTheScreen();
    expect(await readStoredTitles(app)).toEqual(['Pay the rent']);
  });

  test('keeps the current tasks when the write fails', async () => {
    const app = await renderSettings();
    await app.controls.setStorageFault('write');

    await pickFile(app, BACKUP_TEXT);
    await press('Restore');
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();

    await openTab('Now');
    expect(getTaskTitles()).toEqual(['Pay the rent']);
  });
});

describe('Restore a backup on Onboarding', () => {
  test('opens Now with the restored tasks', async () => {
    await pickFile(await renderApp(), BACKUP_TEXT);
    expect(screen.getByText(/nothing on this phone to replace/)).toBeOnTheScreen();

    await press('Restore');

    expect(screen.getByRole('button', { name: 'Work · manual' })).toBeOnTheScreen();
    expect(getTaskTitles()).toEqual(['Print the slides']);
  });

  test('says so when a feature stays off for lack of a permission', async () => {
    await pickFile(await renderApp(), BACKUP_TEXT);

    await press('Restore');

    expect(screen.getByText('Restored. Turn features on in Settings.')).toBeOnTheScreen();
  });

  test('stays on Onboarding and names the cause for a foreign file', async () => {
    await pickFile(await renderApp(), '{ "items": [] }');

    expect(screen.getByText(/^This file isn't a Hereabouts backup/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});
