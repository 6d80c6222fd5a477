import { suggestAttachmentInput } from '../../src/domain/attachmentDefaults';
import { attachmentInputSchema } from '../../src/domain/records/attachment';

const TODAY = '2027-01-10';
const PHOTO = { name: null, mimeType: 'image/jpeg', isReceiptExpected: false } as const;

test('an unnamed image is a photo named after today', () => {
  expect(suggestAttachmentInput(PHOTO, TODAY)).toEqual({
    kind: 'photo',
    displayName: 'Photo Jan 10, 2027',
  });
});

test('an image is a receipt when one is expected', () => {
  expect(suggestAttachmentInput({ ...PHOTO, isReceiptExpected: true }, TODAY).kind).toBe('receipt');
});

test.each([
  ['User Manual.pdf', 'manual'],
  ['extended-warranty.pdf', 'warranty'],
  ['scan0001.pdf', 'receipt'],
])('the document %s has the kind %s', (name, expectedKind) => {
  const file = { name, mimeType: 'application/pdf', isReceiptExpected: false } as const;

  expect(suggestAttachmentInput(file, TODAY).kind).toBe(expectedKind);
});

test('a name over the length limit is shortened to a valid one', () => {
  const input = suggestAttachmentInput({ ...PHOTO, name: '📷'.repeat(200) }, TODAY);

  expect(attachmentInputSchema.safeParse(input).success).toBe(true);
});
