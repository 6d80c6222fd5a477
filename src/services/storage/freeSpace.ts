import { FREE_SPACE_MARGIN_BYTES } from '../../constants/limits';
import { StorageFullError } from '../../domain/errors';
import type { FileSystem } from '../../platform/fileSystem';

/** Several native libraries report a full disk as a generic error, so callers check first. */
export async function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number) {
  if ((await fileSystem.getFreeBytes()) < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
    throw new StorageFullError();
  }
}
