import { createSafeFileName } from '../../src/domain/fileNames';

test.each([
  ['Kühlschrank Rechnung #2.pdf', 'pdf', 'Kühlschrank Rechnung 2.pdf'],
  ['50% off? a/b\\c', 'png', '50 off a b c.png'],
  ['../../records', 'pdf', 'records.pdf'],
  ['Label.JPEG', 'jpg', 'Label.jpg'],
  ['???', 'pdf', 'Nameplate.pdf'],
])('"%s" with extension %s becomes "%s"', (displayName, extension, expected) => {
  expect(createSafeFileName(displayName, extension)).toBe(expected);
});

test('a long name fits the 255-byte file name limit', () => {
  expect(Buffer.byteLength(createSafeFileName('🧊'.repeat(120), 'heic'))).toBeLessThanOrEqual(255);
});
