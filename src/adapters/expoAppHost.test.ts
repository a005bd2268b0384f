import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';
import { setAppState } from '../../test/mocks/appState';
import { expoAppHost } from './expoAppHost';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

function recordForegroundChanges(states) {
  const changes = [];
  expoAppHost.onForegroundChange((isInForeground) => changes.push(isInForeground));
  states.forEach(setAppState);
  return changes;
}

test('an announcement waits for what the screen reader is saying', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  expoAppHost.announceMessage('Saved');
  expect(announce).toHaveBeenCalledWith('Saved', { queue: true });
});

test('the version comes from the app config', () => {
  expect(expoAppHost.appVersion).toBe('1.2.3');
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('in the %s state isInForeground is %s', (state, expectedIsInForeground) => {
  setAppState(state);
  expect(expoAppHost.isInForeground()).toBe(expectedIsInForeground);
});

test('leaving and resuming are each reported once', () => {
  const changes = recordForegroundChanges(['inactive', 'background', 'inactive', 'active']);
  expect(changes).toEqual([false, true]);
});

test('an iOS system prompt is not reported', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('opening the app after a background launch is reported', () => {
  setAppState('background');
  expect(recordForegroundChanges(['active'])).toEqual([true]);
});

test('a back press calls the listener and stops there', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  expoAppHost.onBackPress(listener);
  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the %s theme sets the color scheme %s', (preference, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  expoAppHost.applyTheme(preference);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
