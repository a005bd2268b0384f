import { DEFAULT_DEVICE_STATE, FakeDevice } from '../fakes/FakeDevice';

const DEVICE_STATE_KEY = 'fakeDeviceState';

/** A fake device that keeps its state across page reloads and is suspended with the page. */
export function createBrowserDevice(): FakeDevice {
  const storedState = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}');
  const device = new FakeDevice({ ...DEFAULT_DEVICE_STATE, ...storedState, isInForeground: true });
  device.subscribe(() => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(device.state)));
  document.addEventListener('visibilitychange', () =>
    device.update({ isInForeground: document.visibilityState === 'visible' }),
  );
  return device;
}
