import type { ApplianceInput } from '../records/appliance';
import { createApplianceReader } from './applianceReader';
import type { ImportQuestion } from './cellReading';
import type { CsvTable } from './csvTable';
import { applyHeaderAnswer, buildHeaderQuestion } from './headerRow';
import { createMappedTable, type ImportOptions } from './mappedTable';
import { classifyRows, type IgnoredRowKind, type SkippedRowKind } from './rowKinds';
import { createRowReader, type ImportProblem } from './rowReader';

export interface ImportRow {
  rowNumber: number;
  appliance: ApplianceInput;
  problemCount: number;
  /** A value is missing until one of the questions is answered. */
  isAwaitingAnswer: boolean;
}

export interface ImportPreview {
  /** The table after the answer about its header. */
  table: CsvTable;
  rows: ImportRow[];
  problems: ImportProblem[];
  /** Answered and unanswered. Importing requires an answer to each. */
  questions: ImportQuestion[];
  ignoredRowCounts: Record<IgnoredRowKind, number>;
  usesDefaultCurrency: boolean;
}

const SKIPPED_ROW_CAUSES: Record<SkippedRowKind, string> = {
  aboveHeader: 'It’s above the start of the table. If it’s an appliance, move it into the table.',
  otherTable: 'It’s part of a second table with other headings. Save that table as its own file.',
  misaligned:
    'It has more cells than there are headings. Put quotation marks around text that has a comma or semicolon.',
  splitPrice:
    'Its price seems split across two columns by a comma. Write the price with a dot or in quotation marks, or add a word to the note.',
  roomHeading: 'It has only the name of a room.',
};

function isSkippedRowKind(kind: string): kind is SkippedRowKind {
  return kind in SKIPPED_ROW_CAUSES;
}

/** Reads every row of `csvTable`. The preview has no rows until a column is mapped to `name`. */
export function buildImportPreview(csvTable: CsvTable, options: ImportOptions): ImportPreview {
  const headerQuestion = buildHeaderQuestion(csvTable);
  const preview: ImportPreview = {
    table: applyHeaderAnswer(csvTable, options.answers),
    rows: [],
    problems: [],
    questions: headerQuestion ? [headerQuestion] : [],
    ignoredRowCounts: { title: 0, header: 0, total: 0, location: 0 },
    usesDefaultCurrency: false,
  };
  if (!options.mapping.includes('name')) {
    return preview;
  }

  const applianceRows = [];
  for (const { row, kind } of classifyRows(createMappedTable(preview.table, options))) {
    if (kind === 'appliance') {
      applianceRows.push(row);
    } else if (isSkippedRowKind(kind)) {
      preview.problems.push({
        rowNumber: row.rowNumber,
        columnName: null,
        cause: SKIPPED_ROW_CAUSES[kind],
        outcome: 'rowSkipped',
      });
    } else {
      preview.ignoredRowCounts[kind] += 1;
    }
  }

  // Only appliance rows decide a column's date order and decimal separator.
  const table = createMappedTable({ ...preview.table, rows: applianceRows }, options);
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
  return { ...preview, questions: [...preview.questions, ...questionsById.values()] };
}
