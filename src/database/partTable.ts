import { partSchema, type Part } from '../domain/records/part';
import { defineTable, type SqlReader } from './table';

export const partTable = {
  ...defineTable<Part>('parts', partSchema.shape),

  listByAppliance(reader: SqlReader, applianceId: string): Promise<Part[]> {
    return reader.queryRows('SELECT * FROM parts WHERE applianceId = ? ORDER BY sortIndex, rowid', [
      applianceId,
    ]);
  },

  listPartNumbers(reader: SqlReader): Promise<{ id: string; applianceId: string; text: string }[]> {
    return reader.queryRows('SELECT id, applianceId, partNumber AS text FROM parts');
  },
};
