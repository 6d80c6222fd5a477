import { useAdapters } from './appContext';
import { showConfirmationToast } from './toasts';

/** Returns a function that copies `text` and confirms it as "Serial copied". */
export function useCopyText() {
  const { clipboard } = useAdapters();

  return (text: string, label: string) => {
    clipboard.copyText(text);
    showConfirmationToast(`${label} copied`);
  };
}
