import { foldIdentifier } from '../textFolding';
import { getHeadingKey } from './columnMatching';
import type { CsvRow } from './csvTable';
import type { MappedTable } from './mappedTable';

export type IgnoredRowKind = 'header' | 'total' | 'location';
/** The cells of a `misaligned` row are not under their headings. */
type RowKind = 'appliance' | 'misaligned' | IgnoredRowKind;

const TOTAL_LABEL_PATTERN =
  /^((grand|sub)[\s-]?)?(totals?|sum|summe|gesamt|totaal)( (cost|price|value|spent|paid))?\s*:?$/i;

export function createRowClassifier(table: MappedTable) {
  const { header, mapping, source } = table;
  const columnCount = header.cells.length;
  const urlIndex = source === 'homebox' ? header.cells.map(getHeadingKey).indexOf('url') : -1;
  const nameIndex = mapping.indexOf('name');
  const foldedHeadings = header.cells.map(foldIdentifier);
  // Some programs end every row, but not the header, with a delimiter.
  const hasTrailingDelimiters = table.rows.every(row => row.cells.length > columnCount);

  function isHeader({ cells }: CsvRow): boolean {
    const matchesHeading = (index: number) =>
      foldIdentifier(cells[index] ?? '') === foldedHeadings[index];
    return matchesHeading(nameIndex) && foldedHeadings.every((_, index) => matchesHeading(index));
  }

  function isTotal(row: CsvRow): boolean {
    const labelIndex = row.cells.findIndex(Boolean);
    // Every exported appliance has a currency, including one that is named "Total".
    const isExportedAppliance = source === 'nameplate' && table.getText(row, 'currency') !== '';
    return (
      TOTAL_LABEL_PATTERN.test(row.cells[labelIndex] ?? '') &&
      !isExportedAppliance &&
      row.cells.every(
        (cell, index) =>
          index === labelIndex ||
          mapping[index] === 'price' ||
          mapping[index] === 'currency' ||
          !/\p{L}/u.test(cell),
      )
    );
  }

  return (row: CsvRow): RowKind => {
    if (isHeader(row)) {
      return 'header';
    }
    if (isTotal(row)) {
      return 'total';
    }
    const surplusCells = row.cells.slice(columnCount);
    if (surplusCells.some(Boolean) || (surplusCells.length > 0 && !hasTrailingDelimiters)) {
      return 'misaligned';
    }
    return row.cells[urlIndex]?.includes('/location/') ? 'location' : 'appliance';
  };
}
