import { Linking, Platform } from 'react-native';
import {
  BLOCKED,
  calendarMock,
  GRANTED,
  locationMock,
  notificationsMock,
} from '../../test/mocks/expoModules';
import { expoPermissionGateway } from './expoPermissionGateway';

const { getPermission, requestPermission } = expoPermissionGateway;

const PERMISSION_MOCKS = {
  location: locationMock.foregroundPermission,
  backgroundLocation: locationMock.backgroundPermission,
  notifications: notificationsMock.permission,
  calendar: calendarMock.calendarPermission,
  ...(Platform.OS === 'ios' && { reminders: calendarMock.remindersPermission }),
};

describe.each(Object.entries(PERMISSION_MOCKS))('%s', (name, permissionMock) => {
  test('reading does not prompt', async () => {
    expect(await getPermission(name)).toMatchObject({ status: 'undetermined' });
    expect(permissionMock.request).not.toHaveBeenCalled();
  });

  test('requesting prompts and returns the answer', async () => {
    expect(await requestPermission(name)).toMatchObject({ status: 'granted' });
    expect(permissionMock.request).toHaveBeenCalledTimes(1);
  });

  test('a permanent denial cannot be asked again', async () => {
    permissionMock.response = BLOCKED;
    expect(await requestPermission(name)).toMatchObject({ status: 'denied', canAskAgain: false });
  });
});

test.each([
  [true, { ios: { accuracy: 'reduced' } }],
  [true, { android: { accuracy: 'coarse' } }],
  [false, { ios: { accuracy: 'full' } }],
  [false, { android: { accuracy: 'fine' } }],
])('isApproximate is %s for location granted with %j', async (isApproximate, details) => {
  locationMock.foregroundPermission.response = { ...GRANTED, ...details };
  expect(await getPermission('location')).toMatchObject({ status: 'granted', isApproximate });
});

test('denied location is not approximate', async () => {
  locationMock.foregroundPermission.response = { ...BLOCKED, ios: { accuracy: 'reduced' } };
  expect(await getPermission('location')).toMatchObject({ isApproximate: false });
});

test('notifications switched off in settings are denied although `granted` is true', async () => {
  notificationsMock.permission.response = { ...GRANTED, status: 'denied' };
  expect(await getPermission('notifications')).toMatchObject({ status: 'denied' });
});

test('openSystemSettings opens the settings of the app', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await expoPermissionGateway.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each(['getPermission', 'requestPermission'])('%s denies reminders', async (methodName) => {
    expect(await expoPermissionGateway[methodName]('reminders')).toMatchObject({
      status: 'denied',
      canAskAgain: false,
    });
  });
}
