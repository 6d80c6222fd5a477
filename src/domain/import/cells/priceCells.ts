import { parseAmount } from '../../money/amountParser';
import { isKnownCurrency } from '../../money/currencies';
import { quoteCell, type CellReading, type ImportQuestion } from '../cellReading';
import { findCurrencyLabel } from './currencyLabels';
import type { MappedTable } from '../mappedTable';

/** One separator before three digits: `1.250` is 1250 or 1.25. */
const AMBIGUOUS_PATTERN = /^(\D*)([1-9]\d{0,2})([.,])(\d{3})(\D*)$/;
const DECIMAL_PATTERN = /\d([.,])\d+\D*$/;
const REPEATED_GROUP_PATTERN = /\d([.,])\d{2,3}\1\d{3}\D*$/;
const EXPONENT_PATTERN = /^\d(?:[.,](\d+))?E\+(\d\d?)$/i;
/** Accepts the amounts of every currency, for a check that text is an amount at all. */
const THREE_DECIMAL_CURRENCY = 'KWD';

function getOtherSeparator(separator: string): string {
  return separator === '.' ? ',' : '.';
}

/** Returns the decimal separator that `text` proves, if it proves one. */
function findDecimalSeparator(text: string): string | undefined {
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(text)?.[3];
  if (ambiguousSeparator !== undefined) {
    // No currency with a symbol has three decimals, so `$1,250` is grouped.
    const label = findCurrencyLabel(text);
    const hasSymbol = label !== null && !isKnownCurrency(label.toUpperCase());
    return hasSymbol ? getOtherSeparator(ambiguousSeparator) : undefined;
  }
  if (!parseAmount(text, THREE_DECIMAL_CURRENCY).isValid) {
    return undefined;
  }
  const groupSeparator = REPEATED_GROUP_PATTERN.exec(text)?.[1];
  return groupSeparator ? getOtherSeparator(groupSeparator) : DECIMAL_PATTERN.exec(text)?.[1];
}

/** Returns the column's decimal separator, or `undefined` when it has none or both. */
function findColumnSeparator(table: MappedTable, texts: string[]): string | undefined {
  const separators = [...new Set(texts.flatMap(text => findDecimalSeparator(text) ?? []))];
  if (separators.length > 0) {
    return separators.length === 1 ? separators[0] : undefined;
  }
  // The apps write a decimal point and no grouping, so a comma shows that the file was saved again.
  const isAppExport = table.source !== 'spreadsheet' && !texts.some(text => text.includes(','));
  return isAppExport ? '.' : undefined;
}

function buildQuestion(table: MappedTable, text: string): ImportQuestion {
  const [, , integerDigits, separator = '.', lastDigits] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  const decimalAmount = Number(`${integerDigits}.${lastDigits}`);
  return {
    id: `decimalSeparator:${table.mapping.indexOf('price')}`,
    prompt: `In ${quoteCell(table.getColumnName('price'))}, how much is ${quoteCell(text)}?`,
    options: [
      { value: getOtherSeparator(separator), label: `${integerDigits}${lastDigits} (thousands)` },
      { value: separator, label: `${decimalAmount.toLocaleString()} (decimals)` },
    ],
  };
}

/** Expands `1.2995E+03`. `1.85E+03` has lost a digit, so it stays as it is, and unreadable. */
function expandExponent(text: string): string {
  const [, fractionDigits = '', exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  return exponent !== undefined && fractionDigits.length >= Number(exponent)
    ? Number(text.replace(',', '.')).toFixed(4)
    : text;
}

function readAmount(text: string, unambiguousText: string, currency: string): CellReading<number> {
  const result = parseAmount(unambiguousText, currency);
  return result.isValid
    ? { value: result.amountMinor }
    : {
        value: null,
        problem: `${quoteCell(text)} can’t be used as a price. ${result.userMessage}.`,
      };
}

/** Returns a reader for the price cells, which all share one decimal separator. */
export function createPriceReader(table: MappedTable) {
  const texts = [...new Set(table.rows.map(row => table.getText(row, 'price')))];
  const exampleText = texts.find(text => AMBIGUOUS_PATTERN.test(text));
  const columnSeparator = exampleText && findColumnSeparator(table, texts);
  const question = exampleText && !columnSeparator ? buildQuestion(table, exampleText) : undefined;
  const decimalSeparator = question ? table.answers[question.id] : columnSeparator;

  return (text: string, currency: string): CellReading<number> => {
    const [, prefix, integerDigits, separator, lastDigits, suffix] =
      AMBIGUOUS_PATTERN.exec(text) ?? [];
    if (separator === undefined) {
      return readAmount(text, expandExponent(text), currency);
    }
    if (decimalSeparator === undefined) {
      return { value: null, question };
    }
    // With a fourth decimal, `parseAmount` cannot take the separator for a group separator.
    const numberText =
      separator === decimalSeparator
        ? `${integerDigits}.${lastDigits}0`
        : `${integerDigits}${lastDigits}`;
    return { ...readAmount(text, `${prefix}${numberText}${suffix}`, currency), question };
  };
}
