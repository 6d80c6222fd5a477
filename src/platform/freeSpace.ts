import { FREE_SPACE_MARGIN_BYTES } from '../constants/limits';
import { StorageFullError } from '../domain/errors';
import type { FileSystem } from './fileSystem';

/** Several native libraries report a full disk as a generic error, so callers measure it. */
export async function assertFreeSpace(
  fileSystem: Pick<FileSystem, 'getFreeBytes'>,
  requiredBytes = 0,
  options?: ErrorOptions,
): Promise<void> {
  if ((await fileSystem.getFreeBytes()) < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
    throw new StorageFullError(options);
  }
}
