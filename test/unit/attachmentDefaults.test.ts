import { suggestAttachmentInput } from '../../src/domain/attachmentDefaults';
import { attachmentInputSchema } from '../../src/domain/records/attachment';

const TODAY = '2027-01-10';
const PHOTO = { name: null, mimeType: 'image/jpeg', isForEvent: false } as const;

test('an unnamed image is a photo named after today', () => {
  expect(suggestAttachmentInput(PHOTO, TODAY)).toEqual({
    kind: 'photo',
    displayName: 'Photo Jan 10, 2027',
  });
});

test('an image of an event is a receipt', () => {
  expect(suggestAttachmentInput({ ...PHOTO, isForEvent: true }, TODAY).kind).toBe('receipt');
});

test.each([
  ['User Manual.pdf', 'manual'],
  ['extended-warranty.pdf', 'warranty'],
  ['scan0001.pdf', 'receipt'],
])('the document %s has the kind %s', (name, expectedKind) => {
  const file = { name, mimeType: 'application/pdf', isForEvent: false } as const;

  expect(suggestAttachmentInput(file, TODAY).kind).toBe(expectedKind);
});

test('a name over the length limit is shortened to a valid one', () => {
  const input = suggestAttachmentInput({ ...PHOTO, name: '📷'.repeat(200) }, TODAY);

  expect(attachmentInputSchema.safeParse(input).success).toBe(true);
});
