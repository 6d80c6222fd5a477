import type { Logger } from '../../platform/logger';

/** Runs a step whose failure must not change the caller's outcome, such as one after a commit. */
export async function runBestEffort(
  logger: Logger,
  description: string,
  runStep: () => Promise<unknown> | void,
): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    logger.logError(`${description} failed`, error);
  }
}
