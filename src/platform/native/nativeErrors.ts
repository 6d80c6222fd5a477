import { StorageFullError } from '../../domain/errors';

/** `NSFileWriteOutOfSpaceError` and POSIX `ENOSPC`, as react-native-fs reports them on iOS. */
const STORAGE_FULL_CODES = ['ENSCOCOAERRORDOMAIN640', 'ENSPOSIXERRORDOMAIN28'];
/** Android's errno name and text, and SQLite's text for `SQLITE_FULL`. */
const STORAGE_FULL_MESSAGE_PATTERN = /ENOSPC|No space left on device|database or disk is full/;

// A native rejection is not always an instance of Error.
function getErrorField(error: unknown, fieldName: 'code' | 'message'): string {
  return typeof error === 'object' && error !== null && fieldName in error
    ? String(Reflect.get(error, fieldName))
    : '';
}

export function getErrorCode(error: unknown): string {
  return getErrorField(error, 'code');
}

export function readNativeMessage(error: unknown): string {
  return getErrorField(error, 'message');
}

/** Throws `StorageFullError` when `error` reports a full disk, and `error` itself otherwise. */
export function rethrowWriteError(error: unknown): never {
  const isStorageFull =
    STORAGE_FULL_CODES.includes(getErrorCode(error)) ||
    STORAGE_FULL_MESSAGE_PATTERN.test(readNativeMessage(error));
  throw isStorageFull ? new StorageFullError({ cause: error }) : error;
}
