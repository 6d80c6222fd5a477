import { BYTES_PER_MEGABYTE } from '../../../src/constants/limits';
import type { Adapters } from '../../../src/platform/adapters';
import type { Clock } from '../../../src/platform/clock';
import { createArchiver } from '../../standIns/archiver';
import { createFilePicker } from '../../standIns/filePicker';
import { createPdfPrinter } from '../../standIns/pdfPrinter';
import { isUnlockStored } from '../../standIns/storedUnlock';
import { APP_LOG_PREFIX } from '../controls';
import { settingsStore } from '../settingsStore';
import type { PreviewStorage } from '../storage';
import { requestConfirmation } from '../views/AlertHost';
import { DateTimePicker } from '../views/DateTimePicker';
import { PdfView } from '../views/PdfView';
import { WindowOverlay } from '../views/WindowOverlay';
import { createBrowserBilling } from './billing';
import { createBrowserDevice } from './device';
import { chooseFile } from './fileChooser';
import { createBrowserFileSystem } from './fileSystem';
import { browserKeyValueStore } from './keyValueStore';
import { renderPdf } from './pdfRenderer';
import { createBrowserReminderScheduler } from './reminderScheduler';
import { createBrowserShareSheet } from './shareSheet';
import { createBrowserSqlite } from './sqlite';

function logError(message: string, error: unknown): void {
  console.error(APP_LOG_PREFIX, message, error);
}

function copyText(text: string): void {
  navigator.clipboard.writeText(text).catch(error => logError('Copying text failed', error));
}

export function createBrowserAdapters(storage: PreviewStorage, clock: Clock) {
  const { disk } = storage;
  const device = createBrowserDevice();
  const reminderScheduler = createBrowserReminderScheduler(clock);

  disk.setFreeBytes(settingsStore.getState().freeMegabytes * BYTES_PER_MEGABYTE);
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.freeMegabytes !== previousSettings.freeMegabytes) {
      disk.setFreeBytes(settings.freeMegabytes * BYTES_PER_MEGABYTE);
    }
    // On a phone, the date and permissions change while the app is in the background.
    if (
      settings.today !== previousSettings.today ||
      settings.notifications !== previousSettings.notifications
    ) {
      device.emitForeground();
    }
  });

  return {
    archiver: createArchiver(disk),
    billing: createBrowserBilling(isUnlockStored(browserKeyValueStore)),
    clipboard: { copyText },
    clock,
    device,
    dialogs: { requestConfirmation },
    filePicker: createFilePicker(disk, device, chooseFile),
    fileSystem: createBrowserFileSystem(disk),
    keyValueStore: browserKeyValueStore,
    logger: { logError },
    pdfPrinter: createPdfPrinter(disk, renderPdf),
    reminderScheduler,
    shareSheet: createBrowserShareSheet(disk),
    sqlite: createBrowserSqlite(storage),
    views: { DateTimePicker, PdfView, WindowOverlay },
  } satisfies Adapters;
}
