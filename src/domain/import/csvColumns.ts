import type { CsvTable } from './csvTable';

export interface CsvColumn {
  index: number;
  /** The heading, or the spreadsheet's letter when there is none. */
  name: string;
  /** The first value, or `null` when every cell is empty. */
  exampleText: string | null;
}

/** Returns `A` for index 0 and `AA` for index 26. */
function getColumnLetters(index: number): string {
  const lastLetter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? lastLetter : getColumnLetters(Math.floor(index / 26) - 1) + lastLetter;
}

export function getColumnName({ header }: CsvTable, index: number): string {
  return header.cells[index]?.replace(/\s+/g, ' ') || `Column ${getColumnLetters(index)}`;
}

/** Lists the columns that have a heading or a value. */
export function listColumns(table: CsvTable): CsvColumn[] {
  return table.header.cells.flatMap((heading, index) => {
    const exampleText = table.rows.find(row => row.cells[index])?.cells[index] ?? null;
    return heading || exampleText ? { index, name: getColumnName(table, index), exampleText } : [];
  });
}
