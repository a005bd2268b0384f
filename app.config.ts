import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.hereabouts';

// Copies of tokens in src/constants/theme.ts, which Expo's config loader cannot import.
const LIGHT_ACCENT_COLOR = '#0072B1';
const DARK_ACCENT_COLOR = '#3CC0F5';
const LIGHT_BACKGROUND_COLOR = '#F5F7FA';
const DARK_BACKGROUND_COLOR = '#101317';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Hereabouts',
  slug: 'hereabouts',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: LIGHT_ACCENT_COLOR,
  experiments: { reactCompiler: true },
  // `android.config` is not readable at run time, so the app learns of the key from this flag.
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build loads its JavaScript over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },

  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    config: googleMapsApiKey ? { googleMaps: { apiKey: googleMapsApiKey } } : undefined,
    // expo-task-manager needs this to restore the regions after a reboot.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },

  plugins: [
    // These two undo what later plugins add, and must stay first.
    './plugins/withoutRemotePush',
    './plugins/withoutBackgroundFetch',
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
    ['./plugins/withAndroidAccentColor', { light: LIGHT_ACCENT_COLOR, dark: DARK_ACCENT_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hereabouts checks which of your places you are at, to show the tasks you can do there. Your location stays on this phone.',
        locationAlwaysAndWhenInUsePermission:
          'Hereabouts tells you when you arrive at a place where you have tasks, even when the app is closed. Your location stays on this phone.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Hereabouts shows your events beside your tasks. It never changes your calendar.',
        remindersPermission:
          'Hereabouts copies your open reminders into tasks when you ask. It never changes your reminders.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default config;
