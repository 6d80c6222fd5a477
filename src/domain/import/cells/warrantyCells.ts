import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../../dates/calendarDate';
import { quoteCell, type CellReading } from '../cellReading';
import type { RowReader } from '../rowReader';

const PERIOD_PATTERN = /^(\d{1,3})[\s-]*(?:(y|yrs?|years?)|(m|mos?|months?)|(d|days?))\.?$/i;
const LIFETIME_PATTERN = /^life\s?time( warranty)?$/i;

function readFlagCell(text: string): CellReading<boolean> {
  if (/^(true|yes|y|1|x|wahr|vrai)$/i.test(text)) {
    return { value: true };
  }
  return /^(false|no|n|0|falsch|faux|)$/i.test(text)
    ? { value: false }
    : { value: null, problem: `${quoteCell(text)} isn’t yes or no.` };
}

function readCountCell(text: string, maxCount: number): CellReading<number> {
  const count = Number(text.replace(',', '.'));
  return Number.isInteger(count) && count >= 0 && count <= maxCount
    ? { value: count }
    : { value: null, problem: `${quoteCell(text)} isn’t a whole number up to ${maxCount}.` };
}

/** Reads text such as `2 years` in the expiry column, or else the three period columns. */
function readPeriod({ getText, readCell }: RowReader) {
  const [, countText, yearUnit, monthUnit, dayUnit] =
    PERIOD_PATTERN.exec(getText('warrantyExpiry')) ?? [];
  const count = Number(countText);
  const counts = countText
    ? [yearUnit, monthUnit, dayUnit].map(unit => (unit ? count : 0))
    : [
        readCell('warrantyYears', text => readCountCell(text, 100)),
        readCell('warrantyMonths', text => readCountCell(text, 1200)),
        readCell('warrantyDays', text => readCountCell(text, 36500)),
      ];
  const [yearCount, monthCount, dayCount] = counts;
  // A period with an unreadable part would end too early.
  return counts.includes(null)
    ? { monthCount: 0, dayCount: 0 }
    : { monthCount: (yearCount ?? 0) * 12 + (monthCount ?? 0), dayCount: dayCount ?? 0 };
}

/** Reads the expiry from its date, or else from a period that starts on `purchaseDate`. */
export function readWarranty(
  rowReader: RowReader,
  readDate: (text: string) => CellReading<CalendarDate>,
  purchaseDate: CalendarDate | null,
): { expiry: CalendarDate | null; isLifetime: boolean } {
  const { getText, readCell, isAwaitingAnswer } = rowReader;
  const expiryText = getText('warrantyExpiry');
  const isLifetimeText = LIFETIME_PATTERN.test(expiryText);
  const isLifetime = isLifetimeText || readCell('lifetimeWarranty', readFlagCell) === true;
  if (expiryText !== '' && !isLifetimeText && !PERIOD_PATTERN.test(expiryText)) {
    return { expiry: readCell('warrantyExpiry', readDate), isLifetime };
  }

  const { monthCount, dayCount } = readPeriod(rowReader);
  if (isLifetime || monthCount + dayCount === 0 || (!purchaseDate && isAwaitingAnswer())) {
    return { expiry: null, isLifetime };
  }
  const expiry = readCell('warrantyExpiry', () =>
    purchaseDate
      ? { value: addCalendarDays(addCalendarMonths(purchaseDate, monthCount), dayCount) }
      : { value: null, problem: 'The warranty has a length, but no purchase date to count from.' },
  );
  return { expiry, isLifetime };
}
