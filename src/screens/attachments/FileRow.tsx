import { ListRow } from '../../components/ListRow';
import { isImageType } from '../../domain/fileTypes';
import type { Attachment } from '../../domain/records/attachment';
import { formatFileSize, joinDetails } from '../../domain/textFormat';
import { FileThumbnail } from './FileThumbnail';

interface FileRowProps {
  name: string;
  uri: string;
  file: Pick<Attachment, 'mimeType' | 'sizeBytes'>;
  onPress?(): void;
}

/** A stored or picked file, with its type and size. */
export function FileRow({ name, uri, file: { mimeType, sizeBytes }, onPress }: FileRowProps) {
  return (
    <ListRow
      title={name}
      titleVariant="emphasis"
      subtitle={joinDetails([isImageType(mimeType) ? 'Picture' : 'PDF', formatFileSize(sizeBytes)])}
      leading={<FileThumbnail uri={uri} mimeType={mimeType} size={40} />}
      onPress={onPress}
    />
  );
}
