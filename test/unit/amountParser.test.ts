import fc from 'fast-check';
import { formatAmount, formatAmountInput } from '../../src/domain/money/amountFormat';
import { parseAmount } from '../../src/domain/money/amountParser';
import { getMinorUnitScale } from '../../src/domain/money/currencies';

test.each([
  ['16,55', 'EUR', 1655],
  ['1.355,90 €', 'EUR', 135590],
  ['$1,849.00', 'USD', 184900],
  ['0', 'USD', 0],
  ['1.250', 'EUR', 125000],
  ['1,849', 'USD', 184900],
  ['1000', 'JPY', 1000],
  ['1000.00', 'JPY', 1000],
  ['1.250', 'BHD', 1250],
  ['1,250.500', 'BHD', 1250500],
  ['19.9', 'USD', 1990],
  ['.5', 'USD', 50],
  ['$.99', 'USD', 99],
  ['12.', 'USD', 1200],
  ['1 299,00 kr', 'NOK', 129900],
  ['1\u202f299,50\u00a0€', 'EUR', 129950],
  ['kr. 1.299,-', 'DKK', 129900],
  ['CHF 1’299.50', 'CHF', 129950],
  ['₹1,23,456.50', 'INR', 12345650],
  ['499 usd', 'USD', 49900],
  ['１２３', 'JPY', 123],
  ['١٢٫٥', 'AED', 1250],
  ['10,000,000.00', 'USD', 1000000000],
])('%s in %s is %d minor units', (text, currency, amountMinor) => {
  expect(parseAmount(text, currency)).toEqual({ isValid: true, amountMinor });
});

test.each(['', '   '])('blank text %j is no amount', text => {
  expect(parseAmount(text, 'USD')).toEqual({ isValid: true, amountMinor: null });
});

test.each([
  ['abc', 'USD', 'Enter an amount, like 499.00'],
  ['5k', 'USD', 'Enter an amount, like 499.00'],
  ['1e3', 'USD', 'Enter an amount, like 499.00'],
  ['1.2.3', 'USD', 'Enter an amount, like 499.00'],
  ['12 50', 'USD', 'Enter an amount, like 499.00'],
  ['$', 'USD', 'Enter an amount, like 499.00'],
  ['-5', 'USD', 'The amount can’t be negative'],
  ['($5.00)', 'USD', 'The amount can’t be negative'],
  ['10000000.01', 'USD', 'The most you can enter is 10,000,000'],
  ['0.255', 'USD', 'USD amounts have 2 decimals'],
  ['12.5', 'JPY', 'JPY amounts have no decimals'],
  ['1,250', 'BHD', 'This could mean two amounts. Write 1.250 or 1250'],
])('%s in %s is rejected with "%s"', (text, currency, userMessage) => {
  expect(parseAmount(text, currency)).toEqual({ isValid: false, userMessage });
});

test.each([
  [1000, 'JPY', /^¥1,000$/],
  [1250, 'BHD', /^BHD\s1\.250$/],
  [184900, 'USD', /^\$1,849\.00$/],
])(
  '%d minor units of %s display with that currency’s decimals',
  (amountMinor, currency, expected) => {
    expect(formatAmount(amountMinor, currency)).toMatch(expected);
  },
);

test('every amount formatted for a text field parses to the same amount', () => {
  const amounts = fc
    .constantFrom('USD', 'JPY', 'BHD')
    .chain(currency =>
      fc.tuple(
        fc.constant(currency),
        fc.integer({ min: 0, max: 10_000_000 * getMinorUnitScale(currency) }),
      ),
    );

  fc.assert(
    fc.property(amounts, ([currency, amountMinor]) => {
      expect(parseAmount(formatAmountInput(amountMinor, currency), currency)).toEqual({
        isValid: true,
        amountMinor,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
