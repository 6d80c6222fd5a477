import { getAttachmentFilesDirectory } from '../../src/services/storage/attachmentFiles';
import type { TestOptions } from './createTestAdapters';
import { createTestServices, type TestServices } from './createTestServices';
import { JPEG_BYTES } from './fileBytes';

export const ignoreProgress = () => {};

/** Seeds one appliance that has a record in every table, and two files. */
export async function seedHousehold(services: TestServices) {
  const { id: applianceId } = await services.createAppliance({ name: 'Boiler' });
  const reminder = await services.createReminder({ applianceId });
  const event = await services.createEvent({ applianceId, reminderId: reminder.id });
  await services.createPart({ applianceId });
  const receipt = await services.createAttachment({ applianceId, eventId: event.id });
  const photo = await services.createAttachment(
    { applianceId, kind: 'photo', displayName: 'Rating plate', mimeType: 'image/jpeg' },
    JPEG_BYTES,
  );
  return { applianceId, receipt, photo, reminder };
}

/** Resolves the services together with the records of `seedHousehold`. */
export async function createSeededServices(options?: TestOptions) {
  const services = await createTestServices(options);
  return { ...services, ...(await seedHousehold(services)) };
}

/** Creates and saves a backup, and resolves the bytes that the user receives. */
export async function exportBackup({ backupService, adapters }: TestServices) {
  const backup = await backupService.createBackup(ignoreProgress);
  await backupService.saveBackup(backup);
  await backupService.discardBackup(backup);
  return adapters.shareSheet.savedFiles.at(-1)?.bytes ?? new Uint8Array();
}

export async function pickArchive({ restoreService, adapters }: TestServices, bytes: Uint8Array) {
  adapters.filePicker.queueFile('backup.zip', bytes);
  const restore = await restoreService.pickBackup();
  if (restore === null) {
    throw new Error('pickBackup resolved null for a queued file');
  }
  return restore;
}

export async function restoreArchive(services: TestServices, bytes: Uint8Array): Promise<void> {
  const restore = await pickArchive(services, bytes);
  try {
    await services.restoreService.restoreBackup(restore, ignoreProgress);
  } finally {
    await services.restoreService.discardRestore(restore);
  }
}

/**
 * The records in row order, with each file's content in place of its `relPath` and without
 * `notificationId`. It throws when a record lacks its file.
 */
export async function readPortableState(services: TestServices) {
  const household = await services.readHousehold();
  return {
    ...household,
    reminders: household.reminders.map(({ notificationId, ...reminder }) => reminder),
    attachments: household.attachments.map(({ relPath, ...attachment }) => {
      const bytes = services.adapters.disk.readFile(services.getAttachmentPath({ relPath }));
      return { ...attachment, content: Buffer.from(bytes).toString('base64') };
    }),
  };
}

/** Lists the orphans and every file in the cache directory. */
export async function listUnusedFiles(services: TestServices): Promise<string[]> {
  const { disk, fileSystem } = services.adapters;
  const usedPaths = (await services.readHousehold()).attachments.map(services.getAttachmentPath);
  return [
    ...disk.listFiles(getAttachmentFilesDirectory(fileSystem)),
    ...disk.listFiles(fileSystem.cacheDirectory),
  ].filter(filePath => !usedPaths.includes(filePath));
}

export function writeOrphanFile({ adapters, getAttachmentPath }: TestServices): string {
  const orphanPath = getAttachmentPath({ relPath: 'files/orphan.jpg' });
  adapters.disk.writeFileWithParents(orphanPath, JPEG_BYTES);
  return orphanPath;
}
