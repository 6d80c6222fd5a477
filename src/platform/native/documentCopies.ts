import { createId } from '../../domain/ids';
import type { FileSystem } from '../fileSystem';

// `keepLocalCopy` writes each copy to `<cache directory>/<UUID>/<file name>`.
const COPY_DIRECTORY_PATTERN = /^[0-9a-f-]{36}$/i;
const COPY_NAME_PREFIX = 'picked-document-';

interface CopyDirectory {
  path: string;
  fileNames: string[];
}

/** The name is unique, so the copy can be found when `keepLocalCopy` returns no URI. */
export function createCopyName(): string {
  return COPY_NAME_PREFIX + createId();
}

/** Returns the directory created for the document copy at `path`, or `null` for another file. */
export function getCopyDirectory(path: string): string | null {
  const separatorIndex = path.lastIndexOf('/');
  const isCopy = path.startsWith(COPY_NAME_PREFIX, separatorIndex + 1);
  return isCopy ? path.slice(0, separatorIndex) : null;
}

/** Lists the UUID directories of the cache that are empty or hold only document copies. */
export async function listCopyDirectories(fileSystem: FileSystem): Promise<CopyDirectory[]> {
  const directories: CopyDirectory[] = [];
  for (const { name, isDirectory } of await fileSystem.listDirectory(fileSystem.cacheDirectory)) {
    if (isDirectory && COPY_DIRECTORY_PATTERN.test(name)) {
      const path = `${fileSystem.cacheDirectory}/${name}`;
      const fileNames = (await fileSystem.listDirectory(path)).map(entry => entry.name);
      directories.push({ path, fileNames });
    }
  }
  return directories.filter(({ fileNames }) =>
    fileNames.every(fileName => fileName.startsWith(COPY_NAME_PREFIX)),
  );
}
