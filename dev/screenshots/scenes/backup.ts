import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import type { Page } from 'playwright-core';
import { pickFile, pressButton, pressTab, waitForText } from '../../browser/pageActions';
import { PROJECT_DIRECTORY } from '../../browser/previewServer';
import type { Scene } from '../scene';

const BACKUP = readFileSync(path.join(PROJECT_DIRECTORY, 'test/fixtures/backup-schema-1.zip'));
const NEWER_BACKUP = zipSync({ 'manifest.json': strToU8('{"formatVersion":2}') });

async function pressSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await pressTab(page, 'Settings');
  await pressButton(page, name);
}

async function chooseBackup(page: Page, bytes: Uint8Array = BACKUP): Promise<void> {
  await pressSettingsRow(page, 'Restore');
  await pickFile(page, 'Choose backup file', 'backup.zip', bytes);
}

export const scenes: Scene[] = [
  {
    name: 'backup-ready',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await pressSettingsRow(page, /^Create backup/);
      await waitForText(page, 'Save to Files');
    },
  },
  {
    name: 'backup-omitted-files',
    parameters: { dataset: 'longest' },
    async prepareScene({ page, callControl }) {
      await callControl('deleteAttachmentFiles');
      await pressSettingsRow(page, /^Create backup/);
      await waitForText(page, /^Left out/);
    },
  },
  {
    name: 'backup-error',
    parameters: { dataset: 'sample' },
    allowsLoggedErrors: true,
    async prepareScene({ page, callControl }) {
      await callControl('updateSettings', { freeMegabytes: 1 });
      await pressSettingsRow(page, /^Create backup/);
      await waitForText(page, 'Not enough storage');
    },
  },
  {
    name: 'backup-saved',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await pressSettingsRow(page, /^Create backup/);
      await pressButton(page, 'Save to Files');
      await waitForText(page, 'Backup saved');
    },
  },
  {
    name: 'backup-restore-start',
    prepareScene: ({ page }) => pressButton(page, 'Restore a backup'),
  },
  {
    name: 'backup-restore-rejected',
    async prepareScene({ page }) {
      await chooseBackup(page, NEWER_BACKUP);
      await waitForText(page, 'Made by a newer version');
    },
  },
  {
    name: 'backup-restore-confirmation',
    parameters: { dataset: 'sample' },
    async prepareScene({ page }) {
      await chooseBackup(page);
      await waitForText(page, 'Restore this backup?');
    },
  },
  {
    name: 'backup-restore-progress',
    parameters: { dataset: 'sample' },
    async prepareScene({ page, callControl }) {
      await chooseBackup(page);
      await callControl('updateSettings', { commits: 'stalled' });
      await pressButton(page, 'Replace and restore');
      await waitForText(page, 'Restoring your backup…');
    },
  },
  {
    name: 'backup-restore-complete',
    async prepareScene({ page }) {
      await chooseBackup(page);
      await pressButton(page, 'Replace and restore');
      await waitForText(page, 'Backup restored');
    },
  },
];
