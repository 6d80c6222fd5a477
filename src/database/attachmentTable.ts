import { attachmentSchema, type Attachment } from '../domain/records/attachment';
import { defineTable, type SqlReader } from './table';

export const attachmentTable = {
  ...defineTable<Attachment>('attachments', attachmentSchema.shape),

  /** Lists the attachments in the order they were added. */
  listByAppliance(reader: SqlReader, applianceId: string): Promise<Attachment[]> {
    return reader.queryRows('SELECT * FROM attachments WHERE applianceId = ? ORDER BY rowid', [
      applianceId,
    ]);
  },

  /** Lists the attachments in the order they were added. */
  listByEvent(reader: SqlReader, eventId: string): Promise<Attachment[]> {
    return reader.queryRows('SELECT * FROM attachments WHERE eventId = ? ORDER BY rowid', [
      eventId,
    ]);
  },
};
