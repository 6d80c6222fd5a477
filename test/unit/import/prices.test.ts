import { buildColumnCsv, previewAnsweredCsv, previewCsv } from '../../helpers/csvImport';

const previewPrices = (cells, options = {}) => previewCsv(buildColumnCsv('Price', cells), options);
const listPrices = preview => preview.appliances.map(appliance => appliance.priceMinor);

describe('decimal separator', () => {
  test.each([
    [
      ['1.250', '12.5'],
      [125, 1250],
    ],
    [
      ['1.250', '12,50'],
      [125000, 1250],
    ],
    [
      ['499.500', '1299.500'],
      [49950, 129950],
    ],
    [
      ['1,250', '1,000,000'],
      [125000, 100000000],
    ],
    [
      ['$1,250', '$999'],
      [125000, 99900],
    ],
    [['1.250 €'], [125000]],
    [['1.2995E+03'], [129950]],
  ])('the column %j settles to the minor amounts %j', (cells, expectedPrices) => {
    expect(listPrices(previewPrices(cells))).toEqual(expectedPrices);
  });

  test.each([
    [['1.250']],
    [['499.500 USD', '20']],
    [['1,250', '1.50', '1,50']],
    [['1.250 €', '$12.50']],
  ])('the column %j raises a question', cells => {
    expect(previewPrices(cells).questions).toMatchObject([
      { prompt: `In “Price”, how much is “${cells[0]}”?` },
    ]);
  });

  test.each([
    ['.', 125],
    [',', 125000],
  ])('the answer %j reads 1.250 as %i', (answer, expectedPrice) => {
    expect(listPrices(previewAnsweredCsv(buildColumnCsv('Price', ['1.250']), answer))).toEqual([
      expectedPrice,
    ]);
  });

  test('an app export has a decimal point', () => {
    expect(listPrices(previewCsv('HB.name,HB.purchase_price\nOven,499.500'))).toEqual([49950]);
  });
});

test.each(['about 20', '-5', '12.3456', '20000000', '1.85E+03'])(
  'the price %j is omitted and reported',
  cell => {
    expect(previewPrices([cell])).toMatchObject({
      appliances: [{ priceMinor: null }],
      problems: [{ rowNumber: 2, columnName: 'Price', outcome: 'valueOmitted' }],
    });
  },
);

describe('currency', () => {
  test.each([
    ['its column', 'Name,Price (GBP),Currency\nOven,$5,cad', 'CAD'],
    ['a code in the price', 'Name,Price (GBP)\nOven,5 CHF', 'CHF'],
    ['a symbol in the price', 'Name,Price (GBP)\nOven,€5', 'EUR'],
    ['the heading', 'Name,Price (£)\nOven,5', 'GBP'],
    ['the heading when the price has a shared symbol', 'Name,Price CAD\nOven,$5', 'CAD'],
  ])('a row takes its currency from %s', (_description, text, expectedCurrency) => {
    expect(previewCsv(text)).toMatchObject({
      appliances: [{ currency: expectedCurrency, priceMinor: 500 }],
      usesDefaultCurrency: false,
    });
  });

  test.each([
    ['5', 'EUR'],
    ['$5', 'AUD'],
    ['5 kr', 'NOK'],
  ])('%j takes the default currency %s, and the preview says so', (cell, defaultCurrency) => {
    expect(previewPrices([cell], { defaultCurrency })).toMatchObject({
      appliances: [{ currency: defaultCurrency }],
      usesDefaultCurrency: true,
      questions: [],
    });
  });

  test('the word "all" in a heading is not the currency ALL', () => {
    expect(previewCsv('Name,Price (all in)\nOven,5').appliances[0].currency).toBe('USD');
  });

  test('a shared symbol that the default currency does not use raises one question', () => {
    expect(previewPrices(['$5', '$6'], { defaultCurrency: 'EUR' }).questions).toMatchObject([
      { prompt: 'Which currency is “$”?' },
    ]);
  });

  test('the answer sets the currency of a shared symbol', () => {
    expect(previewAnsweredCsv(buildColumnCsv('Price', ['5 kr']), 'SEK').appliances).toMatchObject([
      { priceMinor: 500, currency: 'SEK' },
    ]);
  });

  test('a price with an unknown currency is omitted and reported', () => {
    expect(previewCsv('Name,Price,Currency\nOven,5,beads')).toMatchObject({
      appliances: [{ priceMinor: null }],
      problems: [{ columnName: 'Currency' }, { columnName: 'Price' }],
    });
  });

  test('a symbol that contradicts the currency column is reported', () => {
    expect(previewCsv('Name,Price,Currency\nOven,€5,USD').problems).toMatchObject([
      { cause: 'The price is “€5”, but the currency is USD.' },
    ]);
  });
});
