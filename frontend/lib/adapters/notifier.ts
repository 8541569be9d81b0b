import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { logError } from '../logError';
import type { Notifier, PermissionStatus } from '../ports';

/** Bundled by the `expo-notifications` plugin in `app.json`. */
const TIMER_SOUND = 'bell_start.wav';

/** Android needs a channel before it shows the permission dialog. iOS has no channels. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alerts', {
    name: i18n.t('common.notificationChannels.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('timer', {
    name: i18n.t('common.notificationChannels.timer'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: TIMER_SOUND,
  });
}

/** Android reports `denied` before the first request, so `canAskAgain` decides. */
function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    // A path that is not a route of this app would make the router open a browser.
    if (typeof path === 'string' && /^\/(?!\/)/.test(path)) listener(path);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // In the foreground the timer rings its own bell.
      const isShown = request.content.data?.channel !== 'timer';
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    async schedule({ id, title, body, path, fireAt, channel }) {
      await createChannels();
      // For a past date, iOS builds an invalid trigger.
      if (fireAt <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { path, channel },
          sound: channel === 'timer' ? TIMER_SOUND : true,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: channel,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async getPushToken() {
      try {
        await createChannels();
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
      } catch (error) {
        logError('The device has no push token', error);
        return null;
      }
    },
    deletePushToken: () => Notifications.unregisterForNotificationsAsync(),
    subscribeToTaps,
  };
}
