import { z } from 'zod';
import { FORMULA_PREFIX_PATTERN } from '../export/applianceCsv';
import { getHeadingKey } from './columnMatching';
import type { ImportField } from './importFields';

/** The program that wrote the file. */
export type CsvSource = 'nameplate' | 'homebox' | 'warracker' | 'spreadsheet';

/** The two ways to make a spreadsheet keep leading zeros: `="007"` and `'007`. */
const FORCED_TEXT_PATTERN = /^="(.*)"$|^'(\d+)$/;
const serialListSchema = z.array(z.string());

export function detectCsvSource(headings: string[]): CsvSource {
  const keys = headings.map(getHeadingKey);
  if (headings.some(heading => /^hb[\W_]*name$/i.test(heading))) {
    return 'homebox';
  }
  if (keys.includes('productname') && keys.includes('islifetime')) {
    return 'warracker';
  }
  return keys.includes('partcount') && keys.includes('eventcount') ? 'nameplate' : 'spreadsheet';
}

function decodeHomeboxCell(text: string, field: ImportField): string {
  switch (field) {
    case 'room':
      return text.split(' / ').at(-1) ?? '';
    case 'price':
      return /^\D*0[0.,]*(E\+0+)?\D*$/.test(text) ? '' : text;
    case 'purchaseDate':
    case 'warrantyExpiry':
      // Go's zero time.
      return text.startsWith('0001-') ? '' : text;
    default:
      return text;
  }
}

/** Turns `["A1","B2"]` into `A1, B2`. Other text is unchanged. */
function joinJsonArray(text: string): string {
  try {
    return serialListSchema.parse(JSON.parse(text)).join(', ');
  } catch {
    // Older files have comma-separated text.
    return text;
  }
}

function removeFormulaEscape(text: string): string {
  return FORMULA_PREFIX_PATTERN.test(text) ? text.replace(/^'/, '') : text;
}

/** Removes the escapes and conventions that `source` applies to a cell of `field`. */
export function decodeCell(cellText: string, field: ImportField, source: CsvSource): string {
  if (source === 'nameplate') {
    return removeFormulaEscape(cellText);
  }
  const plainText = removeFormulaEscape(cellText.replace(FORCED_TEXT_PATTERN, '$1$2'));
  // Only notes have several lines in the editor.
  const text = field === 'notes' ? plainText : plainText.replace(/\s+/g, ' ');
  if (source === 'homebox') {
    return decodeHomeboxCell(text, field);
  }
  return source === 'warracker' && field === 'serial' ? joinJsonArray(text) : text;
}
