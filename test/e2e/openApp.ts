import type { Browser } from 'playwright-core';
import { launchChromium } from '../../dev/browser/chromium.mjs';
import {
  openPreviewPage,
  type PreviewPage,
  type PreviewPageOptions,
} from '../../dev/browser/previewPage';

let browser: Browser;
const openPreviews: PreviewPage[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const previews = openPreviews.splice(0);
  await Promise.all(previews.map(preview => preview.closePage()));
  expect(previews.flatMap(preview => preview.listProblems())).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a fresh install. A console error or warning, or a remote request, fails the test. */
export async function openApp(
  options?: PreviewPageOptions,
  serverUrl = String(process.env.PREVIEW_URL),
): Promise<PreviewPage> {
  const preview = await openPreviewPage(browser, serverUrl, options);
  openPreviews.push(preview);
  return preview;
}
