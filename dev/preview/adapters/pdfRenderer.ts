import type { PrintRequest } from '../../../src/platform/pdfPrinter';

const PRINT_ENDPOINT = '/print-pdf';

/** Asks the preview's server to print the HTML with Chromium. */
export async function renderPdf({ html }: PrintRequest): Promise<Uint8Array> {
  // Unlike POST, PUT always needs a CORS preflight, so other sites cannot call the endpoint.
  const response = await fetch(PRINT_ENDPOINT, { method: 'PUT', body: html });
  if (!response.ok) {
    throw new Error(`${PRINT_ENDPOINT} answered ${response.status}: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
