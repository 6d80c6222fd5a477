import Papa from 'papaparse';
import { MAX_IMPORT_ROW_COUNT } from '../../constants/limits';
import { AppError } from '../errors';
import { findHeader } from './headerRow';

export interface CsvRow {
  /** The number that a spreadsheet shows: empty rows count, line breaks in a cell do not. */
  rowNumber: number;
  /** Trimmed text. */
  cells: string[];
}

export interface CsvTable {
  header: CsvRow;
  /** An `assumed` header can be an appliance, so the preview asks. An `absent` one has empty cells. */
  headerKind: 'known' | 'assumed' | 'absent';
  /** The non-empty rows above the header. */
  leadingRows: CsvRow[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's delimiter declaration. Excel does not show it as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*(\r\n|\n|\r)/i;
/** A row of only punctuation, such as a line of dashes, counts as empty. */
const CONTENT_PATTERN = /[^\s\-–—=_*.`~,;|]/;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

/** Reads at most `maxRowCount` non-empty rows. */
function parseRows(text: string, delimiter: string, maxRowCount: number) {
  const rows: (CsvRow & { hasQuoteError: boolean })[] = [];
  // Splitting at LF reads LF, CRLF and a mix of both, because trimming a cell removes the CR.
  const newline = Papa.parse(text, { delimiter, preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  let rowNumber = 0;

  Papa.parse<string[]>(text + newline, {
    delimiter,
    newline,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(cell => cell.trim());
      if (cells.some(cell => CONTENT_PATTERN.test(cell))) {
        rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

function createEmptyTableError(): AppError {
  return new AppError(
    'The CSV text has no data rows',
    'This file has no appliances. It needs a row of headings, then one row for each appliance.',
  );
}

/** Throws `AppError` for a table that is empty, too long or has a misplaced quote. */
export function parseCsvTable(fileText: string): CsvTable {
  const unmarkedText = fileText.replace(/^\uFEFF/, '');
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(unmarkedText)?.[1];
  const text = unmarkedText.replace(SEPARATOR_LINE_PATTERN, '');
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const layout = findHeader(
    (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map(delimiter => ({
      delimiter,
      rows: parseRows(leadingText, delimiter, HEADER_SEARCH_ROW_COUNT),
    })),
  );
  if (layout === null) {
    throw createEmptyTableError();
  }

  const { delimiter, header, headerKind } = layout;
  const allRows = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1);
  // A misplaced quote can merge any number of the following rows into one cell.
  const malformedRow = allRows.find(row => row.hasQuoteError);
  if (malformedRow) {
    throw new AppError(
      `The CSV text has an unclosed or misplaced quote at rowNumber ${malformedRow.rowNumber}`,
      `Row ${malformedRow.rowNumber} has a quotation mark (") that isn’t closed at the end of its cell. Fix it, then choose the file again.`,
    );
  }

  const rows = allRows.filter(row => row.rowNumber > header.rowNumber);
  if (rows.length === 0) {
    throw createEmptyTableError();
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new AppError(
      `The CSV row count exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}`,
      `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString()} rows. Split it into smaller files.`,
    );
  }
  const leadingRows = allRows.filter(row => row.rowNumber < header.rowNumber);
  return { header, headerKind, leadingRows, rows };
}
