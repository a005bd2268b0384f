import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setAppState } from '../../test/mocks/appState';
import { expoReachability } from './expoReachability';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

let nativeListeners;
let reportedStates;

function watchReachability() {
  return expoReachability.watchReachability((isOnline) => reportedStates.push(isOnline));
}

function sendNetworkEvent(state) {
  nativeListeners.forEach((listener) => listener(state));
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  nativeListeners = new Set();
  reportedStates = [];
  getNetworkStateAsync.mockResolvedValue(ONLINE);
  addNetworkStateListener.mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

test('the current state is reported first, then only changes', async () => {
  watchReachability();
  await flushPromises();
  [ONLINE, OFFLINE, OFFLINE, ONLINE].forEach(sendNetworkEvent);
  expect(reportedStates).toEqual([true, false, true]);
});

test('a connection with unknown internet access is offline', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  watchReachability();
  await flushPromises();
  expect(reportedStates).toEqual([false]);
});

test('an event wins over a query that was still pending', async () => {
  watchReachability();
  sendNetworkEvent(OFFLINE);
  await flushPromises();
  expect(reportedStates).toEqual([false]);
});

test('nothing is reported after unsubscribing', async () => {
  const unsubscribe = watchReachability();
  unsubscribe();
  sendNetworkEvent(OFFLINE);
  ['background', 'active'].forEach(setAppState);
  await flushPromises();
  expect(reportedStates).toEqual([]);
});
