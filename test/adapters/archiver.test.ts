import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { StorageFullError } from '../../src/domain/errors';
import { createArchiverAdapter } from '../../src/platform/native/archiverAdapter';
import { createFileSystemAdapter } from '../../src/platform/native/fileSystemAdapter';
import { createNativeError, disk, selectPlatform } from './mocks/reactNativeFs';

jest.mock('react-native-fs', () => require('./mocks/reactNativeFs').RNFS);
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ARCHIVE_PATH = '/cache/backup.zip';
const SOURCE_PATHS = ['/cache/data.json', '/data/attachments'];

const progressListeners = new Set();
const onProgress = jest.fn();
let archiver;

function emitProgress(progress) {
  progressListeners.forEach(listener => listener({ progress }));
}

function mockFailedZip(freeBytes) {
  zip.mockImplementation(async () => {
    disk.addFile(ARCHIVE_PATH, 'partial');
    disk.freeBytes = freeBytes;
    throw createNativeError('ERR_ZIP', 'unable to zip');
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  selectPlatform('android');
  disk.addFile('/cache/data.json', 'x'.repeat(20));
  disk.addFile('/data/attachments/files/photo.jpg', 'x'.repeat(80));
  subscribe.mockImplementation(listener => {
    progressListeners.add(listener);
    return { remove: () => progressListeners.delete(listener) };
  });
  archiver = createArchiverAdapter(createFileSystemAdapter(), { logError: jest.fn() });
});

test('an existing archive is replaced, although the library appends', async () => {
  disk.addFile(ARCHIVE_PATH, 'old');
  zip.mockImplementation(async (_sourcePaths, path) =>
    disk.addFile(path, `${disk.hasPath(path) ? disk.readText(path) : ''}new`),
  );

  await archiver.createArchive(SOURCE_PATHS, ARCHIVE_PATH, onProgress);

  expect(disk.readText(ARCHIVE_PATH)).toBe('new');
});

test('archive progress is the written fraction of the source bytes, and ends at 1', async () => {
  zip.mockImplementation(async () => {
    disk.addFile(ARCHIVE_PATH, 'x'.repeat(40));
    await jest.advanceTimersByTimeAsync(300);
  });

  await archiver.createArchive(SOURCE_PATHS, ARCHIVE_PATH, onProgress);
  await jest.advanceTimersByTimeAsync(1000);

  expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
});

test('a failed archive leaves no partial file', async () => {
  mockFailedZip(disk.freeBytes);

  await expect(archiver.createArchive(SOURCE_PATHS, ARCHIVE_PATH, onProgress)).rejects.toThrow(
    'unable to zip',
  );
  expect(disk.hasPath(ARCHIVE_PATH)).toBe(false);
});

test('ERR_ZIP on a full disk rejects with StorageFullError', async () => {
  mockFailedZip(0);

  await expect(archiver.createArchive(SOURCE_PATHS, ARCHIVE_PATH, onProgress)).rejects.toThrow(
    StorageFullError,
  );
});

test('ERR_UNZIP on a full disk rejects with StorageFullError', async () => {
  disk.freeBytes = 0;
  unzip.mockRejectedValue(createNativeError('ERR_UNZIP', 'Failed to extract file'));

  await expect(archiver.extractEntries(ARCHIVE_PATH, 'a', '/out', onProgress)).rejects.toThrow(
    StorageFullError,
  );
});

test('entries carry their declared size and flags', async () => {
  const flags = { isDirectory: false, isEncrypted: true };
  listContents.mockResolvedValue([{ path: 'data.json', size: 20, compressedSize: 5, ...flags }]);

  expect(await archiver.listEntries(ARCHIVE_PATH)).toEqual([
    { path: 'data.json', sizeBytes: 20, ...flags },
  ]);
});

test('only the selected path is extracted', async () => {
  await archiver.extractEntries(ARCHIVE_PATH, 'data.json', '/out', onProgress);

  expect(unzip).toHaveBeenCalledWith(ARCHIVE_PATH, '/out', { entries: ['data.json'] });
});

test('concurrent extractions each receive only their own progress', async () => {
  const onOtherProgress = jest.fn();
  unzip.mockImplementationOnce(async () => emitProgress(0.25));
  unzip.mockImplementationOnce(async () => emitProgress(0.75));

  await Promise.all([
    archiver.extractEntries(ARCHIVE_PATH, 'a', '/out', onProgress),
    archiver.extractEntries(ARCHIVE_PATH, 'b', '/out', onOtherProgress),
  ]);

  expect([onProgress.mock.calls, onOtherProgress.mock.calls]).toEqual([[[0.25]], [[0.75]]]);
});
