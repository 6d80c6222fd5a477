import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, ShareSheet } from '../shareSheet';
import { toFileUri } from './fileUri';
import { getErrorCode, rethrowWriteError } from './nativeErrors';
import { createPresentationGuard } from './presentationGuard';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

async function saveDocument({ path, mimeType }: SharedFile): Promise<boolean> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // Without `copy`, iOS moves the source file.
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return true;
  } catch (error) {
    return getErrorCode(error) === errorCodes.OPERATION_CANCELED ? false : rethrowWriteError(error);
  }
}

export function createShareSheetAdapter(): ShareSheet {
  const presentExclusively = createPresentationGuard();

  return {
    async shareText(text) {
      // With nothing to share, the library's promise never settles on iOS.
      if (text === '') {
        throw new Error('text must not be empty');
      }
      await presentExclusively(() => openShareSheet({ message: text }), undefined);
    },

    shareFile: ({ path, mimeType }) =>
      presentExclusively(() => openShareSheet({ url: toFileUri(path), type: mimeType }), undefined),

    saveFile: file => presentExclusively(() => saveDocument(file), false),
  };
}
