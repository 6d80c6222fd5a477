import type { ServiceContext } from '../serviceContext';
import { runBestEffort } from '../storage/bestEffort';
import { createTemporaryDirectory } from '../storage/temporaryFiles';

/** A failure is logged, and the launch sweep retries. */
export function discardDirectory({ fileSystem, logger }: ServiceContext, directory: string) {
  return runBestEffort(logger, `Deleting ${directory}`, () => fileSystem.deletePath(directory));
}

/** Runs `operation` with an empty temporary directory, which is deleted afterwards. */
export async function runInWorkingDirectory<Result>(
  context: ServiceContext,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(context.fileSystem);
  try {
    return await operation(directory);
  } finally {
    await discardDirectory(context, directory);
  }
}
