import {
  openFileChooser,
  answerAlert,
  pickFile,
  pressButton,
  pressTab,
  waitForText,
} from '../../dev/browser/pageActions';
import { attachPdf } from './appActions';
import { openApp } from './openApp';

async function openFileSources(options = {}) {
  const preview = await openApp({
    ...options,
    parameters: { dataset: 'sample', ...options.parameters },
  });
  await pressButton(preview.page, /^Furnace,/);
  await pressTab(preview.page, 'Files');
  await pressButton(preview.page, 'Add file');
  return preview;
}

test('another file can be chosen after the file chooser is cancelled', async () => {
  const { page } = await openFileSources();
  const fileChooser = await openFileChooser(page, 'Choose document');

  await fileChooser.element().dispatchEvent('cancel');
  await waitForText(page, /^PDFs and pictures/);
  await attachPdf(page, 'Manual.pdf');

  await page.getByRole('button', { name: /^Manual/ }).waitFor();
});

test('a denied camera works after it is allowed in the phone’s settings', async () => {
  const { page } = await openFileSources({ parameters: { camera: 'denied' } });
  await pressButton(page, 'Take photo');

  await pressButton(page, 'Open Settings');
  await answerAlert(page, 'Allow');
  await pickFile(page, 'Take photo', 'IMG_0001.png', await page.screenshot());
  await pressButton(page, 'Attach');

  await page.getByRole('button', { name: /^Photo Jan 10, 2027/ }).waitFor();
});

test('a full phone refuses a file until storage is freed', async () => {
  const { page, callControl } = await openFileSources({ allowsLoggedErrors: true });
  await callControl('updateSettings', { freeMegabytes: 0 });

  await pickFile(page, 'Choose from photos', 'IMG_0001.png', await page.screenshot());
  await waitForText(page, 'Not enough storage');

  await callControl('updateSettings', { freeMegabytes: 100 });
  await attachPdf(page, 'Manual.pdf');
  await page.getByRole('button', { name: /^Manual/ }).waitFor();
});
