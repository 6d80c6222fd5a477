import { buildDeleteHousehold } from '../database/household';
import type { ServiceContext } from './serviceContext';
import { runBestEffort } from './storage/bestEffort';
import { deleteOrphanFiles } from './storage/orphanFiles';
import { getTemporaryRoot } from './storage/temporaryFiles';

export function createCleanupService(context: ServiceContext) {
  const { database, filePicker, fileSystem, logger, pdfPrinter, reminderScheduler } = context;

  /** Temporary files go first: a pick takes no lock, so they must be gone before one can finish. */
  async function deleteUnusedFiles(): Promise<void> {
    await runBestEffort(logger, 'Deleting picker copies', () => filePicker.deleteTemporaryFiles());
    await runBestEffort(logger, 'Deleting print output', () => pdfPrinter.deleteTemporaryFiles());
    await runBestEffort(logger, 'Deleting the temporary root', () =>
      fileSystem.deletePath(getTemporaryRoot(fileSystem)),
    );
    await deleteOrphanFiles(context);
  }

  return {
    /** Call it only at launch: later, an open screen can own a temporary file. */
    sweepFiles: () => context.runWithWriteLock(deleteUnusedFiles),

    /** Keeps the settings and the entitlement. Rejects only when nothing was deleted. */
    deleteAllData(): Promise<void> {
      return context.runWithWriteLock(async () => {
        await database.commit(buildDeleteHousehold());
        await runBestEffort(logger, 'Cancelling notifications', () =>
          reminderScheduler.cancelAll(),
        );
        await deleteUnusedFiles();
      });
    },
  };
}
