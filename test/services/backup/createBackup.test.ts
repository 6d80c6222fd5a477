import { strFromU8 } from 'fflate';
import type { Disk } from '../../../dev/standIns/disk';
import { FREE_SPACE_MARGIN_BYTES, MAX_BACKUP_DATA_BYTES } from '../../../src/constants/limits';
import { BackupTooLargeError } from '../../../src/domain/backup/backupErrors';
import { StorageFullError } from '../../../src/domain/errors';
import {
  createSeededServices,
  exportBackup,
  ignoreProgress,
  listUnusedFiles,
  restoreArchive,
  writeOrphanFile,
} from '../../helpers/backupActions';
import { readArchive } from '../../helpers/backupArchives';
import { createTestServices } from '../../helpers/createTestServices';
import { JPEG_BYTES, PDF_BYTES } from '../../helpers/fileBytes';
import { suspendNextCall } from '../../helpers/suspension';

describe('the archive', () => {
  test('is named after the local date', async () => {
    const { backupService } = await createTestServices({ timeZone: 'Pacific/Auckland' });

    const backup = await backupService.createBackup(ignoreProgress);

    expect(backup.fileName).toBe('Nameplate-backup-2027-01-10.zip');
  });

  test('holds the manifest, the data and each attachment under its relPath', async () => {
    const services = await createSeededServices();

    const { files } = readArchive(await exportBackup(services));

    expect(Object.keys(files).sort()).toEqual(
      ['manifest.json', 'data.json', services.receipt.relPath, services.photo.relPath].sort(),
    );
  });

  test('has a manifest with the versions, the time and the counts', async () => {
    const { manifest } = readArchive(await exportBackup(await createSeededServices()));

    expect(manifest).toEqual({
      formatVersion: 1,
      schemaVersion: 2,
      createdAt: '2027-01-10T08:00:00.000Z',
      applianceCount: 1,
      attachmentCount: 2,
      totalBytes: PDF_BYTES.length + JPEG_BYTES.length,
    });
  });

  test('holds neither the entitlement nor lastBackupAt', async () => {
    const services = await createSeededServices({ isUnlocked: true });
    await exportBackup(services);

    const { files } = readArchive(await exportBackup(services));

    const text = Object.values(files).map(bytes => strFromU8(bytes));
    expect(text.join()).not.toMatch(/unlock|entitlement|lastBackupAt/i);
  });

  test('is one snapshot although a delete is requested while it is written', async () => {
    const services = await createSeededServices();
    const resumeArchiver = suspendNextCall(services.adapters.archiver, 'createArchive');

    const archive = exportBackup(services);
    const deletion = services.applianceService.deleteAppliance(services.applianceId);
    resumeArchiver();
    await deletion;

    expect(Object.keys(readArchive(await archive).files)).toHaveLength(4);
  });
});

describe('an orphan', () => {
  test('is deleted before the archive is written', async () => {
    const services = await createSeededServices();
    const orphanPath = writeOrphanFile(services);

    await exportBackup(services);

    expect(services.adapters.disk.hasFile(orphanPath)).toBe(false);
  });

  test('that cannot be deleted is not archived', async () => {
    const services = await createSeededServices();
    const orphanPath = writeOrphanFile(services);
    services.faults.failAt('fileSystem.deletePath');

    const { files } = readArchive(await exportBackup(services));

    expect(services.adapters.disk.hasFile(orphanPath)).toBe(true);
    expect(Object.keys(files)).not.toContain('files/orphan.jpg');
  });
});

describe.each([
  ['is missing', (disk, filePath) => disk.deletePath(filePath)],
  ['has the wrong size', (disk, filePath) => disk.writeFile(filePath, JPEG_BYTES.slice(1))],
] satisfies [string, (disk: Disk, filePath: string) => void][])(
  'an attachment whose file %s',
  (_condition, damageFile) => {
    async function createDamagedServices() {
      const services = await createSeededServices();
      damageFile(services.adapters.disk, services.getAttachmentPath(services.photo));
      return services;
    }

    test('is named as omitted', async () => {
      const { backupService } = await createDamagedServices();

      const { omittedFiles } = await backupService.createBackup(ignoreProgress);

      expect(omittedFiles).toEqual([{ displayName: 'Rating plate', applianceName: 'Boiler' }]);
    });

    test('is left out of a backup that still restores', async () => {
      const services = await createDamagedServices();

      await restoreArchive(services, await exportBackup(services));

      const { attachments } = await services.readHousehold();
      expect(attachments.map(({ id }) => id)).toEqual([services.receipt.id]);
    });
  },
);

describe('no backup is offered', () => {
  test('when the disk is too full', async () => {
    const { backupService, adapters } = await createSeededServices();
    adapters.disk.setFreeBytes(FREE_SPACE_MARGIN_BYTES);

    await expect(backupService.createBackup(ignoreProgress)).rejects.toThrow(StorageFullError);
  });

  test('when the written archive lacks a file', async () => {
    const { backupService, adapters } = await createSeededServices();
    const { createArchive } = adapters.archiver;
    jest
      .spyOn(adapters.archiver, 'createArchive')
      .mockImplementation((sourcePaths, ...rest) =>
        createArchive(sourcePaths.slice(0, 2), ...rest),
      );

    await expect(backupService.createBackup(ignoreProgress)).rejects.toThrow('lacks the entries');
  });

  test('when data.json exceeds the restore limit', async () => {
    const { backupService, adapters } = await createSeededServices();
    jest.spyOn(adapters.fileSystem, 'getFileSize').mockResolvedValue(MAX_BACKUP_DATA_BYTES + 1);

    await expect(backupService.createBackup(ignoreProgress)).rejects.toThrow(BackupTooLargeError);
  });

  test('when a restore would reject the records', async () => {
    const { backupService, createAppliance } = await createTestServices();
    await createAppliance({ purchaseDate: '2027-02-30' });

    await expect(backupService.createBackup(ignoreProgress)).rejects.toThrow('restore validation');
  });
});

describe('lastBackupAt', () => {
  test('is set by a confirmed save', async () => {
    const services = await createSeededServices();

    await exportBackup(services);

    expect(services.settingsService.getSettings().lastBackupAt).toBe('2027-01-10T08:00:00.000Z');
  });

  test('is not set by a cancelled save', async () => {
    const services = await createSeededServices();
    services.adapters.shareSheet.cancelNextSave();

    await exportBackup(services);

    expect(services.settingsService.getSettings().lastBackupAt).toBeNull();
  });

  test('is not set by a share', async () => {
    const { backupService, settingsService } = await createSeededServices();

    await backupService.shareBackup(await backupService.createBackup(ignoreProgress));

    expect(settingsService.getSettings().lastBackupAt).toBeNull();
  });
});

describe('discarding', () => {
  test('a saved backup leaves no temporary file', async () => {
    const services = await createSeededServices();

    await exportBackup(services);

    expect(await listUnusedFiles(services)).toEqual([]);
  });

  test('a shared backup keeps the archive for its receiver', async () => {
    const services = await createSeededServices();
    const backup = await services.backupService.createBackup(ignoreProgress);
    await services.backupService.shareBackup(backup);

    await services.backupService.discardBackup(backup);

    expect(await listUnusedFiles(services)).toEqual([expect.stringContaining(backup.fileName)]);
  });
});
