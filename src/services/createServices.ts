import type { ServiceAdapters } from '../platform/adapters';
import { createApplianceService } from './applianceService';
import { createAttachmentService } from './attachmentService';
import { createBackupService } from './backup/backupService';
import { createRestoreService } from './backup/restoreService';
import { createCleanupService } from './cleanupService';
import { createEventService } from './eventService';
import { createExportService } from './export/exportService';
import { createImportService } from './import/importService';
import { createLifecycleService } from './lifecycleService';
import { createNotificationService } from './notificationService';
import { createPartService } from './partService';
import { createReminderService } from './reminderService';
import { createSearchService } from './searchService';
import { createServiceContext } from './serviceContext';

/** Records are accessible once `lifecycleService.openDatabase()` has resolved. */
export function createServices(adapters: ServiceAdapters) {
  const context = createServiceContext(adapters);
  const cleanupService = createCleanupService(context);
  const notificationService = createNotificationService(context);

  return {
    applianceService: createApplianceService(context),
    attachmentService: createAttachmentService(context),
    backupService: createBackupService(context),
    changeNotifier: context.changeNotifier,
    cleanupService,
    eventService: createEventService(context),
    exportService: createExportService(context),
    importService: createImportService(context),
    lifecycleService: createLifecycleService(context, {
      reconcileNotifications: notificationService.reconcileNotifications,
      sweepFiles: cleanupService.sweepFiles,
    }),
    notificationService,
    partService: createPartService(context),
    reminderService: createReminderService(context),
    restoreService: createRestoreService(context),
    searchService: createSearchService(context),
    settingsService: context.settingsService,
    unlockService: context.unlockService,
  };
}

export type Services = ReturnType<typeof createServices>;
