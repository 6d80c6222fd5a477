import type { Adapters } from '../adapters';
import { createArchiverAdapter } from './archiverAdapter';
import { createBillingAdapter } from './billingAdapter';
import { createClipboardAdapter } from './clipboardAdapter';
import { createClockAdapter } from './clockAdapter';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceAdapter } from './deviceAdapter';
import { createDialogsAdapter } from './dialogsAdapter';
import { createFilePickerAdapter } from './filePickerAdapter';
import { createFileSystemAdapter } from './fileSystemAdapter';
import { createKeyValueStoreAdapter } from './keyValueStoreAdapter';
import { createLoggerAdapter } from './loggerAdapter';
import { createPdfPrinterAdapter } from './pdfPrinterAdapter';
import { PdfView } from './PdfView';
import { createReminderSchedulerAdapter } from './reminderSchedulerAdapter';
import { createShareSheetAdapter } from './shareSheetAdapter';
import { createSqliteAdapter } from './sqliteAdapter';
import { WindowOverlay } from './WindowOverlay';

/** Registers the notification handlers. It opens no storage and schedules nothing. */
export function createNativeAdapters(): Adapters {
  const logger = createLoggerAdapter();
  const device = createDeviceAdapter();
  const fileSystem = createFileSystemAdapter();
  const keyValueStore = createKeyValueStoreAdapter();

  return {
    archiver: createArchiverAdapter(fileSystem, logger),
    billing: createBillingAdapter(logger),
    clipboard: createClipboardAdapter(),
    clock: createClockAdapter(),
    device,
    dialogs: createDialogsAdapter(),
    filePicker: createFilePickerAdapter(fileSystem, device),
    fileSystem,
    keyValueStore,
    logger,
    pdfPrinter: createPdfPrinterAdapter(fileSystem),
    reminderScheduler: createReminderSchedulerAdapter(keyValueStore, logger),
    shareSheet: createShareSheetAdapter(),
    sqlite: createSqliteAdapter(logger),
    views: { DateTimePicker, PdfView, WindowOverlay },
  };
}
