import { useEffect, useState } from 'react';
import { useAdapters, useServices } from './appContext';

type QueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  | { status: 'loaded'; data: Data };

export type ServiceQuery<Data> = QueryState<Data> & { retry(): void };

function useLoadedData<Data, Argument>(
  loadData: (argument: Argument) => Promise<Data>,
  argument: Argument,
  reloadsOnChange: boolean,
): ServiceQuery<Data> {
  const { changeNotifier } = useServices();
  const { logger } = useAdapters();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let latestRequestId = 0;

    async function reloadData() {
      const requestId = ++latestRequestId;
      let nextState: QueryState<Data>;
      try {
        nextState = { status: 'loaded', data: await loadData(argument) };
      } catch (error) {
        logger.logError(`The query ${loadData.name} failed`, error);
        nextState = { status: 'failed', error };
      }
      if (requestId === latestRequestId) {
        setState(nextState);
      }
    }

    reloadData();
    const unsubscribe = reloadsOnChange ? changeNotifier.subscribeToChanges(reloadData) : null;
    return () => {
      latestRequestId++;
      unsubscribe?.();
    };
  }, [loadData, argument, reloadsOnChange, retryCount, changeNotifier, logger]);

  function retry() {
    setState({ status: 'loading' });
    setRetryCount(count => count + 1);
  }

  return { ...state, retry };
}

/**
 * Calls `loadData`, and calls it again after every committed change, so an open screen never needs
 * a manual refresh. The previous data stays while it reloads. `loadData` and `argument` must keep
 * their identity between renders; service methods and ids do.
 */
export function useServiceQuery<Data>(loadData: () => Promise<Data>): ServiceQuery<Data>;
export function useServiceQuery<Data, Argument>(
  loadData: (argument: Argument) => Promise<Data>,
  argument: Argument,
): ServiceQuery<Data>;
export function useServiceQuery<Data>(
  loadData: (argument: unknown) => Promise<Data>,
  argument?: unknown,
): ServiceQuery<Data> {
  return useLoadedData(loadData, argument, true);
}

/** Loads once, for an editor: a reload that failed would unmount the form and lose its input. */
export function useInitialData<Data, Argument>(
  loadData: (argument: Argument) => Promise<Data>,
  argument: Argument,
): ServiceQuery<Data> {
  return useLoadedData(loadData, argument, false);
}
