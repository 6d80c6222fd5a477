import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { pickFile, pressButton, waitForText } from '../../browser/pageActions';
import { PROJECT_DIRECTORY } from '../../browser/previewServer';
import type { Scene } from '../scene';

const AMBIGUOUS_CSV = 'Name,Bought,Price\nWasher,3/4/2024,1.250\nDryer,5/6/2024,900 kr';
const FLAWED_CSV = `Name,Brand,Serial,Bought,Price,Colour
Dishwasher,Bosch,1.23457E+11,2024-03-23,1299.50,Steel
Furnace,Carrier,A-17,spring 2019,gift,Grey
,Miele,0042,,,White
Fridge, garage,LG,X1,2020-01-01,300,White
Total,,,,1599.50,`;
const LONGEST_CSV = `Name,Brand,Serial,Notes,${'A heading that goes on '.repeat(4)}
${'French door fridge '.repeat(4)},${'Brand '.repeat(13)},${'8'.repeat(60)},${'A note. '.repeat(99)},x`;
const LARGE_CSV = `Name,Serial,Bought\n${Array.from(
  { length: 10_000 },
  (_, index) =>
    `Smoke alarm ${index + 1},SN-${index},${index % 4 === 0 ? 'unknown' : '2024-03-23'}`,
).join('\n')}`;

function readFixture(name: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'test/fixtures/csv', name), 'utf8');
}

async function openImport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Import CSV');
}

async function chooseCsv(page: Page, text: string, name = 'Our appliances.csv') {
  await openImport(page);
  await pickFile(page, 'Choose a file', name, Buffer.from(text));
}

async function openPreview(page: Page, text: string, tabName = 'Appliances') {
  await chooseCsv(page, text);
  await page.getByRole('tablist', { name: 'Preview' }).getByRole('tab', { name: tabName }).click();
}

export const scenes: Scene[] = [
  { name: 'import-start', prepareScene: ({ page }) => openImport(page) },
  {
    name: 'import-workbook',
    prepareScene: ({ page }) => chooseCsv(page, 'PK\x03\x04', 'Our appliances.xlsx'),
  },
  {
    name: 'import-preview',
    prepareScene: ({ page }) => openPreview(page, readFixture('spreadsheet-us.csv')),
  },
  {
    name: 'import-questions',
    async prepareScene({ page }) {
      await openPreview(page, AMBIGUOUS_CSV);
      await page.getByRole('radio', { name: /Mar 4/ }).click();
    },
  },
  {
    name: 'import-no-headings',
    async prepareScene({ page }) {
      await chooseCsv(page, 'Fridge,LG,2/19/2025\nWasher,Miele,3/14/2024');
      await page.getByRole('radio', { name: 'An appliance' }).click();
    },
  },
  {
    name: 'import-columns',
    prepareScene: ({ page }) => openPreview(page, readFixture('homebox.csv'), 'Columns'),
  },
  {
    name: 'import-column-sheet',
    async prepareScene({ page }) {
      await chooseCsv(page, 'Thing,Brand\nFridge,LG');
      await pressButton(page, /^Thing/);
    },
  },
  { name: 'import-summary', prepareScene: ({ page }) => openPreview(page, FLAWED_CSV) },
  {
    name: 'import-problems',
    prepareScene: ({ page }) => openPreview(page, FLAWED_CSV, 'Problems'),
  },
  {
    name: 'import-locked',
    async prepareScene({ page }) {
      await openPreview(page, readFixture('warracker.csv'));
      await page.getByRole('checkbox', { name: /freezer/ }).click();
    },
  },
  {
    name: 'import-duplicates',
    async prepareScene({ page }) {
      await chooseCsv(page, readFixture('spreadsheet-eu.csv'));
      await pressButton(page, 'Import 2 appliances');
      await waitForText(page, '2 of 2 free');
      await openPreview(page, readFixture('spreadsheet-eu.csv'));
    },
  },
  { name: 'import-longest', prepareScene: ({ page }) => openPreview(page, LONGEST_CSV) },
  {
    name: 'import-large',
    parameters: { unlocked: '1' },
    prepareScene: ({ page }) => openPreview(page, LARGE_CSV),
  },
  {
    name: 'import-saving',
    async prepareScene({ page, callControl }) {
      await openPreview(page, readFixture('spreadsheet-eu.csv'));
      await callControl('updateSettings', { commits: 'stalled' });
      await pressButton(page, 'Import 2 appliances');
    },
  },
  {
    name: 'import-failed',
    allowsLoggedErrors: true,
    async prepareScene({ page, callControl }) {
      await openPreview(page, readFixture('spreadsheet-eu.csv'));
      await callControl('updateSettings', { commits: 'failing' });
      await pressButton(page, 'Import 2 appliances');
    },
  },
];
