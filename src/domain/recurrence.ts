import { addCalendarDays, addCalendarMonths, type CalendarDate } from './dates/calendarDate';
import type { Reminder } from './records/reminder';

export type Recurrence = Pick<Reminder, 'repeatUnit' | 'repeatEvery'>;

/** Returns `completionDate` plus the interval, or `null` for a one-time reminder. */
export function getNextDueDate(
  { repeatUnit, repeatEvery }: Recurrence,
  completionDate: CalendarDate,
): CalendarDate | null {
  switch (repeatUnit) {
    case 'none':
      return null;
    case 'days':
      return addCalendarDays(completionDate, repeatEvery);
    case 'months':
      return addCalendarMonths(completionDate, repeatEvery);
  }
}

/** Returns `reminder` as it is after a completion on `completionDate`. */
export function applyCompletion(reminder: Reminder, completionDate: CalendarDate): Reminder {
  const dueDate = getNextDueDate(reminder, completionDate);
  return dueDate === null ? { ...reminder, state: 'done' } : { ...reminder, dueDate };
}
