import { Alert } from 'react-native';
import type { Dialogs } from '../dialogs';

export function createDialogsAdapter(): Dialogs {
  return {
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise(resolve => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          // On Android, the back button and a tap outside the alert dismiss it.
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
