import { parseBackup } from '../../src/domain/backup/parseBackup';
import { compareStrings } from '../../src/domain/text';
import { replaceStoredRows } from '../../src/store/backup/storageRecovery';
import { restoreBackup } from '../../src/store/thunks/backupThunks';
import { importReminders } from '../../src/store/thunks/calendarThunks';
import { finishOnboarding } from '../../src/store/thunks/onboardingThunks';
import { deletePlace } from '../../src/store/thunks/placeThunks';
import { deleteAllData } from '../../src/store/thunks/settingsThunks';
import { saveTask } from '../../src/store/thunks/taskThunks';
import { BACKUP_TEXT } from './backupFixture';
import { createPhone, createTaskValues, tryChange } from './createPhone';
import { FAULT_KINDS } from './PhoneKeyValueStore';

const BACKUP = parseBackup(BACKUP_TEXT);

const SCENARIO = {
  tasks: ['home', 'work', 'work', 'work'].map((placeId, index) => ({
    title: `Private errand ${index}`,
    placeId,
  })),
  contextState: { manualPlaceId: 'work' },
  device: { reminders: [{ title: 'Buy milk' }, { title: 'Call Mum' }] },
};

const CHANGES = [
  ['the first write', undefined, finishOnboarding('work', false)],
  ['saving a task', SCENARIO, saveTask('task-1', createTaskValues({ title: 'Renamed' }))],
  ['deleting a place', SCENARIO, deletePlace('work')],
  ['importing reminders', SCENARIO, importReminders()],
  ['restoring a backup', SCENARIO, restoreBackup(BACKUP)],
  ['deleting all data', SCENARIO, deleteAllData()],
];

// Imported tasks get random ids, which differ from run to run.
function getComparableData(phone) {
  const data = phone.getData();
  const tasks = data.tasks.map((task) => ({ ...task, id: task.sourceReminderId ?? task.id }));
  return { ...data, tasks: tasks.sort((a, b) => compareStrings(a.id, b.id)) };
}

/** Runs `change` on a new phone for each of its storage operations, with a fault at that one. */
async function runAtEveryOperation(scenario, change, faultKind, checkOutcome) {
  const referencePhone = await createPhone(scenario);
  const oldData = getComparableData(referencePhone);
  referencePhone.keyValueStore.operationCount = 0;
  await referencePhone.dispatch(change);
  const { operationCount } = referencePhone.keyValueStore;
  await referencePhone.restartApp();
  const newData = getComparableData(referencePhone);
  expect(newData).not.toEqual(oldData);

  for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
    const phone = await createPhone(scenario);
    phone.keyValueStore.scheduleFault(faultKind, operationIndex);
    const isConfirmed = await tryChange(phone, change);
    await checkOutcome({ phone, isConfirmed, expectedData: isConfirmed ? newData : oldData });
  }
}

describe.each(FAULT_KINDS)('a %s at each storage operation', (faultKind) => {
  test.each(CHANGES)(
    'of %s restarts with the new data if confirmed, and else with the old',
    (_name, scenario, change) =>
      runAtEveryOperation(scenario, change, faultKind, async ({ phone, expectedData }) => {
        await phone.restartApp();
        expect(getComparableData(phone)).toEqual(expectedData);
      }),
  );

  test.each(CHANGES)('of %s leaves the reported outcome in memory', (_name, scenario, change) =>
    runAtEveryOperation(scenario, change, faultKind, ({ phone, expectedData }) => {
      expect(getComparableData(phone)).toEqual(expectedData);
    }),
  );

  test('of a confirmed "Delete all data" leaves no task text after a restart', () =>
    runAtEveryOperation(SCENARIO, deleteAllData(), faultKind, async ({ phone, isConfirmed }) => {
      await phone.restartApp();
      const storedText = [...phone.keyValueStore.rows.values()].join();
      expect(storedText.includes('Private errand')).toBe(!isConfirmed);
    }));
});

test('a crash while restoring without a store leaves the old rows or the whole backup', () => {
  const recover = (_dispatch, _getState, { services }) => replaceStoredRows(BACKUP, services);
  return runAtEveryOperation(SCENARIO, recover, 'crash', async ({ phone, expectedData }) => {
    await phone.restartApp();
    expect(getComparableData(phone)).toEqual(expectedData);
  });
});
