import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { enterText, getRowLabels, openTab, press } from '../userActions';

const TASKS = [
  { title: 'Print the slides', placeId: 'work' },
  { title: 'Water the plant', placeId: 'work', startAt: '2027-04-01' },
  { title: 'Book a desk', placeId: 'work', status: 'done' },
];

async function openPlaces(scenario = {}) {
  const app = await renderApp({ tasks: TASKS, ...scenario });
  await openTab('Places');
  const readNames = async () => (await app.readStoredData()).places.map(({ name }) => name);
  return { ...app, readNames };
}

async function openDeleteDialog() {
  await press(/^Work/);
  await press('Delete place');
}

test('each place shows its count of open tasks', async () => {
  await openPlaces();

  expect(screen.getByRole('button', { name: /^Work, 2 tasks/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Home, No tasks/ })).toBeOnTheScreen();
});

test('only the current place is marked', async () => {
  await openPlaces({ contextState: { manualPlaceId: 'work' } });

  expect(getRowLabels(/you are here/)).toEqual([expect.stringMatching(/^Work/)]);
});

test('Anywhere has no editor, so it cannot be renamed or deleted', async () => {
  await openPlaces();

  expect(screen.getByText('Anywhere')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Anywhere/ })).toBeNull();
});

test('a renamed place keeps its tasks', async () => {
  await openPlaces();

  await press(/^Work/);
  await enterText('Name', 'Office');
  await press('Save');

  expect(screen.getByRole('button', { name: /^Office, 2 tasks/ })).toBeOnTheScreen();
});

describe('reordering', () => {
  test('survives a restart', async () => {
    const { controls } = await openPlaces();

    await press('Reorder places');
    await press('Move Home down');
    await press('Move Online up');
    await controls.restartApp();
    await openTab('Places');

    const names = getRowLabels(/^\w+, (No|\d+) tasks?/).map((label) => label.split(',')[0]);
    expect(names).toEqual(['Work', 'Online', 'Home']);
  });

  test('cannot move a place past either end', async () => {
    await openPlaces();

    await press('Reorder places');

    expect(screen.getByRole('button', { name: 'Move Home up' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move Anywhere down' })).toBeDisabled();
  });
});

describe('deleting a place', () => {
  test('first gives the task count and says that undated tasks land in Inbox', async () => {
    await openPlaces();

    await openDeleteDialog();

    expect(screen.getByText(/3 tasks.*move to Anywhere.*Inbox/)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { readNames } = await openPlaces();
    await openDeleteDialog();

    await press('Cancel');

    expect(await readNames()).toContain('Work');
  });

  test('moves its open and done tasks to Anywhere', async () => {
    const app = await openPlaces();
    await openDeleteDialog();

    await press(/move to Anywhere/);

    const { tasks } = await app.readStoredData();
    expect(tasks.map(({ placeId }) => placeId)).toEqual(['anywhere', 'anywhere', 'anywhere']);
  });

  test('takes one write', async () => {
    const app = await openPlaces({ contextState: { manualPlaceId: 'work' } });
    await openDeleteDialog();
    const commitRootRow = jest.spyOn(app.keyValueStore, 'setItem');

    await press(/move to Anywhere/);

    expect(await app.readNames()).toEqual(['Home', 'Online', 'Anywhere']);
    expect(commitRootRow).toHaveBeenCalledTimes(1);
  });

  test('that was picked by hand leaves "Elsewhere · manual"', async () => {
    await openPlaces({ contextState: { manualPlaceId: 'work' } });
    await openDeleteDialog();

    await press(/move to Anywhere/);
    await openTab('Now');

    expect(screen.getByRole('button', { name: 'Elsewhere · manual' })).toBeOnTheScreen();
  });

  test('does not ask about unsaved changes to it', async () => {
    await openPlaces();
    await press(/^Work/);
    await enterText('Name', 'Office');

    await press('Delete place');
    await press(/move to Anywhere/);

    expect(screen.getByRole('heading', { name: 'Places' })).toBeOnTheScreen();
  });

  test('changes nothing when the write fails', async () => {
    const { controls } = await openPlaces();
    await openDeleteDialog();
    await controls.setStorageFault('write');

    await press(/move to Anywhere/);
    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();

    await press('Cancel');
    expect(screen.getByRole('button', { name: /^Work, 2 tasks/ })).toBeOnTheScreen();
  });
});
