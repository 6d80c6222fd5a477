import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { suggestAttachmentInput } from '../../domain/attachmentDefaults';
import { useServices, useToday } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import type { AttachmentDraft, ValidatedFile } from '../../services/attachmentDrafts';
import type { AttachmentSource } from '../../services/attachmentService';
import { AttachmentForm } from './AttachmentForm';
import { FileRow } from './FileRow';
import { SourceChoices } from './SourceChoices';
import { useAttachmentEditor } from './useAttachmentEditor';

interface AttachmentPickerSheetProps {
  isReceiptExpected: boolean;
  /** Takes over the draft's file. If it rejects, the sheet stays open and shows the failure. */
  onAdd(draft: AttachmentDraft): Promise<void> | void;
  onClose(): void;
}

/** Asks for a source, then for the picked file's kind and name. Mount it once per file. */
export function AttachmentPickerSheet(props: AttachmentPickerSheetProps) {
  const { isReceiptExpected, onAdd, onClose } = props;
  const { attachmentService } = useServices();
  const today = useToday();
  const [file, setFile] = useState<ValidatedFile | null>(null);

  const editor = useAttachmentEditor({ kind: 'other', displayName: '' }, async input => {
    if (file !== null) {
      await onAdd({ ...input, file });
      onClose();
    }
  });

  const pickAction = useAction(
    async (source: AttachmentSource) => {
      const pickedFile = await attachmentService.pickFile(source);
      if (pickedFile !== null) {
        editor.form.reset(suggestAttachmentInput({ ...pickedFile, isReceiptExpected }, today));
        setFile(pickedFile);
      }
    },
    { failureMessage: 'Couldn’t get that file. Try again.', failureDisplay: 'inline' },
  );

  async function requestClose() {
    if (pickAction.isRunning) {
      return;
    }
    if (file === null) {
      onClose();
    } else if (await editor.confirmDiscard('Discard this file?', 'It hasn’t been added yet.')) {
      onClose();
      await attachmentService.discardFiles([file]);
    }
  }

  return (
    <ModalSheet
      isVisible
      title={file ? 'What is it?' : 'Add a file'}
      contentType={file ? 'form' : 'static'}
      onClose={requestClose}
    >
      {file === null ? (
        <SourceChoices
          isPicking={pickAction.isRunning}
          failure={pickAction.failure}
          onSelect={pickAction.run}
        />
      ) : (
        <AttachmentForm editor={editor} submitLabel="Attach">
          <CardGroup>
            <FileRow
              name={file.name ?? 'New file'}
              uri={attachmentService.getPickedFileUri(file)}
              file={file}
            />
          </CardGroup>
        </AttachmentForm>
      )}
    </ModalSheet>
  );
}
