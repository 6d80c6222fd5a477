import { BYTES_PER_MEGABYTE, MAX_BACKUP_DATA_BYTES } from '../../constants/limits';
import { SCHEMA_VERSION } from '../../database/migrations';
import { InvalidBackupError, InvalidBackupFileError } from '../../domain/backup/backupErrors';
import {
  DATA_ENTRY,
  MANIFEST_ENTRY,
  type BackupData,
  type BackupManifest,
} from '../../domain/backup/backupFormat';
import { parseBackupData, parseManifest } from '../../domain/backup/backupParser';
import { InvalidEncodingError } from '../../domain/errors';
import type { Attachment } from '../../domain/records/attachment';
import type { ArchiveEntry } from '../../platform/archiver';
import { assertFreeSpace } from '../../platform/freeSpace';
import type { ServiceContext } from '../serviceContext';
import { extractEntries, findExtractedFile } from './archiveExtraction';
import { buildArchiveIndex, type ArchiveIndex } from './archiveIndex';
import { runInWorkingDirectory } from './workingDirectory';

interface ArchivedAttachment {
  attachment: Attachment;
  entry: ArchiveEntry;
}

export interface ValidatedBackup {
  manifest: BackupManifest;
  data: BackupData;
  archivedAttachments: ArchivedAttachment[];
  /** The archive's directory that holds the attachments. */
  filesPath: string;
  /** The free space that restoring it takes. */
  requiredBytes: number;
}

/** For each JSON entry, its size limit and the rejection reason of each failure. */
const JSON_ENTRY_RULES = {
  [MANIFEST_ENTRY]: {
    maxSizeBytes: BYTES_PER_MEGABYTE,
    missingReason: 'missingManifest',
    oversizeReason: 'invalidManifest',
    invalidReason: 'invalidManifest',
  },
  [DATA_ENTRY]: {
    maxSizeBytes: MAX_BACKUP_DATA_BYTES,
    missingReason: 'missingData',
    oversizeReason: 'dataTooLarge',
    invalidReason: 'invalidData',
  },
} as const;

const ZIP_SIGNATURE = 'PK\x03\x04';

async function listArchiveEntries({ archiver, fileSystem }: ServiceContext, archivePath: string) {
  try {
    return await archiver.listEntries(archivePath);
  } catch (cause) {
    // The library's error codes differ by platform. A truncated zip starts with the signature,
    // or is empty: Android creates the destination of a save before it writes to it.
    const header = await fileSystem.readFileHeader(archivePath, ZIP_SIGNATURE.length);
    const reason = ZIP_SIGNATURE.startsWith(String.fromCharCode(...header))
      ? 'truncated'
      : 'notZip';
    throw new InvalidBackupError(reason, `Listing ${archivePath} failed`, { cause });
  }
}

async function readJsonEntry(
  context: ServiceContext,
  archivePath: string,
  index: ArchiveIndex,
  name: keyof typeof JSON_ENTRY_RULES,
): Promise<{ json: unknown; sizeBytes: number }> {
  const { fileSystem } = context;
  const { maxSizeBytes, missingReason, oversizeReason, invalidReason } = JSON_ENTRY_RULES[name];
  const entry = index.entriesByPath.get(name);
  if (entry === undefined) {
    throw new InvalidBackupError(missingReason, `The archive has no ${name}`);
  }
  const { sizeBytes } = entry;
  if (sizeBytes > maxSizeBytes) {
    throw new InvalidBackupError(oversizeReason, `${name} has sizeBytes ${sizeBytes}`);
  }
  await assertFreeSpace(fileSystem, sizeBytes);

  return runInWorkingDirectory(context, async outputDirectory => {
    await extractEntries(context, { archivePath, selectedPath: entry.path, outputDirectory });
    const file = await findExtractedFile(fileSystem, outputDirectory, entry);
    if (file?.sizeBytes !== sizeBytes) {
      throw new InvalidBackupError(
        invalidReason,
        `${name} declares sizeBytes ${sizeBytes}, but ${file?.sizeBytes} were extracted`,
      );
    }
    try {
      const text = await fileSystem.readTextFile(file.path);
      return { json: JSON.parse(text.replace(/^\uFEFF/, '')), sizeBytes };
    } catch (cause) {
      if (cause instanceof SyntaxError || cause instanceof InvalidEncodingError) {
        throw new InvalidBackupError(invalidReason, `${name} is not UTF-8 JSON`, { cause });
      }
      throw cause;
    }
  });
}

function getArchivedAttachment(index: ArchiveIndex, attachment: Attachment): ArchivedAttachment {
  const entry = index.entriesByPath.get(attachment.relPath);
  if (entry?.sizeBytes !== attachment.sizeBytes) {
    throw new InvalidBackupFileError(attachment, entry?.sizeBytes ?? null);
  }
  return { attachment, entry };
}

/** Validates the records and the declared file sizes. It extracts no attachment. */
export async function readBackup(
  context: ServiceContext,
  archivePath: string,
): Promise<ValidatedBackup> {
  const index = buildArchiveIndex(await listArchiveEntries(context, archivePath));
  const manifestFile = await readJsonEntry(context, archivePath, index, MANIFEST_ENTRY);
  const manifest = parseManifest(manifestFile.json, SCHEMA_VERSION);
  const dataFile = await readJsonEntry(context, archivePath, index, DATA_ENTRY);
  const data = parseBackupData(dataFile.json, manifest);

  return {
    manifest,
    data,
    archivedAttachments: data.attachments.map(record => getArchivedAttachment(index, record)),
    filesPath: index.filesDirectory.path,
    // The rows and the transaction's journal each take about as much space as their JSON.
    requiredBytes: index.filesDirectory.sizeBytes + 2 * dataFile.sizeBytes,
  };
}
