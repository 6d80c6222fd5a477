import type { TestServices } from './createTestServices';
import { pressButton } from './screenActions';

/** Starts on the Settings tab, and stops at the confirmation or the rejection. */
export async function chooseBackupFile({ adapters }: TestServices, bytes: Uint8Array) {
  adapters.filePicker.queueFile('backup.zip', bytes);
  await pressButton('Restore');
  await pressButton('Choose backup file');
}

/** Starts and ends on the Settings tab, and resolves the saved bytes. */
export async function saveBackupFile({ adapters }: TestServices): Promise<Uint8Array> {
  await pressButton(/^Create backup/);
  await pressButton('Save to Files');
  await pressButton('Done');
  return adapters.shareSheet.savedFiles.at(-1)?.bytes ?? new Uint8Array();
}
