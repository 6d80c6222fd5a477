import { strFromU8, strToU8 } from 'fflate';
import { InvalidEncodingError } from '../../src/domain/errors';
import type { FileSystem } from '../../src/platform/fileSystem';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, getBaseName, getParentPath, type Disk } from './disk';

export function createFileSystem(disk: Disk): FileSystem {
  function assertNewPath(path: string): void {
    disk.assertWritable(path);
    if (disk.hasPath(path)) {
      throw new Error(`destinationPath ${path} already exists`);
    }
  }

  const getFileSize = (path: string) => (disk.hasFile(path) ? disk.readFile(path).length : null);

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory: async path => disk.createDirectory(path),
    excludeFromCloudBackup: async path => disk.createDirectory(path),
    getFileSize: async path => getFileSize(path),
    getFreeBytes: async () => disk.getFreeBytes(),
    deletePath: async path => disk.deletePath(path),
    readFileHeader: async (path, byteCount) => disk.readFile(path).slice(0, byteCount),
    readBase64File: async path => btoa(strFromU8(disk.readFile(path), true)),
    writeTextFile: async (path, text) => disk.writeFile(path, strToU8(text)),
    getFileUri: path => `file://${encodeURI(path)}`,

    async listDirectory(directory) {
      return [...disk.listDirectories(directory), ...disk.listFiles(directory)]
        .filter(path => getParentPath(path) === directory)
        .map(path => ({
          name: getBaseName(path),
          sizeBytes: getFileSize(path) ?? 0,
          isDirectory: !disk.hasFile(path),
        }));
    },

    async copyFile(sourcePath, destinationPath) {
      assertNewPath(destinationPath);
      disk.writeFile(destinationPath, disk.readFile(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      assertNewPath(destinationPath);
      const bytes = disk.readFile(sourcePath);
      disk.deletePath(sourcePath);
      disk.writeFile(destinationPath, bytes);
    },

    async readTextFile(path) {
      const bytes = disk.readFile(path);
      try {
        return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
      } catch (error) {
        throw new InvalidEncodingError({ cause: error });
      }
    },
  };
}
