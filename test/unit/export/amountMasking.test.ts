import { maskAmounts } from '../../../src/domain/export/amountMasking';

test.each([
  '$245',
  '$1,849.00',
  '£ 80',
  '$100-150',
  '1.849,00 €',
  '1 849 kr',
  '45€50',
  'CHF 1’200',
  '245usd',
  '20 dollars',
  '5000円',
])('the amount %s is masked', amount => {
  expect(maskAmounts(`Paid ${amount}, in cash`)).toBe('Paid [amount hidden], in cash');
});

test('each amount in the text is masked', () => {
  expect(maskAmounts('Fan $80, labour $165.')).toBe('Fan [amount hidden], labour [amount hidden].');
});

test('a number before a currency symbol does not expose the amount after it', () => {
  expect(maskAmounts('Filter 2 $45')).not.toContain('45');
});

test.each(['Filter #2', 'Cleaned all 4 burners', '2 European plugs', 'Valve XKR 20', '240 V'])(
  '%p has no currency and is unchanged',
  text => {
    expect(maskAmounts(text)).toBe(text);
  },
);
