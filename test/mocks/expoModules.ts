// Importing this module replaces device packages with mocks that behave as their
// native sources do. Import it before the code under test. Every mock resets before each test.
import AsyncStorage from '@react-native-async-storage/async-storage';

export * as timePickerMock from './dateTimePicker';
export * as calendarMock from './expoCalendar';
export * as filesMock from './expoFiles';
export * as locationMock from './expoLocation';
export * as notificationsMock from './expoNotifications';
export * as taskManagerMock from './expoTaskManager';
export { BLOCKED, GRANTED } from './permissionMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./dateTimePicker'));
jest.mock('expo-calendar', () => jest.requireActual('./expoCalendar'));
jest.mock('expo-document-picker', () => jest.requireActual('./expoFiles'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFiles'));
jest.mock('expo-location', () => jest.requireActual('./expoLocation'));
jest.mock('expo-maps', () => jest.requireActual('./expoMaps'));
jest.mock('expo-notifications', () => jest.requireActual('./expoNotifications'));
jest.mock('expo-sharing', () => jest.requireActual('./expoFiles'));
jest.mock('expo-task-manager', () => jest.requireActual('./expoTaskManager'));

export { AsyncStorage as asyncStorageMock };

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
