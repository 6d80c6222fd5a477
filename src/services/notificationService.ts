import { Mutex } from 'async-mutex';
import type { NotificationData, NotificationPermission } from '../platform/reminderScheduler';
import { createChangeNotifier } from './changeNotifier';
import { createNotificationReconciler } from './notificationReconciler';
import type { ServiceContext } from './serviceContext';

export function createNotificationService(context: ServiceContext) {
  const { logger, reminderScheduler } = context;
  const reconciler = createNotificationReconciler(context);
  const reconcileLock = new Mutex();
  // Separate from `context.changeNotifier`, which reloads every screen and starts another run.
  const statusNotifier = createChangeNotifier(logger);
  let queuedRun: Promise<void> | null = null;
  let permission: NotificationPermission | null = null;
  let failedReminderIds: string[] = [];

  async function runReconciliation(): Promise<void> {
    permission = await reminderScheduler.permission();
    statusNotifier.notifyChange();
    failedReminderIds = await reconciler.syncNotifications(permission);
    statusNotifier.notifyChange();
  }

  /** Runs never overlap. The calls that arrive during a run share the next one. */
  function reconcileNotifications(): Promise<void> {
    queuedRun ??= reconcileLock.runExclusive(() => {
      queuedRun = null;
      return runReconciliation();
    });
    return queuedRun;
  }

  return {
    reconcileNotifications,

    /** Prompts unless the user has answered before, then schedules. It never rejects: do not await it. */
    async requestPermissionOnce(): Promise<void> {
      try {
        if ((await reminderScheduler.permission()) === 'undetermined') {
          await reminderScheduler.requestPermission();
          await reconcileNotifications();
        }
      } catch (error) {
        logger.logError('Requesting the notification permission failed', error);
      }
    },

    /** Returns `null` before the first reconciliation. */
    getPermission: () => permission,

    /** Whether the last reconciliation failed to schedule the reminder despite the permission. */
    isUnscheduled: (reminderId: string) =>
      permission === 'granted' && failedReminderIds.includes(reminderId),

    /** `listener` is called when `getPermission` or `isUnscheduled` may have changed. */
    subscribeToStatus: statusNotifier.subscribeToChanges,

    subscribeToPress: (listener: (data: NotificationData) => void) =>
      reminderScheduler.subscribeToPress(listener),
  };
}
