import { MAX_IMPORT_BYTES } from '../../src/constants/limits';
import { FileTooLargeError, FreeLimitError } from '../../src/domain/errors';
import { createTestServices } from '../helpers/createTestServices';
import { previewCsv, readCsvFixture } from '../helpers/csvImport';

const TWO_ALARMS_CSV = 'Name\nSmoke alarm\nSmoke alarm';

async function createImportTest(options = { isUnlocked: true }) {
  const testServices = await createTestServices(options);
  return {
    ...testServices,
    listAppliances: async () => (await testServices.readHousehold()).appliances,

    importCsv(text, rowNumbers?) {
      const { rows } = previewCsv(text);
      return testServices.importService.importRows(
        rows,
        new Set(rowNumbers ?? rows.map(row => row.rowNumber)),
      );
    },
  };
}

describe('pickCsvFile', () => {
  test('resolves null on cancel', async () => {
    const { importService, adapters } = await createImportTest();
    adapters.filePicker.queueCancel();

    expect(await importService.pickCsvFile()).toBeNull();
  });

  test.each([
    ['an .xlsx workbook', Uint8Array.of(0x50, 0x4b, 3, 4, 20, 0), 'Save As › CSV UTF-8'],
    ['Windows-1252 text', Buffer.from('Name\nSèche-linge', 'latin1'), 'Save As › CSV UTF-8'],
    ['UTF-16 text', Buffer.from('Name\nOven', 'utf16le'), 'Save As › CSV UTF-8'],
    ['a file over 5 MB', new Uint8Array(MAX_IMPORT_BYTES + 1), 'larger than 5 MB'],
  ])('rejects %s with instructions', async (_description, bytes, expectedText) => {
    const { importService, adapters } = await createImportTest();
    adapters.filePicker.queueFile('list.csv', bytes);

    await expect(importService.pickCsvFile()).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });

  test('accepts a file of exactly 5 MB', async () => {
    const { importService, adapters } = await createImportTest();
    adapters.filePicker.queueFile('list.csv', 'Name,Notes\nOven,'.padEnd(MAX_IMPORT_BYTES, 'x'));

    expect(await importService.pickCsvFile()).toMatchObject({ name: 'list.csv' });
  });

  test('rejects a file over 5 MB whose size the provider did not declare', async () => {
    const { importService, adapters } = await createImportTest();
    const { filePicker } = adapters;
    filePicker.queueFile('list.csv', new Uint8Array(MAX_IMPORT_BYTES + 1));
    const file = await filePicker.pickDocument({ contentType: 'any' });
    jest.spyOn(filePicker, 'pickDocument').mockResolvedValue(file);

    await expect(importService.pickCsvFile()).rejects.toThrow(FileTooLargeError);
  });

  test.each([
    ['an accepted', TWO_ALARMS_CSV],
    ['a rejected', ''],
  ])('leaves no copy of %s file', async (_description, text) => {
    const { importService, adapters } = await createImportTest();
    adapters.filePicker.queueFile('list.csv', text);

    await Promise.allSettled([importService.pickCsvFile()]);

    expect(adapters.disk.listFiles('/cache')).toEqual([]);
  });
});

describe('importRows', () => {
  test.each(['spreadsheet-us.csv', 'spreadsheet-eu.csv', 'homebox.csv', 'warracker.csv'])(
    'a second import of %s adds nothing',
    async fileName => {
      const { importCsv } = await createImportTest();
      await importCsv(readCsvFixture(fileName));

      expect(await importCsv(readCsvFixture(fileName))).toBe(0);
    },
  );

  test('stores the previewed fields', async () => {
    const { importCsv, listAppliances } = await createImportTest();
    const text = readCsvFixture('warracker.csv');

    await importCsv(text);

    expect(await listAppliances()).toMatchObject(previewCsv(text).appliances);
  });

  test('two identical rows are both added, once, by concurrent imports', async () => {
    const { importCsv } = await createImportTest();

    expect(await Promise.all([importCsv(TWO_ALARMS_CSV), importCsv(TWO_ALARMS_CSV)])).toEqual([
      2, 0,
    ]);
  });

  test('one stored appliance matches only one of two identical rows', async () => {
    const { importCsv, createAppliance } = await createImportTest();
    await createAppliance({ name: 'Smoke alarm' });

    expect(await importCsv(TWO_ALARMS_CSV, [3])).toBe(1);
  });

  test('a row with a stored serial and other details does not overwrite', async () => {
    const { importCsv, createAppliance, listAppliances } = await createImportTest();
    const storedAppliance = await createAppliance({ name: 'Oven', serial: 'A1' });

    await importCsv('Name,Serial,Brand\nOven,A1,LG');

    expect(await listAppliances()).toMatchObject([storedAppliance, { brand: 'LG' }]);
  });

  test('a room takes its stored spelling, or else its first spelling in the file', async () => {
    const { importCsv, createAppliance, listAppliances } = await createImportTest();
    await createAppliance({ room: 'Kitchen' });

    await importCsv('Name,Room\nOven,KITCHEN\nPump,Cellar\nBoiler,cellar');

    expect((await listAppliances()).map(({ room }) => room)).toEqual([
      'Kitchen',
      'Kitchen',
      'Cellar',
      'Cellar',
    ]);
  });

  test('adds no reminder for a warranty', async () => {
    const { importCsv, readHousehold } = await createImportTest();

    await importCsv('Name,Warranty expiry\nOven,2030-01-01');

    expect((await readHousehold()).reminders).toEqual([]);
  });

  test('while locked, rejects more rows than free slots and adds none', async () => {
    const { importCsv, listAppliances } = await createImportTest({ isUnlocked: false });

    await expect(importCsv('Name\nOven\nHob\nFridge')).rejects.toThrow(FreeLimitError);
    expect(await listAppliances()).toEqual([]);
  });

  test('a failed commit adds nothing', async () => {
    const { importCsv, listAppliances, faults } = await createImportTest();
    faults.failAt('sqlite.executeBatch');

    await expect(importCsv(TWO_ALARMS_CSV)).rejects.toThrow('Injected failure');
    expect(await listAppliances()).toEqual([]);
  });
});
