import { buildAppliance, buildEvent, buildPart } from '../../../dev/datasets/records';
import { buildSummaryText } from '../../../src/domain/export/summaryText';

const FULL_RECORD = {
  appliance: buildAppliance({
    brand: 'LG',
    model: 'LRF28',
    serial: 'XR-4471',
    purchaseDate: '2025-02-19',
    priceMinor: 184900,
    retailer: 'Costco',
    installDate: '2025-02-22',
    warrantyExpiry: '2027-02-19',
  }),
  parts: [buildPart()],
  events: [buildEvent({ type: 'repair', title: 'New fan', technician: 'Ann', costMinor: 24500 })],
};

function buildSummary(record, options = {}) {
  return buildSummaryText(
    { appliance: buildAppliance(), parts: [], events: [], attachments: [], ...record },
    { includesPrices: true, includesRetailer: true, ...options },
    '2027-01-10',
  );
}

test('the summary lists the details, the parts and the history', () => {
  expect(buildSummary(FULL_RECORD).split('\n')).toEqual([
    'Fridge',
    'Brand: LG',
    'Model: LRF28',
    'Serial: XR-4471',
    'Purchased: Feb 19, 2025',
    'Price: $1,849.00',
    'Retailer: Costco',
    'Installed: Feb 22, 2025',
    'Warranty ends: Feb 19, 2027',
    '',
    'Filters and parts',
    '• Water filter: WF-100',
    '',
    'Service history',
    '• Jun 1, 2024: New fan (Repair · Ann · $245.00)',
  ]);
});

test('empty fields and empty lists have no lines', () => {
  expect(buildSummary({})).toBe('Fridge');
});

test('without prices, neither the price nor an event cost appears', () => {
  expect(buildSummary(FULL_RECORD, { includesPrices: false })).not.toMatch(/\$|849|245/);
});

test('without prices, an amount typed in an event title is masked', () => {
  const events = [buildEvent({ title: 'New fan, $245' })];

  expect(buildSummary({ events }, { includesPrices: false })).toContain('New fan, [amount hidden]');
});

test('without the retailer, its name does not appear', () => {
  expect(buildSummary(FULL_RECORD, { includesRetailer: false })).not.toContain('Costco');
});

test('a price of zero is shown', () => {
  expect(buildSummary({ appliance: buildAppliance({ priceMinor: 0 }) })).toContain('Price: $0.00');
});

test('an expired warranty is in the past tense', () => {
  const appliance = buildAppliance({ warrantyExpiry: '2027-01-09' });

  expect(buildSummary({ appliance })).toContain('Warranty ended: Jan 9, 2027');
});

test('a longer history is limited to its 5 newest events', () => {
  const events = [7, 6, 5, 4, 3, 2, 1].map(number => buildEvent({ title: `Visit ${number}` }));

  expect(buildSummary({ events }).match(/last 5 of 7|Visit \d/g)).toEqual([
    'last 5 of 7',
    ...[7, 6, 5, 4, 3].map(number => `Visit ${number}`),
  ]);
});
