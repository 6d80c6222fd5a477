import { readHousehold } from '../../database/household';
import { SCHEMA_VERSION } from '../../database/migrations';
import {
  BACKUP_FORMAT_VERSION,
  backupSettingsSchema,
  clearNotificationIds,
  getManifestCounts,
  type BackupData,
  type BackupManifest,
} from '../../domain/backup/backupFormat';
import { parseBackupData } from '../../domain/backup/backupParser';
import type { Attachment } from '../../domain/records/attachment';
import type { ServiceContext } from '../serviceContext';
import { listStoredFiles } from '../storage/orphanFiles';

/** An attachment whose file is missing or has the wrong size. */
export interface OmittedFile {
  displayName: string;
  applianceName: string | undefined;
}

export interface BackupSnapshot {
  manifest: BackupManifest;
  data: BackupData;
  omittedFiles: OmittedFile[];
  /** Whether the attachment directory holds files that the archive must not include. */
  hasExcludedFiles: boolean;
}

/** Applies the restore's own validation, so no backup is offered that a restore would reject. */
function assertRestorable(data: BackupData, manifest: BackupManifest): void {
  try {
    parseBackupData(data, manifest);
  } catch (cause) {
    throw new Error('The stored records fail the restore validation', { cause });
  }
}

/** The caller must hold the write lock until the snapshot's files are archived. */
export async function readBackupSnapshot(context: ServiceContext): Promise<BackupSnapshot> {
  const household = clearNotificationIds(await readHousehold(context.database));
  const storedFiles = await listStoredFiles(context.fileSystem);
  const sizesByRelPath = new Map(storedFiles.map(file => [file.relPath, file.sizeBytes]));
  const namesById = new Map(household.appliances.map(({ id, name }) => [id, name]));
  const hasIntactFile = ({ relPath, sizeBytes }: Attachment) =>
    sizesByRelPath.get(relPath) === sizeBytes;

  const settings = backupSettingsSchema.parse(context.settingsService.getSettings());
  const data = {
    ...household,
    attachments: household.attachments.filter(hasIntactFile),
    settings: { ...settings, schemaVersion: SCHEMA_VERSION },
  };
  const manifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt: context.getIsoTimestamp(),
    ...getManifestCounts(data),
  };
  assertRestorable(data, manifest);

  return {
    manifest,
    data,
    hasExcludedFiles: storedFiles.length > data.attachments.length,
    omittedFiles: household.attachments
      .filter(attachment => !hasIntactFile(attachment))
      .map(({ displayName, applianceId }) => ({
        displayName,
        applianceName: namesById.get(applianceId),
      })),
  };
}
