import {
  APPLIANCE_CATEGORIES,
  APPLIANCE_CATEGORY_LABELS,
  inferCategory,
  type ApplianceCategory,
} from '../../categories';
import { applianceInputSchema } from '../../records/appliance';
import { foldIdentifier } from '../../textFolding';
import { quoteCell, type CellReading } from '../cellReading';

export type TextField = 'name' | 'brand' | 'model' | 'serial' | 'room' | 'retailer' | 'notes';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
/** Excel turns `3-12` into `12-Mar`. */
const DAY_MONTH_PATTERN = /^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/;
const SPREADSHEET_ERROR_PATTERN = /^#(#{3,}|NAME\?|REF!|VALUE!|DIV\/0!|ERROR!|N\/A)$/;

const CATEGORIES_BY_KEY = new Map(
  APPLIANCE_CATEGORIES.map(category => [
    foldIdentifier(APPLIANCE_CATEGORY_LABELS[category]),
    category,
  ]),
);

/** Applies the editor's rule for `field`. */
export function readTextCell(text: string, field: TextField): CellReading<string> {
  const result = applianceInputSchema.shape[field].safeParse(text);
  if (!result.success) {
    const cause = text === '' ? 'The cell is empty' : `${quoteCell(text)} doesn’t fit`;
    return { value: null, problem: `${cause}. ${result.error.issues[0]?.message}.` };
  }
  const isReformatted = SCIENTIFIC_NOTATION_PATTERN.test(text) || DAY_MONTH_PATTERN.test(text);
  if ((field === 'serial' || field === 'model') && isReformatted) {
    return {
      value: result.data,
      problem: `${quoteCell(text)} looks like a number that a spreadsheet changed. Format the column as text and type it again.`,
    };
  }
  return SPREADSHEET_ERROR_PATTERN.test(text)
    ? { value: result.data, problem: `${quoteCell(text)} is a spreadsheet error.` }
    : { value: result.data };
}

export function readCategoryCell(text: string): CellReading<ApplianceCategory> {
  if (text === '') {
    return { value: null };
  }
  const labelledCategory = CATEGORIES_BY_KEY.get(foldIdentifier(text));
  const category = labelledCategory ?? inferCategory(text);
  return labelledCategory || category !== 'other'
    ? { value: category }
    : { value: null, problem: `${quoteCell(text)} isn’t one of Nameplate’s categories.` };
}
