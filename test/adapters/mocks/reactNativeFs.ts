import { NativeModules, Platform } from 'react-native';

// The library's real JavaScript over an in-memory native module with each platform's behaviour.

export const PLATFORMS = ['ios', 'android'];
export const AMPLE_FREE_BYTES = 10 ** 10;

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/A1';
const ANDROID_CONTAINER = '/data/user/0/com.nameplate.app';
const DIRECTORY_PATHS = {
  ios: {
    DocumentDirectoryPath: `${IOS_CONTAINER}/Documents`,
    CachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    TemporaryDirectoryPath: `${IOS_CONTAINER}/tmp/`,
  },
  android: {
    DocumentDirectoryPath: `${ANDROID_CONTAINER}/files`,
    CachesDirectoryPath: `${ANDROID_CONTAINER}/cache`,
    TemporaryDirectoryPath: `${ANDROID_CONTAINER}/cache`,
  },
};

/** Maps each path to its bytes, or to `null` for a directory. */
const entries = new Map();

export const disk = {
  freeBytes: AMPLE_FREE_BYTES,
  cacheDirectory: '',
  temporaryDirectory: '',

  addDirectory(path) {
    for (let end = path.length; end > 0; end = path.lastIndexOf('/', end - 1)) {
      entries.set(path.slice(0, end), null);
    }
  },
  addFile(path, content = 'content') {
    disk.addDirectory(getParentPath(path));
    entries.set(path, Buffer.from(content));
  },
  hasPath: path => entries.has(path),
  readText: path => entries.get(path).toString(),
  listFiles: () => [...entries.keys()].filter(path => entries.get(path) !== null),
};

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Android opens streams through `Uri.parse`. */
function resolveStreamPath(path) {
  return Platform.OS === 'android' ? decodeURIComponent(path.split(/[?#]/)[0]) : path;
}

function getEntry(path) {
  if (!entries.has(path)) {
    throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  }
  return entries.get(path);
}

function describeEntry(path) {
  const bytes = getEntry(path);
  const name = path.slice(path.lastIndexOf('/') + 1);
  return { name, path, size: bytes?.length ?? 0, type: bytes === null ? 1 : 0 };
}

function writeBytes(path, bytes, iosErrorCode) {
  if (bytes.length > disk.freeBytes) {
    throw Platform.OS === 'ios'
      ? createNativeError(iosErrorCode, 'Die Datei konnte nicht gesichert werden.')
      : createNativeError('EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)');
  }
  getEntry(getParentPath(path));
  entries.set(path, bytes);
}

export const fsManager = {
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  addListener() {},
  removeListeners() {},
  getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
  exists: async path => entries.has(path),
  stat: async path => describeEntry(path),
  mkdir: async path => disk.addDirectory(path),
  readFile: async path => getEntry(resolveStreamPath(path)).toString('base64'),

  async readDir(directory) {
    getEntry(directory);
    return [...entries.keys()].filter(path => getParentPath(path) === directory).map(describeEntry);
  },
  async read(path, length, position) {
    const bytes = getEntry(resolveStreamPath(path));
    if (Platform.OS === 'android' && bytes.length === 0) {
      throw createNativeError('EUNSPECIFIED', 'length=-1');
    }
    return bytes.subarray(position, position + length).toString('base64');
  },
  async writeFile(path, base64) {
    writeBytes(resolveStreamPath(path), Buffer.from(base64, 'base64'), 'ENOENT');
  },
  async copyFile(sourcePath, destinationPath) {
    const bytes = getEntry(resolveStreamPath(sourcePath));
    writeBytes(resolveStreamPath(destinationPath), bytes, 'ENSCOCOAERRORDOMAIN640');
  },
  async moveFile(sourcePath, destinationPath) {
    entries.set(destinationPath, getEntry(sourcePath));
    entries.delete(sourcePath);
  },
  async unlink(rootPath) {
    getEntry(rootPath);
    [...entries.keys()]
      .filter(path => path === rootPath || path.startsWith(`${rootPath}/`))
      .forEach(path => entries.delete(path));
  },
};

NativeModules.RNFSManager = fsManager;
export const RNFS = jest.requireActual('react-native-fs');

/** Sets `Platform.OS`, and resets the disk to that platform's empty container. */
export function selectPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(RNFS, DIRECTORY_PATHS[platform]);
  disk.freeBytes = AMPLE_FREE_BYTES;
  disk.cacheDirectory = RNFS.CachesDirectoryPath;
  disk.temporaryDirectory = RNFS.TemporaryDirectoryPath.replace(/\/$/, '');
  entries.clear();
  [RNFS.DocumentDirectoryPath, disk.cacheDirectory, disk.temporaryDirectory].forEach(path =>
    disk.addDirectory(path),
  );
}
