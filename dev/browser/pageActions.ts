import type { Page } from 'playwright-core';

/** Screens below the top one stay in the DOM, and a modal comes last, so the last match is used. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function pressTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

/** Replaces the text of the input. */
export async function typeInto(page: Page, label: string | RegExp, text: string): Promise<void> {
  const inputs = page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
  await inputs.filter({ visible: true }).last().fill(text);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function searchFor(page: Page, query: string): Promise<void> {
  await pressButton(page, /^Search/);
  await typeInto(page, /^Search/, query);
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}, `));
  await typeInto(page, /^System (date|time) picker$/, value);
  await answerAlert(page, 'Confirm');
}

export async function answerAlert(page: Page, buttonLabel: string): Promise<void> {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: buttonLabel, exact: true })
    .click();
}

/** Presses a button that shares or saves a file, which the preview downloads. */
export async function startDownload(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return download;
}

export async function openFileChooser(page: Page, buttonName: string | RegExp) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  return fileChooser;
}

/** Presses the button that opens a picker, and answers the browser's file chooser. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const fileChooser = await openFileChooser(page, buttonName);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}
