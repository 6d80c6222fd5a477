import { unzipSync, zipSync } from 'fflate';
import type { Archiver } from '../../src/platform/archiver';
import { getBaseName, type Disk } from './disk';
import { readZipDirectory } from './zipDirectory';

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
    listEntries: async archivePath => readZipDirectory(disk.readFile(archivePath)),

    async createArchive(sourcePaths, archivePath, onProgress) {
      onProgress(0);
      const bytes = zipSync(Object.fromEntries(sourcePaths.flatMap(readSource)), { level: 0 });
      disk.deletePath(archivePath);
      assertFits(archivePath, bytes);
      disk.writeFile(archivePath, bytes);
      onProgress(1);
    },

    async extractEntries(archivePath, entryPaths, outputDirectory, onProgress) {
      const selectedPaths = new Set(entryPaths);
      const entries = Object.entries(
        unzipSync(disk.readFile(archivePath), {
          filter: ({ name }) => selectedPaths.has(name) && !name.endsWith('/'),
        }),
      );
      entries.forEach(([entryPath, bytes], index) => {
        const outputPath = `${outputDirectory}/${entryPath}`;
        assertFits(outputPath, bytes);
        disk.writeFileWithParents(outputPath, bytes);
        onProgress((index + 1) / entries.length);
      });
    },
  };
}
