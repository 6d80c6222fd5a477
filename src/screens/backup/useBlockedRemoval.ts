import { usePreventRemove } from '@react-navigation/native';

/** Ignores the back button, the backdrop and the drag gesture while `isBlocked`. */
export function useBlockedRemoval(isBlocked: boolean): void {
  usePreventRemove(isBlocked, () => {});
}
