import { matchColumns } from '../../../src/domain/import/columnMatching';
import { assignColumn } from '../../../src/domain/import/importFields';

test.each([
  [' PURCHASE_date ', 'purchaseDate'],
  ['Serial #', 'serial'],
  ['S/N', 'serial'],
  ['Price (EUR)', 'price'],
  ['Price in €', 'price'],
  ['cost_usd', 'price'],
  ['Warranty (years)', 'warrantyYears'],
  ['Garantie (Jahre)', 'warrantyYears'],
  ['Make / Model', 'model'],
  ['Price (cents)', null],
  ['HB.sold_price', null],
])('the heading %j matches the field %s', (heading, expectedField) => {
  expect(matchColumns([heading])).toEqual([expectedField]);
});

test('a specific heading takes precedence over a general one', () => {
  expect(matchColumns(['Date', 'Purchase date'])).toEqual([null, 'purchaseDate']);
});

test('Description is the name without a name column', () => {
  expect(matchColumns(['Description', 'Brand'])).toEqual(['name', 'brand']);
});

test('several columns can match notes', () => {
  expect(matchColumns(['Name', 'Description', 'Notes'])).toEqual(['name', 'notes', 'notes']);
});

test('assigning a field unassigns the column that had it', () => {
  expect(assignColumn(['name', 'brand'], 1, 'name')).toEqual([null, 'name']);
});
