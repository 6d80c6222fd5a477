import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { StorageFullError } from '../../domain/errors';
import type { ArchiveEntry, ProgressListener } from '../../platform/archiver';
import type { FileSystem } from '../../platform/fileSystem';
import type { ServiceContext } from '../serviceContext';
import { normalizeEntryPath } from './archiveIndex';

interface ExtractionRequest {
  archivePath: string;
  selectedPath: string;
  outputDirectory: string;
  onProgress?: ProgressListener;
}

export async function extractEntries(
  { archiver }: ServiceContext,
  { archivePath, selectedPath, outputDirectory, onProgress = () => {} }: ExtractionRequest,
): Promise<void> {
  try {
    await archiver.extractEntries(archivePath, selectedPath, outputDirectory, onProgress);
  } catch (cause) {
    if (cause instanceof StorageFullError) {
      throw cause;
    }
    throw new InvalidBackupError('extractionFailed', `Extracting ${archivePath} failed`, { cause });
  }
}

/** Android extracts a backslash as a directory separator; iOS keeps it in the file name. */
export async function findExtractedFile(
  fileSystem: FileSystem,
  outputDirectory: string,
  entry: ArchiveEntry,
): Promise<{ path: string; sizeBytes: number } | null> {
  for (const relativePath of new Set([entry.path, normalizeEntryPath(entry)])) {
    const path = `${outputDirectory}/${relativePath}`;
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes !== null) {
      return { path, sizeBytes };
    }
  }
  return null;
}
