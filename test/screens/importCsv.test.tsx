import { screen } from '@testing-library/react-native';
import { createTestServices } from '../helpers/createTestServices';
import { readCsvFixture } from '../helpers/csvImport';
import { renderApp } from '../helpers/renderApp';
import { pressButton, pressByRole, typeInto } from '../helpers/screenActions';
import { suspendCommits } from '../helpers/suspension';

const THREE_ROWS_CSV = 'Name\nOven\nHob\nKettle';

async function openPreview(content, setup = {}) {
  const testServices = await renderApp(setup);
  testServices.adapters.filePicker.queueFile('list.csv', content);
  await pressButton(/^Settings/);
  await pressButton('Import CSV');
  await pressButton('Choose a file');
  return {
    ...testServices,
    listAppliances: async () => (await testServices.readHousehold()).appliances,
  };
}

test('the preview shows a row as it will be saved', async () => {
  await openPreview(readCsvFixture('spreadsheet-us.csv'));

  expect(await screen.findByText('Bought Mar 4, 2024 · $999.00')).toBeOnTheScreen();
});

test('cancelling the preview writes nothing', async () => {
  const { listAppliances } = await openPreview(readCsvFixture('spreadsheet-us.csv'));

  await pressButton('Cancel');

  expect(await listAppliances()).toEqual([]);
});

test('importing returns to the list, which shows the new appliances', async () => {
  await openPreview(readCsvFixture('spreadsheet-us.csv'));

  await pressButton('Import 2 appliances');

  expect(await screen.findByRole('button', { name: /^Washer, Miele/ })).toBeOnTheScreen();
});

test('a workbook shows how to save it as CSV', async () => {
  await openPreview('PK\x03\x04');

  expect(await screen.findByText(/Save As › CSV UTF-8/)).toBeOnTheScreen();
});

test('the preview names unused columns', async () => {
  await openPreview('Name,Colour,,Unfilled\nOven,White,x,');

  expect(await screen.findByText('Not imported: Colour, Column C')).toBeOnTheScreen();
});

test('a problem shows its row and cause', async () => {
  await openPreview('Our list\n\nName,Bought\nOven,last spring');

  await pressButton(/^1 problem/);

  expect(screen.getByText('Row 4 · Bought')).toBeOnTheScreen();
  expect(screen.getByText(/“last spring” isn’t a date/)).toBeOnTheScreen();
});

test('a column can be assigned to another field', async () => {
  const { listAppliances } = await openPreview('Thing,Brand\nOven,LG');

  await pressButton(/^Thing/);
  await pressByRole('radio', 'Name');
  await pressButton('Import 1 appliance');

  expect(await listAppliances()).toMatchObject([{ name: 'Oven', brand: 'LG' }]);
});

test('a file without headings imports its first row too', async () => {
  const { listAppliances } = await openPreview('Oven,LG\nHob,AEG');

  await pressByRole('radio', 'An appliance');
  await pressButton(/^Column A/);
  await pressByRole('radio', 'Name');
  await pressButton('Import 2 appliances');

  expect(await listAppliances()).toMatchObject([{ name: 'Oven' }, { name: 'Hob' }]);
});

test('an unanswered question disables importing', async () => {
  await openPreview('Name,Bought\nOven,3/4/2024');

  expect(await screen.findByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();
});

test('the chosen date order is saved', async () => {
  const { listAppliances } = await openPreview('Name,Bought\nOven,3/4/2024');

  await pressByRole('radio', 'Apr 3, 2024');
  await pressButton('Import 1 appliance');

  expect(await listAppliances()).toMatchObject([{ purchaseDate: '2024-04-03' }]);
});

test('the stated default currency can be changed', async () => {
  const { listAppliances } = await openPreview('Name,Price\nOven,500');

  await pressButton(/^Prices in USD/);
  await typeInto('Search currencies', 'JPY');
  await pressButton(/JPY$/);
  await pressButton('Import 1 appliance');

  expect(await listAppliances()).toMatchObject([{ priceMinor: 500, currency: 'JPY' }]);
});

test('a row equal to a stored appliance is marked and not counted', async () => {
  const testServices = await createTestServices({ isUnlocked: true });
  await testServices.createAppliance({ name: 'Oven' });

  await openPreview(THREE_ROWS_CSV, testServices);

  expect(await screen.findByText('Already in Nameplate')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 appliances' })).toBeEnabled();
});

test('a deselected row is not imported', async () => {
  const { listAppliances } = await openPreview(THREE_ROWS_CSV, { isUnlocked: true });

  await pressByRole('checkbox', 'Hob');
  await pressButton('Import 2 appliances');

  expect(await listAppliances()).toMatchObject([{ name: 'Oven' }, { name: 'Kettle' }]);
});

test('a failed import keeps the preview for another try', async () => {
  const { faults, listAppliances } = await openPreview('Name\nOven');
  faults.failAt('sqlite.executeBatch');

  await pressButton('Import 1 appliance');
  await screen.findByText('Couldn’t import. Nothing was added, so try again.');
  await pressButton('Import 1 appliance');

  expect(await listAppliances()).toHaveLength(1);
});

test('Cancel is ignored during an import', async () => {
  const testServices = await createTestServices();
  suspendCommits(testServices.adapters);
  await openPreview('Name\nOven', testServices);
  await pressButton('Import 1 appliance');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Importing…' })).toBeOnTheScreen();
});

describe('while locked', () => {
  test('the picked rows fill the free slots', async () => {
    const { listAppliances } = await openPreview(THREE_ROWS_CSV);

    await pressByRole('checkbox', 'Hob');
    await pressByRole('checkbox', 'Kettle');
    await pressButton('Import 2 appliances');

    expect(await listAppliances()).toMatchObject([{ name: 'Hob' }, { name: 'Kettle' }]);
  });

  test('no row can be picked beyond the free slots', async () => {
    await openPreview(THREE_ROWS_CSV);

    await pressByRole('checkbox', 'Hob');
    await pressByRole('checkbox', 'Kettle');

    expect(screen.getByRole('checkbox', { name: 'Oven' })).toBeDisabled();
  });

  test('more stored appliances than the limit leave only "Unlock to import"', async () => {
    const testServices = await createTestServices();
    for (const name of ['Fridge', 'Washer', 'Dryer']) {
      await testServices.createAppliance({ name });
    }

    await openPreview(THREE_ROWS_CSV, testServices);

    expect(screen.getByRole('button', { name: 'Unlock to import' })).toBeEnabled();
  });

  test('unlocking returns to the same preview, with its answers and every row selected', async () => {
    await openPreview('Name,Bought\nOven,3/4/2024\nHob,\nKettle,');
    await pressByRole('radio', 'Apr 3, 2024');

    await pressButton('Unlock to import all 3');
    await pressButton(/^Buy for/);
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Import 3 appliances' })).toBeEnabled();
  });
});
