import { readFileSync } from 'node:fs';
import path from 'node:path';
import { matchColumns } from '../../src/domain/import/columnMatching';
import { parseCsvTable } from '../../src/domain/import/csvTable';
import { buildImportPreview } from '../../src/domain/import/importPreview';
import type { ImportOptions } from '../../src/domain/import/mappedTable';

export function readCsvFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../fixtures/csv', fileName), 'utf8');
}

/** Builds the preview of `text` with the automatically matched columns. */
export function previewCsv(text: string, options: Partial<ImportOptions> = {}) {
  const table = parseCsvTable(text);
  const preview = buildImportPreview(table, {
    mapping: matchColumns(table.header.cells),
    answers: {},
    defaultCurrency: 'USD',
    today: '2027-01-10',
    ...options,
  });
  return { ...preview, appliances: preview.rows.map(row => row.appliance) };
}

/** Builds a CSV text with a name column, and `cells` under `heading`. */
export function buildColumnCsv(heading: string, cells: string[]): string {
  return [`Name,"${heading}"`, ...cells.map(cell => `Fridge,"${cell}"`)].join('\n');
}

/** Builds the preview of `text` after answering its first question with `answer`. */
export function previewAnsweredCsv(text: string, answer: string) {
  const [question] = previewCsv(text).questions;
  return previewCsv(text, { answers: { [question?.id ?? '']: answer } });
}
