import { gzipSync, unzipSync, zipSync } from 'fflate';
import type { Archiver } from '../../src/platform/archiver';
import { getBaseName, type Disk } from './disk';
import { readZipDirectory } from './zipDirectory';

const GZIP_TRAILER_LENGTH = 8;

/** fflate does not export its CRC-32, but a gzip trailer starts with it. */
function computeCrc32(bytes: Uint8Array): number {
  const trailer = gzipSync(bytes, { level: 0 }).slice(-GZIP_TRAILER_LENGTH);
  return new DataView(trailer.buffer).getUint32(0, true);
}

/** Like the native library, it matches a directory's contents and either path separator. */
function isSelected(entryPath: string, selectedPath: string): boolean {
  const toPrefix = (path: string) => path.replaceAll('\\', '/').replace(/\/*$/, '/');
  return toPrefix(entryPath).startsWith(toPrefix(selectedPath));
}

export function createArchiver(disk: Disk): Archiver {
  function readSource(sourcePath: string): [string, Uint8Array][] {
    if (!disk.hasPath(sourcePath) || disk.hasFile(sourcePath)) {
      return [[getBaseName(sourcePath), disk.readFile(sourcePath)]];
    }
    const toEntryPath = (path: string) => path.slice(sourcePath.length + 1);
    return [
      ...disk
        .listDirectories(sourcePath)
        .map((path): [string, Uint8Array] => [`${toEntryPath(path)}/`, new Uint8Array()]),
      ...disk
        .listFiles(sourcePath)
        .map((path): [string, Uint8Array] => [toEntryPath(path), disk.readFile(path)]),
    ];
  }

  /** The native library reports a full disk as a generic error, not as `StorageFullError`. */
  function assertFits(path: string, bytes: Uint8Array): void {
    if (bytes.length > disk.getFreeBytes()) {
      throw new Error(`Writing ${bytes.length} bytes to ${path} failed`);
    }
  }

  return {
    listEntries: async archivePath =>
      readZipDirectory(disk.readFile(archivePath)).map(({ crc32, ...entry }) => entry),

    async createArchive(sourcePaths, archivePath, onProgress) {
      onProgress(0);
      const bytes = zipSync(Object.fromEntries(sourcePaths.flatMap(readSource)), { level: 0 });
      disk.deletePath(archivePath);
      assertFits(archivePath, bytes);
      disk.writeFile(archivePath, bytes);
      onProgress(1);
    },

    async extractEntries(archivePath, selectedPath, outputDirectory, onProgress) {
      const archive = disk.readFile(archivePath);
      const checksums = new Map(readZipDirectory(archive).map(({ path, crc32 }) => [path, crc32]));
      const entries = Object.entries(
        unzipSync(archive, {
          filter: ({ name }) => isSelected(name, selectedPath) && !name.endsWith('/'),
        }),
      );
      if (entries.length === 0) {
        throw new Error(`No entry matches selectedPath ${selectedPath}`);
      }
      entries.forEach(([entryPath, bytes], index) => {
        if (computeCrc32(bytes) !== checksums.get(entryPath)) {
          throw new Error(`Entry ${entryPath} fails its CRC-32 check`);
        }
        const outputPath = `${outputDirectory}/${entryPath}`;
        assertFits(outputPath, bytes);
        disk.writeFileWithParents(outputPath, bytes);
        onProgress((index + 1) / entries.length);
      });
    },
  };
}
