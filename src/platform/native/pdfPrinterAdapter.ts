import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';
import { generatePDF } from 'react-native-html-to-pdf';
import type { FileSystem } from '../fileSystem';
import type { PdfPrinter, PrintRequest } from '../pdfPrinter';
import { rethrowGenericWriteError } from './freeSpace';
import { deleteTemporaryEntries } from './temporaryDirectory';

/** iOS has no timeout. This one is longer than Android's own 30 seconds, which resets its state. */
const PRINT_TIMEOUT_MS = 45_000;

const OUTPUT_BASE_NAME = 'nameplate-print';
/** Android appends a random number to the base name. */
const OUTPUT_NAME_PATTERN = new RegExp(`^${OUTPUT_BASE_NAME}-?\\d*\\.pdf$`);

export function createPdfPrinterAdapter(fileSystem: FileSystem): PdfPrinter {
  // Android rejects an overlapping conversion, and iOS overwrites the pending promise.
  const mutex = new Mutex();

  function deleteLibraryOutput(): Promise<void> {
    return deleteTemporaryEntries(fileSystem, OUTPUT_NAME_PATTERN);
  }

  /** Resolves the path of a non-empty PDF in the temporary directory. */
  async function generateFile({ html, page }: PrintRequest): Promise<string> {
    // `shouldPrintBackgrounds` would call WebKit off the main thread, so `html` enables backgrounds.
    const conversion = generatePDF({
      html,
      fileName: OUTPUT_BASE_NAME,
      width: page.width,
      height: page.height,
      // These two options apply to iOS only. Android takes its margins from the `@page` rule.
      padding: page.margin,
      bgColor: '#FFFFFF',
    });
    const { filePath } = await pTimeout(conversion, { milliseconds: PRINT_TIMEOUT_MS });
    if (!(await fileSystem.getFileSize(filePath))) {
      throw new Error(`generatePDF resolved, but ${filePath} is missing or empty`);
    }
    return filePath;
  }

  return {
    printToFile: request =>
      mutex.runExclusive(async () => {
        // iOS ignores a failed write, so an earlier file at the same path would pass as the result.
        await deleteLibraryOutput();
        try {
          const filePath = await generateFile(request).catch(error =>
            rethrowGenericWriteError(error, request.html.length),
          );
          await fileSystem.moveFile(filePath, request.outputPath);
        } catch (error) {
          await deleteLibraryOutput();
          throw error;
        }
      }),

    deleteTemporaryFiles: () => mutex.runExclusive(deleteLibraryOutput),
  };
}
