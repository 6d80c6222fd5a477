import { millisecondsInDay } from 'date-fns/constants';
import { MAX_SCHEDULED_NOTIFICATIONS } from '../constants/limits';
import { createId } from './ids';
import type { Appliance } from './records/appliance';
import type { Reminder } from './records/reminder';
import { formatReminderTitle } from './reminderFormat';

// A notification id is `<reminder id>@<due date>T<time>#<random suffix>`. The part before `#` shows
// whether the reminder has moved since it was scheduled. The suffix prevents the reuse of a
// cancelled id, whose new trigger Android could erase.

/** Android still lists a trigger whose alarm a force-stop cleared. An older one holds no alarm. */
const MAX_DELIVERY_DELAY_MS = millisecondsInDay;

export type ReminderOccurrence = Pick<Reminder, 'id' | 'dueDate' | 'timeOfDay'>;

export interface UpcomingReminder extends Reminder, Pick<Appliance, 'warrantyExpiry'> {
  applianceName: string;
}

export interface PlannedNotification {
  id: string;
  title: string;
  body: string;
  reminder: Reminder;
  isPending: boolean;
}

interface PlanSources {
  upcomingReminders: UpcomingReminder[];
  overdueReminders: ReminderOccurrence[];
  /** The ids that the system lists as not delivered yet. */
  pendingIds: string[];
  /** The `fireAt` of each notification that was scheduled and has not been cancelled. */
  fireTimesById: Record<string, number>;
  timestamp: number;
}

function getOccurrenceKey({ id, dueDate, timeOfDay }: ReminderOccurrence): string {
  return `${id}@${dueDate}T${timeOfDay}`;
}

function parseOccurrenceKey(notificationId: string): string {
  return notificationId.slice(0, notificationId.lastIndexOf('#'));
}

/**
 * Returns the notifications to have scheduled and the ids to cancel. An overdue reminder gets no new
 * notification but keeps its existing one, whether that is pending or delivered.
 */
export function planNotifications(sources: PlanSources) {
  const { upcomingReminders, overdueReminders, fireTimesById, timestamp } = sources;
  const pendingIds = new Set(sources.pendingIds);
  const knownIds = [...new Set([...Object.keys(fireTimesById), ...pendingIds])];
  const knownIdsByKey = new Map(knownIds.map(id => [parseOccurrenceKey(id), id]));
  const findKnownId = (reminder: ReminderOccurrence) =>
    knownIdsByKey.get(getOccurrenceKey(reminder));

  const getElapsedMs = (id: string) => timestamp - (fireTimesById[id] ?? Infinity);
  const isLate = (id: string) => pendingIds.has(id) && getElapsedMs(id) < MAX_DELIVERY_DELAY_MS;
  const isDelivered = (id: string) => !pendingIds.has(id) && getElapsedMs(id) >= 0;

  const overdueIds = overdueReminders.flatMap(reminder => findKnownId(reminder) ?? []);
  const capacity = Math.max(0, MAX_SCHEDULED_NOTIFICATIONS - overdueIds.filter(isLate).length);
  const upcomingNotifications = upcomingReminders.slice(0, capacity).map(reminder => {
    const id = findKnownId(reminder) ?? `${getOccurrenceKey(reminder)}#${createId()}`;
    const title = formatReminderTitle(reminder, reminder.warrantyExpiry, reminder.dueDate);
    return { id, title, body: reminder.applianceName, reminder, isPending: pendingIds.has(id) };
  });
  const retainedIds = new Set([...overdueIds, ...upcomingNotifications.map(({ id }) => id)]);

  return {
    // A move to an earlier time zone makes a reminder upcoming again after its delivery.
    notifications: upcomingNotifications.filter(({ id }) => !isDelivered(id)),
    obsoleteIds: knownIds.filter(id => !retainedIds.has(id)),
  };
}
