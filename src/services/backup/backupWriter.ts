import { MAX_BACKUP_DATA_BYTES, MAX_BACKUP_ENTRY_COUNT } from '../../constants/limits';
import { BackupTooLargeError } from '../../domain/backup/backupErrors';
import { DATA_ENTRY, MANIFEST_ENTRY } from '../../domain/backup/backupFormat';
import type { ArchiveEntry, ProgressListener } from '../../platform/archiver';
import type { FileSystem } from '../../platform/fileSystem';
import { assertFreeSpace } from '../../platform/freeSpace';
import type { ServiceContext } from '../serviceContext';
import { getAttachmentPath, getAttachmentsDirectory } from '../storage/attachmentFiles';
import type { BackupSnapshot } from './backupSnapshot';
import { runInWorkingDirectory } from './workingDirectory';

/** Resolves the size of the written file in bytes. */
async function writeJsonFile(fileSystem: FileSystem, path: string, text: string): Promise<number> {
  await fileSystem.writeTextFile(path, text);
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null || sizeBytes < text.length) {
    throw new Error(`${path} has sizeBytes ${sizeBytes} after writing ${text.length} characters`);
  }
  return sizeBytes;
}

/**
 * Resolves the directories whose contents are the archive's `files/`. The archiver cannot filter a
 * directory, so the attachments are copied when theirs also holds excluded files.
 */
async function prepareFileSources(
  fileSystem: FileSystem,
  { data, hasExcludedFiles }: BackupSnapshot,
  workingDirectory: string,
): Promise<string[]> {
  if (data.attachments.length === 0) {
    return [];
  }
  if (!hasExcludedFiles) {
    return [getAttachmentsDirectory(fileSystem)];
  }
  const copyDirectory = `${workingDirectory}/attachments`;
  await fileSystem.createDirectory(`${copyDirectory}/files`);
  for (const { relPath } of data.attachments) {
    await fileSystem.copyFile(
      getAttachmentPath(fileSystem, relPath),
      `${copyDirectory}/${relPath}`,
    );
  }
  return [copyDirectory];
}

function assertArchiveContents(
  entries: ArchiveEntry[],
  expectedFiles: { relPath: string; sizeBytes: number }[],
): void {
  const expectedSizes = new Map(expectedFiles.map(file => [file.relPath, file.sizeBytes]));
  for (const { path, sizeBytes } of entries.filter(entry => !entry.isDirectory)) {
    if (expectedSizes.get(path) !== sizeBytes) {
      throw new Error(`The archive has an unexpected entry ${path} with sizeBytes ${sizeBytes}`);
    }
    expectedSizes.delete(path);
  }
  if (expectedSizes.size > 0) {
    throw new Error(`The archive lacks the entries ${[...expectedSizes.keys()].join(', ')}`);
  }
}

/** Writes `archivePath`, then verifies that its entries equal the snapshot. */
export async function writeBackup(
  context: ServiceContext,
  snapshot: BackupSnapshot,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { archiver, fileSystem } = context;
  const { manifest, data, hasExcludedFiles } = snapshot;
  const dataText = JSON.stringify(data);
  const fileCopyCount = hasExcludedFiles ? 2 : 1;
  await assertFreeSpace(fileSystem, 2 * dataText.length + fileCopyCount * manifest.totalBytes);

  await runInWorkingDirectory(context, async directory => {
    const manifestPath = `${directory}/${MANIFEST_ENTRY}`;
    const dataPath = `${directory}/${DATA_ENTRY}`;
    const manifestBytes = await writeJsonFile(fileSystem, manifestPath, JSON.stringify(manifest));
    const dataBytes = await writeJsonFile(fileSystem, dataPath, dataText);
    const expectedFiles = [
      { relPath: MANIFEST_ENTRY, sizeBytes: manifestBytes },
      { relPath: DATA_ENTRY, sizeBytes: dataBytes },
      ...data.attachments,
    ];
    if (expectedFiles.length > MAX_BACKUP_ENTRY_COUNT || dataBytes > MAX_BACKUP_DATA_BYTES) {
      throw new BackupTooLargeError(expectedFiles.length, dataBytes);
    }

    const fileSources = await prepareFileSources(fileSystem, snapshot, directory);
    await archiver.createArchive([manifestPath, dataPath, ...fileSources], archivePath, onProgress);
    assertArchiveContents(await archiver.listEntries(archivePath), expectedFiles);
  });
}
