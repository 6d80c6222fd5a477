import type { Clock } from '../../src/platform/clock';
import type {
  NotificationData,
  NotificationPermission,
} from '../../src/platform/reminderScheduler';
import { createEmitter } from './emitter';

export interface ScheduledNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  data: NotificationData;
}

interface SchedulerState {
  permission: NotificationPermission;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
}

/** Assign to the fields of `state` to change the permission or the answer to its prompt. */
export function createReminderScheduler(clock: Clock, permission: NotificationPermission) {
  const state: SchedulerState = { permission, promptAnswer: 'granted', promptCount: 0 };
  const scheduledById = new Map<string, ScheduledNotification>();
  const deliveredById = new Map<string, ScheduledNotification>();
  const bufferedPresses: NotificationData[] = [];
  const pressEmitter = createEmitter<NotificationData>();

  const listScheduled = () => [...scheduledById.values()].sort((a, b) => a.fireAt - b.fireAt);

  return {
    state,
    /** The pending notifications, earliest first. */
    listScheduled,
    listDelivered: () => [...deliveredById.values()],
    getScheduledIds: async () => [...scheduledById.keys()],
    permission: async () => state.permission,

    async schedule(
      id: string,
      fireAt: number,
      title: string,
      body: string,
      data: NotificationData,
    ) {
      const timestamp = clock.getTimestamp();
      if (!(fireAt > timestamp)) {
        throw new Error(`fireAt ${fireAt} is not after the current timestamp ${timestamp}`);
      }
      scheduledById.set(id, { id, fireAt, title, body, data });
    },

    async cancel(id: string): Promise<void> {
      scheduledById.delete(id);
      deliveredById.delete(id);
    },

    async cancelAll(): Promise<void> {
      scheduledById.clear();
      deliveredById.clear();
    },

    async requestPermission(): Promise<NotificationPermission> {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },

    subscribeToPress(listener: (data: NotificationData) => void): () => void {
      bufferedPresses.splice(0).forEach(data => listener(data));
      return pressEmitter.subscribe(listener);
    },

    /** Returns the notifications shown. Without permission, due ones expire unseen. */
    deliverDueNotifications(): ScheduledNotification[] {
      const dueNotifications = listScheduled().filter(
        ({ fireAt }) => fireAt <= clock.getTimestamp(),
      );
      dueNotifications.forEach(({ id }) => scheduledById.delete(id));
      const shownNotifications = state.permission === 'granted' ? dueNotifications : [];
      shownNotifications.forEach(notification => deliveredById.set(notification.id, notification));
      return shownNotifications;
    },

    emitPress(data: NotificationData): void {
      if (pressEmitter.hasListeners()) {
        pressEmitter.emit(data);
      } else {
        bufferedPresses.push(data);
      }
    },
  };
}
