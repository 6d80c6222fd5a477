import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { Image } from 'react-native';
import { createPdfDocument } from '../../dev/datasets/pdfDocument';
import type { Attachment } from '../../src/domain/records/attachment';
import { openFridgeTab } from '../helpers/attachmentActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { answerConfirmation, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

async function openFilesTab(fields: Partial<Attachment> = {}, bytes?: Uint8Array) {
  const testServices = await createTestServices();
  const attachment = await testServices.createAttachment({ displayName: 'Bill', ...fields }, bytes);
  await renderApp(testServices);
  await openFridgeTab('Files');
  return { ...testServices, path: testServices.getAttachmentPath(attachment) };
}

async function openViewer(fields?: Partial<Attachment>, bytes?: Uint8Array) {
  const testServices = await openFilesTab(fields, bytes);
  await pressButton(/^Bill/);
  return testServices;
}

test('a PDF shows its page count', async () => {
  await openViewer({}, createPdfDocument(['A', 'B', 'C'].map(title => ({ title, lines: [] }))));

  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
});

test('a damaged PDF is reported as unreadable', async () => {
  await openViewer({}, strToU8('%PDF-1.4'));

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
});

test('an image that fails to decode is reported as unreadable', async () => {
  await openViewer({ mimeType: 'image/heic' });

  fireEvent(screen.getByRole('img', { name: 'Bill' }), 'error', {
    nativeEvent: { error: 'codec' },
  });

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
});

test.each([
  ['a 12-megapixel photo is decoded at full resolution', 4032, 3024, 'none'],
  ['a 50-megapixel photo is downsampled', 8160, 6120, 'scale'],
])('%s', async (_name, width, height, resizeMethod) => {
  jest.spyOn(Image, 'getSize').mockImplementationOnce((_uri, onSize) => onSize(width, height));

  await openViewer({ mimeType: 'image/jpeg' });

  expect(screen.getByRole('img', { name: 'Bill' })).toHaveProp('resizeMethod', resizeMethod);
});

test('a missing file is reported and cannot be shared', async () => {
  const { adapters, path } = await openFilesTab();
  adapters.disk.deletePath(path);

  await pressButton(/^Bill/);

  expect(screen.getByText('This file is missing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share file' })).toBeNull();
});

test('Share hands the file to the share sheet', async () => {
  const { adapters } = await openViewer();

  await pressButton('Share file');

  expect(adapters.shareSheet.sharedFiles).toMatchObject([{ name: 'Bill.pdf' }]);
});

test('a new name and kind show in the header', async () => {
  await openViewer();

  await pressButton('Edit file');
  await typeInto('Name', 'Five-year cover');
  await pressByRole('radio', 'Warranty');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Five-year cover' })).toBeOnTheScreen();
  expect(screen.getByText('Warranty · 1 KB')).toBeOnTheScreen();
});

test('closing the editor with a typed name asks first', async () => {
  const { adapters } = await openViewer();
  await pressButton('Edit file');
  await typeInto('Name', 'Five-year cover');

  await pressButton('Close');
  await answerConfirmation(adapters, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Five-year cover');
});

test('a confirmed delete removes the file and returns to Files', async () => {
  const { adapters, path } = await openViewer();

  await pressButton('Delete file');
  await answerConfirmation(adapters, 'Delete');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  expect(adapters.disk.hasFile(path)).toBe(false);
});

test('a cancelled delete keeps the file', async () => {
  const { adapters, path } = await openViewer();

  await pressButton('Delete file');
  await answerConfirmation(adapters, 'Cancel');

  expect(adapters.disk.hasFile(path)).toBe(true);
});
