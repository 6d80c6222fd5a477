import { Mutex } from 'async-mutex';
import { createDatabase } from '../database/connection';
import { toLocalDateTime } from '../domain/dates/localDateTime';
import type { ServiceAdapters } from '../platform/adapters';
import { createChangeNotifier } from './changeNotifier';
import { createSettingsService } from './settingsService';
import { createUnlockService } from './unlockService';

/** Creates the dependencies that all feature services share. */
export function createServiceContext(adapters: ServiceAdapters) {
  const { clock, sqlite } = adapters;
  const changeNotifier = createChangeNotifier(adapters.logger);
  const writeLock = new Mutex();

  return {
    ...adapters,
    changeNotifier,
    database: createDatabase(sqlite, changeNotifier.notifyChange),
    settingsService: createSettingsService(adapters, changeNotifier),
    unlockService: createUnlockService(adapters, changeNotifier),

    getLocalDateTime: () => toLocalDateTime(clock.getTimestamp(), clock.getTimeZone()),
    getIsoTimestamp: () => new Date(clock.getTimestamp()).toISOString(),

    /**
     * Runs `operation` while no other one changes records or stored files, so what it reads is
     * still true when it commits. The lock is not reentrant.
     */
    runWithWriteLock: <Result>(operation: () => Promise<Result>) =>
      writeLock.runExclusive(operation),
  };
}

export type ServiceContext = ReturnType<typeof createServiceContext>;
