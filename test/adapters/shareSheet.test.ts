import Share from 'react-native-share';
import { StorageFullError } from '../../src/domain/errors';
import { createShareSheetAdapter } from '../../src/platform/native/shareSheetAdapter';
import { saveDocuments } from './mocks/documentPicker';

jest.mock('@react-native-documents/picker', () => require('./mocks/documentPicker'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: '/cache/Kühlschrank Rechnung.pdf', mimeType: 'application/pdf' };
const FILE_URI = 'file:///cache/K%C3%BChlschrank%20Rechnung.pdf';

const shareSheet = createShareSheetAdapter();

beforeEach(() => jest.resetAllMocks());

test('a file is shared as a percent-encoded URI with its type', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: FILE_URI, type: 'application/pdf' }),
  );
});

test('a cancelled share resolves', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false };
  });

  await expect(shareSheet.shareText('Fridge')).resolves.toBeUndefined();
});

test('empty text rejects', async () => {
  await expect(shareSheet.shareText('')).rejects.toThrow('text must not be empty');
});

test('a share during another share opens no second sheet', async () => {
  await Promise.all([shareSheet.shareText('Fridge'), shareSheet.shareText('Fridge')]);

  expect(Share.open).toHaveBeenCalledTimes(1);
});

test('a share after a failed share opens the sheet', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');

  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledTimes(2);
});

test('a confirmed save copies the file under its base name and resolves true', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/7', error: null }]);

  expect(await shareSheet.saveFile(FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [FILE_URI],
    fileName: 'Kühlschrank Rechnung.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

test('a cancelled save resolves false', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await shareSheet.saveFile(FILE)).toBe(false);
});

test('a save that resolves with an error field rejects', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No output stream found for destination file' }]);

  await expect(shareSheet.saveFile(FILE)).rejects.toThrow('No output stream');
});

test('saving to a full disk rejects with StorageFullError', async () => {
  saveDocuments.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(shareSheet.saveFile(FILE)).rejects.toThrow(StorageFullError);
});
