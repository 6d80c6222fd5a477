import { screen } from '@testing-library/react-native';
import { MAX_ATTACHMENT_BYTES } from '../../src/constants/limits';
import { PermissionDeniedError } from '../../src/domain/errors';
import { openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { chooseDocument, openFridgeTab } from '../helpers/attachmentActions';
import { JPEG_BYTES } from '../helpers/fileBytes';
import { answerConfirmation, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

async function openPicker() {
  const testServices = await renderWithAppliances([{ name: 'Fridge' }]);
  await openFridgeTab('Files');
  await pressButton('Add file');
  return testServices;
}

test('a file is listed under the chosen kind and name', async () => {
  const { adapters } = await openPicker();

  await chooseDocument(adapters, 'scan0001.pdf');
  await pressByRole('radio', 'Manual');
  await typeInto('Name', 'Quick start');
  await pressButton('Attach');

  expect(screen.getByRole('heading', { name: 'Manuals' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Quick start, PDF · 1 KB' })).toBeOnTheScreen();
});

test.each(['Take photo', 'Choose from photos'])('"%s" adds a thumbnail', async sourceLabel => {
  const { adapters } = await openPicker();
  adapters.filePicker.queueFile(null, JPEG_BYTES);

  await pressButton(sourceLabel);
  await pressButton('Attach');

  expect(screen.getByRole('button', { name: 'Photo Jan 10, 2027, picture' })).toBeOnTheScreen();
});

test('cancelling the system picker returns to the sources', async () => {
  const { adapters } = await openPicker();
  adapters.filePicker.queueCancel();

  await pressButton('Choose document');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test.each([
  [/^This file is empty/, () => ''],
  [/^This type of file can’t be attached/, () => 'plain text'],
  [/^This file is larger than 50 MB/, () => new Uint8Array(MAX_ATTACHMENT_BYTES + 1)],
])('a refused file shows %s', async (expectedMessage, createContent) => {
  const { adapters } = await openPicker();

  await chooseDocument(adapters, 'Receipt.pdf', createContent());

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a denied camera is explained, with a link to Settings', async () => {
  const { adapters } = await openPicker();
  adapters.device.state.isCameraDenied = true;

  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(screen.getByText(/isn’t allowed to use your camera/)).toBeOnTheScreen();
  expect(adapters.device.state.settingsOpenCount).toBe(1);
});

test('a denied photo library is explained, with a link to Settings', async () => {
  const { adapters } = await openPicker();
  adapters.filePicker.queueError(new PermissionDeniedError('photos'));

  await pressButton('Choose from photos');

  expect(screen.getByText(/isn’t allowed to use your photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('after "Not enough storage", the same file attaches once space is free', async () => {
  const { adapters } = await openPicker();
  await chooseDocument(adapters, 'Receipt.pdf');
  adapters.disk.setFreeBytes(0);
  await pressButton('Attach');
  expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();

  adapters.disk.setFreeBytes(2 * MAX_ATTACHMENT_BYTES);
  await pressButton('Attach');

  expect(screen.getByRole('button', { name: /^Receipt\.pdf, PDF/ })).toBeOnTheScreen();
});

test('a blank name shows an error', async () => {
  const { adapters } = await openPicker();
  await chooseDocument(adapters, 'Receipt.pdf');

  await typeInto('Name', ' ');
  await pressButton('Attach');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('discarding a picked file deletes its copy', async () => {
  const { adapters } = await openPicker();
  await chooseDocument(adapters, 'Receipt.pdf');

  await pressButton('Close');
  await answerConfirmation(adapters, 'Discard');

  expect(adapters.disk.listFiles('/cache')).toEqual([]);
});

test('an appliance’s first photo defaults to the kind Receipt', async () => {
  const { adapters } = await openPicker();
  adapters.filePicker.queueFile(null, JPEG_BYTES);

  await pressButton('Take photo');

  expect(screen.getByRole('radio', { name: 'Receipt' })).toBeChecked();
});

test('Info offers to add the receipt until the appliance has a file', async () => {
  const { adapters } = await renderWithAppliances([{ name: 'Fridge' }]);
  await openAppliance('Fridge');
  await pressButton(/^Add the receipt/);

  await chooseDocument(adapters, 'scan0001.pdf');
  await pressButton('Attach');

  expect(screen.queryByText('Add the receipt')).toBeNull();
});
