import type { Page } from 'playwright-core';
import { pickDateOrTime, pressButton, typeInto, waitForText } from '../../browser/pageActions';
import type { Scene } from '../scene';

const SAMPLE = { dataset: 'sample' } as const;
const LONGEST = { dataset: 'longest' } as const;

async function openEditor(page: Page, applianceName: RegExp) {
  await pressButton(page, applianceName);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
}

export const scenes: Scene[] = [
  { name: 'startup-loading', parameters: { database: 'stalled' } },
  {
    name: 'startup-newer-version',
    parameters: { database: 'newer' },
    allowsLoggedErrors: true,
    prepareScene: ({ page }) => waitForText(page, 'Couldn’t open your records'),
  },
  {
    name: 'appliances-empty',
    prepareScene: ({ page }) => waitForText(page, 'Add your first appliance'),
  },
  {
    name: 'appliances-list',
    parameters: SAMPLE,
    prepareScene: ({ page }) => waitForText(page, 'Dishwasher'),
  },
  { name: 'appliances-longest', parameters: LONGEST },
  {
    name: 'appliances-error',
    parameters: { queries: 'failing' },
    allowsLoggedErrors: true,
    prepareScene: ({ page }) => waitForText(page, 'Couldn’t load your appliances'),
  },
  {
    name: 'detail-info',
    parameters: SAMPLE,
    prepareScene: ({ page }) => pressButton(page, /^Fridge,/),
  },
  {
    name: 'detail-longest',
    parameters: LONGEST,
    prepareScene: ({ page }) => pressButton(page, /^French door fridge.*Warranty: /),
  },
  {
    name: 'detail-name-only',
    async prepareScene({ page }) {
      await pressButton(page, 'Add appliance');
      await typeInto(page, 'Name', 'Kettle');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'detail-menu',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await pressButton(page, /^Fridge,/);
      await pressButton(page, 'More actions');
    },
  },
  {
    name: 'detail-toast',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await pressButton(page, /^Fridge,/);
      await pressButton(page, 'Copy serial');
    },
  },
  {
    name: 'editor-new',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await pressButton(page, 'Add appliance');
      await page.getByLabel('Room', { exact: true }).last().focus();
    },
  },
  {
    name: 'editor-filled',
    parameters: SAMPLE,
    prepareScene: ({ page }) => openEditor(page, /^Fridge,/),
  },
  {
    name: 'editor-longest',
    parameters: LONGEST,
    prepareScene: ({ page }) => openEditor(page, /^French door fridge.*Warranty: /),
  },
  {
    name: 'editor-messages',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await openEditor(page, /^Fridge,/);
      await typeInto(page, 'Price', 'abc');
      await pickDateOrTime(page, 'Installed', '2024-05-28');
      await page.getByLabel('Notes').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-rejected',
    async prepareScene({ page }) {
      await pressButton(page, 'Add appliance');
      await typeInto(page, 'Notes', 'Bought second hand');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-category',
    async prepareScene({ page }) {
      await pressButton(page, 'Add appliance');
      await pressButton(page, /^Type, /);
    },
  },
];
