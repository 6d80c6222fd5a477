import { useCallback, useEffect, useState } from 'react';
import { useAdapters, useAppStore, useServices } from './appContext';

type StartupState = { status: 'opening' | 'ready' } | { status: 'failed'; error: unknown };

export type Startup = StartupState & { retry(): void };

/** Opens the database, then starts the background tasks once the first screen has painted. */
export function useStartup(): Startup {
  const { lifecycleService } = useServices();
  const { logger } = useAdapters();
  const startUpdates = useAppStore(state => state.startUpdates);
  const hasFirstPaint = useAppStore(state => state.hasFirstPaint);
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  const openDatabase = useCallback(async () => {
    try {
      await lifecycleService.openDatabase();
      setState({ status: 'ready' });
    } catch (error) {
      logger.logError('Opening the database failed', error);
      setState({ status: 'failed', error });
    }
  }, [lifecycleService, logger]);

  useEffect(() => startUpdates(), [startUpdates]);

  useEffect(() => {
    openDatabase();
  }, [openDatabase]);

  useEffect(
    () => (hasFirstPaint ? lifecycleService.startBackgroundTasks() : undefined),
    [hasFirstPaint, lifecycleService],
  );

  function retry() {
    setState({ status: 'opening' });
    openDatabase();
  }

  return { ...state, retry };
}
