import { createId } from '../../domain/ids';
import { getFileExtension, type AttachmentMimeType } from '../../domain/records/attachment';
import type { FileSystem } from '../../platform/fileSystem';
import type { ServiceContext } from '../serviceContext';
import { runBestEffort } from './bestEffort';

/** Holds the database and the attachments. */
export function getDataDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/data`;
}

/** The base of every `relPath`. It holds only `files/`, so a backup archives it as it is. */
export function getAttachmentsDirectory(fileSystem: FileSystem): string {
  return `${getDataDirectory(fileSystem)}/attachments`;
}

export function getAttachmentFilesDirectory(fileSystem: FileSystem): string {
  return `${getAttachmentsDirectory(fileSystem)}/files`;
}

export function getAttachmentPath(fileSystem: FileSystem, relPath: string): string {
  return `${getAttachmentsDirectory(fileSystem)}/${relPath}`;
}

export function getAttachmentUri(fileSystem: FileSystem, relPath: string): string {
  return fileSystem.getFileUri(getAttachmentPath(fileSystem, relPath));
}

export function createRelPath(mimeType: AttachmentMimeType): string {
  return `files/${createId()}.${getFileExtension(mimeType)}`;
}

/** Deletes files that no record refers to. A failure is logged, and the launch sweep retries. */
export async function deleteAttachmentFiles(
  { fileSystem, logger }: ServiceContext,
  attachments: { relPath: string }[],
): Promise<void> {
  for (const { relPath } of attachments) {
    await runBestEffort(logger, `Deleting the attachment file ${relPath}`, () =>
      fileSystem.deletePath(getAttachmentPath(fileSystem, relPath)),
    );
  }
}
