// Compares the native configuration that app.config.ts and its plugins produce with the lists
// below, so that no dependency adds a permission or capability unnoticed.
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { dependencies } = require('../package.json');
const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const EXPECTED_PURPOSE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
];

const API_KEY_NAME = 'com.google.android.geo.API_KEY';

function introspectConfig(googleMapsApiKey) {
  const output = runExpo(['config', '--type', 'introspect', '--json'], {
    GOOGLE_MAPS_API_KEY: googleMapsApiKey,
  });
  const { extra, _internal } = JSON.parse(output);
  return { extra, ..._internal.modResults };
}

function getMetadataValue({ android }, name) {
  const items = android.manifest.manifest.application[0]['meta-data'];
  return items.find((item) => item.$['android:name'] === name)?.$['android:value'];
}

/** Introspection omits the libraries' own manifests, which Gradle merges into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function listMergedPermissions(manifest) {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].sort();
}

const config = introspectConfig('');
const { infoPlist, entitlements } = config.ios;
const { manifest } = config.android.manifest;

test('iOS declares exactly the expected purpose strings', () => {
  const purposeKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PURPOSE_KEY,
  );
  assert.deepEqual(purposeKeys.sort(), EXPECTED_PURPOSE_KEYS);
});

test('no iOS purpose string is a library default', () => {
  for (const key of EXPECTED_PURPOSE_KEYS) assert.match(infoPlist[key], /^Hereabouts /);
});

test('location is the only iOS background mode', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
});

test('iOS has no entitlements', () => {
  assert.deepEqual(entitlements, {});
});

test('iOS allows no arbitrary loads', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('Android declares exactly the expected permissions', () => {
  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
});

test('Android cloud backup is disabled', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Firebase Messaging does not initialize itself', () => {
  assert.equal(getMetadataValue(config, 'firebase_messaging_auto_init_enabled'), 'false');
});

test("AsyncStorage's Android database can hold 200 MB", () => {
  const property = config.android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  assert.equal(property?.value, '200');
});

test('without GOOGLE_MAPS_API_KEY the Android map is disabled', () => {
  assert.equal(getMetadataValue(config, API_KEY_NAME), undefined);
  assert.equal(config.extra.hasGoogleMapsApiKey, false);
});

test('GOOGLE_MAPS_API_KEY reaches the manifest and enables the Android map', () => {
  const configWithKey = introspectConfig('example-key');
  assert.equal(getMetadataValue(configWithKey, API_KEY_NAME), 'example-key');
  assert.equal(configWithKey.extra.hasGoogleMapsApiKey, true);
});
