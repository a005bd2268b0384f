import { MAX_BACKUP_BYTES, serializeBackup } from '../../src/domain/backup/backupFormat';
import { MAX_NOTES_LENGTH } from '../../src/domain/limits';
import { createTask } from '../../src/domain/tasks';
import { formatSaveError } from '../../src/store/formatSaveError';
import { MAX_ROW_BYTES } from '../../src/store/persistence/storageFormat';
import { SHARD_COUNT, splitIntoShards } from '../../src/store/taskShards';
import { restoreBackup } from '../../src/store/thunks/backupThunks';
import { deleteTasks, saveTask } from '../../src/store/thunks/taskThunks';
import { getFixtureData } from './backupFixture';
import { createPhone, createTaskValues, tryChange } from './createPhone';

const SAVED_AT = '2027-03-08T17:30:00.000Z';
// Four bytes a character: 20 kB a task, so 51 tasks fill a row.
const LARGEST_NOTES = '🌱'.repeat(MAX_NOTES_LENGTH);
const TASKS_PER_FULL_SHARD = 51;

function createTasks(taskCount, notes) {
  return Array.from({ length: taskCount }, (_, index) =>
    createTask(`task-${index}`, { title: `Task ${index}`, notes, placeId: 'anywhere' }, 0),
  );
}

const [EXCESS_TASK, ...FULL_SHARD] = splitIntoShards(createTasks(10_000, LARGEST_NOTES))[0].slice(
  0,
  TASKS_PER_FULL_SHARD + 1,
);
const saveExcessTask = saveTask(
  EXCESS_TASK.id,
  createTaskValues({ title: 'One more', notes: LARGEST_NOTES }),
);

test('500 tasks with 5,000-character notes are all whole after a restart', async () => {
  const phone = await createPhone({});
  const notes = 'ü'.repeat(MAX_NOTES_LENGTH);
  for (const { id, title } of createTasks(500, notes)) {
    await phone.dispatch(saveTask(id, createTaskValues({ title, notes })));
  }

  await phone.restartApp();

  expect(phone.getData().tasks.filter((task) => task.notes === notes)).toHaveLength(500);
});

describe('with a full row', () => {
  test('a save is refused with the storage-full message', async () => {
    const phone = await createPhone({ tasks: FULL_SHARD });

    const message = await phone.dispatch(saveExcessTask).catch(formatSaveError);

    expect(message).toBe('Storage is full. Clear done tasks or delete others to make room.');
  });

  test('a refused save leaves the stored tasks readable', async () => {
    const phone = await createPhone({ tasks: FULL_SHARD });

    await tryChange(phone, saveExcessTask);
    await phone.restartApp();

    expect(phone.getData().tasks).toHaveLength(TASKS_PER_FULL_SHARD);
  });

  test('deleting a task makes room', async () => {
    const phone = await createPhone({ tasks: FULL_SHARD });

    await phone.dispatch(deleteTasks([FULL_SHARD[0].id]));

    expect(await tryChange(phone, saveExcessTask)).toBe(true);
  });
});

test('a backup that would overfill a row is refused with its own message', async () => {
  const phone = await createPhone({});
  const data = { ...getFixtureData(), tasks: [...FULL_SHARD, EXCESS_TASK] };

  await expect(phone.dispatch(restoreBackup({ savedAt: SAVED_AT, data }))).rejects.toThrow(
    'This backup holds more than Hereabouts can store. Nothing was changed.',
  );
});

test('a write that fills the database gives its space back', async () => {
  const phone = await createPhone({ tasks: [{ title: 'Pay the rent' }] });
  const originalRows = new Map(phone.keyValueStore.rows);
  phone.keyValueStore.maxDatabaseBytes = 100_000;
  const data = { ...getFixtureData(), tasks: createTasks(20, LARGEST_NOTES) };

  expect(await tryChange(phone, restoreBackup({ savedAt: SAVED_AT, data }))).toBe(false);

  expect(phone.keyValueStore.rows).toEqual(originalRows);
});

test('the backup of a store that is full of the smallest tasks is under the size limit', () => {
  const task = createTask('a', { title: 'a', placeId: 'a' }, 0);
  const getBackupBytes = (tasks) =>
    serializeBackup({ savedAt: SAVED_AT, data: { ...getFixtureData(), tasks } }).length;
  const bytesPerTask = getBackupBytes([task, task]) - getBackupBytes([task]);
  const maxTaskCount = (SHARD_COUNT * MAX_ROW_BYTES) / JSON.stringify(task).length;
  // Indentation less than doubles the places and settings of the index row.
  const maxIndexBytes = 2 * MAX_ROW_BYTES;

  expect(maxTaskCount * bytesPerTask + maxIndexBytes).toBeLessThan(MAX_BACKUP_BYTES);
});
