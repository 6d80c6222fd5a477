import { InvalidEncodingError, StorageFullError } from '../../src/domain/errors';
import { createFileSystemAdapter } from '../../src/platform/native/fileSystemAdapter';
import {
  createNativeError,
  disk,
  fsManager,
  PLATFORMS,
  selectPlatform,
} from './mocks/reactNativeFs';

jest.mock('react-native-fs', () => require('./mocks/reactNativeFs').RNFS);

describe.each(PLATFORMS)('on %s', platform => {
  let fileSystem;
  let path;

  beforeEach(() => {
    jest.restoreAllMocks();
    selectPlatform(platform);
    fileSystem = createFileSystemAdapter();
    path = `${fileSystem.cacheDirectory}/file.txt`;
  });

  test('text keeps its byte order mark and non-ASCII characters', async () => {
    await fileSystem.writeTextFile(path, '\uFEFFKühlschrank 🧊');

    expect(await fileSystem.readTextFile(path)).toBe('\uFEFFKühlschrank 🧊');
  });

  test.each([
    ['Latin-1 text', [0x4b, 0xfc, 0x68]],
    ['a truncated sequence', [0xc3]],
    ['a bad continuation byte', [0xc3, 0x28]],
    ['an encoded surrogate', [0xed, 0xa0, 0x80]],
  ])('reading %s rejects with InvalidEncodingError', async (_description, bytes) => {
    disk.addFile(path, bytes);

    await expect(fileSystem.readTextFile(path)).rejects.toThrow(InvalidEncodingError);
  });

  test('reading a missing text file rejects with the native error', async () => {
    await expect(fileSystem.readTextFile(path)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('a header is the first byteCount bytes', async () => {
    disk.addFile(path, [0xff, 0xd8, 0x00, 0xe0]);

    expect([...(await fileSystem.readFileHeader(path, 3))]).toEqual([0xff, 0xd8, 0x00]);
  });

  test('the header of an empty file is empty', async () => {
    disk.addFile(path, '');

    expect(await fileSystem.readFileHeader(path, 12)).toHaveLength(0);
  });

  test('a path with URI delimiters is written, copied and read literally', async () => {
    const sourcePath = `${fileSystem.cacheDirectory}/50% #2?.txt`;
    await fileSystem.writeTextFile(sourcePath, 'text');
    await fileSystem.copyFile(sourcePath, `${sourcePath}.copy`);

    expect(disk.listFiles()).toEqual([sourcePath, `${sourcePath}.copy`]);
    expect(await fileSystem.readBase64File(sourcePath)).toBe('dGV4dA==');
  });

  test('a file URI is percent-encoded', () => {
    expect(fileSystem.getFileUri('/a/Kühl #2.pdf')).toBe('file:///a/K%C3%BChl%20%232.pdf');
  });

  test('writing to a full disk rejects with StorageFullError', async () => {
    disk.freeBytes = 0;

    await expect(fileSystem.writeTextFile(path, 'text')).rejects.toThrow(StorageFullError);
  });

  test('copying to a full disk rejects with StorageFullError', async () => {
    disk.addFile(path);
    disk.freeBytes = 0;

    await expect(fileSystem.copyFile(path, `${path}.copy`)).rejects.toThrow(StorageFullError);
  });

  test('creating a directory on a full disk rejects with StorageFullError', async () => {
    const error = createNativeError('EUNSPECIFIED', 'Directory could not be created');
    jest.spyOn(fsManager, 'mkdir').mockRejectedValue(error);
    disk.freeBytes = 0;

    await expect(fileSystem.createDirectory(path)).rejects.toThrow(StorageFullError);
  });

  test('writing into a missing directory is not reported as a full disk', async () => {
    await expect(fileSystem.writeTextFile('/missing/file.txt', 'text')).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test('a missing file has the size null', async () => {
    expect(await fileSystem.getFileSize(path)).toBeNull();
  });

  test('a missing directory lists no entries', async () => {
    expect(await fileSystem.listDirectory(path)).toEqual([]);
  });

  test('a listing gives the name, size and type of each entry', async () => {
    disk.addFile(path, 'abc');
    disk.addDirectory(`${fileSystem.cacheDirectory}/exports`);

    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([
      { name: 'file.txt', sizeBytes: 3, isDirectory: false },
      { name: 'exports', sizeBytes: 0, isDirectory: true },
    ]);
  });

  test('deleting a missing path resolves', async () => {
    await expect(fileSystem.deletePath(path)).resolves.toBeUndefined();
  });

  test('a deletion that the library silently skips rejects', async () => {
    disk.addFile(path);
    jest.spyOn(fsManager, 'unlink').mockResolvedValue();

    await expect(fileSystem.deletePath(path)).rejects.toThrow('still exists');
  });

  test('excluding a directory from cloud backup sets the iCloud flag', async () => {
    const mkdir = jest.spyOn(fsManager, 'mkdir');

    await fileSystem.excludeFromCloudBackup(path);

    expect(mkdir).toHaveBeenCalledWith(path, { NSURLIsExcludedFromBackupKey: true });
  });
});
