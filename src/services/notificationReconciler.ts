import { MAX_SCHEDULED_NOTIFICATIONS } from '../constants/limits';
import { reminderTable } from '../database/reminderTable';
import { toTimestamp } from '../domain/dates/localDateTime';
import { planNotifications, type PlannedNotification } from '../domain/notificationPlan';
import type { NotificationPermission } from '../platform/reminderScheduler';
import { createFireTimeStore } from './notificationFireTimes';
import type { ServiceContext } from './serviceContext';

/** Makes the scheduled notifications match the database, which it only reads. */
export function createNotificationReconciler(context: ServiceContext) {
  const { clock, database, logger, reminderScheduler } = context;
  const { fireTimesById, saveFireTimes } = createFireTimeStore(context);
  // Android deletes a trigger asynchronously, so it can still list a cancelled id.
  const cancelledIds = new Set<string>();
  // Empty at launch, so the first run re-arms the alarms that a force-stop has cleared.
  const signaturesById = new Map<string, string>();

  /** Resolves no ids after a failure; `fireTimesById` still prevents duplicates. */
  async function listPendingIds(): Promise<string[]> {
    try {
      return (await reminderScheduler.getScheduledIds()).filter(id => !cancelledIds.has(id));
    } catch (error) {
      logger.logError('Listing the scheduled notifications failed', error);
      return [];
    }
  }

  async function loadPlan() {
    const pendingIds = await listPendingIds();
    const now = context.getLocalDateTime();
    return planNotifications({
      pendingIds,
      fireTimesById,
      timestamp: clock.getTimestamp(),
      upcomingReminders: await reminderTable.listUpcoming(
        database,
        now,
        MAX_SCHEDULED_NOTIFICATIONS,
      ),
      overdueReminders: await reminderTable.listOverdue(database, now),
    });
  }

  async function cancelNotification(id: string): Promise<void> {
    try {
      await reminderScheduler.cancel(id);
      cancelledIds.add(id);
      delete fireTimesById[id];
    } catch (error) {
      logger.logError(`Cancelling notification ${id} failed`, error);
    }
  }

  async function scheduleIfChanged(
    { id, title, body, reminder, isPending }: PlannedNotification,
    permission: NotificationPermission,
  ): Promise<void> {
    const timeZone = clock.getTimeZone();
    const signature = JSON.stringify([title, body, timeZone, permission]);
    if (isPending && signaturesById.get(id) === signature) {
      return;
    }
    const fireAt = toTimestamp({ date: reminder.dueDate, time: reminder.timeOfDay }, timeZone);
    // In the hour that a clock change repeats, a later wall-clock time can already have passed.
    if (fireAt > clock.getTimestamp()) {
      await reminderScheduler.schedule(id, fireAt, title, body, {
        applianceId: reminder.applianceId,
      });
      signaturesById.set(id, signature);
      fireTimesById[id] = fireAt;
    }
  }

  return {
    /** Resolves the ids of the reminders that failed to schedule. Calls must not overlap. */
    async syncNotifications(permission: NotificationPermission): Promise<string[]> {
      const { notifications, obsoleteIds } = await loadPlan();
      for (const id of obsoleteIds) {
        await cancelNotification(id);
      }
      const failedReminderIds: string[] = [];
      for (const notification of notifications) {
        try {
          await scheduleIfChanged(notification, permission);
        } catch (error) {
          logger.logError(`Scheduling notification ${notification.id} failed`, error);
          failedReminderIds.push(notification.reminder.id);
        }
      }
      saveFireTimes();
      return failedReminderIds;
    },
  };
}
