import type { FileSystem } from '../../../src/platform/fileSystem';
import type { Disk } from '../../standIns/disk';
import { createFileSystem } from '../../standIns/fileSystem';

/** Loading it fails as an image and as a PDF, without a network request. */
const MISSING_FILE_URI = 'data:,';

/** A file's URI is an object URL, which the browser can load. */
export function createBrowserFileSystem(disk: Disk): FileSystem {
  const objectUrlsByPath = new Map<string, string>();

  disk.subscribeToChanges(path => objectUrlsByPath.delete(path));

  return {
    ...createFileSystem(disk),

    getFileUri(path) {
      if (!disk.hasFile(path)) {
        return MISSING_FILE_URI;
      }
      const objectUrl =
        objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob([disk.readFile(path).slice()]));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
  };
}
