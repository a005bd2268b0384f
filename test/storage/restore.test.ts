import * as fc from 'fast-check';
import { FakeFileGateway } from '../../dev/fakes/FakeFileGateway';
import { MAX_BACKUP_BYTES } from '../../src/domain/backup/backupFormat';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { pickBackup } from '../../src/store/backup/pickBackup';
import { ROOT_KEY } from '../../src/store/persistence/storageFormat';
import { restoreBackup, saveBackup } from '../../src/store/thunks/backupThunks';
import { appDataArbitrary } from './appDataArbitrary';
import { BACKUP_TEXT, editBackup, getFixtureData } from './backupFixture';
import { ALL_PERMISSIONS, createPhone, sortTasksById } from './createPhone';

const PERMITTED = { permissions: ALL_PERMISSIONS };

async function restoreOnDevice(device, text = BACKUP_TEXT) {
  const phone = await createPhone({ tasks: [{ title: 'Replaced' }], device });
  await phone.dispatch(restoreBackup(parseBackup(text)));
  await phone.restartApp();
  return phone;
}

function createCalendars(...ids) {
  return ids.map((id) => ({ id, title: id, color: null }));
}

test('a backup of format version 1 restores whole', async () => {
  const phone = await restoreOnDevice(PERMITTED);

  expect(phone.getData()).toEqual(sortTasksById(getFixtureData()));
});

test('any data that is backed up restores equal on another phone', () =>
  fc.assert(
    fc.asyncProperty(appDataArbitrary, async (data) => {
      const oldPhone = await createPhone(data);
      await oldPhone.dispatch(saveBackup());

      const newPhone = await restoreOnDevice(
        PERMITTED,
        oldPhone.services.fileGateway.sharedFiles[0].text,
      );

      expect(newPhone.getData()).toEqual(oldPhone.getData());
    }),
    { seed: 20270311, numRuns: 60 },
  ));

test('a restore that switches features off is still one commit', async () => {
  const phone = await createPhone({});
  const setItem = jest.spyOn(phone.keyValueStore, 'setItem');

  await phone.dispatch(restoreBackup(parseBackup(BACKUP_TEXT)));

  expect(setItem.mock.calls.filter(([key]) => key === ROOT_KEY)).toHaveLength(1);
});

describe('permissions', () => {
  test('none is requested', async () => {
    const { device } = await restoreOnDevice({});

    expect(device.state.requestedPermissions).toEqual([]);
  });

  test.each([
    ['location', { locationEnabled: false, alertsEnabled: false }],
    ['backgroundLocation', { alertsEnabled: false }],
    ['notifications', { alertsEnabled: false }],
    ['calendar', { calendarEnabled: false }],
    ['reminders', { remindersEnabled: false }],
  ])('without %s the settings change by %j', async (name, expectedChanges) => {
    const phone = await restoreOnDevice({ permissions: { ...ALL_PERMISSIONS, [name]: 'denied' } });

    expect(phone.getData().settings).toEqual({ ...getFixtureData().settings, ...expectedChanges });
  });

  test('without location the detected place becomes a manual one', async () => {
    const phone = await restoreOnDevice({});

    expect(phone.getData().contextState).toMatchObject({ mode: 'manual', manualPlaceId: 'work' });
  });

  test('without location Elsewhere becomes the first physical place', async () => {
    const phone = await restoreOnDevice(
      {},
      editBackup((file) => (file.contextState.lastAutoPlaceId = null)),
    );

    expect(phone.getData().contextState).toMatchObject({ mode: 'manual', manualPlaceId: 'home' });
  });
});

describe('calendars', () => {
  test('ids from another phone select every calendar', async () => {
    const phone = await restoreOnDevice({ ...PERMITTED, calendars: createCalendars('1', '2') });

    expect(phone.getData().settings.calendarIds).toEqual(['1', '2']);
  });

  test('a choice among the same calendars is kept', async () => {
    const phone = await restoreOnDevice({
      ...PERMITTED,
      calendars: createCalendars('personal', 'team'),
    });

    expect(phone.getData().settings.calendarIds).toEqual(['personal']);
  });

  test('a failed read leaves the overlay off', async () => {
    const phone = await restoreOnDevice({ ...PERMITTED, serviceFaults: { calendar: 'error' } });

    expect(phone.getData().settings.calendarEnabled).toBe(false);
  });
});

describe('alerts', () => {
  test('the regions become those of the backup', async () => {
    const { device } = await restoreOnDevice({ ...PERMITTED, monitoredPlaceIds: ['gym'] });

    expect(device.state.monitoredPlaceIds).toEqual(['work']);
  });

  test('notifications about the replaced data are cleared', async () => {
    const postedNotifications = [{ title: 'At Gym', body: '', placeId: 'gym' }];

    const { device } = await restoreOnDevice({ postedNotifications });

    expect(device.state.postedNotifications).toEqual([]);
  });
});

describe('picking a file', () => {
  const createFileGateway = (pickedFile) => Object.assign(new FakeFileGateway(), { pickedFile });

  test("the picker's copy of a refused file is removed", async () => {
    const fileGateway = createFileGateway({ sizeBytes: 2, readText: async () => '{}' });
    const clearTemporaryFiles = jest.spyOn(fileGateway, 'clearTemporaryFiles');

    await pickBackup(fileGateway).catch(() => undefined);

    expect(clearTemporaryFiles).toHaveBeenCalled();
  });

  test('a file over 100 MB is refused before it is read', async () => {
    const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

    await expect(pickBackup(createFileGateway(file))).rejects.toThrow('over 100 MB');

    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a failed read is reported as such', async () => {
    const file = { sizeBytes: 1, readText: () => Promise.reject(new Error('EIO')) };

    await expect(pickBackup(createFileGateway(file))).rejects.toThrow("Couldn't read this file");
  });
});
