import type { CalendarDate } from './dates/calendarDate';
import { hasPassed, type LocalDateTime } from './dates/localDateTime';
import type { Reminder, ReminderInput } from './records/reminder';
import { canRemindOfWarranty, getWarrantyDueDate } from './warranty';

export type ReminderGroup = 'overdue' | 'upcoming' | 'off';

/** A completed one-time reminder belongs to `off`. */
export function getReminderGroup(
  { state, dueDate, timeOfDay }: Pick<Reminder, 'state' | 'dueDate' | 'timeOfDay'>,
  now: LocalDateTime,
): ReminderGroup {
  if (state !== 'active') {
    return 'off';
  }
  return hasPassed({ date: dueDate, time: timeOfDay }, now) ? 'overdue' : 'upcoming';
}

/** Completing a care reminder logs a maintenance event. */
export function isCareReminder({ kind }: Pick<Reminder, 'kind'>): boolean {
  return kind === 'filter' || kind === 'maintenance';
}

/** A stored warranty reminder stays editable after the warranty has expired. */
export function allowsWarrantyKind(
  expiry: CalendarDate | null,
  storedReminder: Reminder | null,
  today: CalendarDate,
): expiry is CalendarDate {
  return storedReminder?.kind === 'warranty' ? expiry !== null : canRemindOfWarranty(expiry, today);
}

/** Keeps the stored date unless `leadDays` changed, so that an edit repeats no notification. */
export function resolveWarrantyDueDate(
  expiry: CalendarDate,
  input: Pick<ReminderInput, 'leadDays' | 'timeOfDay'>,
  storedReminder: Reminder | null,
  now: LocalDateTime,
): CalendarDate {
  return storedReminder?.kind === 'warranty' && storedReminder.leadDays === input.leadDays
    ? storedReminder.dueDate
    : getWarrantyDueDate(expiry, input, now);
}
