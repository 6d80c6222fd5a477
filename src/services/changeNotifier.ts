import type { Logger } from '../platform/logger';

/** Signals that something a screen may show has changed: records, settings or permissions. */
export function createChangeNotifier(logger: Logger) {
  const listeners = new Set<() => void>();

  return {
    /** It never throws, because the change that it reports has already been committed. */
    notifyChange(): void {
      for (const listener of listeners) {
        try {
          listener();
        } catch (error) {
          logger.logError('A change listener failed', error);
        }
      }
    },

    subscribeToChanges(listener: () => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export type ChangeNotifier = ReturnType<typeof createChangeNotifier>;
