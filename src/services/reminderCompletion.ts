import { shallow } from 'zustand/shallow';
import { eventTable } from '../database/eventTable';
import { reminderTable } from '../database/reminderTable';
import type { CalendarDate } from '../domain/dates/calendarDate';
import { createId } from '../domain/ids';
import type { Reminder } from '../domain/records/reminder';
import type { ServiceEvent } from '../domain/records/serviceEvent';
import { applyCompletion } from '../domain/recurrence';
import { isCareReminder } from '../domain/reminders';
import type { ServiceContext } from './serviceContext';

export interface ReminderCompletion {
  previousReminder: Reminder;
  reminder: Reminder;
  event: ServiceEvent | null;
}

function createMaintenanceEvent(reminder: Reminder, date: CalendarDate): ServiceEvent {
  return {
    id: createId(),
    applianceId: reminder.applianceId,
    type: 'maintenance',
    date,
    title: reminder.title,
    partsUsed: null,
    technician: null,
    costMinor: null,
    notes: null,
    reminderId: reminder.id,
  };
}

function hasSameSchedule(first: Reminder, second: Reminder): boolean {
  return first.dueDate === second.dueDate && first.state === second.state;
}

export function createReminderCompletion(context: ServiceContext) {
  const { database, runWithWriteLock } = context;

  async function hasLinkedEvent({ id }: Reminder, date: CalendarDate) {
    const events = await eventTable.listByReminder(database, id);
    return events.some(event => event.date === date);
  }

  return {
    /** Sets the next due date, or the state `done` for a one-time reminder. It logs no event. */
    advanceReminder(reminderId: string, completionDate: CalendarDate): Promise<Reminder> {
      return runWithWriteLock(async () => {
        const reminder = await reminderTable.getById(database, reminderId);
        const advancedReminder = applyCompletion(reminder, completionDate);
        await database.commit([reminderTable.buildUpdate([advancedReminder])]);
        return advancedReminder;
      });
    },

    /**
     * Advances the reminder from today, and logs a care reminder's event unless today has one.
     * Resolves `null` when that changes nothing, as for a second call on the same day.
     */
    completeReminder(reminderId: string): Promise<ReminderCompletion | null> {
      return runWithWriteLock(async () => {
        const today = context.getLocalDateTime().date;
        const previousReminder = await reminderTable.getById(database, reminderId);
        if (previousReminder.state !== 'active') {
          return null;
        }
        const reminder = applyCompletion(previousReminder, today);
        const needsEvent = isCareReminder(reminder) && !(await hasLinkedEvent(reminder, today));
        if (!needsEvent && hasSameSchedule(previousReminder, reminder)) {
          return null;
        }
        const event = needsEvent ? createMaintenanceEvent(reminder, today) : null;
        await database.commit([
          reminderTable.buildUpdate([reminder]),
          eventTable.buildInsert(event ? [event] : []),
        ]);
        return { previousReminder, reminder, event };
      });
    },

    /** Reverts the due date and deletes the event, each unless it was edited in the meantime. */
    undoCompletion({ previousReminder, reminder, event }: ReminderCompletion) {
      return runWithWriteLock(async () => {
        const { dueDate, state } = previousReminder;
        const storedReminder = await reminderTable.getById(database, reminder.id);
        const storedEvent = event && (await eventTable.findById(database, event.id));
        const isReminderMoved = !hasSameSchedule(storedReminder, reminder);
        const isEventEdited = storedEvent !== null && !shallow({ ...storedEvent }, event);
        await database.commit([
          reminderTable.buildUpdate(isReminderMoved ? [] : [{ ...storedReminder, dueDate, state }]),
          eventTable.buildDelete(storedEvent && !isEventEdited ? [storedEvent.id] : []),
        ]);
        return { hasLaterEdits: isReminderMoved || isEventEdited };
      });
    },
  };
}
