import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  type AppStateStatus,
} from 'react-native';
import type { AppHost } from '../services/AppHost';

// iOS is `inactive` under a system prompt. Android has no such state and reports `background`.
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const expoAppHost: AppHost = {
  appVersion: Constants.expoConfig?.version ?? '',

  isInForeground: () => isForegroundState(AppState.currentState),

  onForegroundChange(listener) {
    let isInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = isForegroundState(state);
      listener(isInForeground);
    });
    return () => subscription.remove();
  },

  onBackPress(listener) {
    // BackHandler calls the newest handler first and stops at the first that returns true.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  applyTheme(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },

  announceMessage(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },

  hideSplashScreen: () => SplashScreen.hide(),

  reloadApp: () => reloadAppAsync(),
};
