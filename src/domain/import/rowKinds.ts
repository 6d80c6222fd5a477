import { foldIdentifier } from '../textFolding';
import { getHeadingKey, isKnownHeading } from './columnMatching';
import type { CsvRow } from './csvTable';
import { countFilledCells, isTitleRow } from './headerRow';
import type { MappedTable } from './mappedTable';

/** Rows that cannot be an appliance. The preview counts them. */
export type IgnoredRowKind = 'title' | 'header' | 'total' | 'location';
/** Rows that can be an appliance but are not readable as one. Each is a problem. */
export type SkippedRowKind =
  'aboveHeader' | 'otherTable' | 'misaligned' | 'splitPrice' | 'roomHeading';

interface ClassifiedRow {
  row: CsvRow;
  kind: 'appliance' | IgnoredRowKind | SkippedRowKind;
}

const TOTAL_LABEL_PATTERN =
  /^((grand|sub)[\s-]?)?(totals?|sum|summe|gesamt|totaal)( (cost|price|value|spent|paid))?\s*:?$/i;
/** Excel's Subtotal command writes labels such as `Kitchen Total`. */
const GROUP_TOTAL_LABEL_PATTERN = /\s(sub)?total:?$/i;

function isTotal(table: MappedTable, row: CsvRow): boolean {
  // Every exported appliance has a currency, including one that is named "Total".
  if (table.source === 'nameplate' && table.getText(row, 'currency') !== '') {
    return false;
  }
  const labelIndex = row.cells.findIndex(Boolean);
  const label = row.cells[labelIndex] ?? '';
  const hasOtherCell = (pattern: RegExp) =>
    row.cells.some((cell, index) => {
      const field = table.mapping[index];
      return (
        index !== labelIndex && field !== 'price' && field !== 'currency' && pattern.test(cell)
      );
    });
  return TOTAL_LABEL_PATTERN.test(label)
    ? !hasOtherCell(/\p{L}/u)
    : GROUP_TOTAL_LABEL_PATTERN.test(label) && !hasOtherCell(/./);
}

/** An unquoted `12,50` or `1,849.00` spills into an empty notes column without adding a cell. */
function hasSplitPrice(table: MappedTable, row: CsvRow): boolean {
  return (
    table.source === 'spreadsheet' &&
    table.mapping[table.mapping.indexOf('price') + 1] === 'notes' &&
    /^\D*\d+$/.test(table.getText(row, 'price')) &&
    /^(\d{2}|\d{3}(\.\d{2})?)\s?\p{Sc}?$/u.test(table.getText(row, 'notes'))
  );
}

/** Requires a heading in the first cell, because values such as `Shop` are known headings too. */
function startsOtherTable(table: MappedTable, row: CsvRow): boolean {
  const filledCells = row.cells.filter(Boolean);
  return (
    table.source === 'spreadsheet' &&
    isKnownHeading(filledCells[0] ?? '') &&
    filledCells.filter(isKnownHeading).length > Math.max(1, filledCells.length / 2)
  );
}

/** Classifies every non-empty row but the header, in file order. */
export function classifyRows(table: MappedTable): ClassifiedRow[] {
  const { header, mapping, source } = table;
  const columnCount = header.cells.length;
  const urlIndex = source === 'homebox' ? header.cells.map(getHeadingKey).indexOf('url') : -1;
  const nameIndex = mapping.indexOf('name');
  const foldedHeadings = header.cells.map(foldIdentifier);
  const rooms = new Set(table.rows.map(row => table.getText(row, 'room').toLowerCase()));
  // Some programs end every row, but not the header, with a delimiter.
  const hasTrailingDelimiters = table.rows.every(row => row.cells.length > columnCount);
  let isInOtherTable = false;

  function isHeader({ cells }: CsvRow): boolean {
    const matchesHeading = (index: number) =>
      foldIdentifier(cells[index] ?? '') === foldedHeadings[index];
    return matchesHeading(nameIndex) && foldedHeadings.every((_, index) => matchesHeading(index));
  }

  function isRoomHeading(row: CsvRow): boolean {
    const name = table.getText(row, 'name').toLowerCase();
    return name !== '' && rooms.has(name) && countFilledCells(row) === 1;
  }

  function getRowKind(row: CsvRow): ClassifiedRow['kind'] {
    if (isHeader(row)) {
      isInOtherTable = false;
      return 'header';
    }
    isInOtherTable ||= startsOtherTable(table, row);
    if (isInOtherTable) {
      return 'otherTable';
    }
    if (isTotal(table, row)) {
      return 'total';
    }
    const surplusCells = row.cells.slice(columnCount);
    if (surplusCells.some(Boolean) || (surplusCells.length > 0 && !hasTrailingDelimiters)) {
      return 'misaligned';
    }
    if (hasSplitPrice(table, row)) {
      return 'splitPrice';
    }
    if (isRoomHeading(row)) {
      return 'roomHeading';
    }
    return row.cells[urlIndex]?.includes('/location/') ? 'location' : 'appliance';
  }

  function getLeadingRowKind(row: CsvRow): ClassifiedRow['kind'] {
    return countFilledCells(row) === 1 || isTitleRow(row, header) ? 'title' : 'aboveHeader';
  }

  return [
    ...table.leadingRows.map(row => ({ row, kind: getLeadingRowKind(row) })),
    ...table.rows.map(row => ({ row, kind: getRowKind(row) })),
  ];
}
