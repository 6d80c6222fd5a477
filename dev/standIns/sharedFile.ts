import type { SharedFile } from '../../src/platform/shareSheet';
import { CACHE_DIRECTORY, getBaseName, type Disk } from './disk';

export interface ReceivedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Reads a file as a share target does. Android exposes only the cache directory to it. */
export function readSharedFile(disk: Disk, { path, mimeType }: SharedFile): ReceivedFile {
  if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
    throw new Error(`Shared path ${path} is outside the cache directory`);
  }
  return { name: getBaseName(path), mimeType, bytes: disk.readFile(path) };
}
