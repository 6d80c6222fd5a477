import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pickFile, pressButton, pressTab, waitForText } from '../../dev/browser/pageActions';
import { openApp } from './openApp';

const SPREADSHEET = readFileSync(path.join(__dirname, '../fixtures/csv/spreadsheet-us.csv'));

test('an imported spreadsheet row has its serial, price and purchase date', async () => {
  const { page } = await openApp();
  await pressTab(page, 'Settings');
  await pressButton(page, 'Import CSV');
  await pickFile(page, 'Choose a file', 'Our appliances.csv', SPREADSHEET);

  await pressButton(page, 'Import 2 appliances');

  await waitForText(page, '2 of 2 free');
  await pressButton(page, /^Washer, Miele/);
  await waitForText(page, '007512');
  await waitForText(page, '$999.00');
  await waitForText(page, 'Mar 4, 2024');
});
