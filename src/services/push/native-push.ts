import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Push, PushMessage, PushPermission, PushToken } from './push';

const ANDROID_CHANNEL_IDS = ['alerts', 'stories'] as const;

export function createNativePush(): Push {
  // In the foreground the app shows its own banner instead of the system's. Android skips this
  // handler for our data-only messages: it shows nothing, and still reports them to `onMessage`.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows its permission prompt only after a channel exists.
      await createAndroidChannels();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },
    getToken: async () => {
      await createAndroidChannels();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },
    onTokenChange: (handler) => {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(toPushToken(token)),
      );
      return () => subscription.remove();
    },
    onMessage: (handler) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(toPushMessage(notification)),
      );
      return () => subscription.remove();
    },
    onOpen: (handler) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        handler(toPushMessage(response.notification));
      });
      return () => subscription.remove();
    },
    takeLaunchMessage: () => {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return response ? toPushMessage(response.notification) : null;
    },
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
  };
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const channelId of ANDROID_CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notificationChannels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides. */
function toPushPermission({
  status,
  canAskAgain,
  granted,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  const canPrompt = canAskAgain && !granted;
  return canPrompt ? 'undetermined' : status;
}

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  const path = content.data?.path;
  return {
    title: content.title ?? '',
    message: content.body ?? '',
    path: typeof path === 'string' ? path : null,
  };
}
