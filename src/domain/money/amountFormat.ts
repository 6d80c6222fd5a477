import { getFractionDigitCount, getMinorUnitScale } from './currencies';

export const LOCALE_DECIMAL_SEPARATOR = (1.5).toLocaleString().includes(',') ? ',' : '.';

const formattersByCurrency = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string): Intl.NumberFormat {
  const digitCount = getFractionDigitCount(currency);
  const formatter =
    formattersByCurrency.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formattersByCurrency.set(currency, formatter);
  return formatter;
}

/** Formats for display in the device's locale: `$1,849.00`. */
export function formatAmount(amountMinor: number, currency: string): string {
  return getFormatter(currency).format(amountMinor / getMinorUnitScale(currency));
}

/** Formats without grouping and independently of the locale: `1849.00`. */
export function formatPlainAmount(amountMinor: number, currency: string): string {
  return (amountMinor / getMinorUnitScale(currency)).toFixed(getFractionDigitCount(currency));
}

/** Formats for a text field, in a form that `parseAmount` reads back: `1,849.00`. */
export function formatAmountInput(amountMinor: number | null, currency: string): string {
  if (amountMinor === null) {
    return '';
  }
  const [integerDigits = '', fractionDigits] = formatPlainAmount(amountMinor, currency).split('.');
  const groupSeparator = LOCALE_DECIMAL_SEPARATOR === ',' ? '.' : ',';
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return fractionDigits ? groupedDigits + LOCALE_DECIMAL_SEPARATOR + fractionDigits : groupedDigits;
}

/** Hermes on iOS lacks `NumberFormat.formatToParts`, so the number is removed from a sample. */
export function getCurrencySymbol(currency: string): string {
  return formatAmount(0, currency).replace(/\p{N}[\p{N}.,٫]*|\s/gu, '');
}
