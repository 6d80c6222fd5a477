import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { KeyValueStore } from '../keyValueStore';
import type { Logger } from '../logger';
import type { NotificationData } from '../reminderScheduler';

const REPORTED_IDS_KEY = 'notifications.reportedIds';
const MAX_REPORTED_ID_COUNT = 20;

const notificationSchema = z.object({
  id: z.string(),
  data: z.object({ applianceId: z.string() }),
});

type PressListener = (data: NotificationData) => void;

/**
 * Registers notifee's foreground and background handlers, and returns `subscribeToPress`.
 * The handlers only queue presses: Android also runs them without a UI for each delivery.
 */
export function registerPressHandlers(keyValueStore: KeyValueStore, logger: Logger) {
  const listeners = new Set<PressListener>();
  const pendingNotifications: Notification[] = [];

  // Android reports a cold-start press as an event and as the initial notification, and repeats
  // the latter when a later process reopens the task. The reported ids are therefore persisted.
  function reportPressOnce(notification: Notification): void {
    const { id, data } = notificationSchema.parse(notification);
    const reportedIds = keyValueStore.getString(REPORTED_IDS_KEY)?.split('\n') ?? [];
    if (!reportedIds.includes(id)) {
      listeners.forEach(listener => listener(data));
      const recentIds = [...reportedIds, id].slice(-MAX_REPORTED_ID_COUNT);
      keyValueStore.setString(REPORTED_IDS_KEY, recentIds.join('\n'));
    }
  }

  function flushPresses(): void {
    if (listeners.size === 0) {
      return;
    }
    for (const notification of pendingNotifications.splice(0)) {
      try {
        reportPressOnce(notification);
      } catch (error) {
        logger.logError(`Reporting the press of notification ${notification.id} failed`, error);
      }
    }
  }

  function enqueuePress(notification: Notification | undefined): void {
    if (notification) {
      pendingNotifications.push(notification);
      flushPresses();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      enqueuePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPress(listener: PressListener): () => void {
    listeners.add(listener);
    flushPresses();
    // This call reads the activity, which exists by now. iOS sends a cold-start press as an event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initialNotification => enqueuePress(initialNotification?.notification))
        .catch(error => logger.logError('Reading the initial notification failed', error));
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
