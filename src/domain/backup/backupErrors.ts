import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_DATA_BYTES,
  MAX_BACKUP_ENTRY_COUNT,
} from '../../constants/limits';
import { AppError } from '../errors';

const MAX_ENTRY_COUNT_TEXT = MAX_BACKUP_ENTRY_COUNT.toLocaleString();
const MAX_DATA_SIZE_TEXT = `${MAX_BACKUP_DATA_BYTES / BYTES_PER_MEGABYTE} MB`;

const describeDamage = (damage: string) => `This backup is damaged: ${damage}. Try another copy.`;

const REJECTION_MESSAGES = {
  newerVersion: 'Made by a newer version of Nameplate. Update the app, then restore it.',
  notZip: 'This isn’t a zip file. Choose the one whose name starts with “Nameplate-backup”.',
  truncated: 'This backup is incomplete, as if its download or copy was cut short. Get it again.',
  encrypted: 'This zip file has a password. Unzip it, then zip it again without one.',
  unsafePath: 'This zip file tries to put files outside the backup, so it isn’t safe to open.',
  missingManifest:
    'This zip file isn’t a Nameplate backup, or the summary that belongs in it is missing.',
  multipleManifests: 'This zip file holds more than one backup. Zip only the one to restore.',
  tooManyEntries: `This backup holds more than ${MAX_ENTRY_COUNT_TEXT} files, which is too many.`,
  dataTooLarge: `The records in this backup take more than ${MAX_DATA_SIZE_TEXT}, which is too much.`,
  extractionFailed: describeDamage('it couldn’t be unzipped'),
  duplicateEntry: describeDamage('it holds two files with the same name'),
  invalidManifest: describeDamage('its summary can’t be read'),
  missingData: describeDamage('its records are missing'),
  invalidData: describeDamage('its records can’t be read'),
  invalidRecord: describeDamage('a record has a missing or impossible value'),
  amountOutOfRange: describeDamage('a price or cost is higher than Nameplate allows'),
  duplicateRecord: describeDamage('the same record appears twice'),
  danglingReference: describeDamage('a record is linked to something that isn’t there'),
  countMismatch: describeDamage('it doesn’t hold the appliances and files that its summary lists'),
};

/** A backup that cannot be restored. It is always thrown before any record changes. */
export class InvalidBackupError extends AppError {
  constructor(reason: keyof typeof REJECTION_MESSAGES, message: string, options?: ErrorOptions) {
    super(message, REJECTION_MESSAGES[reason], options);
  }
}

export class InvalidBackupFileError extends AppError {
  /** `actualSizeBytes` is `null` for a missing file. */
  constructor(
    attachment: { relPath: string; displayName: string; sizeBytes: number },
    actualSizeBytes: number | null,
  ) {
    const { relPath, displayName, sizeBytes } = attachment;
    const damage = actualSizeBytes === null ? 'is missing' : 'isn’t the size it should be';
    super(
      `${relPath} has actualSizeBytes ${actualSizeBytes}, but its record has sizeBytes ${sizeBytes}`,
      describeDamage(`the file “${displayName}” ${damage}`),
    );
  }
}

export class BackupTooLargeError extends AppError {
  constructor(entryCount: number, dataBytes: number) {
    super(
      `entryCount ${entryCount} or dataBytes ${dataBytes} exceeds the restore limits`,
      `A backup holds up to ${MAX_ENTRY_COUNT_TEXT} files and ${MAX_DATA_SIZE_TEXT} of records, and you have more. Delete some that you no longer need, then try again.`,
    );
  }
}
