import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileTooLargeError } from '../../domain/errors';
import type { DocumentRequest, PickedFile } from '../filePicker';
import type { FileSystem } from '../fileSystem';
import { assertFreeSpace } from '../freeSpace';
import { createCopyName, listCopyDirectories } from './documentCopies';
import { toFilePath } from './fileUri';
import { rethrowGenericWriteError } from './freeSpace';
import { getErrorCode } from './nativeErrors';
import { deleteTemporaryEntries } from './temporaryDirectory';

/** iOS imports a picked document into `tmp/<bundle identifier>-Inbox`. */
const IOS_INBOX_PATTERN = /-Inbox$/;
/** Android copies an empty document, then reports this `copyError`. */
const EMPTY_DOCUMENT_ERROR = 'No data was copied to the destination file';

async function presentPicker({
  contentType,
}: DocumentRequest): Promise<DocumentPickerResponse | undefined> {
  try {
    const type = contentType === 'any' ? [types.allFiles] : [types.pdf, types.images];
    const [response] = await pick({ mode: 'import', type });
    return response;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

export function createDocumentPicker(fileSystem: FileSystem) {
  /** Resolves the path of the copy. A failure leaves no partial file. */
  async function copyToCache(uri: string): Promise<string> {
    const fileName = createCopyName();
    const [result] = await keepLocalCopy({
      files: [{ uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (result.status === 'success') {
      return toFilePath(result.localUri);
    }
    const directories = await listCopyDirectories(fileSystem);
    const directory = directories.find(({ fileNames }) => fileNames.includes(fileName));
    if (directory && result.copyError === EMPTY_DOCUMENT_ERROR) {
      return `${directory.path}/${fileName}`;
    }
    try {
      return await rethrowGenericWriteError(new Error(`keepLocalCopy failed: ${result.copyError}`));
    } finally {
      if (directory) {
        await fileSystem.deletePath(directory.path);
      }
    }
  }

  return {
    async pickDocument(request: DocumentRequest): Promise<PickedFile | null> {
      await assertFreeSpace(fileSystem);
      const response = await presentPicker(request);
      if (!response) {
        return null;
      }
      // On iOS `uri` is a copy that `keepLocalCopy` moves. On Android it is the user's original.
      const isImportedCopy = Platform.OS === 'ios';
      const sizeBytes = response.size ?? 0;
      try {
        if (request.maxSizeBytes !== undefined && sizeBytes > request.maxSizeBytes) {
          throw new FileTooLargeError(sizeBytes, request.maxSizeBytes);
        }
        // On a full disk, Android's `keepLocalCopy` throws outside its error handler.
        await assertFreeSpace(fileSystem, isImportedCopy ? 0 : sizeBytes);
        return { path: await copyToCache(response.uri), name: response.name };
      } catch (error) {
        if (isImportedCopy) {
          await fileSystem.deletePath(toFilePath(response.uri));
        }
        throw error;
      }
    },

    async deleteTemporaryFiles(): Promise<void> {
      for (const directory of await listCopyDirectories(fileSystem)) {
        await fileSystem.deletePath(directory.path);
      }
      if (Platform.OS === 'ios') {
        await deleteTemporaryEntries(fileSystem, IOS_INBOX_PATTERN);
      }
    },
  };
}
