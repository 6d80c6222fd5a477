import type { ApplianceInput } from '../records/appliance';
import type { CsvRow } from './csvTable';
import { createCurrencyReader } from './cells/currencyCells';
import { createDateReader } from './cells/dateCells';
import type { MappedTable } from './mappedTable';
import { createPriceReader } from './cells/priceCells';
import type { RowReader } from './rowReader';
import { readCategoryCell, readTextCell, type TextField } from './cells/textCells';
import { readWarranty } from './cells/warrantyCells';

const LIFETIME_NOTE = 'Lifetime warranty';

/** Returns a reader that turns a row of `table` into an appliance, or `null` without a valid name. */
export function createApplianceReader(table: MappedTable) {
  const readPurchaseDate = createDateReader(table, 'purchaseDate');
  const readInstallDate = createDateReader(table, 'installDate');
  const readExpiryDate = createDateReader(table, 'warrantyExpiry');
  const readCurrency = createCurrencyReader(table);
  const readPrice = createPriceReader(table);

  function readMoney(row: CsvRow, { readCell }: RowReader) {
    const currencyReading = readCurrency(row);
    const currency = readCell('currency', () => currencyReading);
    const priceMinor = readCell('price', text => {
      if (currency !== null) {
        return readPrice(text, currency);
      }
      const isOmitted = text !== '' && currencyReading.problem !== undefined;
      return { value: null, problem: isOmitted ? 'The price has no usable currency.' : undefined };
    });
    return {
      priceMinor,
      currency: currency ?? table.defaultCurrency,
      usesDefaultCurrency: priceMinor !== null && currencyReading.isDefault === true,
    };
  }

  return (row: CsvRow, rowReader: RowReader) => {
    const { readCell } = rowReader;
    const readText = (field: TextField) => readCell(field, text => readTextCell(text, field));
    const name = readText('name');
    if (name === null) {
      return null;
    }
    const purchaseDate = readCell('purchaseDate', readPurchaseDate);
    const { expiry, isLifetime } = readWarranty(rowReader, readExpiryDate, purchaseDate);
    const { usesDefaultCurrency, ...money } = readMoney(row, rowReader);
    const appliance: ApplianceInput = {
      name,
      category: readCell('category', readCategoryCell),
      brand: readText('brand'),
      model: readText('model'),
      serial: readText('serial'),
      room: readText('room'),
      retailer: readText('retailer'),
      purchaseDate,
      ...money,
      installDate: readCell('installDate', readInstallDate),
      warrantyExpiry: expiry,
      notes: readCell('notes', text =>
        readTextCell(isLifetime ? `${text}\n${LIFETIME_NOTE}` : text, 'notes'),
      ),
    };
    return { appliance, usesDefaultCurrency };
  };
}
