import { attachmentTable } from '../../database/attachmentTable';
import type { FileSystem } from '../../platform/fileSystem';
import type { ServiceContext } from '../serviceContext';
import { deleteAttachmentFiles, getAttachmentFilesDirectory } from './attachmentFiles';
import { runBestEffort } from './bestEffort';

export async function listStoredFiles(fileSystem: FileSystem) {
  const entries = await fileSystem.listDirectory(getAttachmentFilesDirectory(fileSystem));
  return entries.map(entry => ({ ...entry, relPath: `files/${entry.name}` }));
}

/**
 * Deletes the stored files that no committed record refers to. A failure is logged, and the next
 * launch retries. The caller must hold the write lock: a file being added has no record yet.
 */
export function deleteOrphanFiles(context: ServiceContext): Promise<void> {
  return runBestEffort(context.logger, 'Deleting orphan files', async () => {
    const attachments = await attachmentTable.listAll(context.database);
    const referencedPaths = new Set(attachments.map(({ relPath }) => relPath));
    const storedFiles = await listStoredFiles(context.fileSystem);
    const orphanFiles = storedFiles.filter(({ relPath }) => !referencedPaths.has(relPath));
    await deleteAttachmentFiles(context, orphanFiles);
  });
}
