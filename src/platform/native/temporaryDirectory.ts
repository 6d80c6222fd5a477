import RNFS from 'react-native-fs';
import type { FileSystem } from '../fileSystem';

/** The directory where native libraries write: `tmp` on iOS, the cache directory on Android. */
function getTemporaryDirectory(): string {
  return RNFS.TemporaryDirectoryPath.replace(/\/$/, '');
}

/** Deletes the direct children of the temporary directory whose names match `namePattern`. */
export async function deleteTemporaryEntries(
  fileSystem: FileSystem,
  namePattern: RegExp,
): Promise<void> {
  const directory = getTemporaryDirectory();
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (namePattern.test(name)) {
      await fileSystem.deletePath(`${directory}/${name}`);
    }
  }
}
