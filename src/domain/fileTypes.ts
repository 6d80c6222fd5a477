import type { AttachmentMimeType } from './records/attachment';

/** PDF readers accept the `%PDF-` signature anywhere in the first 1,024 bytes. */
export const FILE_HEADER_BYTE_COUNT = 1024;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PDF_SIGNATURE = '%PDF-';
const ZIP_SIGNATURE = 'PK';
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

/** A HEIC file starts with an `ftyp` box that lists a HEVC brand, as major or compatible brand. */
function hasHeicBrand(headerText: string): boolean {
  if (!headerText.startsWith('ftyp', 4)) {
    return false;
  }
  // The box length is a big-endian 32-bit integer; an `ftyp` box fits in its last byte.
  const brandText = headerText.slice(8, headerText.charCodeAt(3));
  return HEIC_BRANDS.some(brand => brandText.includes(brand));
}

/** Identifies a file by its first `FILE_HEADER_BYTE_COUNT` bytes. Other types yield `null`. */
export function detectMimeType(header: Uint8Array): AttachmentMimeType | null {
  const headerText = String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTE_COUNT));
  if (headerText.startsWith(JPEG_SIGNATURE)) {
    return 'image/jpeg';
  }
  if (headerText.startsWith(PNG_SIGNATURE)) {
    return 'image/png';
  }
  if (hasHeicBrand(headerText)) {
    return 'image/heic';
  }
  // A zip archive that stores a PDF uncompressed also contains the PDF signature.
  const isPdf = headerText.includes(PDF_SIGNATURE) && !headerText.startsWith(ZIP_SIGNATURE);
  return isPdf ? 'application/pdf' : null;
}

export function isImageType(mimeType: AttachmentMimeType): boolean {
  return mimeType.startsWith('image/');
}
