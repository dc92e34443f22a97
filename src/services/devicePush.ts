import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { ANDROID_CHANNEL_ID, destinationSchema } from '../../domain/reminders/notification';
import { t } from '../i18n/translate';
import type { Push, PushMessage, PushPermission } from './push';

function permissionOf({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

/** Android 13 needs it before the permission prompt. Older versions have no prompt at all. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function onMessage(listener: (message: PushMessage) => void): () => void {
  function deliver({ request: { content } }: Notifications.Notification, wasTapped: boolean): void {
    const destination = v.safeParse(destinationSchema, content.data);
    if (!destination.success) return;
    listener({
      title: content.title ?? '',
      body: content.body ?? '',
      destination: destination.output,
      wasTapped,
    });
  }
  function deliverTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    deliver(notification, true);
  }

  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) deliverTap(launchTap);
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => deliver(notification, false)),
    Notifications.addNotificationResponseReceivedListener(deliverTap),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The phone's own FCM or APNs token. While the app is open it shows messages itself, as toasts. */
export function createDevicePush(): Push {
  return {
    async getPermission() {
      const status = await Notifications.getPermissionsAsync();
      // Android 13 reports "denied" before it has ever asked.
      return !status.granted && status.canAskAgain ? 'undetermined' : permissionOf(status);
    },
    async requestPermission() {
      await createAndroidChannel();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await createAndroidChannel();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
      return () => subscription.remove();
    },
    onMessage,
    clearShown: () => Notifications.dismissAllNotificationsAsync(),
    async unregister() {
      await Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
