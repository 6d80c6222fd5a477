import { createId } from './ids';
import type { Appliance } from './records/appliance';
import type { Reminder } from './records/reminder';
import { formatReminderTitle } from './reminderFormat';

// A notification id is `<reminder id>@<due date>T<time>#<random suffix>`. The part before `#` shows
// whether the reminder has moved since it was scheduled, so no scheduling state is stored. The
// suffix prevents the reuse of a cancelled id, whose new trigger Android could erase.

export type ReminderOccurrence = Pick<Reminder, 'id' | 'dueDate' | 'timeOfDay'>;

export interface UpcomingReminder extends Reminder, Pick<Appliance, 'warrantyExpiry'> {
  applianceName: string;
}

export interface PlannedNotification {
  id: string;
  title: string;
  body: string;
  reminder: Reminder;
}

interface PlanSources {
  upcomingReminders: UpcomingReminder[];
  overdueReminders: ReminderOccurrence[];
  pendingIds: string[];
}

function getOccurrenceKey({ id, dueDate, timeOfDay }: ReminderOccurrence): string {
  return `${id}@${dueDate}T${timeOfDay}`;
}

function parseOccurrenceKey(notificationId: string): string {
  return notificationId.slice(0, notificationId.lastIndexOf('#'));
}

/**
 * Returns the notifications to have scheduled and the pending ids to cancel. An overdue reminder
 * gets no new notification but keeps a pending one, which Android may still deliver.
 */
export function planNotifications({
  upcomingReminders,
  overdueReminders,
  pendingIds,
}: PlanSources) {
  const pendingIdsByKey = new Map(pendingIds.map(id => [parseOccurrenceKey(id), id]));
  const findPendingId = (reminder: ReminderOccurrence) =>
    pendingIdsByKey.get(getOccurrenceKey(reminder));

  const notifications: PlannedNotification[] = upcomingReminders.map(reminder => ({
    id: findPendingId(reminder) ?? `${getOccurrenceKey(reminder)}#${createId()}`,
    title: formatReminderTitle(reminder, reminder.warrantyExpiry, reminder.dueDate),
    body: reminder.applianceName,
    reminder,
  }));
  const retainedIds = new Set([...upcomingReminders, ...overdueReminders].map(findPendingId));

  return { notifications, obsoleteIds: pendingIds.filter(id => !retainedIds.has(id)) };
}
