import { setAppState } from '../../test/mocks/appState';
import {
  GRANTED,
  locationMock,
  notificationsMock,
  taskManagerMock,
} from '../../test/mocks/expoModules';
// Loaded here so that compiling the screens does not count toward the test's timeout.
import '../App';
import { createPlace } from '../domain/places';
import { createAppRuntime } from '../runtime';
import { enableFeature } from '../store/thunks/featureThunks';
import { finishOnboarding } from '../store/thunks/onboardingThunks';
import { savePlace } from '../store/thunks/placeThunks';
import { saveTask } from '../store/thunks/taskThunks';
import { createExpoServices } from './createExpoServices';

const AT_WORK = { latitude: 52.5, longitude: 13.3 };
const ELSEWHERE = { latitude: 52.41, longitude: 13.11 };

/** An earlier session, which leaves only what storage and the system keep. */
async function setUpAlertAtWork() {
  const { dispatch } = await createAppRuntime(createExpoServices()).openStore();
  await dispatch(finishOnboarding('none', false));
  await dispatch(
    savePlace(createPlace({ id: 'work', name: 'Work', ...AT_WORK, arrivalAlert: true })),
  );
  await dispatch(saveTask('task-1', { title: 'Print the contract', placeId: 'work' }));
  await dispatch(saveTask('task-2', { title: 'Return the badge', placeId: 'work' }));
  await dispatch(enableFeature('alerts'));
  await taskManagerMock.waitForTasks();
  taskManagerMock.simulateProcessExit();
}

test('an arrival that launches the production entry posts the alert with no React tree', async () => {
  locationMock.foregroundPermission.response = GRANTED;
  locationMock.device.coordinate = ELSEWHERE;
  await setUpAlertAtWork();

  setAppState('background');
  jest.requireActual('../../index');
  await locationMock.moveDevice(AT_WORK);

  expect(notificationsMock.device.delivered).toMatchObject([
    { content: { title: 'At Work', body: '2 tasks you can do here', data: { placeId: 'work' } } },
  ]);
  expect(locationMock.getCurrentPositionAsync).not.toHaveBeenCalled();
});
