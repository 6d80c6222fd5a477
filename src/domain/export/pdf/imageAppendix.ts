import { BYTES_PER_MEGABYTE } from '../../../constants/limits';
import { ATTACHMENT_KIND_LABELS, type Attachment } from '../../records/attachment';
import { formatFileSize } from '../../textFormat';
import { html } from './html';
import { renderTable } from './tableLayout';

/**
 * Android's web view loads the document as a base64 data URL of at most 20 MiB. The images are
 * therefore encoded twice, which multiplies their size by 16/9.
 */
const MAX_EMBEDDED_IMAGE_BYTES = 10 * BYTES_PER_MEGABYTE;

const OMISSION_MESSAGES = {
  showsPrice: 'Receipts are left out along with prices',
  unsupportedFormat: 'HEIC images can’t be shown in this PDF',
  exceedsSizeCap: `Over this PDF’s ${formatFileSize(MAX_EMBEDDED_IMAGE_BYTES)} limit for images`,
  missingFile: 'The file is missing from the phone',
  unreadableFile: 'The file couldn’t be read',
};

interface OmittedImage {
  attachment: Attachment;
  reason: keyof typeof OMISSION_MESSAGES;
}

export interface ImageAppendix {
  embeddedImages: { attachment: Attachment; base64: string }[];
  omittedImages: OmittedImage[];
}

export function listImages(attachments: Attachment[]): Attachment[] {
  return attachments.filter(({ mimeType }) => mimeType.startsWith('image/'));
}

/** Partitions the images among `attachments`. One over the cap does not exclude smaller ones. */
export function selectAppendixImages(attachments: Attachment[], includesPrices: boolean) {
  const selectedImages: Attachment[] = [];
  const omittedImages: OmittedImage[] = [];
  let remainingBytes = MAX_EMBEDDED_IMAGE_BYTES;

  for (const attachment of listImages(attachments)) {
    if (attachment.kind === 'receipt' && !includesPrices) {
      omittedImages.push({ attachment, reason: 'showsPrice' });
    } else if (attachment.mimeType === 'image/heic') {
      omittedImages.push({ attachment, reason: 'unsupportedFormat' });
    } else if (attachment.sizeBytes > remainingBytes) {
      omittedImages.push({ attachment, reason: 'exceedsSizeCap' });
    } else {
      selectedImages.push(attachment);
      remainingBytes -= attachment.sizeBytes;
    }
  }
  return { selectedImages, omittedImages };
}

export function renderOmittedImages({ omittedImages }: ImageAppendix) {
  return renderTable({
    title: 'Images not included',
    items: omittedImages,
    columns: [
      { label: 'Image', renderCell: ({ attachment }) => html`<b>${attachment.displayName}</b>` },
      { label: 'Reason', width: 210, renderCell: ({ reason }) => OMISSION_MESSAGES[reason] },
    ],
  });
}

export function renderEmbeddedImages({ embeddedImages }: ImageAppendix) {
  // The web view prints the `alt` text in place of an image that it cannot decode.
  const figures = embeddedImages.map(
    ({ attachment, base64 }) =>
      html`<figure>
        <img
          src="data:${attachment.mimeType};base64,${base64}"
          alt="This image is damaged and can’t be shown"
        />
        <figcaption class="heading">
          <b>${attachment.displayName}</b>
          <span class="secondary">${ATTACHMENT_KIND_LABELS[attachment.kind]}</span>
        </figcaption>
      </figure>`,
  );
  return (
    figures.length > 0 &&
    html`<section class="appendix">
      <h2>Appendix: images</h2>
      ${figures}
    </section>`
  );
}
