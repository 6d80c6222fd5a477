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
  const notesIndexes = mapping.flatMap((field, index) => (field === 'notes' ? index : []));

  function readText(row: CsvRow, index: number, field: ImportField): string {
    const cellText = index === -1 ? '' : row.cells[index];
    return cellText ? decodeCell(cellText, field, source) : '';
  }

  return {
    ...table,
    ...options,
    source,

    getColumnName(field: ImportField): string {
      const index = mapping.indexOf(field);
      return index === -1 ? IMPORT_FIELD_LABELS[field] : getColumnName(table, index);
    },

    /** Joins several notes columns by line. A field without a column has empty text. */
    getText(row: CsvRow, field: ImportField): string {
      return field === 'notes'
        ? notesIndexes
            .map(index => readText(row, index, field))
            .filter(Boolean)
            .join('\n')
        : readText(row, mapping.indexOf(field), field);
    },
  };
}

export type MappedTable = ReturnType<typeof createMappedTable>;
