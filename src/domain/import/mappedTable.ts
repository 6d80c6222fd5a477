import type { CalendarDate } from '../dates/calendarDate';
import type { ImportAnswers } from './cellReading';
import { getColumnName } from './csvColumns';
import { decodeCell, detectCsvSource } from './csvSources';
import type { CsvRow, CsvTable } from './csvTable';
import { IMPORT_FIELD_LABELS, type ColumnMapping, type ImportField } from './importFields';

export interface ImportOptions {
  mapping: ColumnMapping;
  answers: ImportAnswers;
  /** The currency of rows that name none. */
  defaultCurrency: string;
  today: CalendarDate;
}

/** Gives access to the cells of `table` by field. */
export function createMappedTable(table: CsvTable, options: ImportOptions) {
  const { mapping } = options;
  const source = detectCsvSource(table.header.cells);
  const indexesByField = new Map<ImportField | null, number[]>();
  mapping.forEach((field, index) => {
    indexesByField.set(field, field ? [...(indexesByField.get(field) ?? []), index] : []);
  });

  return {
    ...table,
    ...options,
    source,

    getColumnName(field: ImportField): string {
      const index = mapping.indexOf(field);
      return index === -1 ? IMPORT_FIELD_LABELS[field] : getColumnName(table, index);
    },

    /** Joins the cells of several columns by line. A field without a column has empty text. */
    getText(row: CsvRow, field: ImportField): string {
      return (indexesByField.get(field) ?? [])
        .map(index => decodeCell(row.cells[index] ?? '', field, source))
        .filter(Boolean)
        .join('\n');
    },
  };
}

export type MappedTable = ReturnType<typeof createMappedTable>;
