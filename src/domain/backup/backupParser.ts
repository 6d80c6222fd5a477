import { z } from 'zod';
import { InvalidBackupError } from './backupErrors';
import {
  BACKUP_FORMAT_VERSION,
  backupDataSchema,
  getManifestCounts,
  manifestSchema,
  type BackupData,
  type BackupManifest,
} from './backupFormat';
import { assertHouseholdIntegrity } from './householdIntegrity';

const versionsSchema = z.object({
  formatVersion: z.number().catch(0),
  schemaVersion: z.number().catch(0),
});

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.')}: ${issue?.message}`;
}

/** The versions are checked first, because a newer manifest can have other fields. */
export function parseManifest(json: unknown, supportedSchemaVersion: number): BackupManifest {
  const { formatVersion = 0, schemaVersion = 0 } = versionsSchema.safeParse(json).data ?? {};
  if (formatVersion > BACKUP_FORMAT_VERSION || schemaVersion > supportedSchemaVersion) {
    throw new InvalidBackupError(
      'newerVersion',
      `formatVersion ${formatVersion} or schemaVersion ${schemaVersion} is not supported`,
    );
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new InvalidBackupError('invalidManifest', describeFirstIssue(result.error));
  }
  return result.data;
}

function assertManifestCounts(data: BackupData, manifest: BackupManifest): void {
  const counts = getManifestCounts(data);
  for (const field of ['applianceCount', 'attachmentCount', 'totalBytes'] as const) {
    if (counts[field] !== manifest[field]) {
      throw new InvalidBackupError(
        'countMismatch',
        `${field} is ${counts[field]} in the data and ${manifest[field]} in the manifest`,
      );
    }
  }
}

/** Returns data of the current schema that is safe to insert. */
export function parseBackupData(json: unknown, manifest: BackupManifest): BackupData {
  const result = backupDataSchema.safeParse(json);
  if (!result.success) {
    const isRecordIssue = result.error.issues.every(({ path }) => path.length > 1);
    const reason = isRecordIssue ? 'invalidRecord' : 'invalidData';
    throw new InvalidBackupError(reason, describeFirstIssue(result.error));
  }
  assertHouseholdIntegrity(result.data);
  assertManifestCounts(result.data, manifest);
  return result.data;
}
