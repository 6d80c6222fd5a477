const MASK = '[amount hidden]';

/** Not all of ISO 4217, whose codes include English words such as ALL, CUP and TOP. */
const CURRENCY_WORDS =
  'AUD|BRL|CAD|CHF|CNY|CZK|DKK|EUR|GBP|INR|JPY|MXN|NOK|NZD|PLN|SEK|USD|ZAR|dollars?|euros?|kr|kč|zł';
const CURRENCY = `(?:[\\p{Sc}円元원]|(?<!\\p{L})(?:${CURRENCY_WORDS})(?!\\p{L}))`;
/** Includes group and decimal separators, and the upper bound of a range. */
const NUMBER = "\\p{Nd}+(?:[.,'’–-]\\p{Nd}+|\\s\\p{Nd}{3})*";
/** In `2 $45` or `45€50`, either number can be the amount, so the match includes both. */
const AMOUNT_PATTERN = new RegExp(
  `${NUMBER}\\s?${CURRENCY}(?:\\s?${NUMBER})?|${CURRENCY}\\s?${NUMBER}`,
  'giu',
);

/** Replaces each number that is adjacent to a currency. A number without one is unchanged. */
export function maskAmounts(text: string): string {
  return text.replace(AMOUNT_PATTERN, MASK);
}
