import RNFS from 'react-native-fs';
import type { ProgressListener } from '../archiver';
import type { FileSystem } from '../fileSystem';
import type { Logger } from '../logger';

const POLL_INTERVAL_MS = 250;

async function sumFileSizes(entries: (RNFS.StatResult | RNFS.ReadDirItem)[]): Promise<number> {
  let totalBytes = 0;
  for (const entry of entries) {
    totalBytes += entry.isDirectory()
      ? await sumFileSizes(await RNFS.readDir(entry.path))
      : entry.size;
  }
  return totalBytes;
}

/** The combined size of the files in `paths`, including the contents of directories. */
export async function measureTotalBytes(paths: string[]): Promise<number> {
  return sumFileSizes(await Promise.all(paths.map(path => RNFS.stat(path))));
}

interface ArchivePollingOptions {
  archivePath: string;
  totalBytes: number;
  onProgress: ProgressListener;
}

/**
 * Reports the archive's size as a fraction of `totalBytes` until the returned function is called.
 * The library's zip events are not usable: on Android they reach 1 after the first source path.
 */
export function pollArchiveProgress(
  fileSystem: FileSystem,
  logger: Logger,
  { archivePath, totalBytes, onProgress }: ArchivePollingOptions,
): () => void {
  let isPolling = true;

  async function reportProgress(): Promise<void> {
    const writtenBytes = await fileSystem.getFileSize(archivePath);
    if (isPolling && writtenBytes) {
      onProgress(Math.min(writtenBytes / totalBytes, 1));
    }
  }

  const intervalId = setInterval(() => {
    reportProgress().catch(error => logger.logError(`Measuring ${archivePath} failed`, error));
  }, POLL_INTERVAL_MS);

  return () => {
    isPolling = false;
    clearInterval(intervalId);
  };
}
