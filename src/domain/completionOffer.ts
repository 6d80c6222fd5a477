import type { CalendarDate } from './dates/calendarDate';
import type { Reminder } from './records/reminder';
import type { ServiceEvent } from './records/serviceEvent';
import { getNextDueDate } from './recurrence';

/** What "Mark reminder done" does if the user accepts it after saving a linked event. */
export interface CompletionOffer {
  reminder: Reminder;
  completionDate: CalendarDate;
  /** `null` for a one-time reminder. */
  nextDueDate: CalendarDate | null;
}

interface LinkedEventChange {
  reminder: Reminder;
  event: Pick<ServiceEvent, 'id' | 'date'>;
  /** The events linked to `reminder` before the save, newest first. It can include `event`. */
  storedEvents: Pick<ServiceEvent, 'id' | 'date'>[];
  today: CalendarDate;
}

/**
 * A due date follows the reminder's latest completion, so there is an offer only when saving
 * `event` changes the date of that completion.
 */
export function getCompletionOffer(change: LinkedEventChange): CompletionOffer | null {
  const { reminder, event, storedEvents, today } = change;
  const latestOtherDate = storedEvents.find(({ id }) => id !== event.id)?.date;
  const completionDate =
    latestOtherDate !== undefined && latestOtherDate > event.date ? latestOtherDate : event.date;
  if (reminder.state !== 'active' || completionDate === storedEvents[0]?.date) {
    return null;
  }

  const nextDueDate = getNextDueDate(reminder, completionDate);
  const isCorrection = storedEvents[0]?.id === event.id;
  // An event entered long afterwards is history: its next occurrence has already passed.
  const isHistorical =
    nextDueDate !== null && nextDueDate < today && nextDueDate < reminder.dueDate;
  if (nextDueDate === reminder.dueDate || (isHistorical && !isCorrection)) {
    return null;
  }
  return { reminder, completionDate, nextDueDate };
}
