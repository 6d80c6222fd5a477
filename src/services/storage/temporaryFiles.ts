import { createId } from '../../domain/ids';
import type { FileSystem } from '../../platform/fileSystem';

/** Holds every temporary file that the services write. The launch sweep deletes it. */
export function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/nameplate`;
}

/** Creates an empty directory, so a file in it can have any name without a collision. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}
