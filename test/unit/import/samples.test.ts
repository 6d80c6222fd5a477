import { previewCsv, readCsvFixture } from '../../helpers/csvImport';

const previewFixture = fileName => previewCsv(readCsvFixture(fileName));

test.each(['spreadsheet-us.csv', 'spreadsheet-eu.csv', 'homebox.csv', 'warracker.csv'])(
  '%s has no problems or questions',
  fileName => {
    expect(previewFixture(fileName)).toMatchObject({ problems: [], questions: [] });
  },
);

test('spreadsheet-us.csv yields two appliances with month-first dates', () => {
  expect(previewFixture('spreadsheet-us.csv').appliances).toMatchObject([
    {
      name: 'Fridge, kitchen',
      brand: 'LG',
      model: 'LRFXS2503S',
      serial: 'XR-4471',
      room: 'Kitchen',
      retailer: 'Home Depot',
      purchaseDate: '2025-02-19',
      priceMinor: 184900,
      currency: 'USD',
      warrantyExpiry: '2027-02-19',
      notes: 'Filter #2',
    },
    { name: 'Washer', serial: '007512', purchaseDate: '2024-03-04', priceMinor: 99900 },
  ]);
});

test('spreadsheet-eu.csv yields two appliances with day-first dates and euro prices', () => {
  expect(previewFixture('spreadsheet-eu.csv').appliances).toMatchObject([
    {
      name: 'Sèche-linge',
      serial: '0042',
      purchaseDate: '2024-02-29',
      priceMinor: 135590,
      currency: 'EUR',
    },
    { name: 'Kettle', purchaseDate: '2025-04-03', priceMinor: 1655, currency: 'EUR' },
  ]);
});

describe('Homebox', () => {
  const text = readCsvFixture('homebox.csv');

  test('homebox.csv yields its two items and not its location', () => {
    expect(previewCsv(text).appliances).toMatchObject([
      {
        name: 'Dishwasher',
        room: 'Kitchen',
        priceMinor: 129950,
        notes: 'Built in',
        purchaseDate: '2024-03-23',
        warrantyExpiry: '2029-03-23',
      },
      { name: '-20C freezer', room: 'Garage', priceMinor: null },
    ]);
  });

  test('an old tab-separated export with HB.purchase_time yields the same appliances', () => {
    const oldText = text.replace('purchase_date', 'purchase_time').replaceAll(',', '\t');

    expect(previewCsv(oldText).appliances).toEqual(previewCsv(text).appliances);
  });

  test('the zero time is no date', () => {
    expect(previewCsv('HB.name,HB.purchase_time\nOven,0001-01-01')).toMatchObject({
      appliances: [{ purchaseDate: null }],
      problems: [],
    });
  });
});

describe('Warracker', () => {
  test('warracker.csv yields four appliances in their own currencies', () => {
    expect(previewFixture('warracker.csv').appliances).toMatchObject([
      {
        name: '-20C freezer',
        serial: 'A1, B2',
        priceMinor: 89800,
        currency: 'JPY',
        notes: 'Line 1\nLine #2 "quoted"',
      },
      { name: 'Sèche-linge', serial: '007', priceMinor: 49950, currency: 'EUR' },
      { name: 'Fridge, kitchen', warrantyExpiry: '2028-01-31' },
      { name: 'Cast iron stove', serial: null, warrantyExpiry: null, notes: 'Lifetime warranty' },
    ]);
  });

  test('an old export gets its expiry from the duration columns', () => {
    const text =
      'ProductName,PurchaseDate,IsLifetime,WarrantyDurationYears,WarrantyDurationMonths,WarrantyDurationDays\nOven,2024-01-31,FALSE,1,1,2';

    expect(previewCsv(text).appliances[0].warrantyExpiry).toBe('2025-03-02');
  });

  test('an old export keeps comma-separated serials', () => {
    expect(
      previewCsv('ProductName,IsLifetime,SerialNumber\nOven,FALSE,"A1, B2"').appliances[0].serial,
    ).toBe('A1, B2');
  });
});

test('a Unicode escape in a Warracker serial is decoded', () => {
  const text = 'ProductName,IsLifetime,SerialNumber\nOven,FALSE,"[""\\u00c9-1""]"';

  expect(previewCsv(text).appliances[0].serial).toBe('É-1');
});
