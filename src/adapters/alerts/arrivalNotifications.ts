import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertGateway, ArrivalAlert } from '../../services/AlertGateway';

const CHANNEL_ID = 'arrivals';

type ArrivalNotifications = Pick<AlertGateway, 'post' | 'clearNotifications' | 'onNotificationTap'>;

/** Idempotent. Android keeps any change that the user has made to the channel. */
export async function createArrivalChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Arrival alerts',
    description: 'When you arrive at a place where you have tasks to do',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function postAlert({ title, body, placeId }: ArrivalAlert): Promise<void> {
  // Before Android 13 the permission is granted with no request, so the channel may not exist yet.
  await createArrivalChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { placeId }, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createArrivalNotifications(): ArrivalNotifications {
  // Without a handler, nothing is shown while the app is open. Android shows no silent banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastTappedNotificationId: string | null = null;

  return {
    post: postAlert,
    clearNotifications,

    onNotificationTap(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        // The stored response outlives a JavaScript reload, which would otherwise repeat the tap.
        Notifications.clearLastNotificationResponse();
        // The tap that launched the app can arrive both as the stored response and as an event.
        if (identifier === lastTappedNotificationId) return;
        lastTappedNotificationId = identifier;

        const placeId = content.data?.placeId;
        if (typeof placeId === 'string') void handler(placeId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
