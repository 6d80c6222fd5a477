import { parseCsvTable } from '../../../src/domain/import/csvTable';

const CLEAN_CELLS = [
  ['Fridge', '12,50'],
  ['Oven', ''],
];

const createUserError = text =>
  expect.objectContaining({ userMessage: expect.stringContaining(text) });

test.each([
  ['commas', 'Name,Price\nFridge,"12,50"\nOven,'],
  ['semicolons', 'Name;Price\nFridge;12,50\nOven;'],
  ['tabs', 'Name\tPrice\nFridge\t12,50\nOven\t'],
  ['a byte order mark', '\uFEFF"Name";Price\nFridge;12,50\nOven;'],
  ['a sep= line', 'sep=^\r\nName^Price\r\nFridge^12,50\r\nOven^'],
  ['title rows', 'Our home, 2024, all rooms\n\nName;Price\nFridge;12,50\nOven;'],
  ['empty and ruled rows', 'Name;Price\n---;---\nFridge;12,50\n;\n\nOven;\n'],
  ['CR line endings', 'Name;Price\rFridge;12,50\rOven;'],
  ['mixed line endings', 'Name;Price\r\nFridge;"12,50"\nOven;""\r\n'],
  ['unknown headings', 'My list\nThing;Outlay\nFridge;12,50\nOven;'],
])('a file with %s yields the same cells', (_description, text) => {
  expect(parseCsvTable(text).rows.map(row => row.cells)).toEqual(CLEAN_CELLS);
});

test('row numbers count title and empty rows, but not a sep= line or line breaks in a cell', () => {
  const { rows } = parseCsvTable('sep=,\nTitle\nName,Notes\nFridge,"a\nb"\n\nOven,');

  expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
});

test.each([
  ['is never closed', 'Name,Brand\nOven,LG\n"Fridge,LG\nHob,AEG'],
  ['pairs with a later row’s', 'Name,Brand\nOven,LG\n"Fridge,LG\n"Hob",AEG'],
])('a quote that %s rejects the file and names its row', (_description, text) => {
  expect(() => parseCsvTable(text)).toThrow(createUserError('Row 3 has a quotation mark'));
});

test('an inch mark inside a cell is text', () => {
  expect(parseCsvTable('Name,Brand\n55" TV,LG').rows[0].cells).toEqual(['55" TV', 'LG']);
});

test.each(['', 'Name,Brand\n'])('the text %j is rejected for having no rows', text => {
  expect(() => parseCsvTable(text)).toThrow(createUserError('no appliances'));
});

test('10,000 rows are accepted, and empty rows do not count', () => {
  expect(parseCsvTable(`Name\n${'Oven\n\n'.repeat(10_000)}`).rows).toHaveLength(10_000);
});

test('10,001 rows are rejected', () => {
  expect(() => parseCsvTable(`Name\n${'Oven\n'.repeat(10_001)}`)).toThrow(
    createUserError('more than 10,000 rows'),
  );
});
