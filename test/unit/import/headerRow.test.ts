import { previewAnsweredCsv, previewCsv } from '../../helpers/csvImport';

const listNames = preview => preview.appliances.map(appliance => appliance.name);

describe('a file without known headings', () => {
  const previewWithAnswer = (text, answer) =>
    previewCsv(text, { mapping: ['name'], answers: { header: answer } });

  test('raises a question about its first row', () => {
    expect(previewCsv('Fridge,LG\nWasher,Miele').questions).toMatchObject([
      { prompt: 'What is row 1, “Fridge, LG”?' },
    ]);
  });

  test.each([
    ['one column', 'Fridge\nWasher'],
    ['semicolons', 'Fridge;LG;12,50\nWasher;AEG;13,50'],
    ['a fuller second row', 'Fridge,LG,\nWasher,Miele,Laundry'],
    ['a value that is a known heading', 'Fridge,LG,Kitchen\nWasher,Miele,Shop'],
    ['only a name in the first row', 'Fridge,,\nWasher,Miele,Laundry\nTotal,,'],
    ['known headings beside a price', 'Fridge,Appliance,Shop,30\nWasher,Appliance,,20'],
  ])('with %s keeps every appliance after the answer "appliance"', (_description, text) => {
    expect(listNames(previewWithAnswer(text, 'appliance'))).toEqual(['Fridge', 'Washer']);
  });

  test('omits its first row after the answer "headings"', () => {
    expect(listNames(previewWithAnswer('Thing,,When\nFridge,LG,spring', 'headings'))).toEqual([
      'Fridge',
    ]);
  });

  test('keeps the question after it is answered', () => {
    expect(previewAnsweredCsv('Fridge\nWasher', 'appliance').questions).toHaveLength(1);
  });
});

test('title rows are counted', () => {
  expect(previewCsv('Our home\nUpdated,2027\nName,Brand,Model,Room\nOven')).toMatchObject({
    ignoredRowCounts: { title: 2 },
    problems: [],
  });
});

test('a filled row above the header is reported', () => {
  expect(previewCsv('Fridge,LG,X1\nName,Brand,Model\nOven,AEG,X2').problems).toMatchObject([
    { rowNumber: 1, outcome: 'rowSkipped' },
  ]);
});

describe('a second table with other headings', () => {
  const text = 'Name,Brand,Model\nFridge,LG,X1\nName,Model,Brand\nWasher,X2,Miele';

  test('is skipped and reported', () => {
    expect(previewCsv(text)).toMatchObject({
      appliances: [{ name: 'Fridge' }],
      problems: [
        { rowNumber: 3, outcome: 'rowSkipped' },
        { rowNumber: 4, outcome: 'rowSkipped' },
      ],
    });
  });

  test('ends where the header is repeated', () => {
    expect(listNames(previewCsv(`${text}\nName,Brand,Model\nOven,AEG,X3`))).toEqual([
      'Fridge',
      'Oven',
    ]);
  });

  test('is not started by an appliance whose values are known headings', () => {
    expect(listNames(previewCsv('Name,Room,Category\nFridge,Shop,Appliance'))).toEqual(['Fridge']);
  });
});
