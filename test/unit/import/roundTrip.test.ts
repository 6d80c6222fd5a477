import fc from 'fast-check';
import { buildAppliance } from '../../../dev/datasets/records';
import { APPLIANCE_CATEGORIES } from '../../../src/domain/categories';
import { addCalendarDays } from '../../../src/domain/dates/calendarDate';
import { buildApplianceCsv } from '../../../src/domain/export/applianceCsv';
import { applianceInputSchema } from '../../../src/domain/records/appliance';
import { previewCsv } from '../../helpers/csvImport';

const SYNTAX_FRAGMENTS = [
  ...'\'"=+-@,;|\t\n\r 0',
  '\r\n',
  '="007"',
  "'007",
  '1.23E+11',
  'Total',
  'Name',
  'sep=;',
  '["A"]',
];

const textArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 2 })),
    { maxLength: 4 },
  )
  .map(fragments => fragments.join(''));
const dateArbitrary = fc.option(
  fc.nat(50_000).map(dayCount => addCalendarDays('1950-01-01', dayCount)),
);

const inputArbitrary = fc
  .record({
    name: textArbitrary,
    category: fc.option(fc.constantFrom(...APPLIANCE_CATEGORIES)),
    brand: textArbitrary,
    model: textArbitrary,
    serial: textArbitrary,
    room: textArbitrary,
    retailer: textArbitrary,
    purchaseDate: dateArbitrary,
    priceMinor: fc.option(fc.oneof(fc.nat(999_999), fc.nat(10_000_000))),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
    installDate: dateArbitrary,
    warrantyExpiry: dateArbitrary,
    notes: textArbitrary,
  })
  .filter(fields => applianceInputSchema.safeParse(fields).success)
  .map(fields => applianceInputSchema.parse(fields));

test('importing an export yields the same appliance fields', () => {
  const property = fc.property(fc.array(inputArbitrary, { minLength: 1, maxLength: 4 }), inputs => {
    const text = buildApplianceCsv(
      inputs.map(input => ({ ...buildAppliance(input), partCount: 1, eventCount: 2 })),
    );

    expect(previewCsv(text, { defaultCurrency: 'GBP' }).appliances).toEqual(inputs);
  });

  fc.assert(property, { seed: 20270110, numRuns: 300 });
});
