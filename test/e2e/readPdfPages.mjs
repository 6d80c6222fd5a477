import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Reads a PDF from stdin and prints its pages as JSON. pdf.js is an ES module that Jest cannot
// load, so tests run this file in a child process.

async function readPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
  return { width, height, text };
}

async function printPages() {
  const data = new Uint8Array(await buffer(process.stdin));
  const pdf = await getDocument({ data, verbosity: 0 }).promise;
  const pages = Array.from({ length: pdf.numPages }, (_, index) => readPage(pdf, index + 1));
  console.log(JSON.stringify(await Promise.all(pages)));
}

printPages();
