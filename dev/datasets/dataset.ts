import type { Attachment } from '../../src/domain/records/attachment';
import type { Household } from '../../src/domain/records/household';
import { buildAttachment } from './records';

export interface Dataset {
  household: Household;
  filesByRelPath: Map<string, Uint8Array>;
}

export type AttachmentSource = Partial<Attachment> & { bytes: Uint8Array };

export function buildDataset(
  records: Omit<Household, 'attachments'>,
  sources: AttachmentSource[],
): Dataset {
  const filesByRelPath = new Map<string, Uint8Array>();
  const attachments = sources.map(({ bytes, ...fields }) => {
    const attachment = buildAttachment({ ...fields, sizeBytes: bytes.length });
    filesByRelPath.set(attachment.relPath, bytes);
    return attachment;
  });
  return { household: { ...records, attachments }, filesByRelPath };
}
