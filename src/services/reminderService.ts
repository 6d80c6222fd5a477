import { reminderTable } from '../database/reminderTable';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { Reminder } from '../domain/records/reminder';
import { applyCompletion } from '../domain/recurrence';
import type { ServiceContext } from './serviceContext';

export function createReminderService({ database, runWithWriteLock }: ServiceContext) {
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
  };
}
