import type { CellReading, ImportQuestion } from './cellReading';
import type { CsvRow } from './csvTable';
import type { ImportField } from './importFields';
import type { MappedTable } from './mappedTable';

export interface ImportProblem {
  rowNumber: number;
  /** `null` when the problem concerns the whole row. */
  columnName: string | null;
  /** User-facing text. */
  cause: string;
  outcome: 'rowSkipped' | 'valueOmitted' | 'valueKept';
}

/** Reads the cells of `row`, and collects their problems and questions. */
export function createRowReader(table: MappedTable, row: CsvRow) {
  const problems: ImportProblem[] = [];
  const questions: ImportQuestion[] = [];
  const getText = (field: ImportField) => table.getText(row, field);

  return {
    problems,
    questions,
    getText,
    isAwaitingAnswer: () => questions.some(({ id }) => table.answers[id] === undefined),

    readCell<Value>(field: ImportField, readText: (text: string) => CellReading<Value>) {
      const { value, problem, question } = readText(getText(field));
      if (problem !== undefined) {
        const unreadableOutcome = field === 'name' ? 'rowSkipped' : 'valueOmitted';
        problems.push({
          rowNumber: row.rowNumber,
          columnName: table.getColumnName(field),
          cause: problem,
          outcome: value === null ? unreadableOutcome : 'valueKept',
        });
      }
      if (question !== undefined) {
        questions.push(question);
      }
      return value;
    },
  };
}

export type RowReader = ReturnType<typeof createRowReader>;
