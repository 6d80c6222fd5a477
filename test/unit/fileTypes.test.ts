import { strToU8, zipSync } from 'fflate';
import { detectMimeType } from '../../src/domain/fileTypes';
import { BYTES_BY_MIME_TYPE, PDF_BYTES } from '../helpers/fileBytes';

const encodeLatin1 = (text: string) => strToU8(text, true);

test.each(Object.entries(BYTES_BY_MIME_TYPE))('detects %s', (mimeType, bytes) => {
  expect(detectMimeType(bytes)).toBe(mimeType);
});

test('detects a PDF whose signature follows other bytes', () => {
  expect(detectMimeType(strToU8('\uFEFF\r\n%PDF-1.7'))).toBe('application/pdf');
});

test('detects HEIC by a compatible brand', () => {
  expect(detectMimeType(encodeLatin1('\0\0\0\x18ftypmif1\0\0\0\0mif1heic'))).toBe('image/heic');
});

test.each([
  ['no bytes', new Uint8Array()],
  ['a GIF', encodeLatin1('GIF89a')],
  ['an AVIF image', encodeLatin1('\0\0\0\x18ftypavif\0\0\0\0mif1miaf')],
  ['a video with "heic" after its ftyp box', encodeLatin1('\0\0\0\x10ftypmp42\0\0\0\0heic')],
  ['a zip archive that stores a PDF', zipSync({ 'a.pdf': PDF_BYTES }, { level: 0 })],
])('rejects %s', (_description, bytes) => {
  expect(detectMimeType(bytes)).toBeNull();
});
