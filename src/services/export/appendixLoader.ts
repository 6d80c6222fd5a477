import { selectAppendixImages, type ImageAppendix } from '../../domain/export/pdf/imageAppendix';
import type { Attachment } from '../../domain/records/attachment';
import type { ServiceContext } from '../serviceContext';
import { getAttachmentPath } from '../storage/attachmentFiles';

/** Reads the images to embed. A missing or unreadable file is listed and does not fail the export. */
export async function loadImageAppendix(
  { fileSystem, logger }: ServiceContext,
  attachments: Attachment[],
  includesPrices: boolean,
): Promise<ImageAppendix> {
  const { selectedImages, omittedImages } = selectAppendixImages(attachments, includesPrices);
  const embeddedImages: ImageAppendix['embeddedImages'] = [];

  for (const attachment of selectedImages) {
    const path = getAttachmentPath(fileSystem, attachment.relPath);
    try {
      if ((await fileSystem.getFileSize(path)) === null) {
        omittedImages.push({ attachment, reason: 'missingFile' });
      } else {
        embeddedImages.push({ attachment, base64: await fileSystem.readBase64File(path) });
      }
    } catch (error) {
      logger.logError(`Reading the attachment file ${attachment.relPath} failed`, error);
      omittedImages.push({ attachment, reason: 'unreadableFile' });
    }
  }
  return { embeddedImages, omittedImages };
}
