import { z } from 'zod';
import { MAX_ATTACHMENT_BYTES, MAX_FILE_NAME_LENGTH } from '../../constants/limits';
import { createRequiredTextSchema, idSchema, makeOptional, timestampSchema } from './fields';

export const ATTACHMENT_KINDS = ['receipt', 'manual', 'warranty', 'photo', 'other'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const ATTACHMENT_KIND_LABELS: Record<AttachmentKind, string> = {
  receipt: 'Receipt',
  manual: 'Manual',
  warranty: 'Warranty',
  photo: 'Photo',
  other: 'Other',
};

/** The fields that a user enters. */
export const attachmentInputSchema = z.object({
  kind: z.enum(ATTACHMENT_KINDS),
  displayName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH, 'Enter a name'),
});

export const attachmentSchema = z.object({
  id: idSchema,
  applianceId: idSchema,
  eventId: makeOptional(idSchema),
  ...attachmentInputSchema.shape,
  mimeType: z.enum(['image/jpeg', 'image/png', 'image/heic', 'application/pdf']),
  /** `files/<name>`, relative to the attachments directory and to a backup's root. */
  relPath: z.string().regex(/^files\/(?!\.\.?$)[^/\\]+$/),
  sizeBytes: z.int().min(1).max(MAX_ATTACHMENT_BYTES),
  addedAt: timestampSchema,
});

export type AttachmentInput = z.output<typeof attachmentInputSchema>;
export type Attachment = z.output<typeof attachmentSchema>;
export type AttachmentMimeType = Attachment['mimeType'];

const FILE_EXTENSIONS: Record<AttachmentMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
};

export function getFileExtension(mimeType: AttachmentMimeType): string {
  return FILE_EXTENSIONS[mimeType];
}
