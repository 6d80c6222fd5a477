import type { Page } from 'playwright-core';
import { pressButton, pressTab, waitForText } from '../../browser/pageActions';
import type { Scene } from '../scene';

async function openMenuItem(page: Page, applianceName: RegExp, menuItem: string) {
  await pressButton(page, applianceName);
  await pressButton(page, 'More actions');
  await pressButton(page, menuItem);
}

async function pressSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).click();
}

export const scenes: Scene[] = [
  {
    name: 'export-summary',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await openMenuItem(page, /^Fridge/, 'Share summary');
      await waitForText(page, 'Preview');
    },
  },
  {
    name: 'export-summary-longest',
    parameters: { dataset: 'longest' },
    async prepareScene({ page }) {
      await openMenuItem(page, /^French door/, 'Share summary');
      await pressSwitch(page, 'Include prices');
    },
  },
  {
    name: 'export-pdf',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await openMenuItem(page, /^Fridge/, 'Export PDF');
      await pressSwitch(page, 'Include prices');
      await pressSwitch(page, 'Include images');
    },
  },
  {
    name: 'export-pdf-longest',
    parameters: { dataset: 'longest' },
    async prepareScene({ page }) {
      await openMenuItem(page, /^French door/, 'Export PDF');
      await waitForText(page, 'Include notes');
    },
  },
  {
    name: 'export-pdf-progress',
    parameters: { dataset: 'sample' },
    async prepareScene({ page, callControl }) {
      await openMenuItem(page, /^Wall oven/, 'Export PDF');
      await waitForText(page, 'Include notes');
      await callControl('updateSettings', { queries: 'stalled' });
      await pressButton(page, 'Share PDF');
    },
  },
  {
    name: 'export-inventory',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await pressTab(page, 'Settings');
      await pressButton(page, 'Home inventory PDF');
      await waitForText(page, 'Include prices');
    },
  },
  {
    name: 'export-inventory-loading',
    parameters: { dataset: 'sample' },
    async prepareScene({ page, callControl }) {
      await pressTab(page, 'Settings');
      await callControl('updateSettings', { queries: 'stalled' });
      await pressButton(page, 'Home inventory PDF');
    },
  },
  {
    name: 'export-inventory-error',
    parameters: { dataset: 'sample' },
    allowsLoggedErrors: true,
    async prepareScene({ page, callControl }) {
      await pressTab(page, 'Settings');
      await pressButton(page, 'Home inventory PDF');
      await waitForText(page, 'Include prices');
      await callControl('updateSettings', { queries: 'failing' });
      await pressButton(page, 'Share PDF');
      await waitForText(page, 'Couldn’t create the PDF');
    },
  },
  {
    name: 'export-inventory-empty',
    async prepareScene({ page }) {
      await pressTab(page, 'Settings');
      await pressButton(page, 'Home inventory PDF');
      await waitForText(page, 'Nothing to list yet');
    },
  },
  {
    name: 'export-csv-empty',
    async prepareScene({ page }) {
      await pressTab(page, 'Settings');
      await pressButton(page, /^Export CSV/);
      await waitForText(page, 'Nothing to export yet');
    },
  },
];
