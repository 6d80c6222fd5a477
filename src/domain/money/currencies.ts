import { compareText, foldProse } from '../textFolding';
import currencyNames from './currencyNames.json';

/** English names by ISO 4217 code, from the Unicode CLDR. */
const CURRENCY_NAMES: Readonly<Record<string, string>> = currencyNames;

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];

// ISO 4217 minor units. They define what a stored amount means, so they are fixed here: the
// values in `Intl` differ between platforms and releases.
const ZERO_DIGIT_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DIGIT_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function getFractionDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.has(currency) ? 3 : 2;
}

/** The number of minor units in one major unit: 100 for USD, 1 for JPY. */
export function getMinorUnitScale(currency: string): number {
  return 10 ** getFractionDigitCount(currency);
}

export function isKnownCurrency(code: string): boolean {
  return code in CURRENCY_NAMES;
}

function getCurrencyName(code: string): string {
  return CURRENCY_NAMES[code] ?? code;
}

/**
 * Lists the currencies whose code or name contains `searchText`: `selectedCode`, the common ones,
 * then the others by name.
 */
export function searchCurrencies(searchText: string, selectedCode: string) {
  const foldedText = foldProse(searchText).trim();
  const codesByName = Object.keys(CURRENCY_NAMES).sort((first, second) =>
    compareText(getCurrencyName(first), getCurrencyName(second)),
  );
  return [...new Set([selectedCode, ...COMMON_CURRENCIES, ...codesByName])]
    .map(code => ({ code, name: getCurrencyName(code) }))
    .filter(({ code, name }) => foldProse(`${code} ${name}`).includes(foldedText));
}

/** Keeps the amount as it was typed: 49.00 USD becomes 49 JPY. Surplus decimals are rounded. */
export function rescaleAmount(amountMinor: number, oldCurrency: string, newCurrency: string) {
  return Math.round(
    (amountMinor * getMinorUnitScale(newCurrency)) / getMinorUnitScale(oldCurrency),
  );
}

export function isRoundedByRescale(amountMinor: number, oldCurrency: string, newCurrency: string) {
  return (amountMinor * getMinorUnitScale(newCurrency)) % getMinorUnitScale(oldCurrency) !== 0;
}
