import { MAX_ATTACHMENT_BYTES } from '../constants/limits';
import { applianceTable } from '../database/applianceTable';
import { attachmentTable } from '../database/attachmentTable';
import { MissingFileError } from '../domain/attachmentErrors';
import { createSafeFileName } from '../domain/fileNames';
import {
  attachmentInputSchema,
  getFileExtension,
  type AttachmentInput,
} from '../domain/records/attachment';
import type { PickedFile } from '../platform/filePicker';
import { assertFreeSpace } from '../platform/freeSpace';
import type { SharedFile } from '../platform/shareSheet';
import {
  commitWithDrafts,
  validatePickedFile,
  type AttachmentDraft,
  type ValidatedFile,
} from './attachmentDrafts';
import type { ServiceContext } from './serviceContext';
import {
  deleteAttachmentFiles,
  getAttachmentPath,
  getAttachmentUri,
} from './storage/attachmentFiles';
import { discardPickedFiles } from './storage/pickedFiles';
import { createTemporaryDirectory } from './storage/temporaryFiles';

export type AttachmentSource = 'camera' | 'photos' | 'documents';

export function createAttachmentService(context: ServiceContext) {
  const { database, filePicker, fileSystem, runWithWriteLock, shareSheet } = context;

  function openPicker(source: AttachmentSource): Promise<PickedFile | null> {
    switch (source) {
      case 'camera':
        return filePicker.takePhoto();
      case 'photos':
        return filePicker.pickPhoto();
      case 'documents':
        return filePicker.pickDocument({
          contentType: 'pdfOrImage',
          maxSizeBytes: MAX_ATTACHMENT_BYTES,
        });
    }
  }

  /** Android shares only from the cache, and a receiver sees the name of the copy. */
  async function createSharedCopy(id: string): Promise<SharedFile> {
    const { displayName, mimeType, relPath } = await attachmentTable.getById(database, id);
    const sourcePath = getAttachmentPath(fileSystem, relPath);
    const sizeBytes = await fileSystem.getFileSize(sourcePath);
    if (sizeBytes === null) {
      throw new MissingFileError(relPath);
    }
    await assertFreeSpace(fileSystem, sizeBytes);
    const directory = await createTemporaryDirectory(fileSystem);
    const path = `${directory}/${createSafeFileName(displayName, getFileExtension(mimeType))}`;
    await fileSystem.copyFile(sourcePath, path);
    return { path, mimeType };
  }

  return {
    listAttachments: (applianceId: string) =>
      attachmentTable.listByAppliance(database, applianceId),

    /** A new event, whose `eventId` is undefined, has none. */
    listEventAttachments: async (eventId: string | undefined) =>
      eventId ? attachmentTable.listByEvent(database, eventId) : [],

    async findAttachment(id: string) {
      const attachment = await attachmentTable.findById(database, id);
      if (attachment === null) {
        return null;
      }
      const path = getAttachmentPath(fileSystem, attachment.relPath);
      return { attachment, isFileMissing: (await fileSystem.getFileSize(path)) === null };
    },

    getStoredFileUri: (relPath: string) => getAttachmentUri(fileSystem, relPath),

    getPickedFileUri: (file: PickedFile) => fileSystem.getFileUri(file.path),

    /** Resolves `null` on cancel. The caller saves the file in a draft, or discards it. */
    async pickFile(source: AttachmentSource): Promise<ValidatedFile | null> {
      const file = await openPicker(source);
      if (file === null) {
        return null;
      }
      try {
        return await validatePickedFile(context, file);
      } catch (error) {
        await discardPickedFiles(context, [file]);
        throw error;
      }
    },

    discardFiles: (files: PickedFile[]) => discardPickedFiles(context, files),

    addAttachment(applianceId: string, draft: AttachmentDraft): Promise<void> {
      return runWithWriteLock(async () => {
        await applianceTable.getById(database, applianceId);
        await commitWithDrafts(context, { drafts: [draft], owner: { applianceId, eventId: null } });
      });
    },

    updateAttachment(id: string, input: AttachmentInput): Promise<void> {
      return runWithWriteLock(async () => {
        const storedAttachment = await attachmentTable.getById(database, id);
        const attachment = { ...storedAttachment, ...attachmentInputSchema.parse(input) };
        await database.commit([attachmentTable.buildUpdate([attachment])]);
      });
    },

    /** Deletes the record first, so no record ever lacks its file. */
    deleteAttachment(id: string): Promise<void> {
      return runWithWriteLock(async () => {
        const attachment = await attachmentTable.getById(database, id);
        await database.commit([attachmentTable.buildDelete([id])]);
        await deleteAttachmentFiles(context, [attachment]);
      });
    },

    /** The receiver can read the copy after this resolves, so the launch sweep deletes it. */
    async shareAttachment(id: string): Promise<void> {
      const sharedCopy = await runWithWriteLock(() => createSharedCopy(id));
      await shareSheet.shareFile(sharedCopy);
    },
  };
}
