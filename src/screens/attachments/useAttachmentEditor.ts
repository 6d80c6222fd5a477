import { SAVE_FAILED_MESSAGE } from '../../constants/messages';
import { attachmentInputSchema, type AttachmentInput } from '../../domain/records/attachment';
import { useAdapters } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import { useZodForm } from '../../hooks/useZodForm';

/** The name and kind form of a `ModalSheet`, which is not a route and so cannot use `useEditor`. */
export function useAttachmentEditor(
  defaultValues: AttachmentInput,
  save: (input: AttachmentInput) => Promise<void>,
) {
  const { dialogs } = useAdapters();
  const form = useZodForm(attachmentInputSchema, defaultValues);
  const saveAction = useAction(() => form.handleSubmit(save)(), {
    failureMessage: SAVE_FAILED_MESSAGE,
    failureDisplay: 'inline',
  });

  /** Resolves `false` during a save, without asking. */
  async function confirmDiscard(title: string, message: string): Promise<boolean> {
    const labels = { confirmLabel: 'Discard', cancelLabel: 'Keep editing' };
    return (
      !saveAction.isRunning &&
      dialogs.requestConfirmation({ title, message, ...labels, isDestructive: true })
    );
  }

  return { form, saveAction, confirmDiscard };
}

export type AttachmentEditor = ReturnType<typeof useAttachmentEditor>;
