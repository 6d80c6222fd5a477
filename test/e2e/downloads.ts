import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { startDownload } from '../../dev/browser/pageActions';

interface PdfPageContent {
  width: number;
  height: number;
  text: string;
}

export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const download = await startDownload(page, buttonName);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export function readPdfPages(pdfBytes: Uint8Array): PdfPageContent[] {
  const scriptPath = path.join(__dirname, 'readPdfPages.mjs');
  return JSON.parse(execFileSync('node', [scriptPath], { input: pdfBytes, encoding: 'utf8' }));
}

export function readPdfText(pdfBytes: Uint8Array): string {
  return readPdfPages(pdfBytes)
    .map(({ text }) => text)
    .join(' ');
}
