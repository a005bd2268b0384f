import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import '../../test/mocks/appState';
import { calendarMock, locationMock, notificationsMock } from '../../test/mocks/expoModules';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

const [RootComponent] = registerRootComponent.mock.lastCall;

function waitForOnboarding() {
  return screen.findByText('Daily life', {}, { timeout: 30_000 });
}

test('the splash screen stays until a fresh install shows Onboarding', async () => {
  render(<RootComponent />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await waitForOnboarding();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a fresh install requests no permission', async () => {
  render(<RootComponent />);
  await waitForOnboarding();
  for (const permission of [
    locationMock.foregroundPermission,
    locationMock.backgroundPermission,
    notificationsMock.permission,
    calendarMock.calendarPermission,
    calendarMock.remindersPermission,
  ]) {
    expect(permission.request).not.toHaveBeenCalled();
  }
});
