import { previewCsv } from '../../helpers/csvImport';

const listNames = text => previewCsv(text).appliances.map(appliance => appliance.name);

test.each(['Total,,30', ',Grand total:,30', 'SUBTOTAL,2,$30', 'Kitchen Total,,30'])(
  '%j is a total row',
  row => {
    expect(previewCsv(`Name,Brand,Price\nOven,LG,30\n${row}`)).toMatchObject({
      rows: [{ rowNumber: 2 }],
      problems: [],
      ignoredRowCounts: { total: 1 },
    });
  },
);

test('an appliance named Total that has a brand is imported', () => {
  expect(listNames('Name,Brand\nTotal,Tefal')).toEqual(['Total']);
});

test('a row that only names one of the file’s rooms is skipped and reported', () => {
  expect(previewCsv('Name,Room\nKITCHEN,\nOven,Kitchen\nKettle,')).toMatchObject({
    appliances: [{ name: 'Oven' }, { name: 'Kettle' }],
    problems: [{ rowNumber: 2, outcome: 'rowSkipped' }],
  });
});

test('a repeated header row is skipped', () => {
  expect(listNames('Name,Brand\nOven,LG\nNAME,BRAND\nHob,AEG')).toEqual(['Oven', 'Hob']);
});

test.each(['Fridge, kitchen,LG,X1', 'Fridge, kitchen,LG,'])(
  '%j has too many cells, so it is skipped and reported',
  row => {
    expect(previewCsv(`Name,Brand,Model\nOven,LG,\n${row}`)).toMatchObject({
      rows: [{ rowNumber: 2 }],
      problems: [{ rowNumber: 3, outcome: 'rowSkipped' }],
    });
  },
);

test('a delimiter at the end of every row is accepted', () => {
  expect(listNames('Name,Brand\nOven,LG,\nHob,AEG,')).toEqual(['Oven', 'Hob']);
});

test.each(['', 'x'.repeat(81)])('a row with the name %j is skipped and reported', name => {
  expect(previewCsv(`Name,Brand\n${name},LG`)).toMatchObject({
    rows: [],
    problems: [{ rowNumber: 2, columnName: 'Name', outcome: 'rowSkipped' }],
  });
});

test('a serial over the editor’s limit is omitted and reported', () => {
  expect(previewCsv(`Name,Serial\nOven,${'7'.repeat(61)}`)).toMatchObject({
    appliances: [{ serial: null }],
    problems: [{ cause: expect.stringContaining('Use 60 characters or fewer') }],
  });
});

test.each(['1.23E+11', '1,23457E+11', '#REF!', '########', '12-Mar'])(
  'the damaged serial %j is reported',
  serial => {
    expect(previewCsv(`Name;Serial\nOven;${serial}`).problems).toMatchObject([
      { columnName: 'Serial', outcome: 'valueKept' },
    ]);
  },
);

test.each(['007', '="007"', "'007"])('the serial %j keeps its zeros', serial => {
  expect(previewCsv(`Name,Serial\nOven,${serial}`).appliances[0].serial).toBe('007');
});

test.each([
  ["'=1", '=1'],
  ["''=1", "'=1"],
  ["'70s stove", "'70s stove"],
])('the name %j is read as %j', (cell, expectedName) => {
  expect(listNames(`Name\n${cell}`)).toEqual([expectedName]);
});

test('a line break in a name becomes a space', () => {
  expect(listNames('Name\n"Wall\noven"')).toEqual(['Wall oven']);
});

test.each([
  ['range HOOD', 'rangeHood'],
  ['Washing machine', 'washer'],
])('the category %j is %s', (cell, expectedCategory) => {
  expect(previewCsv(`Name,Category\nOurs,${cell}`).appliances[0].category).toBe(expectedCategory);
});

test('an unknown category is reported', () => {
  expect(previewCsv('Name,Category\nOurs,Garden').problems).toMatchObject([
    { columnName: 'Category' },
  ]);
});

test.each(['12,50', '$1,849.00'])(
  'the unquoted price %s is reported, not split into a note',
  price => {
    expect(previewCsv(`Name,Price,Notes\nOven,${price}\nKettle,20,Gift`)).toMatchObject({
      rows: [{ rowNumber: 3 }],
      problems: [{ rowNumber: 2, cause: expect.stringMatching(/^Its price seems split/) }],
    });
  },
);
