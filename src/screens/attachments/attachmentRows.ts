import { isImageType } from '../../domain/fileTypes';
import {
  ATTACHMENT_KINDS,
  type Attachment,
  type AttachmentKind,
} from '../../domain/records/attachment';

const SECTION_TITLES: Record<AttachmentKind, string> = {
  receipt: 'Receipts',
  manual: 'Manuals',
  warranty: 'Warranty',
  photo: 'Photos',
  other: 'Other',
};

export type AttachmentListRow = { key: string } & (
  | { type: 'title'; title: string }
  | { type: 'images'; images: Attachment[] }
  | { type: 'document'; attachment: Attachment; isFirst: boolean; isLast: boolean }
);

function buildSectionRows(
  kind: AttachmentKind,
  attachments: Attachment[],
  columnCount: number,
): AttachmentListRow[] {
  const images = attachments.filter(({ mimeType }) => isImageType(mimeType));
  const documents = attachments.filter(({ mimeType }) => !isImageType(mimeType));

  return [
    { type: 'title', key: kind, title: SECTION_TITLES[kind] },
    ...Array.from({ length: Math.ceil(images.length / columnCount) }, (_, rowIndex) => ({
      type: 'images' as const,
      key: `${kind}/${rowIndex}`,
      images: images.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
    ...documents.map((attachment, index) => ({
      type: 'document' as const,
      key: attachment.id,
      attachment,
      isFirst: index === 0,
      isLast: index === documents.length - 1,
    })),
  ];
}

/** Groups by kind. Each section has its title, its images in rows, then its documents. */
export function buildAttachmentRows(attachments: Attachment[], columnCount: number) {
  return ATTACHMENT_KINDS.flatMap(kind => {
    const kindAttachments = attachments.filter(attachment => attachment.kind === kind);
    return kindAttachments.length > 0 ? buildSectionRows(kind, kindAttachments, columnCount) : [];
  });
}
