import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../clipboard';

export function createClipboardAdapter(): Clipboard {
  return { copyText: text => NativeClipboard.setString(text) };
}
