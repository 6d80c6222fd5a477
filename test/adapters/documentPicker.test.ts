import { FileTooLargeError, StorageFullError } from '../../src/domain/errors';
import { createFilePickerAdapter } from '../../src/platform/native/filePickerAdapter';
import { createFileSystemAdapter } from '../../src/platform/native/fileSystemAdapter';
import { keepLocalCopy, pick } from './mocks/documentPicker';
import {
  createNativeError,
  disk,
  fsManager,
  PLATFORMS,
  selectPlatform,
} from './mocks/reactNativeFs';

jest.mock('react-native-fs', () => require('./mocks/reactNativeFs').RNFS);
jest.mock('@react-native-documents/picker', () => require('./mocks/documentPicker'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const DOCUMENT_NAME = 'Kühlschrank Rechnung #2.pdf';
const DIRECTORY_NAME = '0f8fad5b-d9cb-469f-a165-70867728950e';
const REQUEST = { contentType: 'pdfOrImage', maxSizeBytes: 1000 };

let filePicker;
let copyDirectory;

/** iOS imports a copy into its inbox; Android returns a content URI. */
function mockPick(platform, size) {
  pick.mockImplementation(async () => {
    if (platform === 'android') {
      return [{ uri: 'content://downloads/7', name: DOCUMENT_NAME, size }];
    }
    const inboxDirectory = `${disk.temporaryDirectory}/com.nameplate.app-Inbox`;
    disk.addFile(`${inboxDirectory}/${DOCUMENT_NAME}`);
    const uri = `file://${inboxDirectory}/${encodeURIComponent(DOCUMENT_NAME)}`;
    return [{ uri, name: DOCUMENT_NAME, size }];
  });
}

function mockCopyError(copyError, content, freeBytes = disk.freeBytes) {
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    disk.addFile(`${copyDirectory}/${fileName}`, content);
    disk.freeBytes = freeBytes;
    return [{ status: 'error', copyError }];
  });
}

function setUpPicker(platform) {
  jest.resetAllMocks();
  selectPlatform(platform);
  const directoryName = platform === 'ios' ? DIRECTORY_NAME.toUpperCase() : DIRECTORY_NAME;
  copyDirectory = `${disk.cacheDirectory}/${directoryName}`;
  mockPick(platform, 7);
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    if (platform === 'ios') {
      await fsManager.unlink(decodeURIComponent(uri.replace('file://', '')));
    }
    disk.addFile(`${copyDirectory}/${fileName}`, '%PDF');
    return [{ status: 'success', localUri: `file://${copyDirectory}/${fileName}` }];
  });
  filePicker = createFilePickerAdapter(createFileSystemAdapter(), {});
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setUpPicker(platform));

  test('a picked document is copied to the cache and keeps its name', async () => {
    const file = await filePicker.pickDocument(REQUEST);

    expect([file.name, disk.readText(file.path)]).toEqual([DOCUMENT_NAME, '%PDF']);
  });

  test.each([
    ['pdfOrImage', ['application/pdf', 'image/*']],
    ['any', ['*/*']],
  ])('contentType %s offers %j', async (contentType, type) => {
    await filePicker.pickDocument({ contentType });

    expect(pick).toHaveBeenCalledWith({ mode: 'import', type });
  });

  test('a document without a declared size is copied', async () => {
    mockPick(platform, null);

    expect(await filePicker.pickDocument(REQUEST)).toMatchObject({ name: DOCUMENT_NAME });
  });

  test('cancel resolves null', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED', 'user canceled'));

    expect(await filePicker.pickDocument(REQUEST)).toBeNull();
  });

  test('an empty result resolves null', async () => {
    pick.mockResolvedValue([]);

    expect(await filePicker.pickDocument(REQUEST)).toBeNull();
  });

  test('a document over maxSizeBytes rejects and leaves no file', async () => {
    mockPick(platform, 1001);

    await expect(filePicker.pickDocument(REQUEST)).rejects.toThrow(FileTooLargeError);
    expect(disk.listFiles()).toEqual([]);
  });

  test('a full disk rejects before the picker opens', async () => {
    disk.freeBytes = 0;

    await expect(filePicker.pickDocument(REQUEST)).rejects.toThrow(StorageFullError);
    expect(pick).not.toHaveBeenCalled();
  });

  test('a copy that fills the disk rejects with StorageFullError, in any language', async () => {
    mockCopyError('Nicht genügend Speicherplatz', 'partial', 0);

    await expect(filePicker.pickDocument(REQUEST)).rejects.toThrow(StorageFullError);
  });

  test('a failed copy leaves no partial file', async () => {
    mockCopyError('Connection lost', 'partial');

    await expect(filePicker.pickDocument(REQUEST)).rejects.toThrow('Connection lost');
    expect(disk.listFiles()).toEqual([]);
  });

  test('discarding a document deletes the directory created for it', async () => {
    await filePicker.discardFile(await filePicker.pickDocument(REQUEST));

    expect(disk.hasPath(copyDirectory)).toBe(false);
  });

  test('deleteTemporaryFiles deletes copies, including one that was never moved', async () => {
    await filePicker.pickDocument(REQUEST);
    await pick();

    await filePicker.deleteTemporaryFiles();

    expect(disk.listFiles()).toEqual([]);
  });

  test('deleteTemporaryFiles keeps the files of other libraries and of the services', async () => {
    const otherPaths = [`${copyDirectory}/index.db`, `${disk.cacheDirectory}/nameplate/export.csv`];
    otherPaths.forEach(path => disk.addFile(path));

    await filePicker.deleteTemporaryFiles();

    expect(disk.listFiles()).toEqual(otherPaths);
  });
});

describe('on android only', () => {
  beforeEach(() => setUpPicker('android'));

  test('a document larger than the free space is not copied', async () => {
    mockPick('android', disk.freeBytes);

    await expect(filePicker.pickDocument({ contentType: 'any' })).rejects.toThrow(StorageFullError);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('an empty document resolves as an empty file, as it does on iOS', async () => {
    mockCopyError('No data was copied to the destination file', '');

    const file = await filePicker.pickDocument(REQUEST);

    expect(disk.readText(file.path)).toBe('');
  });

  test('a rejected document with a file URI is not deleted', async () => {
    disk.addFile('/sdcard/manual.pdf');
    pick.mockResolvedValue([{ uri: 'file:///sdcard/manual.pdf', name: 'manual.pdf', size: 1001 }]);

    await expect(filePicker.pickDocument(REQUEST)).rejects.toThrow(FileTooLargeError);
    expect(disk.hasPath('/sdcard/manual.pdf')).toBe(true);
  });
});
