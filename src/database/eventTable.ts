import { serviceEventSchema, type ServiceEvent } from '../domain/records/serviceEvent';
import { defineTable, type SqlReader } from './table';

export const eventTable = {
  ...defineTable<ServiceEvent>('events', serviceEventSchema.shape),

  /** Lists the events newest first. */
  listByAppliance(reader: SqlReader, applianceId: string): Promise<ServiceEvent[]> {
    return reader.queryRows(
      'SELECT * FROM events WHERE applianceId = ? ORDER BY date DESC, rowid DESC',
      [applianceId],
    );
  },

  listNotes(reader: SqlReader): Promise<{ id: string; applianceId: string; text: string }[]> {
    return reader.queryRows(
      'SELECT id, applianceId, notes AS text FROM events WHERE notes IS NOT NULL',
    );
  },

  /** Lists the technicians of all appliances, most recent first. */
  async listTechnicians(reader: SqlReader): Promise<string[]> {
    const rows = await reader.queryRows<{ technician: string }>(
      `SELECT technician FROM events WHERE technician IS NOT NULL
       GROUP BY technician ORDER BY MAX(date) DESC`,
    );
    return rows.map(row => row.technician);
  },

  /** Lists the events newest first. */
  listByReminder(reader: SqlReader, reminderId: string): Promise<ServiceEvent[]> {
    return reader.queryRows(
      'SELECT * FROM events WHERE reminderId = ? ORDER BY date DESC, rowid DESC',
      [reminderId],
    );
  },
};
