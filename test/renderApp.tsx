import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppLauncher } from '../dev/AppLauncher';
import { createDevControls } from '../dev/createDevControls';
import { DEFAULT_DEVICE_STATE, FakeDevice } from '../dev/fakes/FakeDevice';
import { MemoryKeyValueStore } from '../dev/fakes/MemoryKeyValueStore';
import { LaunchedApp } from '../dev/LaunchedApp';
import { readCommit } from '../src/store/persistence/readCommit';

/** Thursday 11 March 2027, 10:40 in Berlin, the time zone that every test starts in. */
export const DEFAULT_NOW = '2027-03-11T10:40:00+01:00';

/** Long enough for a write, a sheet's closing slide and the hold of a ticked row. */
const SETTLE_MS = 600;

/** Runs timers and promises for `durationMs` of fake time. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Wraps each dev control so that it resolves once the app has reacted. */
function wrapControls(controls) {
  return Object.fromEntries(
    Object.entries(controls).map(([name, control]) => [
      name,
      name.startsWith('get')
        ? control
        : async (...values) => {
            await act(() => control(...values));
            await advanceTime();
          },
    ]),
  );
}

/**
 * Renders the real app on a fake device, with fake timers. Without `scenario` it is a fresh install.
 * `deviceState` sets the device of a fresh install.
 */
export async function renderApp(scenario?, { now = DEFAULT_NOW, deviceState = {} } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const supportsReminders = Platform.OS === 'ios';
  const device = new FakeDevice({ ...DEFAULT_DEVICE_STATE, supportsReminders, ...deviceState });
  const keyValueStore = new MemoryKeyValueStore();
  const launcher = new AppLauncher(device, keyValueStore);
  const controls = wrapControls(createDevControls(launcher));

  render(<LaunchedApp launcher={launcher} />);
  if (scenario) {
    await controls.loadScenario({ ...scenario, device: { supportsReminders, ...scenario.device } });
  } else {
    await controls.restartApp();
  }

  return {
    controls,
    device,
    keyValueStore,
    /** The fakes of the running process. A restart replaces them. */
    getServices: () => launcher.process.services,
    /** Opens the stored rows as a new launch would, apart from the running app. */
    readStoredData: async () => {
      const { state } = await readCommit(keyValueStore);
      return { ...state, tasks: state.tasks.flat() };
    },
  };
}
