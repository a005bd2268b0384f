import { shareStoredRows } from '../../src/store/backup/storageRecovery';
import { ROOT_KEY } from '../../src/store/persistence/storageFormat';
import { deleteAllData } from '../../src/store/thunks/settingsThunks';
import { markTaskDone } from '../../src/store/thunks/taskThunks';
import storedRows from '../fixtures/stored-rows-v1.json';
import { getFixtureData } from './backupFixture';
import { createPhone, sortTasksById } from './createPhone';

const INDEX_KEY = storedRows[ROOT_KEY];
const SHARD_KEY = Object.keys(storedRows).find((key) => key.includes('shard'));

/** A phone that holds the fixture's rows, and whose app has not opened them yet. */
async function createPhoneWithFixture() {
  const phone = await createPhone();
  phone.keyValueStore.rows = new Map(Object.entries(storedRows));
  return phone;
}

test('rows of format version 1 open whole', async () => {
  const phone = await createPhoneWithFixture();

  await phone.restartApp();

  expect(phone.getData()).toEqual(sortTasksById(getFixtureData()));
});

test('each task of format version 1 is found by its id', async () => {
  const phone = await createPhoneWithFixture();
  await phone.restartApp();

  for (const { id } of getFixtureData().tasks) await phone.dispatch(markTaskDone(id));

  expect(phone.getData().tasks.map((task) => task.status)).toEqual(Array(4).fill('done'));
});

test.each([
  ['a missing root row', (rows) => rows.delete(ROOT_KEY)],
  ['a missing index row', (rows) => rows.delete(INDEX_KEY)],
  ['a missing shard row', (rows) => rows.delete(SHARD_KEY)],
  ['a truncated index row', (rows) => rows.set(INDEX_KEY, rows.get(INDEX_KEY).slice(0, -1))],
  ['an index row with no slices', (rows) => rows.set(INDEX_KEY, '{"version":1,"shardKeys":[]}')],
  ['a shard row that is not an array', (rows) => rows.set(SHARD_KEY, '{}')],
])('%s fails the launch and changes no row', async (_name, damageRows) => {
  const phone = await createPhoneWithFixture();
  damageRows(phone.keyValueStore.rows);
  const damagedRows = new Map(phone.keyValueStore.rows);

  await expect(phone.restartApp()).rejects.toThrow();

  expect(phone.keyValueStore.rows).toEqual(damagedRows);
});

test('a row that cannot be read does not keep the others from being shared', async () => {
  const { keyValueStore, services } = await createPhoneWithFixture();
  keyValueStore.rows.set(SHARD_KEY, 'x'.repeat(3_000_000));

  await shareStoredRows(services);

  const [file] = services.fileGateway.sharedFiles;
  expect(JSON.parse(file.text)).toEqual({ ...storedRows, [SHARD_KEY]: null });
});

test('"Delete all data" leaves no task text in any row', async () => {
  const phone = await createPhone({ tasks: [{ title: 'Secret title', notes: 'Secret notes' }] });

  await phone.dispatch(deleteAllData());

  expect([...phone.keyValueStore.rows.values()].join()).not.toContain('Secret');
});
