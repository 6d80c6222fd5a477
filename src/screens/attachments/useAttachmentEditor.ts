import { SAVE_FAILED_MESSAGE } from '../../constants/messages';
import { attachmentInputSchema, type AttachmentInput } from '../../domain/records/attachment';
import { useAction } from '../../hooks/useAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useZodForm } from '../../hooks/useZodForm';

/** The name and kind form of a `ModalSheet`, which is not a route and so cannot use `useEditor`. */
export function useAttachmentEditor(
  defaultValues: AttachmentInput,
  save: (input: AttachmentInput) => Promise<void>,
) {
  const requestDiscard = useDiscardConfirmation();
  const form = useZodForm(attachmentInputSchema, defaultValues);
  const saveAction = useAction(() => form.handleSubmit(save)(), {
    failureMessage: SAVE_FAILED_MESSAGE,
    failureDisplay: 'inline',
  });

  /** Resolves `false` during a save, without asking. */
  async function confirmDiscard(title: string, message: string): Promise<boolean> {
    return !saveAction.isRunning && requestDiscard(title, message);
  }

  return { form, saveAction, confirmDiscard };
}

export type AttachmentEditor = ReturnType<typeof useAttachmentEditor>;
