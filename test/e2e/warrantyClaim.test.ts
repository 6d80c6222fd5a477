import {
  answerAlert,
  pressButton,
  pressTab,
  searchFor,
  typeInto,
  waitForText,
} from '../../dev/browser/pageActions';
import { attachPdf, decodeViewerImage, readClipboard } from './appActions';
import { openApp } from './openApp';

let page;

beforeEach(async () => {
  ({ page } = await openApp({ parameters: { dataset: 'sample' } }));
  await searchFor(page, 'xr4471');
  await pressButton(page, /Serial: XR-4471/);
});

test('the serial of the found appliance is copied to the clipboard', async () => {
  await pressButton(page, 'Copy serial');

  expect(await readClipboard(page)).toBe('XR-4471');
});

test('the receipt opens in the viewer', async () => {
  await pressTab(page, 'Files');
  await pressButton(page, /^Store receipt/);

  expect(await decodeViewerImage(page, 'Store receipt')).toBeGreaterThan(0);
});

test('the shared summary has the model, serial and warranty date', async () => {
  await pressButton(page, 'Share summary');
  await pressButton(page, 'Share');
  await answerAlert(page, 'Copy');

  expect(await readClipboard(page)).toMatch(
    /Model: LRFXS2503S\nSerial: XR-4471\n.*Warranty ends: Feb 19, 2027/s,
  );
});

test('a logged repair adds to the total, and its invoice opens from the timeline', async () => {
  await pressTab(page, 'Timeline');
  await pressButton(page, 'Log service');
  await page.getByRole('radio', { name: 'Repair' }).click();
  await typeInto(page, 'What was done', 'Compressor replaced');
  await typeInto(page, 'Cost', '80');
  await pressButton(page, 'Attach a file');
  await attachPdf(page, 'Compressor invoice.pdf');
  await pressButton(page, 'Save');

  await waitForText(page, '$424.97');
  await pressButton(page, /^Open Compressor invoice/);
  await waitForText(page, 'Page 1 of 1');
});
