import { DEFAULT_LEAD_DAYS } from '../constants/limits';
import type { CalendarDate, TimeOfDay } from './dates/calendarDate';
import type { LocalDateTime } from './dates/localDateTime';
import { createId } from './ids';
import type { Reminder } from './records/reminder';
import { canRemindOfWarranty, getWarrantyDueDate } from './warranty';

export const WARRANTY_REMINDER_TITLE = 'Warranty ends';

interface WarrantyChange {
  applianceId: string;
  previousExpiry: CalendarDate | null;
  expiry: CalendarDate | null;
  /** The appliance's reminders of kind `warranty`. */
  reminders: Reminder[];
  isReminderEnabled: boolean;
  defaultReminderTime: TimeOfDay;
  now: LocalDateTime;
}

function createWarrantyReminder(change: WarrantyChange, expiry: CalendarDate): Reminder {
  const timing = { leadDays: DEFAULT_LEAD_DAYS, timeOfDay: change.defaultReminderTime };
  return {
    ...timing,
    id: createId(),
    applianceId: change.applianceId,
    kind: 'warranty',
    title: WARRANTY_REMINDER_TITLE,
    dueDate: getWarrantyDueDate(expiry, timing, change.now),
    repeatUnit: 'none',
    repeatEvery: 0,
    state: 'active',
    notificationId: null,
  };
}

/**
 * Returns the warranty reminders that an appliance has after a save. A due date is recomputed only
 * when the expiry changes or the reminder is switched on, so an unrelated edit never repeats a
 * notification that was already delivered.
 */
export function planWarrantyReminders(change: WarrantyChange): Reminder[] {
  const { expiry, reminders, isReminderEnabled, now } = change;
  const hasExpiryChanged = expiry !== change.previousExpiry;
  if (!canRemindOfWarranty(expiry, now.date)) {
    return hasExpiryChanged ? [] : reminders;
  }
  if (reminders.length === 0) {
    return isReminderEnabled ? [createWarrantyReminder(change, expiry)] : [];
  }

  const isSwitchedOn = isReminderEnabled && !reminders.some(({ state }) => state === 'active');
  return reminders.map(reminder => {
    const dueDate = getWarrantyDueDate(expiry, reminder, now);
    if (isSwitchedOn) {
      return { ...reminder, dueDate, state: 'active' };
    }
    return {
      ...reminder,
      dueDate: hasExpiryChanged ? dueDate : reminder.dueDate,
      state: !isReminderEnabled && reminder.state === 'active' ? 'off' : reminder.state,
    };
  });
}
