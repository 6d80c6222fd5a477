import type { ServiceContext } from './serviceContext';
import { getDataDirectory } from './storage/attachmentFiles';

interface BackgroundTasks {
  reconcileNotifications(): Promise<void>;
  sweepFiles(): Promise<void>;
}

export function createLifecycleService(context: ServiceContext, tasks: BackgroundTasks) {
  const { changeNotifier, database, device, fileSystem, logger, unlockService } = context;

  function startTask(taskName: string, runTask: () => Promise<unknown>): void {
    runTask().catch(error => logger.logError(`The background task ${taskName} failed`, error));
  }

  const reconcileNotifications = () =>
    startTask('reconcileNotifications', tasks.reconcileNotifications);
  const refreshEntitlement = () =>
    startTask('refreshEntitlement', unlockService.refreshEntitlement);

  /** The date, time zone, permissions and purchases can all change while the app is suspended. */
  function handleForeground(): void {
    changeNotifier.notifyChange();
    refreshEntitlement();
  }

  return {
    async openDatabase(): Promise<void> {
      await fileSystem.excludeFromCloudBackup(getDataDirectory(fileSystem));
      await database.open();
    },

    /** Call it after `openDatabase` and the first paint. It returns a function that stops the tasks. */
    startBackgroundTasks(): () => void {
      const unsubscribeFunctions = [
        changeNotifier.subscribeToChanges(reconcileNotifications),
        device.subscribeToForeground(handleForeground),
        unlockService.observeStore(),
      ];
      reconcileNotifications();
      refreshEntitlement();
      startTask('sweepFiles', tasks.sweepFiles);
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}
