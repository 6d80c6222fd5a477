import type { LocalDateTime } from '../domain/dates/localDateTime';
import type { ReminderOccurrence, UpcomingReminder } from '../domain/notificationPlan';
import { reminderSchema, type Reminder } from '../domain/records/reminder';
import { defineTable, type SqlReader } from './table';

const DUE_ORDER_SQL = 'ORDER BY dueDate, timeOfDay, reminders.rowid';

export const reminderTable = {
  ...defineTable<Reminder>('reminders', reminderSchema.shape),

  /** Lists the reminders by due date. */
  listByAppliance(reader: SqlReader, applianceId: string): Promise<Reminder[]> {
    return reader.queryRows(`SELECT * FROM reminders WHERE applianceId = ? ${DUE_ORDER_SQL}`, [
      applianceId,
    ]);
  },

  listByDueDate(reader: SqlReader): Promise<Reminder[]> {
    return reader.queryRows(`SELECT * FROM reminders ${DUE_ORDER_SQL}`);
  },

  async findEarliestActive(reader: SqlReader): Promise<Reminder | null> {
    const [reminder] = await reader.queryRows<Reminder>(
      `SELECT * FROM reminders WHERE state = 'active' ${DUE_ORDER_SQL} LIMIT 1`,
    );
    return reminder ?? null;
  },

  /** Lists the nearest `maxCount` active reminders that are due after `now`. */
  listUpcoming(reader: SqlReader, now: LocalDateTime, maxCount: number) {
    return reader.queryRows<UpcomingReminder>(
      `SELECT reminders.*, appliances.name AS applianceName, warrantyExpiry
       FROM reminders JOIN appliances ON appliances.id = applianceId
       WHERE state = 'active' AND (dueDate, timeOfDay) > (?, ?) ${DUE_ORDER_SQL} LIMIT ?`,
      [now.date, now.time, maxCount],
    );
  },

  listOverdue(reader: SqlReader, now: LocalDateTime) {
    return reader.queryRows<ReminderOccurrence>(
      `SELECT id, dueDate, timeOfDay FROM reminders
       WHERE state = 'active' AND (dueDate, timeOfDay) <= (?, ?)`,
      [now.date, now.time],
    );
  },
};
