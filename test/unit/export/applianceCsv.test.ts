import fc from 'fast-check';
import Papa from 'papaparse';
import { buildAppliance } from '../../../dev/datasets/records';
import { buildApplianceCsv } from '../../../src/domain/export/applianceCsv';

function buildCsv(fields) {
  return buildApplianceCsv([{ ...buildAppliance(fields), partCount: 2, eventCount: 0 }]);
}

function exportRow(fields) {
  return Papa.parse(buildCsv(fields), { header: true, delimiter: ',', newline: '\r\n' }).data[0];
}

test('the file starts with a byte order mark and the header, and ends each row with CRLF', () => {
  const csv = buildCsv({
    name: 'Fridge',
    category: 'refrigerator',
    brand: 'LG',
    model: 'LRF28',
    serial: '00471',
    room: 'Kitchen',
    retailer: 'Costco',
    purchaseDate: '2025-02-19',
    priceMinor: 184900,
    currency: 'USD',
    installDate: '2025-02-21',
    warrantyExpiry: '2027-02-19',
    notes: 'Left hinge',
  });

  expect(csv).toBe(
    '\uFEFFName,Category,Brand,Model,Serial,Room,Retailer,Purchase date,Price,Currency,Install date,Warranty expiry,Notes,Part count,Event count\r\n' +
      'Fridge,Refrigerator,LG,LRF28,00471,Kitchen,Costco,2025-02-19,1849.00,USD,2025-02-21,2027-02-19,Left hinge,2,0\r\n',
  );
});

test('an inferred category is an empty cell', () => {
  expect(exportRow({ name: 'Dishwasher', category: null }).Category).toBe('');
});

test.each([
  [0, 'USD', '0.00'],
  [null, 'USD', ''],
  [49800, 'JPY', '49800'],
  [1250, 'KWD', '1.250'],
])('priceMinor %p in %s is exported as %p', (priceMinor, currency, expectedCell) => {
  expect(exportRow({ priceMinor, currency }).Price).toBe(expectedCell);
});

test.each(['Filter #2', 'The 24" one, left', 'One\nTwo\r\nThree', "'Twas new", 'Küche 冷蔵庫'])(
  'the text %j is exported unchanged',
  notes => {
    expect(exportRow({ notes }).Notes).toBe(notes);
  },
);

test.each(['=1+1', '+1 555 0100', '-18°C', '@home', '\tTab', '\rReturn', '=A1\nB', "'=1", "''-1"])(
  'the formula-like text %j gets one leading apostrophe',
  notes => {
    expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
  },
);

test('removing one apostrophe before a formula character restores any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'\'"=+-@\t\r\n,; a') });

  fc.assert(
    fc.property(textArbitrary, notes => {
      expect(exportRow({ notes }).Notes.replace(/^'(?='*[=+\-@\t\r])/, '')).toBe(notes);
    }),
    { seed: 1, numRuns: 300 },
  );
});
