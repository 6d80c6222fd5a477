import { findHouseholdCreatedAt } from '../../database/household';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import type { ProgressListener } from '../../platform/archiver';
import type { SharedFile } from '../../platform/shareSheet';
import type { ServiceContext } from '../serviceContext';
import { runBestEffort } from '../storage/bestEffort';
import { deleteOrphanFiles } from '../storage/orphanFiles';
import { createTemporaryDirectory } from '../storage/temporaryFiles';
import { readBackupSnapshot, type OmittedFile } from './backupSnapshot';
import { writeBackup } from './backupWriter';
import { discardDirectory } from './workingDirectory';

/** A verified archive in a temporary directory. Its owner calls `discardBackup`. */
export interface CreatedBackup {
  directory: string;
  fileName: string;
  manifest: BackupManifest;
  omittedFiles: OmittedFile[];
}

function toSharedFile({ directory, fileName }: CreatedBackup): SharedFile {
  return { path: `${directory}/${fileName}`, mimeType: 'application/zip' };
}

export function createBackupService(context: ServiceContext) {
  const { fileSystem, logger, runWithWriteLock, settingsService, shareSheet } = context;
  const sharedBackups = new WeakSet<CreatedBackup>();

  return {
    findHouseholdCreatedAt: () => findHouseholdCreatedAt(context.database),

    createBackup(onProgress: ProgressListener): Promise<CreatedBackup> {
      return runWithWriteLock(async () => {
        onProgress(0);
        // Temporary files are not swept here: one can be the archive of a pending restore.
        await deleteOrphanFiles(context);
        const snapshot = await readBackupSnapshot(context);
        const fileName = `Nameplate-backup-${context.getLocalDateTime().date}.zip`;
        const directory = await createTemporaryDirectory(fileSystem);
        try {
          await writeBackup(context, snapshot, `${directory}/${fileName}`, onProgress);
        } catch (error) {
          await discardDirectory(context, directory);
          throw error;
        }
        const { manifest, omittedFiles } = snapshot;
        return { directory, fileName, manifest, omittedFiles };
      });
    },

    /** Resolves `true` on a confirmed save, which is the only event that sets `lastBackupAt`. */
    async saveBackup(backup: CreatedBackup): Promise<boolean> {
      const isSaved = await shareSheet.saveFile(toSharedFile(backup));
      if (isSaved) {
        await runBestEffort(logger, 'Storing lastBackupAt', () =>
          settingsService.updateSettings({ lastBackupAt: context.getIsoTimestamp() }),
        );
      }
      return isSaved;
    },

    shareBackup(backup: CreatedBackup): Promise<void> {
      sharedBackups.add(backup);
      return shareSheet.shareFile(toSharedFile(backup));
    },

    /** A shared archive stays until the launch sweep, because its receiver may still read it. */
    async discardBackup(backup: CreatedBackup): Promise<void> {
      if (!sharedBackups.has(backup)) {
        await discardDirectory(context, backup.directory);
      }
    },
  };
}
