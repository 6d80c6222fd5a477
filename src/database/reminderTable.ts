import { reminderSchema, type Reminder } from '../domain/records/reminder';
import { defineTable, type SqlReader } from './table';

export const reminderTable = {
  ...defineTable<Reminder>('reminders', reminderSchema.shape),

  /** Lists the reminders by due date. */
  listByAppliance(reader: SqlReader, applianceId: string): Promise<Reminder[]> {
    return reader.queryRows(
      'SELECT * FROM reminders WHERE applianceId = ? ORDER BY dueDate, timeOfDay, rowid',
      [applianceId],
    );
  },
};
