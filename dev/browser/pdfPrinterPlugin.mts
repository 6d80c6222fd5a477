import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { launchChromium } from './chromium.mjs';

/** The page size and margins come from the `@page` rule in `html`. */
async function printHtml(html: string): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

function addPrintEndpoint({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/print-pdf', async (request, response, next) => {
    if (request.method !== 'PUT') {
      next();
      return;
    }
    try {
      const pdf = await printHtml(await text(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  });
}

/** Serves the preview's PDF printer, in development and for the production build. */
export function createPdfPrinterPlugin(): Plugin {
  return {
    name: 'pdf-printer',
    configureServer: addPrintEndpoint,
    configurePreviewServer: addPrintEndpoint,
  };
}
