import RNFS from 'react-native-fs';
import { assertFreeSpace } from '../freeSpace';
import { rethrowWriteError } from './nativeErrors';

export async function getFreeBytes(): Promise<number> {
  return (await RNFS.getFSInfo()).freeSpace;
}

/**
 * `rethrowWriteError` for calls that report a full disk as a generic error. It measures the free
 * space, so call it before deleting partial output.
 */
export async function rethrowGenericWriteError(error: unknown, requiredBytes = 0): Promise<never> {
  await assertFreeSpace({ getFreeBytes }, requiredBytes, { cause: error });
  return rethrowWriteError(error);
}
