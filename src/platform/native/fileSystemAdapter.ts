import { Platform } from 'react-native';
import RNFS, { type MkdirOptions } from 'react-native-fs';
import { InvalidEncodingError } from '../../domain/errors';
import type { FileSystem } from '../fileSystem';
import { encodePath, toFileUri } from './fileUri';
import { getFreeBytes, rethrowGenericWriteError } from './freeSpace';
import { readNativeMessage, rethrowWriteError } from './nativeErrors';

/** The messages of the `utf8` package, with which react-native-fs decodes text. */
const DECODER_ERROR_PATTERN = /^(Invalid (byte index|continuation byte|UTF-8)|Lone surrogate)/;

/** Android's read, write and copy parse a path as a URI, which would misread `%`, `#` and `?`. */
function toStreamPath(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}

async function createDirectory(path: string, options?: MkdirOptions): Promise<void> {
  // Android reports no cause for a failed mkdir.
  await RNFS.mkdir(path, options).catch(rethrowGenericWriteError);
}

async function getFileSize(path: string): Promise<number | null> {
  return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
}

export function createFileSystemAdapter(): FileSystem {
  return {
    documentDirectory: RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    createDirectory,
    getFileSize,
    getFreeBytes,
    getFileUri: toFileUri,

    excludeFromCloudBackup: directoryPath =>
      createDirectory(directoryPath, { NSURLIsExcludedFromBackupKey: true }),

    async listDirectory(path) {
      const entries = (await RNFS.exists(path)) ? await RNFS.readDir(path) : [];
      return entries.map(entry => ({
        name: entry.name,
        sizeBytes: entry.size,
        isDirectory: entry.isDirectory(),
      }));
    },

    copyFile: (sourcePath, destinationPath) =>
      RNFS.copyFile(toStreamPath(sourcePath), toStreamPath(destinationPath)).catch(
        rethrowWriteError,
      ),

    moveFile: (sourcePath, destinationPath) =>
      RNFS.moveFile(sourcePath, destinationPath).catch(rethrowWriteError),

    async deletePath(path) {
      if (!(await RNFS.exists(path))) {
        return;
      }
      await RNFS.unlink(path);
      // Android resolves even when the deletion failed.
      if (await RNFS.exists(path)) {
        throw new Error(`The path ${path} still exists after unlink`);
      }
    },

    async readFileHeader(path, byteCount) {
      // Android rejects a read of an empty file, and iOS reads the whole file for length 0.
      if (byteCount === 0 || (await getFileSize(path)) === 0) {
        return new Uint8Array();
      }
      // On iOS, `read` works only with patches/react-native-fs. `ascii` yields one byte a character.
      const binaryString = await RNFS.read(toStreamPath(path), byteCount, 0, 'ascii');
      return Uint8Array.from(binaryString, character => character.charCodeAt(0));
    },

    async readTextFile(path) {
      try {
        return await RNFS.readFile(toStreamPath(path), 'utf8');
      } catch (error) {
        const isDecoderError = DECODER_ERROR_PATTERN.test(readNativeMessage(error));
        throw isDecoderError ? new InvalidEncodingError({ cause: error }) : error;
      }
    },

    readBase64File: path => RNFS.readFile(toStreamPath(path), 'base64'),

    async writeTextFile(path, text) {
      try {
        await RNFS.writeFile(toStreamPath(path), text, 'utf8');
      } catch (error) {
        // iOS reports every failure, including a full disk, as ENOENT.
        await rethrowGenericWriteError(error, text.length);
      }
    },
  };
}
