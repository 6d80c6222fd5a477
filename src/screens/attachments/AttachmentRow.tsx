import { useNavigation } from '@react-navigation/native';
import type { Attachment } from '../../domain/records/attachment';
import { useServices } from '../../hooks/appContext';
import { FileRow } from './FileRow';

/** Opens the attachment in the viewer. */
export function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const navigation = useNavigation();
  const { attachmentService } = useServices();

  return (
    <FileRow
      name={attachment.displayName}
      uri={attachmentService.getStoredFileUri(attachment.relPath)}
      file={attachment}
      onPress={() => navigation.navigate('AttachmentViewer', { attachmentId: attachment.id })}
    />
  );
}
