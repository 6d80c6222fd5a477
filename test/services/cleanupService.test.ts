import { getTemporaryRoot } from '../../src/services/storage/temporaryFiles';
import {
  exportBackup,
  ignoreProgress,
  listUnusedFiles,
  pickArchive,
  readPortableState,
  seedHousehold,
  writeOrphanFile,
} from '../helpers/backupActions';
import { SCHEMA_1_BACKUP } from '../helpers/backupArchives';
import { createTestServices } from '../helpers/createTestServices';
import { PDF_BYTES } from '../helpers/fileBytes';
import { suspendNextCall } from '../helpers/suspension';

/** A household, an orphan, a picker copy and a shared export. */
async function createServicesWithUnusedFiles() {
  const services = await createTestServices({ isUnlocked: true });
  const { disk, filePicker, fileSystem } = services.adapters;
  await seedHousehold(services);
  writeOrphanFile(services);
  filePicker.queueFile('manual.pdf', PDF_BYTES);
  await filePicker.pickDocument({ contentType: 'any' });
  disk.writeFileWithParents(`${getTemporaryRoot(fileSystem)}/export/Fridge.pdf`, PDF_BYTES);
  return services;
}

describe('the launch sweep', () => {
  test('deletes orphans, picker copies and shared exports', async () => {
    const services = await createServicesWithUnusedFiles();

    await services.cleanupService.sweepFiles();

    expect(await listUnusedFiles(services)).toEqual([]);
  });

  test('deletes the output of an interrupted print', async () => {
    const { cleanupService, adapters } = await createTestServices();
    const deletePrintOutput = jest.spyOn(adapters.pdfPrinter, 'deleteTemporaryFiles');

    await cleanupService.sweepFiles();

    expect(deletePrintOutput).toHaveBeenCalled();
  });

  test('keeps every other file', async () => {
    const services = await createTestServices();
    const { disk } = services.adapters;
    await seedHousehold(services);
    disk.writeFileWithParents('/documents/mmkv/default', PDF_BYTES);
    disk.writeFileWithParents('/documents/data/nameplate.db-journal', PDF_BYTES);
    disk.writeFileWithParents('/cache/image_cache/thumbnail', PDF_BYTES);
    const pathsBefore = disk.listFiles();

    await services.cleanupService.sweepFiles();

    expect(disk.listFiles()).toEqual(pathsBefore);
  });

  test('deletes no attachment when the records cannot be read', async () => {
    const services = await createServicesWithUnusedFiles();
    const stateBefore = await readPortableState(services);
    services.faults.failAt('sqlite.queryRows');

    await services.cleanupService.sweepFiles();

    expect(await readPortableState(services)).toEqual(stateBefore);
  });

  test('continues after a step fails', async () => {
    const services = await createServicesWithUnusedFiles();
    services.faults.failAt('filePicker.deleteTemporaryFiles');

    await services.cleanupService.sweepFiles();

    expect(await listUnusedFiles(services)).toEqual([expect.stringContaining('/picker/')]);
  });

  test('waits for a running restore', async () => {
    const services = await createTestServices();
    const restore = await pickArchive(services, SCHEMA_1_BACKUP);
    const resumeArchiver = suspendNextCall(services.adapters.archiver, 'extractEntries');

    const restoration = services.restoreService.restoreBackup(restore, ignoreProgress);
    const sweep = services.cleanupService.sweepFiles();
    setTimeout(resumeArchiver);
    await Promise.all([restoration, sweep]);

    expect((await readPortableState(services)).attachments).toHaveLength(2);
  });

  test('waits for a running backup', async () => {
    const services = await createServicesWithUnusedFiles();
    const resumeArchiver = suspendNextCall(services.adapters.archiver, 'createArchive');

    const creation = services.backupService.createBackup(ignoreProgress);
    const sweep = services.cleanupService.sweepFiles();
    setTimeout(resumeArchiver);
    const [backup] = await Promise.all([creation, sweep]);

    expect(backup.manifest.attachmentCount).toBe(2);
  });
});

describe('deleting all data', () => {
  test('deletes every record', async () => {
    const { cleanupService, readHousehold } = await createServicesWithUnusedFiles();

    await cleanupService.deleteAllData();

    expect(Object.values(await readHousehold()).flat()).toEqual([]);
  });

  test('deletes every attachment and temporary file', async () => {
    const { cleanupService, adapters } = await createServicesWithUnusedFiles();

    await cleanupService.deleteAllData();

    expect(adapters.disk.listFiles()).toEqual([]);
  });

  test('removes pending and delivered notifications', async () => {
    const { cleanupService, adapters } = await createTestServices();
    const { clock, reminderScheduler } = adapters;
    const data = { applianceId: 'fridge' };
    await reminderScheduler.schedule('delivered', clock.getTimestamp() + 1, 'Title', '', data);
    await reminderScheduler.schedule('pending', Date.parse('2030-01-01'), 'Title', '', data);
    clock.setDateTime('2027-01-11');
    reminderScheduler.deliverDueNotifications();

    await cleanupService.deleteAllData();

    expect([...reminderScheduler.listScheduled(), ...reminderScheduler.listDelivered()]).toEqual(
      [],
    );
  });

  test('keeps the unlock', async () => {
    const services = await createServicesWithUnusedFiles();

    await services.cleanupService.deleteAllData();

    expect((await services.relaunch()).unlockService.isUnlocked()).toBe(true);
  });

  test('keeps the settings', async () => {
    const services = await createServicesWithUnusedFiles();
    await exportBackup(services);
    const settingsBefore = services.settingsService.getSettings();

    await services.cleanupService.deleteAllData();

    expect((await services.relaunch()).settingsService.getSettings()).toEqual(settingsBefore);
  });
});
