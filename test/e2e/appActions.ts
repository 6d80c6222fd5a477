import type { Page } from 'playwright-core';
import { pickFile, pressButton, waitForText } from '../../dev/browser/pageActions';
import { createPdfDocument } from '../../dev/datasets/pdfDocument';

/** Attaches a one-page PDF in the open "Add a file" sheet, and waits for the sheet to close. */
export async function attachPdf(page: Page, fileName: string): Promise<void> {
  const bytes = createPdfDocument([{ title: fileName, lines: [] }]);
  await pickFile(page, 'Choose document', fileName, bytes);
  await waitForText(page, 'What is it?');
  await pressButton(page, 'Attach');
  await page.getByText('What is it?').waitFor({ state: 'hidden' });
}

/** Resolves with the width in pixels of the viewer's image, once the browser has decoded it. */
export function decodeViewerImage(page: Page, name: string): Promise<number> {
  return page
    .getByRole('img', { name, exact: true })
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode().then(() => image.naturalWidth));
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate('navigator.clipboard.readText()');
}

/** `fireTime` is an ISO timestamp. The app schedules notifications after a save has finished. */
export async function waitForNotification(page: Page, title: string, fireTime: string) {
  await page.waitForFunction(
    expected =>
      window.previewControls
        ?.listNotifications()
        .some(actual => actual.title === expected.title && actual.fireAt === expected.fireAt),
    { title, fireAt: Date.parse(fireTime) },
  );
}
