import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { buildScenario } from '../../dev/scenarios/buildScenario';
import { compareStrings } from '../../src/domain/text';
import { createAppStore } from '../../src/store/createAppStore';
import { pickPersistedState, toPersistedState } from '../../src/store/persistedState';
import { writeCommit } from '../../src/store/persistence/writeCommit';
import { PhoneKeyValueStore } from './PhoneKeyValueStore';

const NOW_MS = Date.parse('2027-03-11T10:40:00+01:00');

export const ALL_PERMISSIONS = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  calendar: 'granted',
  reminders: 'granted',
};

/** Tasks have no stored order, so data is compared with its tasks sorted. */
export function sortTasksById(data) {
  return { ...data, tasks: [...data.tasks].sort((a, b) => compareStrings(a.id, b.id)) };
}

export function createTaskValues(fields) {
  return {
    notes: '',
    startAt: null,
    dueAt: null,
    placeId: 'anywhere',
    scheduledStart: null,
    scheduledMinutes: null,
    ...fields,
  };
}

/** Runs the real store, with no screens, on fake services. Without `scenario` it is a fresh install. */
export async function createPhone(scenario?) {
  jest.useFakeTimers({ now: NOW_MS });
  const { data, deviceState } = buildScenario(scenario ?? {}, NOW_MS);
  const device = new FakeDevice(deviceState);
  const keyValueStore = new PhoneKeyValueStore();
  if (scenario) await writeCommit(keyValueStore, toPersistedState(data), null);
  const services = createFakeServices(device, keyValueStore);
  let store = await createAppStore(services);

  return {
    device,
    keyValueStore,
    services,
    dispatch: (thunk) => store.dispatch(thunk),
    /** The data that the running app holds in memory. */
    getData() {
      const state = pickPersistedState(store.getState());
      return sortTasksById({ ...state, tasks: state.tasks.flat() });
    },
    async restartApp() {
      keyValueStore.clearFault();
      store = await createAppStore(services);
    },
  };
}

/** Resolves to whether the app confirmed `change`. */
export function tryChange(phone, change) {
  return phone.dispatch(change).then(
    () => true,
    () => false,
  );
}
