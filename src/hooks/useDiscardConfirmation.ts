import { useAdapters } from './appContext';

/** Returns a function that asks whether to discard unsaved input. It resolves `true` to discard. */
export function useDiscardConfirmation() {
  const { dialogs } = useAdapters();

  return (title: string, message: string) =>
    dialogs.requestConfirmation({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
