import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const CONFIRMATION_DURATION_MS = 3000;
const ATTENTION_DURATION_MS = 8000;

function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  const needsAttention = type === 'error' || action !== undefined;
  Toast.show({
    type,
    text1: message,
    visibilityTime: needsAttention ? ATTENTION_DURATION_MS : CONFIRMATION_DURATION_MS,
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showConfirmationToast(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}
