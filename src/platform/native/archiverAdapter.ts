import { Mutex } from 'async-mutex';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../archiver';
import type { FileSystem } from '../fileSystem';
import type { Logger } from '../logger';
import { measureTotalBytes, pollArchiveProgress } from './archiveProgress';
import { rethrowGenericWriteError } from './freeSpace';

export function createArchiverAdapter(fileSystem: FileSystem, logger: Logger): Archiver {
  // The library has one progress event stream and one cancellation flag for all operations.
  const mutex = new Mutex();

  return {
    createArchive: (sourcePaths, archivePath, onProgress) =>
      mutex.runExclusive(async () => {
        // Android would add to an existing archive.
        await fileSystem.deletePath(archivePath);
        const totalBytes = await measureTotalBytes(sourcePaths);
        const stopPolling = pollArchiveProgress(fileSystem, logger, {
          archivePath,
          totalBytes,
          onProgress,
        });
        try {
          // Photos and PDFs are already compressed, so a higher level would only cost time.
          await zip(sourcePaths, archivePath, { compressionLevel: BEST_SPEED }).catch(
            rethrowGenericWriteError,
          );
        } catch (error) {
          await fileSystem.deletePath(archivePath);
          throw error;
        } finally {
          stopPolling();
        }
        onProgress(1);
      }),

    async listEntries(archivePath) {
      const entries = await mutex.runExclusive(() => listContents(archivePath));
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        sizeBytes: size,
        isDirectory,
        isEncrypted,
      }));
    },

    extractEntries: (archivePath, selectedPath, outputDirectory, onProgress) =>
      mutex.runExclusive(async () => {
        // `progress` is NaN when the selected entries total zero bytes.
        const subscription = subscribe(({ progress }) => onProgress(progress || 0));
        try {
          // The library compares every entry with every item of `entries`, so it gets only one.
          await unzip(archivePath, outputDirectory, { entries: [selectedPath] });
        } catch (error) {
          await rethrowGenericWriteError(error);
        } finally {
          subscription.remove();
        }
      }),
  };
}
