import type { Page } from 'playwright-core';
import { pickDateOrTime, pressButton, typeInto, waitForText } from '../../browser/pageActions';
import { SCHEDULING_FAILURE_EVENT } from '../../preview/schedulingFailure';
import type { Scene } from '../scene';

const SAMPLE = { dataset: 'sample' } as const;

const openRemindersTab = (page: Page) => page.getByLabel('Reminders', { exact: true }).click();
const chooseOption = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function openInfo(page: Page, name: string) {
  await pressButton(page, new RegExp(`^${name}.*Warranty: `));
}

async function openApplianceReminders(page: Page, name: string) {
  await openInfo(page, name);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Reminders');
}

async function openNewReminder(page: Page) {
  await openRemindersTab(page);
  await pressButton(page, 'Add reminder');
}

export const scenes: Scene[] = [
  { name: 'reminders-empty', prepareScene: ({ page }) => openRemindersTab(page) },
  {
    name: 'reminders-list',
    parameters: { ...SAMPLE, notifications: 'denied' },
    prepareScene: ({ page }) => openRemindersTab(page),
  },
  {
    name: 'reminders-longest',
    parameters: { dataset: 'longest' },
    prepareScene: ({ page }) => openRemindersTab(page),
  },
  {
    name: 'reminders-loading',
    parameters: SAMPLE,
    async prepareScene({ page, callControl }) {
      await waitForText(page, 'Dishwasher');
      await callControl('updateSettings', { queries: 'stalled' });
      await openRemindersTab(page);
    },
  },
  {
    name: 'reminders-error',
    parameters: SAMPLE,
    allowsLoggedErrors: true,
    async prepareScene({ page, callControl }) {
      await waitForText(page, 'Dishwasher');
      await callControl('updateSettings', { queries: 'failing' });
      await openRemindersTab(page);
    },
  },
  {
    name: 'reminders-unscheduled',
    parameters: SAMPLE,
    allowsLoggedErrors: true,
    async prepareScene({ page }) {
      await openRemindersTab(page);
      await page.dispatchEvent('body', SCHEDULING_FAILURE_EVENT);
      await pressButton(page, /^Done: Replace air filter/);
      await page.getByText('Unscheduled').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-banner-longest',
    parameters: { dataset: 'longest' },
    prepareScene: ({ page }) => waitForText(page, '365 days overdue'),
  },
  {
    name: 'reminders-info-warranty',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await openInfo(page, 'Fridge');
      await page.getByText('Reminder in 10 days').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-banner',
    parameters: SAMPLE,
    prepareScene: ({ page }) => waitForText(page, '3 days overdue'),
  },
  {
    name: 'reminders-info-due',
    parameters: SAMPLE,
    prepareScene: ({ page }) => pressButton(page, /^Replace air filter/),
  },
  {
    name: 'reminders-info-done',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await pressButton(page, /^Replace air filter/);
      await pressButton(page, /^Done: /);
      await waitForText(page, 'Undo');
    },
  },
  {
    name: 'reminders-info-suggestions',
    parameters: SAMPLE,
    async prepareScene({ page, callControl }) {
      await waitForText(page, 'Dishwasher');
      await callControl('pressNotification', { applianceId: 'washer' });
      await page.getByText('Replace hoses').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reminders-appliance',
    parameters: SAMPLE,
    prepareScene: ({ page }) => openApplianceReminders(page, 'Fridge'),
  },
  {
    name: 'reminders-editor-errors',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await openNewReminder(page);
      await pickDateOrTime(page, 'Due date', '2027-01-02');
      await chooseOption(page, 'Months');
      await typeInto(page, 'Every how many months?', '61');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'reminders-editor-appliances',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await openNewReminder(page);
      await pressButton(page, /^Appliance, /);
    },
  },
  {
    name: 'reminders-editor-warranty',
    parameters: SAMPLE,
    async prepareScene({ page }) {
      await openRemindersTab(page);
      await pressButton(page, /^Warranty ends/);
    },
  },
];
