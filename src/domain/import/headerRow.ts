import { quoteCell, type ImportAnswers, type ImportQuestion } from './cellReading';
import { countKnownHeadings } from './columnMatching';
import type { CsvRow, CsvTable } from './csvTable';

const HEADER_QUESTION_ID = 'header';

export function countFilledCells({ cells }: CsvRow): number {
  return cells.filter(Boolean).length;
}

/** A title fills at most half as many cells as a row of its table. */
export function isTitleRow(row: CsvRow, tableRow: CsvRow): boolean {
  return countFilledCells(row) * 2 <= countFilledCells(tableRow);
}

/** Values such as `Shop` are known headings too, so one or two prove little beside other values. */
function hasKnownHeadings(row: CsvRow): boolean {
  const knownCount = countKnownHeadings(row.cells);
  const hasNumber = row.cells.some(cell => /^\d/.test(cell));
  return knownCount > 2 || (!hasNumber && knownCount >= Math.min(2, countFilledCells(row) / 2));
}

/**
 * Selects the header from the first rows of a file, as each delimiter splits them. The row with the
 * most known headings, or else the most text, decides the delimiter: title rows and decimal commas
 * mislead papaparse's own detection, which compares cell counts.
 */
export function findHeader(parsings: { delimiter: string; rows: CsvRow[] }[]) {
  const [best] = parsings
    .flatMap(({ delimiter, rows }) =>
      rows.map(row => ({
        delimiter,
        rows,
        row,
        knownCount: countKnownHeadings(row.cells),
        // Headings rarely start with a digit, and prices and dates do.
        textCount: row.cells.filter(cell => /^\D/.test(cell)).length,
      })),
    )
    .sort(
      (first, second) =>
        second.knownCount - first.knownCount ||
        second.textCount - first.textCount ||
        first.row.rowNumber - second.row.rowNumber,
    );
  if (best === undefined) {
    return null;
  }
  const { delimiter, rows, row: bestRow } = best;
  if (hasKnownHeadings(bestRow)) {
    return { delimiter, header: bestRow, headerKind: 'known' as const };
  }
  const firstRow = rows.find(row => !isTitleRow(row, bestRow)) ?? bestRow;
  return { delimiter, header: firstRow, headerKind: 'assumed' as const };
}

/** Returns `null` when the headings are known. */
export function buildHeaderQuestion({ header, headerKind }: CsvTable): ImportQuestion | null {
  if (headerKind !== 'assumed') {
    return null;
  }
  const text = header.cells.filter(Boolean).join(', ');
  return {
    id: HEADER_QUESTION_ID,
    prompt: `What is row ${header.rowNumber}, ${quoteCell(text)}?`,
    options: [
      { value: 'headings', label: 'Column headings' },
      { value: 'appliance', label: 'An appliance' },
    ],
  };
}

/**
 * Makes every row a data row when `answers` says that the assumed header is an appliance. Without
 * a header, a title cannot be told from an appliance that has only a name.
 */
export function applyHeaderAnswer(table: CsvTable, answers: ImportAnswers): CsvTable {
  if (answers[HEADER_QUESTION_ID] !== 'appliance') {
    return table;
  }
  const { header, leadingRows, rows } = table;
  return {
    headerKind: 'absent',
    header: { ...header, cells: header.cells.map(() => '') },
    leadingRows: [],
    rows: [...leadingRows, header, ...rows],
  };
}
