import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { applianceTable } from '../../database/applianceTable';
import { createId } from '../../domain/ids';
import { parseCsvTable, type CsvTable } from '../../domain/import/csvTable';
import type { ImportRow } from '../../domain/import/importPreview';
import { compareWithStored, type StoredRecords } from '../../domain/import/storedComparison';
import { applianceInputSchema } from '../../domain/records/appliance';
import { assertFreeSlots } from '../freeLimit';
import type { ServiceContext } from '../serviceContext';
import { discardPickedFiles } from '../storage/pickedFiles';
import { readCsvText } from './csvFile';

export interface CsvFile {
  name: string | null;
  table: CsvTable;
}

export function createImportService(context: ServiceContext) {
  const { database, filePicker, fileSystem } = context;

  async function loadStoredRecords(): Promise<StoredRecords> {
    return {
      appliances: await applianceTable.listAll(database),
      rooms: await applianceTable.listDistinctValues(database, 'room'),
    };
  }

  return {
    loadStoredRecords,

    /** Resolves `null` on cancel. It writes no record and keeps no copy of the file. */
    async pickCsvFile(): Promise<CsvFile | null> {
      const file = await filePicker.pickDocument({
        contentType: 'any',
        maxSizeBytes: MAX_IMPORT_BYTES,
      });
      if (file === null) {
        return null;
      }
      try {
        return { name: file.name, table: parseCsvTable(await readCsvText(fileSystem, file.path)) };
      } finally {
        await discardPickedFiles(context, [file]);
      }
    },

    /**
     * Adds the selected rows that are not duplicates, in one transaction, and resolves their count.
     * `rows` is the whole preview, because an unselected row can be a stored appliance's match.
     */
    importRows(rows: ImportRow[], selectedRowNumbers: ReadonlySet<number>): Promise<number> {
      return context.runWithWriteLock(async () => {
        const createdAt = context.getIsoTimestamp();
        const appliances = compareWithStored(rows, await loadStoredRecords())
          .filter(row => !row.isDuplicate && selectedRowNumbers.has(row.rowNumber))
          .map(row => ({
            id: createId(),
            ...applianceInputSchema.parse(row.appliance),
            createdAt,
            updatedAt: createdAt,
          }));
        await assertFreeSlots(context, appliances.length);
        await database.commit([applianceTable.buildInsert(appliances)]);
        return appliances.length;
      });
    },
  };
}
