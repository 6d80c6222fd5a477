import type { ApplianceInput } from '../records/appliance';
import { createApplianceReader } from './applianceReader';
import type { ImportQuestion } from './cellReading';
import type { CsvTable } from './csvTable';
import { createMappedTable, type ImportOptions } from './mappedTable';
import { createRowClassifier, type IgnoredRowKind } from './rowKinds';
import { createRowReader, type ImportProblem } from './rowReader';

export interface ImportRow {
  rowNumber: number;
  appliance: ApplianceInput;
  problemCount: number;
  /** A value is missing until one of the questions is answered. */
  isAwaitingAnswer: boolean;
}

export interface ImportPreview {
  rows: ImportRow[];
  problems: ImportProblem[];
  /** Answered and unanswered. Importing requires an answer to each. */
  questions: ImportQuestion[];
  ignoredRowCounts: Record<IgnoredRowKind, number>;
  usesDefaultCurrency: boolean;
}

const MISALIGNED_ROW_PROBLEM = {
  columnName: null,
  cause:
    'It has more cells than there are headings. Put quotation marks around text that has a comma or semicolon.',
  outcome: 'rowSkipped',
} as const;

/** Reads every row of `csvTable`. The preview is empty until a column is mapped to `name`. */
export function buildImportPreview(csvTable: CsvTable, options: ImportOptions): ImportPreview {
  const preview: ImportPreview = {
    rows: [],
    problems: [],
    questions: [],
    ignoredRowCounts: { header: 0, total: 0, location: 0 },
    usesDefaultCurrency: false,
  };
  if (!options.mapping.includes('name')) {
    return preview;
  }

  const classifyRow = createRowClassifier(createMappedTable(csvTable, options));
  const applianceRows = [];
  for (const row of csvTable.rows) {
    const kind = classifyRow(row);
    if (kind === 'appliance') {
      applianceRows.push(row);
    } else if (kind === 'misaligned') {
      preview.problems.push({ rowNumber: row.rowNumber, ...MISALIGNED_ROW_PROBLEM });
    } else {
      preview.ignoredRowCounts[kind] += 1;
    }
  }

  // Only appliance rows decide a column's date order and decimal separator.
  const table = createMappedTable({ ...csvTable, rows: applianceRows }, options);
  const readAppliance = createApplianceReader(table);
  const questionsById = new Map<string, ImportQuestion>();
  for (const row of table.rows) {
    const rowReader = createRowReader(table, row);
    const reading = readAppliance(row, rowReader);
    preview.problems.push(...rowReader.problems);
    rowReader.questions.forEach(question => questionsById.set(question.id, question));
    if (reading !== null) {
      preview.usesDefaultCurrency ||= reading.usesDefaultCurrency;
      preview.rows.push({
        rowNumber: row.rowNumber,
        appliance: reading.appliance,
        problemCount: rowReader.problems.length,
        isAwaitingAnswer: rowReader.isAwaitingAnswer(),
      });
    }
  }

  preview.problems.sort((first, second) => first.rowNumber - second.rowNumber);
  return { ...preview, questions: [...questionsById.values()] };
}
