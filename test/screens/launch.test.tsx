import { screen } from '@testing-library/react-native';
import { FORMAT_VERSION, ROOT_KEY } from '../../src/store/persistence/storageFormat';
import * as nowSelectors from '../../src/store/selectors/nowSelectors';
import { renderApp } from '../renderApp';
import { BACKUP_TEXT, createPickedFile } from '../storage/backupFixture';
import { getTaskTitles, press } from '../userActions';

const SCENARIO = { tasks: [{ title: 'Pay the rent', placeId: 'home' }] };
const UNREADABLE_TITLE = "Couldn't open your tasks";

async function renderWithReadFault() {
  const app = await renderApp(SCENARIO);
  const originalRows = new Map(app.keyValueStore.rows);
  await app.controls.setStorageFault('read');
  await app.controls.restartApp();
  return { ...app, originalRows };
}

async function renderWithEditedRows(editRows) {
  const app = await renderApp(SCENARIO);
  editRows(app.keyValueStore.rows);
  const originalRows = new Map(app.keyValueStore.rows);
  await app.controls.restartApp();
  return { ...app, originalRows };
}

function findShardKey(rows) {
  return [...rows.keys()].find((key) => key.includes('shard'));
}

function truncateShard(rows) {
  rows.set(findShardKey(rows), rows.get(findShardKey(rows)).slice(0, -1));
}

function raiseVersion(rows) {
  rows.set(rows.get(ROOT_KEY), JSON.stringify({ version: FORMAT_VERSION + 1 }));
}

describe('a read fault', () => {
  test('shows the error screen and not Onboarding', async () => {
    await renderWithReadFault();

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  });

  test('overwrites nothing, also on a failed retry', async () => {
    const { keyValueStore, originalRows } = await renderWithReadFault();

    await press('Try again');

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
    expect(keyValueStore.rows).toEqual(originalRows);
  });

  test('opens the tasks on a retry once it has cleared', async () => {
    const { controls } = await renderWithReadFault();

    await controls.setStorageFault(null);
    await press('Try again');

    expect(getTaskTitles()).toEqual(['Pay the rent']);
  });

  test('is reported when it also prevents sharing', async () => {
    await renderWithReadFault();

    await press('Share stored data');

    expect(screen.getByText(/^Couldn't read any stored data/)).toBeOnTheScreen();
  });
});

describe('unreadable rows', () => {
  test('a missing shard is an error and not an empty list', async () => {
    await renderWithEditedRows((rows) => rows.delete(findShardKey(rows)));

    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test('can be shared as they are stored', async () => {
    const { getServices, originalRows } = await renderWithEditedRows(truncateShard);

    await press('Share stored data');

    const [file] = getServices().fileGateway.sharedFiles;
    expect(JSON.parse(file.text)).toEqual(Object.fromEntries(originalRows));
  });

  test('can be replaced with a backup', async () => {
    const { getServices } = await renderWithEditedRows(truncateShard);
    getServices().fileGateway.pickedFile = createPickedFile(BACKUP_TEXT);

    await press('Restore a backup');
    await press('Restore');

    expect(getTaskTitles()).toEqual(['Print the slides']);
  });

  test('stay as they are when the backup is refused', async () => {
    const { getServices, keyValueStore, originalRows } = await renderWithEditedRows(truncateShard);
    getServices().fileGateway.pickedFile = createPickedFile('');

    await press('Restore a backup');

    expect(screen.getByText('This file is empty. Nothing was changed.')).toBeOnTheScreen();
    expect(keyValueStore.rows).toEqual(originalRows);
  });

  test('stay as they are when erasing is cancelled', async () => {
    const { keyValueStore, originalRows } = await renderWithEditedRows(truncateShard);

    await press('Erase and start over');
    await press('Cancel');

    expect(keyValueStore.rows).toEqual(originalRows);
  });

  test('are erased after confirmation, and Onboarding opens', async () => {
    const { keyValueStore } = await renderWithEditedRows(truncateShard);

    await press('Erase and start over');
    await press('Erase everything');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    expect([...keyValueStore.rows.keys()]).toEqual([ROOT_KEY]);
  });
});

test('data from a newer version asks for an update and offers nothing that overwrites', async () => {
  const { keyValueStore, originalRows } = await renderWithEditedRows(raiseVersion);

  expect(screen.getByText('Update Hereabouts')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
  expect(keyValueStore.rows).toEqual(originalRows);
});

test('a render error shows its screen, and a retry returns to the tasks', async () => {
  const { controls } = await renderApp(SCENARIO);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const selectorSpy = jest.spyOn(nowSelectors, 'selectNowSections').mockImplementation(() => {
    throw new Error('Simulated render error');
  });

  await controls.restartApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  selectorSpy.mockRestore();
  await press('Try again');
  expect(getTaskTitles()).toEqual(['Pay the rent']);
});
