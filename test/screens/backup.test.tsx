import { screen } from '@testing-library/react-native';
import { createSeededServices, listUnusedFiles } from '../helpers/backupActions';
import { SCHEMA_1_BACKUP } from '../helpers/backupArchives';
import { chooseBackupFile, saveBackupFile } from '../helpers/backupScreenActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import {
  answerConfirmation,
  flushUpdates,
  openHomeTab,
  pressButton,
} from '../helpers/screenActions';
import { suspendNextCall } from '../helpers/suspension';

async function openSettings(lastBackupAt: string | null = null) {
  const services = await createSeededServices();
  services.settingsService.updateSettings({ lastBackupAt });
  await renderApp(services);
  await openHomeTab('Settings');
  return services;
}

async function openRestoreConfirmation() {
  const services = await openSettings();
  await chooseBackupFile(services, SCHEMA_1_BACKUP);
  return services;
}

describe('the Create backup row', () => {
  test.each([
    [null, 'Not backed up from this phone yet'],
    ['2026-12-02T18:12:00.000Z', 'Last backup Dec 2, 2026'],
    ['2026-06-01T18:12:00.000Z', 'No backup since Jun 1, 2026'],
  ])('with lastBackupAt %s reads "%s"', async (lastBackupAt, expectedText) => {
    await openSettings(lastBackupAt);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('warns when every appliance was added after the last backup', async () => {
    const services = await createTestServices();
    services.settingsService.updateSettings({ lastBackupAt: '2027-01-08T08:00:00.000Z' });
    await services.createAppliance({ createdAt: '2027-01-09T08:00:00.000Z' });
    await renderApp(services);

    await openHomeTab('Settings');

    expect(
      await screen.findByText('These records aren’t in your Jan 8, 2027 backup'),
    ).toBeVisible();
  });

  test('shows the date of a confirmed save', async () => {
    await saveBackupFile(await openSettings());

    expect(await screen.findByText('Last backup Jan 10, 2027')).toBeVisible();
  });
});

describe('creating a backup', () => {
  test('shows progress and cannot be closed', async () => {
    const { adapters } = await openSettings();
    const resumeArchiver = suspendNextCall(adapters.archiver, 'createArchive');
    await pressButton(/^Create backup/);

    await pressButton('Close');

    expect(screen.getByRole('progressbar', { name: 'Creating your backup…' })).toBeOnTheScreen();
    await flushUpdates(resumeArchiver);
  });

  test('names a file that was left out', async () => {
    const { adapters, getAttachmentPath, photo } = await openSettings();
    adapters.disk.deletePath(getAttachmentPath(photo));

    await pressButton(/^Create backup/);

    expect(await screen.findByText(/Left out 1 file.*Rating plate · Boiler/s)).toBeVisible();
  });

  test('explains that a share does not count as a backup', async () => {
    await openSettings();
    await pressButton(/^Create backup/);

    await pressButton('Share');

    expect(screen.getByText(/only Save to Files counts/)).toBeVisible();
  });

  test('can be retried after a full disk', async () => {
    const { adapters } = await openSettings();
    adapters.disk.setFreeBytes(1);
    await pressButton(/^Create backup/);
    expect(await screen.findByText(/^Not enough storage/)).toBeVisible();

    adapters.disk.setFreeBytes(2 ** 30);
    await pressButton('Try again');

    expect(await screen.findByText('Nameplate-backup-2027-01-10.zip')).toBeVisible();
  });

  test('reports a failed save and keeps the archive', async () => {
    const { faults } = await openSettings();
    await pressButton(/^Create backup/);
    faults.failAt('shareSheet.saveFile');
    await pressButton('Save to Files');
    expect(screen.getByText(/^The backup didn’t get there/)).toBeVisible();

    await pressButton('Save to Files');

    expect(await screen.findByText('Backup saved')).toBeVisible();
  });

  test('cannot be closed while the archive is being saved', async () => {
    const { adapters } = await openSettings();
    const resumeSave = suspendNextCall(adapters.shareSheet, 'saveFile');
    await pressButton(/^Create backup/);
    await pressButton('Save to Files');

    await pressButton('Close');
    await flushUpdates(resumeSave);

    expect(screen.getByText('Backup saved')).toBeVisible();
  });

  test('leaves no temporary file when it is dismissed', async () => {
    const services = await openSettings();
    await pressButton(/^Create backup/);

    await pressButton('Not now');

    expect(await listUnusedFiles(services)).toEqual([]);
  });
});

describe('restoring', () => {
  test('shows the date and counts of the backup', async () => {
    await openRestoreConfirmation();

    expect(screen.getByText(/^Made Dec 2, 2026 at 6:12\sPM$/)).toBeVisible();
    expect(screen.getByLabelText('3 appliances')).toBeVisible();
  });

  test('shows what will be replaced', async () => {
    await openRestoreConfirmation();

    expect(
      screen.getByText('The 1 appliance and 2 files now on this phone will be replaced.'),
    ).toBeVisible();
  });

  test('from the empty list shows the restored appliances', async () => {
    const { adapters } = await renderApp();
    adapters.filePicker.queueFile('backup.zip', SCHEMA_1_BACKUP);

    await pressButton('Restore a backup');
    await pressButton('Choose backup file');
    await pressButton('Replace and restore');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Rice cooker/ })).toBeVisible();
  });

  test('stays on its first step when the picker is cancelled', async () => {
    const { adapters } = await openSettings();
    adapters.filePicker.queueCancel();
    await pressButton('Restore');

    await pressButton('Choose backup file');

    expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeEnabled();
  });

  test('deletes the picked copy when it is cancelled', async () => {
    const services = await openRestoreConfirmation();

    await pressButton('Cancel');

    expect(await listUnusedFiles(services)).toEqual([]);
  });

  test('continues after a backup of the current data', async () => {
    await openRestoreConfirmation();
    await pressButton('Back up current data first');
    await pressButton('Save to Files');
    expect(screen.getByText('Your current data is backed up.')).toBeVisible();

    await pressButton('Replace and restore');

    expect(await screen.findByText('Backup restored')).toBeVisible();
  });

  test('does not count a share as a backup of the current data', async () => {
    await openRestoreConfirmation();
    await pressButton('Back up current data first');

    await pressButton('Share');
    await pressButton('Back to restore');

    expect(screen.getByRole('button', { name: 'Back up current data first' })).toBeVisible();
  });

  test('shows progress and cannot be closed', async () => {
    const { adapters } = await openRestoreConfirmation();
    const resumeArchiver = suspendNextCall(adapters.archiver, 'extractEntries');
    await pressButton('Replace and restore');

    await pressButton('Close');

    expect(screen.getByRole('progressbar', { name: 'Restoring your backup…' })).toBeOnTheScreen();
    await flushUpdates(resumeArchiver);
  });

  test('says that nothing changed when the commit fails', async () => {
    const { faults } = await openRestoreConfirmation();
    faults.failAt('sqlite.executeBatch');

    await pressButton('Replace and restore');

    expect(screen.getByText(/didn’t finish.*Nothing on this phone was changed/)).toBeVisible();
  });
});

test('a cancelled Delete all data keeps the records', async () => {
  const { adapters, readHousehold } = await openSettings();

  await pressButton('Delete all data');
  await answerConfirmation(adapters, 'Cancel');

  expect((await readHousehold()).appliances).toHaveLength(1);
});

test('a restore above the free limit leads to the Unlock sheet', async () => {
  await openRestoreConfirmation();
  await pressButton('Replace and restore');

  await pressButton('Unlock or restore purchase');

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeVisible();
});
