import { Platform } from 'react-native';
import { notificationsMock } from '../../../test/mocks/expoModules';
import { createArrivalNotifications } from './arrivalNotifications';

const { device, tapNotification } = notificationsMock;

const ALERT = { title: 'At Work', body: '2 tasks you can do here', placeId: 'work' };

let notifications;
let handleTap;

async function postAlert() {
  await notifications.post(ALERT);
  return device.delivered.at(-1);
}

beforeEach(() => {
  notifications = createArrivalNotifications();
  handleTap = jest.fn(async () => undefined);
});

test('a notification has the title, body and payload of the alert', async () => {
  const { content } = await postAlert();
  expect(content).toMatchObject({
    title: ALERT.title,
    body: ALERT.body,
    data: { placeId: 'work' },
  });
});

test('on Android alone, posting creates the channel that the notification uses', async () => {
  const { trigger } = await postAlert();
  expect([...device.channels.keys()]).toEqual(Platform.OS === 'android' ? [trigger.channelId] : []);
});

test('a notification shows a banner with sound while the app is open', async () => {
  expect(await device.foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('clearing removes delivered and pending notifications', async () => {
  await postAlert();
  await notifications.clearNotifications();
  expect(device.delivered).toEqual([]);
  expect(notificationsMock.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('taps on two notifications for one place are both reported', async () => {
  notifications.onNotificationTap(handleTap);
  tapNotification(await postAlert());
  tapNotification(await postAlert());
  expect(handleTap.mock.calls).toEqual([['work'], ['work']]);
});

test('the tap that launched the app is reported on subscribing', async () => {
  tapNotification(await postAlert());
  notifications.onNotificationTap(handleTap);
  expect(handleTap.mock.calls).toEqual([['work']]);
});

test('the tap that launched the app is reported once when it also arrives as an event', async () => {
  const request = await postAlert();
  tapNotification(request);
  notifications.onNotificationTap(handleTap);
  tapNotification(request);
  expect(handleTap).toHaveBeenCalledTimes(1);
});

test('a tap is not repeated after a JavaScript reload', async () => {
  notifications.onNotificationTap(handleTap);
  tapNotification(await postAlert());
  createArrivalNotifications().onNotificationTap(handleTap);
  expect(handleTap).toHaveBeenCalledTimes(1);
});

test('a tap on a notification with no place is ignored', () => {
  notifications.onNotificationTap(handleTap);
  tapNotification({ identifier: 'other', content: { data: null } });
  expect(handleTap).not.toHaveBeenCalled();
});

test('no tap is reported after unsubscribing', async () => {
  const unsubscribe = notifications.onNotificationTap(handleTap);
  unsubscribe();
  tapNotification(await postAlert());
  expect(handleTap).not.toHaveBeenCalled();
});
