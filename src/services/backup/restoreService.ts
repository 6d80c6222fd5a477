import { applianceTable } from '../../database/applianceTable';
import { attachmentTable } from '../../database/attachmentTable';
import { buildReplaceHousehold } from '../../database/household';
import { InvalidBackupFileError } from '../../domain/backup/backupErrors';
import { clearNotificationIds } from '../../domain/backup/backupFormat';
import type { Attachment } from '../../domain/records/attachment';
import type { ProgressListener } from '../../platform/archiver';
import type { PickedFile } from '../../platform/filePicker';
import { assertFreeSpace } from '../../platform/freeSpace';
import type { ServiceContext } from '../serviceContext';
import {
  createRelPath,
  getAttachmentFilesDirectory,
  getAttachmentPath,
} from '../storage/attachmentFiles';
import { runBestEffort } from '../storage/bestEffort';
import { deleteOrphanFiles } from '../storage/orphanFiles';
import { discardPickedFiles } from '../storage/pickedFiles';
import { extractEntries, findExtractedFile } from './archiveExtraction';
import { readBackup, type ValidatedBackup } from './backupReader';
import { runInWorkingDirectory } from './workingDirectory';

/** A picked archive that has passed validation. Its owner calls `discardRestore`. */
export interface PendingRestore extends ValidatedBackup {
  archiveFile: PickedFile;
}

/** The overall progress at the end of each phase. */
const EXTRACTED_FRACTION = 0.7;
const STORED_FRACTION = 0.9;

export function createRestoreService(context: ServiceContext) {
  const { database, filePicker, fileSystem, logger, runWithWriteLock, settingsService } = context;

  /** Extracts the attachments, and verifies each file's actual size. */
  async function extractAttachments(
    { archiveFile, archivedAttachments, filesPath }: PendingRestore,
    outputDirectory: string,
    onProgress: ProgressListener,
  ) {
    if (archivedAttachments.length === 0) {
      return [];
    }
    await extractEntries(context, {
      archivePath: archiveFile.path,
      selectedPath: filesPath,
      outputDirectory,
      onProgress: fraction => onProgress(fraction * EXTRACTED_FRACTION),
    });
    const extractedFiles: { attachment: Attachment; path: string }[] = [];
    for (const { attachment, entry } of archivedAttachments) {
      const file = await findExtractedFile(fileSystem, outputDirectory, entry);
      if (file?.sizeBytes !== attachment.sizeBytes) {
        throw new InvalidBackupFileError(attachment, file?.sizeBytes ?? null);
      }
      extractedFiles.push({ attachment, path: file.path });
    }
    return extractedFiles;
  }

  /** The files get new names, so no current file changes. They are orphans until the commit. */
  function storeAttachments(restore: PendingRestore, onProgress: ProgressListener) {
    return runInWorkingDirectory(context, async directory => {
      const extractedFiles = await extractAttachments(restore, directory, onProgress);
      await fileSystem.createDirectory(getAttachmentFilesDirectory(fileSystem));
      const attachments: Attachment[] = [];
      for (const { attachment, path } of extractedFiles) {
        const relPath = createRelPath(attachment.mimeType);
        await fileSystem.moveFile(path, getAttachmentPath(fileSystem, relPath));
        attachments.push({ ...attachment, relPath });
      }
      return attachments;
    });
  }

  return {
    /** Counts what a restore would replace. */
    async countCurrentRecords() {
      return {
        applianceCount: await applianceTable.countRows(database),
        attachmentCount: await attachmentTable.countRows(database),
      };
    },

    /** Resolves `null` on cancel. A rejected archive's copy is deleted. */
    async pickBackup(): Promise<PendingRestore | null> {
      const archiveFile = await filePicker.pickDocument({ contentType: 'any' });
      if (archiveFile === null) {
        return null;
      }
      try {
        const backup = await runWithWriteLock(() => readBackup(context, archiveFile.path));
        await assertFreeSpace(fileSystem, backup.requiredBytes);
        return { ...backup, archiveFile };
      } catch (error) {
        await discardPickedFiles(context, [archiveFile]);
        throw error;
      }
    },

    /** Rejects only before the commit, with the data unchanged and `restore` still usable. */
    restoreBackup(restore: PendingRestore, onProgress: ProgressListener): Promise<void> {
      return runWithWriteLock(async () => {
        const { settings, ...household } = clearNotificationIds(restore.data);
        await assertFreeSpace(fileSystem, restore.requiredBytes);
        try {
          const attachments = await storeAttachments(restore, onProgress);
          onProgress(STORED_FRACTION);
          await database.commit(buildReplaceHousehold({ ...household, attachments }));
          await runBestEffort(logger, 'Applying the restored settings', () =>
            settingsService.updateSettings(settings),
          );
        } finally {
          // The orphans are the old files after a commit, and the new files after a failure.
          await deleteOrphanFiles(context);
        }
        onProgress(1);
      });
    },

    discardRestore: ({ archiveFile }: PendingRestore) =>
      runWithWriteLock(() => discardPickedFiles(context, [archiveFile])),
  };
}
