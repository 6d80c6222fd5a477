import { DELETE_FAILED_MESSAGE } from '../constants/messages';
import { useAdapters } from './appContext';
import { useAction } from './useAction';

interface DeleteOptions {
  title: string;
  message: string;
  /** Runs only after the user confirms. */
  onDelete(): Promise<void>;
}

/** A delete that asks for confirmation first. */
export function useDeleteAction({ title, message, onDelete }: DeleteOptions) {
  const { dialogs } = useAdapters();

  return useAction(
    async () => {
      const request = { title, message, confirmLabel: 'Delete', isDestructive: true };
      if (await dialogs.requestConfirmation(request)) {
        await onDelete();
      }
    },
    { failureMessage: DELETE_FAILED_MESSAGE },
  );
}
