import { StorageFullError } from '../../src/domain/errors';
import { createEmitter } from './emitter';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
const DEFAULT_FREE_BYTES = 16 * 1024 ** 3;

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Android's file library parses paths as URIs, so it misreads `%`, `#` and `?`. */
function assertValidPath(path: string): void {
  if (!/^(\/(?!\.\.?(\/|$))[^/%#?]+)+$/.test(path)) {
    throw new Error(`Path ${path} is not absolute and normalized, or contains %, # or ?`);
  }
}

/** The in-memory storage that the file stand-ins share. Its methods are synchronous. */
export function createDisk() {
  const files = new Map<string, Uint8Array>();
  const directories = new Set(['', DOCUMENT_DIRECTORY, CACHE_DIRECTORY]);
  const changeEmitter = createEmitter<string>();
  let freeBytes = DEFAULT_FREE_BYTES;

  const hasPath = (path: string) => files.has(path) || directories.has(path);

  /** The paths of all files below `directory`, at any depth. */
  function listFiles(directory = ''): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directory}/`)).sort();
  }

  function listDirectories(directory: string): string[] {
    return [...directories].filter(path => path.startsWith(`${directory}/`)).sort();
  }

  function createDirectory(path: string): void {
    if (directories.has(path)) {
      return;
    }
    assertValidPath(path);
    if (files.has(path)) {
      throw new Error(`Path ${path} is a file, not a directory`);
    }
    createDirectory(getParentPath(path));
    directories.add(path);
  }

  function readFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (bytes === undefined) {
      throw new Error(`File ${path} does not exist`);
    }
    return bytes;
  }

  function deleteFile(path: string): void {
    const bytes = files.get(path);
    if (bytes !== undefined) {
      files.delete(path);
      freeBytes += bytes.length;
      changeEmitter.emit(path);
    }
  }

  function assertWritable(path: string): void {
    assertValidPath(path);
    if (directories.has(path) || !directories.has(getParentPath(path))) {
      throw new Error(`Path ${path} is a directory, or its parent directory does not exist`);
    }
  }

  /** Replaces an existing file. On a full disk it keeps the bytes that fit, then throws. */
  function writeFile(path: string, bytes: Uint8Array): void {
    assertWritable(path);
    deleteFile(path);
    const writtenBytes = bytes.length > freeBytes ? bytes.slice(0, freeBytes) : bytes;
    files.set(path, writtenBytes);
    freeBytes -= writtenBytes.length;
    changeEmitter.emit(path);
    if (writtenBytes.length < bytes.length) {
      throw new StorageFullError();
    }
  }

  return {
    assertWritable,
    createDirectory,
    hasPath,
    listDirectories,
    listFiles,
    readFile,
    writeFile,
    hasFile: (path: string) => files.has(path),
    getFreeBytes: () => freeBytes,
    /** The listener receives the path of each file that is written or deleted. */
    subscribeToChanges: changeEmitter.subscribe,

    setFreeBytes(byteCount: number): void {
      freeBytes = byteCount;
    },

    writeFileWithParents(path: string, bytes: Uint8Array): void {
      createDirectory(getParentPath(path));
      writeFile(path, bytes);
    },

    deletePath(path: string): void {
      assertValidPath(path);
      if (directories.has(path)) {
        listFiles(path).forEach(deleteFile);
        [path, ...listDirectories(path)].forEach(directory => directories.delete(directory));
      } else {
        deleteFile(path);
      }
    },
  };
}

export type Disk = ReturnType<typeof createDisk>;
