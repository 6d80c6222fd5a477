import type { Disk } from '../../dev/standIns/disk';
import { createPdfPrinter } from '../../dev/standIns/pdfPrinter';
import type { PrintRequest } from '../../src/platform/pdfPrinter';
import { PDF_BYTES } from '../helpers/fileBytes';

/** Records each request and writes a fixed one-page PDF. */
export function createFakePdfPrinter(disk: Disk) {
  const requests: PrintRequest[] = [];
  const pdfPrinter = createPdfPrinter(disk, async request => {
    requests.push(request);
    return PDF_BYTES;
  });
  return { ...pdfPrinter, requests };
}
