import { MAX_AMOUNT } from '../../constants/limits';
import { formatAmountInput, LOCALE_DECIMAL_SEPARATOR } from './amountFormat';
import { getFractionDigitCount, getMinorUnitScale, isKnownCurrency } from './currencies';

export type AmountResult =
  { isValid: true; amountMinor: number | null } | { isValid: false; userMessage: string };

/** Captures the text before the number, the number, and the text after it. */
const AMOUNT_TEXT_PATTERN = /^([^\d]*?\p{L}\.|[^\d.,]*)([\d.,'’\s]*\d[.,]?)(\D*)$/u;
const CURRENCY_SYMBOL_PATTERN =
  /^(\p{L}{0,3}\p{Sc}\p{L}{0,2}|(kr|fr|rs|rp|rm|r|zł|kč|ft|lei|лв|руб|euros?|dollars?|円|元|원)\.?)$/iu;
/** Plain digits, or groups of three with one kind of separator; India groups the upper digits by two. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'’ ])(\d{3}\2)*\d{3}|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Converts the digits of full-width, Arabic and Persian keypads to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');
}

function isCurrencyLabel(text: string): boolean {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .every(word => CURRENCY_SYMBOL_PATTERN.test(word) || isKnownCurrency(word.toUpperCase()));
}

/**
 * Splits at the decimal separator. A number that reads as whole thousands (`1.250`) has none,
 * unless the currency has three decimals and the number has one separator.
 */
function splitNumber(numberText: string, digitCount: number): [string, string] {
  const isThreeDecimalAmount = digitCount === 3 && /^\d+[.,]\d{3}$/.test(numberText);
  const match = /^(.*)([.,])(\d*)$/.exec(numberText);
  if (!match || (INTEGER_PATTERN.test(numberText) && !isThreeDecimalAmount)) {
    return [numberText, ''];
  }
  const [, integerText = '', separator = '', fractionDigits = ''] = match;
  return integerText.includes(separator) ? [numberText, ''] : [integerText, fractionDigits];
}

function rejectAmount(userMessage: string): AmountResult {
  return { isValid: false, userMessage };
}

function rejectUnreadableAmount(currency: string): AmountResult {
  const example = formatAmountInput(499 * getMinorUnitScale(currency), currency);
  return rejectAmount(`Enter an amount, like ${example}`);
}

export function isAmountInRange(amountMinor: number, currency: string): boolean {
  return amountMinor <= MAX_AMOUNT * getMinorUnitScale(currency);
}

/** Guards a write, because a backup with an amount above the limit could not be restored. */
export function assertStorableAmount(amountMinor: number | null, currency: string): void {
  if (amountMinor !== null && !isAmountInRange(amountMinor, currency)) {
    throw new RangeError(`amountMinor ${amountMinor} exceeds the limit for currency ${currency}`);
  }
}

function parseNumber(numberText: string, currency: string): AmountResult {
  const digitCount = getFractionDigitCount(currency);
  const [integerText, fractionDigits] = splitNumber(numberText, digitCount);
  if (!INTEGER_PATTERN.test(integerText)) {
    return rejectUnreadableAmount(currency);
  }
  if (digitCount === 3 && LOCALE_DECIMAL_SEPARATOR === '.' && /^\d{1,3},\d{3}$/.test(numberText)) {
    const readings = [numberText.replace(',', '.'), numberText.replace(',', '')];
    return rejectAmount(`This could mean two amounts. Write ${readings.join(' or ')}`);
  }
  const significantFraction = fractionDigits.replace(/0+$/, '');
  if (significantFraction.length > digitCount) {
    return rejectAmount(`${currency} amounts have ${digitCount || 'no'} decimals`);
  }
  const amountMinor = Number(
    integerText.replace(/\D/g, '') + significantFraction.padEnd(digitCount, '0'),
  );
  return isAmountInRange(amountMinor, currency)
    ? { isValid: true, amountMinor }
    : rejectAmount(`The most you can enter is ${MAX_AMOUNT.toLocaleString()}`);
}

/** Reads an amount as people type it, with either decimal separator. Empty text is no amount. */
export function parseAmount(text: string, currency: string): AmountResult {
  // `499,-` is a common way to write a whole amount.
  const amountText = normalizeDigits(text)
    .replace(/(\d)[.,][-–]+/, '$1')
    .trim();
  if (amountText === '') {
    return { isValid: true, amountMinor: null };
  }
  const [, prefix = '', numberText, suffix = ''] = AMOUNT_TEXT_PATTERN.exec(amountText) ?? [];
  if (/[-−–(]/.test(prefix)) {
    return rejectAmount('The amount can’t be negative');
  }
  if (numberText === undefined || !isCurrencyLabel(prefix) || !isCurrencyLabel(suffix)) {
    return rejectUnreadableAmount(currency);
  }
  return parseNumber(numberText.trim(), currency);
}
