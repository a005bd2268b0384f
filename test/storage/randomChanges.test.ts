import * as fc from 'fast-check';
import { createPlace } from '../../src/domain/places';
import { postArrivalAlert } from '../../src/store/thunks/alertThunks';
import { deletePlace, savePlace } from '../../src/store/thunks/placeThunks';
import { deleteTasks, markTaskDone, saveTask } from '../../src/store/thunks/taskThunks';
import { createPhone, createTaskValues, tryChange } from './createPhone';
import { FAULT_KINDS } from './PhoneKeyValueStore';

const RUN_COUNT = 15;
const STEPS_PER_RUN = 100;
const STEP_DURATION_MS = 20 * 60_000;

const GYM = createPlace({ id: 'gym', name: 'Gym' });

const SCENARIO = {
  places: [{ name: 'Work', latitude: 52.5, longitude: 13.4, arrivalAlert: true }, GYM],
  settings: { alertsEnabled: true },
};

/** Each change, and its effect on a model that is a plain Map of tasks and a Set of place ids. */
const COMMANDS = {
  saveTask: {
    createChange: ({ id, title, placeId }) => saveTask(id, createTaskValues({ title, placeId })),
    updateModel({ tasks, placeIds }, { id, title, placeId }) {
      const status = tasks.get(id)?.status ?? 'open';
      tasks.set(id, { id, title, status, placeId: placeIds.has(placeId) ? placeId : 'anywhere' });
    },
  },
  markTaskDone: {
    createChange: ({ id }) => markTaskDone(id),
    updateModel({ tasks }, { id }) {
      if (tasks.has(id)) tasks.get(id).status = 'done';
    },
  },
  deleteTask: {
    createChange: ({ id }) => deleteTasks([id]),
    updateModel: ({ tasks }, { id }) => tasks.delete(id),
  },
  addPlace: {
    createChange: () => savePlace(GYM),
    updateModel: ({ placeIds }) => placeIds.add(GYM.id),
  },
  deletePlace: {
    createChange: () => deletePlace(GYM.id),
    updateModel({ tasks, placeIds }) {
      placeIds.delete(GYM.id);
      for (const task of tasks.values()) if (task.placeId === GYM.id) task.placeId = 'anywhere';
    },
  },
};

const stepArbitrary = fc.record({
  commandName: fc.oneof(fc.constant('saveTask'), fc.constantFrom(...Object.keys(COMMANDS))),
  task: fc.record({
    id: fc.integer({ min: 100, max: 130 }).map((number) => `task-${number}`),
    title: fc.string({ minLength: 1 }),
    placeId: fc.constantFrom('work', GYM.id),
  }),
  fault: fc.option(fc.record({ kind: fc.constantFrom(...FAULT_KINDS), index: fc.nat(8) }), {
    freq: 2,
  }),
  hasArrival: fc.boolean(),
  hasRestart: fc.boolean(),
});

async function runStep(phone, model, { commandName, task, fault, hasArrival, hasRestart }) {
  const { createChange, updateModel } = COMMANDS[commandName];
  jest.advanceTimersByTime(STEP_DURATION_MS);
  if (fault) phone.keyValueStore.scheduleFault(fault.kind, fault.index);
  // The arrival is not awaited first, so that both changes are queued at once.
  const arrival = hasArrival ? tryChange(phone, postArrivalAlert('work')) : null;
  if (await tryChange(phone, createChange(task))) updateModel(model, task);
  await arrival;
  phone.keyValueStore.clearFault();
  if (hasRestart) await phone.restartApp();
}

test('random changes, faults, arrivals and restarts lose and duplicate no task', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: STEPS_PER_RUN,
    maxLength: STEPS_PER_RUN,
  });
  let alertCount = 0;

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const phone = await createPhone(SCENARIO);
      const model = { tasks: new Map(), placeIds: new Set(['work', GYM.id]) };
      for (const step of steps) {
        await runStep(phone, model, step);
        const expectedTasks = [...model.tasks.keys()].sort().map((id) => model.tasks.get(id));
        expect(phone.getData().tasks).toMatchObject(expectedTasks);
      }
      alertCount += phone.device.state.postedNotifications.length;
    }),
    { seed: 20270311, numRuns: RUN_COUNT, endOnFailure: true },
  );

  // An arrival writes only when it posts an alert.
  expect(alertCount).toBeGreaterThan(RUN_COUNT);
});
