import { useRef, useState } from 'react';
import { AppError, getUserMessage } from '../domain/errors';
import { useAdapters } from './appContext';
import { showErrorToast } from './toasts';

interface ActionOptions {
  /** Shown when the failure is not an `AppError`. */
  failureMessage: string;
  /** With `inline`, the caller shows `failure` itself, as forms and sheets do. */
  failureDisplay?: 'toast' | 'inline';
}

export interface ActionFailure {
  error: unknown;
  message: string;
}

/** Runs a user's action, ignores presses while it runs, and reports its failure. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown> | void,
  { failureMessage, failureDisplay = 'toast' }: ActionOptions,
) {
  const { logger } = useAdapters();
  // State updates are deferred, so only a ref can stop a second press in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<ActionFailure | null>(null);

  function reportFailure(error: unknown) {
    if (!(error instanceof AppError) || error.cause !== undefined) {
      logger.logError(`An action failed with failureMessage "${failureMessage}"`, error);
    }
    const message = getUserMessage(error, failureMessage);
    if (failureDisplay === 'toast') {
      showErrorToast(message);
    } else {
      setFailure({ error, message });
    }
  }

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await performAction(...actionArguments);
    } catch (error) {
      reportFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, failure };
}
