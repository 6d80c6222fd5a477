import { quoteCell, type CellReading } from '../cellReading';
import type { CsvRow } from '../csvTable';
import { findCurrencyLabel, findHeadingCurrencyLabel, listLabelCurrencies } from './currencyLabels';
import type { MappedTable } from '../mappedTable';

interface CurrencyReading extends CellReading<string> {
  /** The file does not name one currency, so `value` is the default currency. */
  isDefault?: boolean;
}

/** Returns a reader of a row's currency: from its column, its price, the price heading or the default. */
export function createCurrencyReader(table: MappedTable) {
  const { defaultCurrency, answers } = table;
  const headingLabel = findHeadingCurrencyLabel(table.getColumnName('price'));

  /** `labels` are in order of precedence. A later one can narrow a shared symbol such as `$`. */
  function resolveLabels([label, ...otherLabels]: string[]): CurrencyReading {
    if (label === undefined) {
      return { value: defaultCurrency, isDefault: true };
    }
    const codes = listLabelCurrencies(label);
    const matchingCodes = [codes, ...otherLabels.map(listLabelCurrencies)]
      .map(otherCodes => otherCodes.filter(code => codes.includes(code)))
      .find(sharedCodes => sharedCodes.length === 1);
    if (matchingCodes?.[0]) {
      return { value: matchingCodes[0] };
    }
    if (codes.includes(defaultCurrency)) {
      return { value: defaultCurrency, isDefault: true };
    }
    const question = {
      id: `currency:${label.toLowerCase()}`,
      prompt: `Which currency is ${quoteCell(label)}?`,
      options: codes.slice(0, 4).map(code => ({ value: code, label: code })),
      acceptsAnyCurrency: true,
    };
    return { value: answers[question.id] ?? null, question };
  }

  return (row: CsvRow): CurrencyReading => {
    const currencyText = table.getText(row, 'currency');
    const priceText = table.getText(row, 'price');
    const columnLabel = findCurrencyLabel(currencyText);
    if (currencyText !== '' && columnLabel === null) {
      return {
        value: null,
        problem: `${quoteCell(currencyText)} isn’t a currency code like USD or EUR.`,
      };
    }
    const priceLabel = /\d/.test(priceText) ? findCurrencyLabel(priceText) : null;
    const reading = resolveLabels(
      [columnLabel, priceLabel, headingLabel].filter(label => label !== null),
    );
    const priceCodes = columnLabel && priceLabel ? listLabelCurrencies(priceLabel) : [];
    return reading.value && priceCodes.length === 1 && priceCodes[0] !== reading.value
      ? {
          ...reading,
          problem: `The price is ${quoteCell(priceText)}, but the currency is ${reading.value}.`,
        }
      : reading;
  };
}
