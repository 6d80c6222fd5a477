import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { KeyValueStore } from './keyValueStore';
import type { Logger } from './logger';
import type { NativeViews } from './nativeViews';
import type { PdfPrinter } from './pdfPrinter';
import type { ReminderScheduler } from './reminderScheduler';
import type { ShareSheet } from './shareSheet';
import type { Sqlite } from './sqlite';

/** Every device capability that the services use. */
export interface ServiceAdapters {
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  device: Device;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  logger: Logger;
  pdfPrinter: PdfPrinter;
  reminderScheduler: ReminderScheduler;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
}

/** Every device capability that the app uses. The entry point passes one set to `App`. */
export interface Adapters extends ServiceAdapters {
  clipboard: Clipboard;
  dialogs: Dialogs;
  views: NativeViews;
}
