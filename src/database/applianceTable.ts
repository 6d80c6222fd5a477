import type { ApplianceCsvRow } from '../domain/export/applianceCsv';
import { applianceInputSchema, applianceSchema, type Appliance } from '../domain/records/appliance';
import { defineTable, type SqlReader } from './table';

export type ApplianceSummary = Pick<
  Appliance,
  'id' | 'name' | 'category' | 'brand' | 'model' | 'room' | 'warrantyExpiry'
> & {
  /** The `relPath` of the appliance's first photo. */
  photoRelPath: string | null;
};

export type ApplianceWithPhoto = Appliance & ApplianceSummary;

type SuggestedColumn = 'brand' | 'room' | 'retailer';

const PHOTO_REL_PATH_SQL = `(
  SELECT relPath FROM attachments
  WHERE applianceId = appliances.id AND kind = 'photo' AND mimeType LIKE 'image/%'
  ORDER BY rowid LIMIT 1
) AS photoRelPath`;

export const applianceTable = {
  ...defineTable<Appliance>('appliances', applianceSchema.shape),

  listSummaries(reader: SqlReader): Promise<ApplianceSummary[]> {
    return reader.queryRows(
      `SELECT id, name, category, brand, model, room, warrantyExpiry, ${PHOTO_REL_PATH_SQL}
       FROM appliances ORDER BY rowid`,
    );
  },

  listAllWithPhoto(reader: SqlReader): Promise<ApplianceWithPhoto[]> {
    return reader.queryRows(`SELECT *, ${PHOTO_REL_PATH_SQL} FROM appliances ORDER BY rowid`);
  },

  async findWithPhoto(reader: SqlReader, id: string) {
    const [appliance] = await reader.queryRows<ApplianceWithPhoto>(
      `SELECT *, ${PHOTO_REL_PATH_SQL} FROM appliances WHERE id = ?`,
      [id],
    );
    return appliance ?? null;
  },

  listCsvRows(reader: SqlReader): Promise<ApplianceCsvRow[]> {
    return reader.queryRows(
      `SELECT ${Object.keys(applianceInputSchema.shape).join(', ')},
         (SELECT COUNT(*) FROM parts WHERE applianceId = appliances.id) AS partCount,
         (SELECT COUNT(*) FROM events WHERE applianceId = appliances.id) AS eventCount
       FROM appliances ORDER BY rowid`,
    );
  },

  /** Lists the values of `column`, most frequent first, without the row that has `excludedId`. */
  async listDistinctValues(reader: SqlReader, column: SuggestedColumn, excludedId = '') {
    const rows = await reader.queryRows<{ value: string }>(
      `SELECT ${column} AS value FROM appliances WHERE ${column} IS NOT NULL AND id <> ?
       GROUP BY ${column} ORDER BY COUNT(*) DESC, MIN(rowid)`,
      [excludedId],
    );
    return rows.map(row => row.value);
  },
};
