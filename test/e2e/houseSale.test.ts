import Papa from 'papaparse';
import { pressButton, pressTab } from '../../dev/browser/pageActions';
import { downloadFile, readPdfText } from './downloads';
import { openApp } from './openApp';

let page;

beforeEach(async () => {
  ({ page } = await openApp({ parameters: { dataset: 'sample' } }));
});

test('an appliance’s PDF for a buyer has its parts and history, and no amounts', async () => {
  await pressButton(page, /^Furnace,/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Export PDF');
  await page.getByRole('switch', { name: 'Include prices' }).click();

  const { name, bytes } = await downloadFile(page, 'Share PDF');

  const text = readPdfText(bytes);
  expect(name).toMatch(/Furnace.*\.pdf$/);
  expect(text).toMatch(/2819A53062.*16x25x4 MERV 11.*Annual tune-up.*Igniter replaced/);
  expect(text).not.toContain('$');
});

test('the inventory PDF lists every room and the total value', async () => {
  await pressTab(page, 'Settings');
  await pressButton(page, 'Home inventory PDF');

  const text = readPdfText((await downloadFile(page, 'Share PDF')).bytes);

  expect(text).toMatch(/Basement.*Kitchen.*Laundry.*Bedroom/);
  expect(text).toContain('$14,013.99');
});

test('the CSV file has one row per appliance', async () => {
  await pressTab(page, 'Settings');

  const { name, bytes } = await downloadFile(page, 'Export CSV');

  const { data: rows } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  expect(name).toMatch(/\.csv$/);
  expect(rows).toHaveLength(9);
  expect(rows).toContainEqual(
    expect.objectContaining({ Name: 'Wall oven', Brand: 'Électrolux', Price: '2399.00' }),
  );
});
