import type { Disk } from '../../dev/standIns/disk';
import { readSharedFile, type ReceivedFile } from '../../dev/standIns/sharedFile';
import type { SharedFile } from '../../src/platform/shareSheet';

export function createFakeShareSheet(disk: Disk) {
  const sharedTexts: string[] = [];
  const sharedFiles: ReceivedFile[] = [];
  const savedFiles: ReceivedFile[] = [];
  let isNextSaveCancelled = false;

  return {
    sharedTexts,
    sharedFiles,
    savedFiles,

    async shareText(text: string): Promise<void> {
      sharedTexts.push(text);
    },

    async shareFile(file: SharedFile): Promise<void> {
      sharedFiles.push(readSharedFile(disk, file));
    },

    async saveFile(file: SharedFile): Promise<boolean> {
      const receivedFile = readSharedFile(disk, file);
      if (isNextSaveCancelled) {
        isNextSaveCancelled = false;
        return false;
      }
      savedFiles.push(receivedFile);
      return true;
    },

    cancelNextSave(): void {
      isNextSaveCancelled = true;
    },
  };
}
