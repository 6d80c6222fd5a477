import { createTestServices } from '../../helpers/createTestServices';
import { extractText } from './extractText';

async function printInventory(appliances, includesPrices = true) {
  const { adapters, createAppliance, exportService } = await createTestServices();
  for (const fields of appliances) {
    await createAppliance(fields);
  }
  await exportService.createInventoryPdf({ includesPrices });
  return extractText(adapters.pdfPrinter.requests[0].html);
}

test('a row has the model, serial, purchase date, warranty and price', async () => {
  const text = await printInventory([
    {
      brand: 'LG',
      model: 'LRF28',
      serial: 'XR-4471',
      purchaseDate: '2025-02-19',
      warrantyExpiry: '2028-02-19',
      priceMinor: 184900,
    },
  ]);

  expect(text).toContain('Fridge LG LRF28 S/N XR-4471 Feb 19, 2025 Feb 19, 2028 Active $1,849.00');
});

test('appliances are listed by room and name, and those without a room last', async () => {
  const text = await printInventory([
    { name: 'Fan' },
    { name: 'Oven', room: 'Kitchen' },
    { name: 'Washer', room: 'Laundry' },
    { name: 'Fridge', room: 'Kitchen' },
  ]);

  expect(text).toMatch(/Kitchen .* Fridge Oven Laundry .* Washer No room recorded .* Fan/);
});

test('each currency has its own total and subtotal', async () => {
  const text = await printInventory([
    { priceMinor: 10000, currency: 'USD' },
    { priceMinor: 5000, currency: 'JPY' },
    { priceMinor: 2550, currency: 'USD' },
  ]);

  expect(text).toContain('Total paid, JPY ¥5,000 Total paid, USD $125.50');
  expect(text).toContain('Subtotal ¥5,000 $125.50');
});

test('the totals state how many appliances have no price', async () => {
  expect(await printInventory([{ priceMinor: 0 }, {}, {}])).toContain(
    'Totals leave out 2 appliances with no recorded price.',
  );
});

test('a warranty that expires today counts as current, and an expired one does not', async () => {
  const appliances = [{ warrantyExpiry: '2027-01-10' }, { warrantyExpiry: '2027-01-09' }, {}];

  expect(await printInventory(appliances)).toContain('Appliances 3 Under warranty 1');
});

test('without prices, no amount, price column or total appears', async () => {
  expect(await printInventory([{ priceMinor: 184900 }, {}], false)).not.toMatch(/\$|price|total/i);
});

test('without prices, an amount typed in a name is masked', async () => {
  expect(await printInventory([{ name: 'Fridge $245' }], false)).not.toContain('245');
});

test('an empty household is rejected', async () => {
  await expect(printInventory([])).rejects.toMatchObject({
    userMessage: 'Nothing to export yet. Add an appliance first.',
  });
});
