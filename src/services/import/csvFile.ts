import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { AppError, FileTooLargeError, InvalidEncodingError } from '../../domain/errors';
import type { FileSystem } from '../../platform/fileSystem';

const SAVE_AS_INSTRUCTION =
  'In Excel, choose File › Save As › CSV UTF-8. In Numbers or Google Sheets, export it as CSV. Then choose that file.';

/** The first bytes of a zip archive (.xlsx, .ods, .numbers) and of an OLE file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function createEncodingError(): AppError {
  return new AppError(
    'The CSV file is not UTF-8 text',
    `This file isn’t saved as CSV UTF-8. ${SAVE_AS_INSTRUCTION}`,
  );
}

/** Rejects with `AppError` for a file that is too large, a workbook or not UTF-8. */
export async function readCsvText(fileSystem: FileSystem, path: string): Promise<string> {
  // The picker checks only the declared size, which a provider can omit.
  const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new FileTooLargeError(sizeBytes, MAX_IMPORT_BYTES);
  }

  const header = await fileSystem.readFileHeader(path, 4);
  if (
    WORKBOOK_SIGNATURES.some(signature => signature.every((byte, index) => header[index] === byte))
  ) {
    throw new AppError(
      'The file has a zip or OLE signature',
      `This is a workbook or an archive, not a CSV file. ${SAVE_AS_INSTRUCTION}`,
    );
  }

  const text = await fileSystem.readTextFile(path).catch(error => {
    throw error instanceof InvalidEncodingError ? createEncodingError() : error;
  });
  // Binary data and UTF-16 can be valid UTF-8, but CSV text has no NUL.
  if (text.includes('\0')) {
    throw createEncodingError();
  }
  return text;
}
