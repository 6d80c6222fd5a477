import { searchCurrencies } from '../../src/domain/money/currencies';

test('the selected currency is first, followed by the common ones', () => {
  const codes = searchCurrencies('', 'NOK').map(({ code }) => code);

  expect(codes.slice(0, 4)).toEqual(['NOK', 'USD', 'EUR', 'GBP']);
});

test('the other currencies are ordered by name', () => {
  const names = searchCurrencies('dinar', 'USD').map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual(['Algerian Dinar', 'Bahraini Dinar']);
});
