import type { PickedFile } from '../../platform/filePicker';
import type { ServiceContext } from '../serviceContext';
import { runBestEffort } from './bestEffort';

/** Deletes temporary copies. A failure is logged, and the launch sweep retries. */
export async function discardPickedFiles(
  { filePicker, logger }: ServiceContext,
  files: PickedFile[],
): Promise<void> {
  for (const file of files) {
    await runBestEffort(logger, `Deleting the picked file ${file.path}`, () =>
      filePicker.discardFile(file),
    );
  }
}
