import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../keyValueStore';
import type { Logger } from '../logger';
import type { NotificationPermission, ReminderScheduler } from '../reminderScheduler';
import { registerPressHandlers } from './notificationPresses';

/** Without `sound`, Android creates a silent channel, and the app cannot change it afterwards. */
const REMINDER_CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };
const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested';
/** Android 13, the first version with a notification permission prompt. */
const PERMISSION_PROMPT_API_LEVEL = 33;

/** notifee parses the title and body as HTML on Android, and as plain text on iOS. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
    : text;
}

export function createReminderSchedulerAdapter(
  keyValueStore: KeyValueStore,
  logger: Logger,
): ReminderScheduler {
  /** Android reports `DENIED` both before its prompt and after a refusal. */
  function isAndroidPromptPending(): boolean {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= PERMISSION_PROMPT_API_LEVEL &&
      keyValueStore.getString(PERMISSION_REQUESTED_KEY) === null
    );
  }

  async function toPermission(settings: NotificationSettings): Promise<NotificationPermission> {
    switch (settings.authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return isAndroidPromptPending() ? 'undetermined' : 'denied';
      case AuthorizationStatus.AUTHORIZED:
      case AuthorizationStatus.PROVISIONAL:
        return (await notifee.isChannelBlocked(REMINDER_CHANNEL.id)) ? 'denied' : 'granted';
    }
  }

  return {
    async schedule(id, fireAt, title, body, data) {
      await notifee.createChannel(REMINDER_CHANNEL);
      await notifee.createTriggerNotification(
        {
          id,
          title: toNotificationText(title),
          body: toNotificationText(body),
          data: { ...data },
          android: {
            channelId: REMINDER_CHANNEL.id,
            smallIcon: 'ic_notification',
            // Without `pressAction`, a press does not open the app.
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // The exact alarm types need a permission, and resolve without scheduling if it is missing.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    permission: async () => toPermission(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      if (isAndroidPromptPending()) {
        keyValueStore.setString(PERMISSION_REQUESTED_KEY, 'true');
      }
      return toPermission(settings);
    },

    subscribeToPress: registerPressHandlers(keyValueStore, logger),
  };
}
