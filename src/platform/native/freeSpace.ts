import RNFS from 'react-native-fs';
import { FREE_SPACE_MARGIN_BYTES } from '../../constants/limits';
import { StorageFullError } from '../../domain/errors';
import { rethrowWriteError } from './nativeErrors';

export async function getFreeBytes(): Promise<number> {
  return (await RNFS.getFSInfo()).freeSpace;
}

export async function assertFreeBytes(requiredBytes = 0, options?: ErrorOptions): Promise<void> {
  if ((await getFreeBytes()) < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
    throw new StorageFullError(options);
  }
}

/**
 * `rethrowWriteError` for calls that report a full disk as a generic error. It measures the free
 * space, so call it before deleting partial output.
 */
export async function rethrowGenericWriteError(error: unknown, requiredBytes = 0): Promise<never> {
  await assertFreeBytes(requiredBytes, { cause: error });
  return rethrowWriteError(error);
}
