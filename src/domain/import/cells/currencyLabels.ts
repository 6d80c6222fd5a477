import { parseAmount } from '../../money/amountParser';
import { isKnownCurrency } from '../../money/currencies';

const DOLLAR_CURRENCIES = 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU';

/** Space-separated currency codes by lowercase symbol or name. */
const CODES_BY_LABEL = new Map(
  Object.entries({
    $: DOLLAR_CURRENCIES,
    dollar: DOLLAR_CURRENCIES,
    dollars: DOLLAR_CURRENCIES,
    kr: 'SEK NOK DKK ISK',
    '¥': 'JPY CNY',
    rs: 'INR PKR LKR NPR',
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    us$: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
    mx$: 'MXN',
    r$: 'BRL',
    'jp¥': 'JPY',
    'cn¥': 'CNY',
    円: 'JPY',
    '₹': 'INR',
    '₩': 'KRW',
    '₪': 'ILS',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₱': 'PHP',
    '₫': 'VND',
    '₦': 'NGN',
    '฿': 'THB',
    fr: 'CHF',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    rm: 'MYR',
    rp: 'IDR',
    r: 'ZAR',
  }),
);

/** Lists the currencies that a code or symbol can name. An unlisted symbol has none. */
export function listLabelCurrencies(label: string): string[] {
  const code = label.toUpperCase();
  return isKnownCurrency(code)
    ? [code]
    : (CODES_BY_LABEL.get(label.toLowerCase())?.split(' ') ?? []);
}

/** Returns the currency code in `text`, or else its currency symbol: `CAD` for `$12 CAD`. */
export function findCurrencyLabel(text: string): string | null {
  const words = text.normalize('NFKC').match(/[\p{L}\p{Sc}]+/gu) ?? [];
  return (
    words.find(word => isKnownCurrency(word.toUpperCase())) ??
    words.find(word => CODES_BY_LABEL.has(word) || parseAmount(`1 ${word}`, 'USD').isValid) ??
    null
  );
}

/** Returns the currency after a heading's first word: `Price (EUR)`, `price_eur`, `Cost€`. */
export function findHeadingCurrencyLabel(heading: string): string | null {
  // In `Price (all in)`, `all` is a word and not the Albanian lek.
  return findCurrencyLabel(heading.replace(/^\p{L}{4,}|\b[Aa]ll\b/gu, ''));
}
