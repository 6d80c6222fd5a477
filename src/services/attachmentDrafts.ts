import { MAX_ATTACHMENT_BYTES } from '../constants/limits';
import { attachmentTable } from '../database/attachmentTable';
import { EmptyFileError, UnsupportedFileTypeError } from '../domain/attachmentErrors';
import { FileTooLargeError } from '../domain/errors';
import { detectMimeType, FILE_HEADER_BYTE_COUNT } from '../domain/fileTypes';
import { createId } from '../domain/ids';
import {
  attachmentInputSchema,
  type Attachment,
  type AttachmentInput,
} from '../domain/records/attachment';
import type { PickedFile } from '../platform/filePicker';
import { assertFreeSpace } from '../platform/freeSpace';
import type { SqlCommand } from '../platform/sqlite';
import type { ServiceContext } from './serviceContext';
import {
  createRelPath,
  getAttachmentFilesDirectory,
  getAttachmentPath,
} from './storage/attachmentFiles';
import { deleteOrphanFiles } from './storage/orphanFiles';
import { discardPickedFiles } from './storage/pickedFiles';

/** A picker's temporary copy, with a supported type and size. */
export type ValidatedFile = PickedFile & Pick<Attachment, 'mimeType' | 'sizeBytes'>;

/** A file that the user has picked and described, and that has no record yet. */
export interface AttachmentDraft extends AttachmentInput {
  file: ValidatedFile;
}

export async function validatePickedFile(
  { fileSystem }: ServiceContext,
  file: PickedFile,
): Promise<ValidatedFile> {
  const sizeBytes = await fileSystem.getFileSize(file.path);
  if (!sizeBytes) {
    throw new EmptyFileError();
  }
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new FileTooLargeError(sizeBytes, MAX_ATTACHMENT_BYTES);
  }
  const header = await fileSystem.readFileHeader(file.path, FILE_HEADER_BYTE_COUNT);
  const mimeType = detectMimeType(header);
  if (mimeType === null) {
    throw new UnsupportedFileTypeError();
  }
  return { ...file, mimeType, sizeBytes };
}

interface DraftCommit {
  drafts: AttachmentDraft[];
  owner: Pick<Attachment, 'applianceId' | 'eventId'>;
  /** Executed in the same transaction, before the attachments are inserted. */
  commands?: SqlCommand[];
}

/**
 * Stores the drafts' files, then commits their records, so a crash leaves at most orphans for the
 * launch sweep. The files are copied, not moved, so the drafts of a failed call can be saved again.
 * The caller holds the write lock.
 */
export async function commitWithDrafts(
  context: ServiceContext,
  { drafts, owner, commands = [] }: DraftCommit,
): Promise<void> {
  const { database, fileSystem } = context;
  const copies = drafts.map(({ file, ...input }) => ({
    sourcePath: file.path,
    attachment: {
      id: createId(),
      ...owner,
      ...attachmentInputSchema.parse(input),
      mimeType: file.mimeType,
      relPath: createRelPath(file.mimeType),
      sizeBytes: file.sizeBytes,
      addedAt: context.getIsoTimestamp(),
    },
  }));
  const attachments = copies.map(({ attachment }) => attachment);

  try {
    for (const { sourcePath, attachment } of copies) {
      await assertFreeSpace(fileSystem, attachment.sizeBytes);
      await fileSystem.createDirectory(getAttachmentFilesDirectory(fileSystem));
      await fileSystem.copyFile(sourcePath, getAttachmentPath(fileSystem, attachment.relPath));
    }
    await database.commit([...commands, attachmentTable.buildInsert(attachments)]);
  } catch (error) {
    // The database decides which files are unused, because an error can also follow the commit.
    await deleteOrphanFiles(context);
    throw error;
  }
  const pickedFiles = drafts.map(draft => draft.file);
  await discardPickedFiles(context, pickedFiles);
}
