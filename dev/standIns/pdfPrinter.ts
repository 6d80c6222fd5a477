import type { PdfPrinter, PrintRequest } from '../../src/platform/pdfPrinter';
import type { Disk } from './disk';

export function createPdfPrinter(
  disk: Disk,
  renderPdf: (request: PrintRequest) => Promise<Uint8Array>,
): PdfPrinter {
  return {
    async printToFile(request) {
      if (disk.hasPath(request.outputPath)) {
        throw new Error(`outputPath ${request.outputPath} already exists`);
      }
      disk.writeFile(request.outputPath, await renderPdf(request));
    },

    // Output goes directly to `outputPath`, so there are no temporary files.
    async deleteTemporaryFiles() {},
  };
}
