import { buildColumnCsv, previewAnsweredCsv, previewCsv } from '../../helpers/csvImport';

const previewDates = cells => previewCsv(buildColumnCsv('Bought', cells));
const listDates = preview => preview.appliances.map(appliance => appliance.purchaseDate);

test.each([
  '2024-02-29',
  '2024/2/29',
  '20240229',
  '2024年2月29日',
  '2/29/24',
  '29.02.2024',
  '29. 2. 2024',
  '29-Feb-24',
  '29FEB2024',
  'February 29, 2024',
  'Thursday, 29th of February 2024',
  '2024-02-29T23:30:00.000-08:00',
  '2/29/2024 11:30 PM',
  '45351',
  '45351.75',
])('%j is 2024-02-29', cell => {
  expect(listDates(previewDates([cell]))).toEqual(['2024-02-29']);
});

test('a two-digit year is at most 30 years ahead', () => {
  expect(listDates(previewDates(['1/31/57', '1/31/58']))).toEqual(['2057-01-31', '1958-01-31']);
});

test.each(['2023-02-29', '13/13/2024', '2024', 'March 2024', 'n/a', '3 Brumaire 2024', '1/2/202'])(
  '%j is omitted and reported',
  cell => {
    expect(previewDates([cell])).toMatchObject({
      appliances: [{ purchaseDate: null }],
      problems: [{ rowNumber: 2, columnName: 'Bought', outcome: 'valueOmitted' }],
    });
  },
);

test.each(['12/31/1901', '10000'])('the implausibly early date %j is kept and reported', cell => {
  expect(previewDates([cell]).problems).toMatchObject([{ outcome: 'valueKept' }]);
});

describe('day-month order', () => {
  test('one unambiguous date settles its column', () => {
    expect(listDates(previewDates(['3/4/2024', '19/2/2025']))).toEqual([
      '2024-04-03',
      '2025-02-19',
    ]);
  });

  test('each column has its own order', () => {
    const text = 'Name,Bought,Installed\nOven,3/4/2024,3/4/2024\nHob,2/19/2025,19/2/2025';

    expect(previewCsv(text).appliances[0]).toMatchObject({
      purchaseDate: '2024-03-04',
      installDate: '2024-04-03',
    });
  });

  test('a heading can declare the order', () => {
    expect(listDates(previewCsv(buildColumnCsv('Bought (DD/MM/YYYY)', ['3/4/2024'])))).toEqual([
      '2024-04-03',
    ]);
  });

  test('a date with equal day and month raises no question', () => {
    expect(previewDates(['3/3/2024']).questions).toEqual([]);
  });

  test('an unsettled column raises a question that shows both dates', () => {
    expect(previewDates(['3/4/2024', '5/6/2024']).questions).toMatchObject([
      { options: [{ label: 'Mar 4, 2024' }, { label: 'Apr 3, 2024' }] },
    ]);
  });

  test('a column of mixed orders applies the answer to its ambiguous dates only', () => {
    const text = buildColumnCsv('Bought', ['2/19/2025', '19/2/2025', '3/4/2024']);

    expect(listDates(previewAnsweredCsv(text, 'dayFirst'))).toEqual([
      '2025-02-19',
      '2025-02-19',
      '2024-04-03',
    ]);
  });

  test('24-03-29 raises a question, because it can start with the year', () => {
    expect(previewDates(['24-03-29']).questions).toMatchObject([
      { options: [{ value: 'dayFirst' }, { value: 'yearFirst' }] },
    ]);
  });
});

describe('warranty period', () => {
  test.each([
    ['2 years', '2026-02-28'],
    ['6 months', '2024-08-29'],
    ['90 days', '2024-05-29'],
  ])('%j from 2024-02-29 ends on %s', (period, expectedExpiry) => {
    expect(
      previewCsv(`Name,Bought,Warranty\nOven,2024-02-29,${period}`).appliances[0].warrantyExpiry,
    ).toBe(expectedExpiry);
  });

  test('a period without a purchase date is reported', () => {
    expect(previewCsv('Name,Warranty\nOven,2 years').problems).toMatchObject([
      { columnName: 'Warranty', outcome: 'valueOmitted' },
    ]);
  });
});
