import { ModalSheet } from '../../components/sheets/ModalSheet';
import type { Attachment } from '../../domain/records/attachment';
import { useServices } from '../../hooks/appContext';
import { AttachmentForm } from './AttachmentForm';
import { useAttachmentEditor } from './useAttachmentEditor';

interface AttachmentEditorSheetProps {
  attachment: Attachment;
  onClose(): void;
}

/** Renames an attachment and changes its kind. Mount it once per edit. */
export function AttachmentEditorSheet({ attachment, onClose }: AttachmentEditorSheetProps) {
  const { id, kind, displayName } = attachment;
  const { attachmentService } = useServices();
  const editor = useAttachmentEditor({ kind, displayName }, async input => {
    await attachmentService.updateAttachment(id, input);
    onClose();
  });
  const { isDirty } = editor.form.formState;

  async function requestClose() {
    if (
      !isDirty ||
      (await editor.confirmDiscard('Discard changes?', 'The file keeps its name and kind.'))
    ) {
      onClose();
    }
  }

  return (
    <ModalSheet isVisible title="Edit file" contentType="form" onClose={requestClose}>
      <AttachmentForm editor={editor} submitLabel="Save" />
    </ModalSheet>
  );
}
