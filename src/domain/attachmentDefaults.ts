import { MAX_FILE_NAME_LENGTH } from '../constants/limits';
import type { CalendarDate } from './dates/calendarDate';
import { formatCalendarDate } from './dates/dateFormat';
import { isImageType } from './fileTypes';
import type { AttachmentInput, AttachmentKind, AttachmentMimeType } from './records/attachment';

const KIND_PATTERNS: [AttachmentKind, RegExp][] = [
  ['warranty', /warrant|guarantee/i],
  ['manual', /manual|guide|instruction/i],
  ['receipt', /receipt|invoice/i],
];

interface FileDescription {
  /** The original file name, or `null` when the source has none. */
  name: string | null;
  mimeType: AttachmentMimeType;
  /** An image is probably a receipt, as for a service event or an appliance that has none yet. */
  isReceiptExpected: boolean;
}

/** Returns the name and kind that the form shows for a picked file, until the user changes them. */
export function suggestAttachmentInput(
  { name, mimeType, isReceiptExpected }: FileDescription,
  today: CalendarDate,
): AttachmentInput {
  const isImage = isImageType(mimeType);
  const displayName =
    name?.trim() || `${isImage ? 'Photo' : 'Document'} ${formatCalendarDate(today)}`;
  const [namedKind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(displayName)) ?? [];

  return {
    displayName: [...displayName].slice(0, MAX_FILE_NAME_LENGTH).join(''),
    kind: namedKind ?? (isImage && !isReceiptExpected ? 'photo' : 'receipt'),
  };
}
