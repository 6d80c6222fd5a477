import { z } from 'zod';
import { applianceSchema } from '../records/appliance';
import { attachmentSchema } from '../records/attachment';
import { timestampSchema } from '../records/fields';
import type { Household } from '../records/household';
import { partSchema } from '../records/part';
import { reminderSchema } from '../records/reminder';
import { serviceEventSchema } from '../records/serviceEvent';
import { settingsSchema } from '../settings';

// docs/backup-format.md describes this format.

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY = 'manifest.json';
export const DATA_ENTRY = 'data.json';
export const FILES_ENTRY = 'files/';

export const manifestSchema = z.object({
  formatVersion: z.int().min(1),
  schemaVersion: z.int().min(1),
  createdAt: timestampSchema,
  applianceCount: z.int().min(0),
  attachmentCount: z.int().min(0),
  totalBytes: z.int().min(0),
});

/** `lastBackupAt` and the entitlement belong to the device, so parsing drops them. */
export const backupSettingsSchema = settingsSchema
  .pick({ defaultReminderTime: true, currency: true, themePreference: true })
  .partial({ themePreference: true });

/**
 * Parses every schema version into the current one. Schema 1 differs only in lacking
 * `Appliance.category`, which defaults to `null`.
 */
export const backupDataSchema = z.object({
  appliances: z.array(applianceSchema),
  parts: z.array(partSchema),
  events: z.array(serviceEventSchema),
  attachments: z.array(attachmentSchema),
  reminders: z.array(reminderSchema),
  settings: backupSettingsSchema,
});

export type BackupManifest = z.output<typeof manifestSchema>;
export type BackupData = z.output<typeof backupDataSchema>;

export function getManifestCounts({ appliances, attachments }: Household) {
  return {
    applianceCount: appliances.length,
    attachmentCount: attachments.length,
    totalBytes: attachments.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0),
  };
}

/** A `notificationId` has meaning only on the device that scheduled it. */
export function clearNotificationIds<Records extends Household>(records: Records): Records {
  const reminders = records.reminders.map(reminder => ({ ...reminder, notificationId: null }));
  return { ...records, reminders };
}
