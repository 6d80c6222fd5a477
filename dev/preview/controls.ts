import type { StoreStatus } from '../../src/platform/billing';
import type { NotificationData } from '../../src/platform/reminderScheduler';
import type { ScheduledNotification } from '../standIns/reminderScheduler';
import type { PreviewSettings } from './settings';

/** What the side panel and browser scripts can do to the running app. */
export interface PreviewControls {
  /** `textScale` and `systemBars` take effect at the next launch; the others immediately. */
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** The delivered notifications, then the scheduled ones. */
  listNotifications(): ScheduledNotification[];
  pressNotification(data: NotificationData): void;
  emitStoreStatus(status: StoreStatus): void;
  /** The app returns to the foreground, so it reads the date, permissions and records again. */
  emitForeground(): void;
  /** Deletes the attachment files and keeps their records. */
  deleteAttachmentFiles(): void;
  /** Resolves when every change so far is in the browser's storage. */
  flushStorage(): Promise<void>;
}

declare global {
  interface Window {
    /** Defined once the app has been launched in this window. */
    previewControls?: PreviewControls;
  }
}

/** Distinguishes the errors that the app logs from other console errors. */
export const APP_LOG_PREFIX = '[Nameplate]';
