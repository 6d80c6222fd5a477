import type { SharedFile, ShareSheet } from '../../../src/platform/shareSheet';
import type { Disk } from '../../standIns/disk';
import { readSharedFile } from '../../standIns/sharedFile';
import { requestConfirmation } from '../views/AlertHost';

/** Files are downloaded. Text is shown in an alert, from which it can be copied. */
export function createBrowserShareSheet(disk: Disk): ShareSheet {
  function downloadFile(file: SharedFile): void {
    const { name, mimeType, bytes } = readSharedFile(disk, file);
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    shareFile: async file => downloadFile(file),

    async saveFile(file) {
      downloadFile(file);
      return true;
    },

    async shareText(text) {
      if (await requestConfirmation({ title: 'Share', message: text, confirmLabel: 'Copy' })) {
        await navigator.clipboard.writeText(text);
      }
    },
  };
}
