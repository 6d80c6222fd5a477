import initSqlJs from 'sql.js';
import { createArchiver } from '../../dev/standIns/archiver';
import { createClock } from '../../dev/standIns/clock';
import { createDevice } from '../../dev/standIns/device';
import { createDisk } from '../../dev/standIns/disk';
import { createFileSystem } from '../../dev/standIns/fileSystem';
import { createKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createReminderScheduler } from '../../dev/standIns/reminderScheduler';
import { createSqlite } from '../../dev/standIns/sqlite';
import { storeUnlock } from '../../dev/standIns/storedUnlock';
import type { NotificationPermission } from '../../src/platform/reminderScheduler';
import { createFakeBilling } from '../fakes/billing';
import { createFakeClipboard } from '../fakes/clipboard';
import { createFakeDialogs } from '../fakes/dialogs';
import { createFakeFilePicker } from '../fakes/filePicker';
import { createFakeLogger } from '../fakes/logger';
import { createFakePdfPrinter } from '../fakes/pdfPrinter';
import { createFakeShareSheet } from '../fakes/shareSheet';

export interface TestOptions {
  today?: string;
  time?: string;
  timeZone?: string;
  isUnlocked?: boolean;
  currency?: string | null;
  region?: string | null;
  notificationPermission?: NotificationPermission;
}

/**
 * Creates the adapters of a fresh install, without the views, so it also runs in plain Node.
 * `disk` gives synchronous access to its files.
 */
export async function createHeadlessAdapters({
  today = '2027-01-10',
  time = '08:00',
  timeZone = 'UTC',
  isUnlocked = false,
  currency = 'USD',
  region = 'US',
  notificationPermission = 'granted',
}: TestOptions = {}) {
  const { Database } = await initSqlJs();
  const clock = createClock({ today, time, timeZone });
  const device = createDevice({ currency, region });
  const disk = createDisk();
  const keyValueStore = createKeyValueStore();
  if (isUnlocked) {
    storeUnlock(keyValueStore, clock);
  }

  return {
    archiver: createArchiver(disk),
    billing: createFakeBilling(isUnlocked),
    clipboard: createFakeClipboard(),
    clock,
    device,
    dialogs: createFakeDialogs(),
    disk,
    filePicker: createFakeFilePicker(disk, device),
    fileSystem: createFileSystem(disk),
    keyValueStore,
    logger: createFakeLogger(),
    pdfPrinter: createFakePdfPrinter(disk),
    reminderScheduler: createReminderScheduler(clock, notificationPermission),
    shareSheet: createFakeShareSheet(disk),
    sqlite: createSqlite(new Database(), disk),
  };
}
