import { createPdfDocument } from '../../dev/datasets/pdfDocument';
import type { AttachmentMimeType } from '../../src/domain/records/attachment';

const decodeBase64 = (base64: string): Uint8Array => Uint8Array.from(Buffer.from(base64, 'base64'));

/** A 1×1 image. */
export const JPEG_BYTES = decodeBase64(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEB' +
    'AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAA' +
    'AAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
);

/** A 1×1 image. */
export const PNG_BYTES = decodeBase64(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGOI1vICAAGzANDbhm8qAAAAAElFTkSuQmCC',
);

/** A HEIC container with no image in it. */
export const HEIC_BYTES = decodeBase64('AAAAGGZ0eXBoZWljAAAAAG1pZjFoZWljAAAACG1kYXQ=');

/** A one-page document. */
export const PDF_BYTES = createPdfDocument([{ title: 'Receipt', lines: [] }]);

export const BYTES_BY_MIME_TYPE: Record<AttachmentMimeType, Uint8Array> = {
  'image/jpeg': JPEG_BYTES,
  'image/png': PNG_BYTES,
  'image/heic': HEIC_BYTES,
  'application/pdf': PDF_BYTES,
};
