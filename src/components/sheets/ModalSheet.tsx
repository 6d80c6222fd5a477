import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';
import { SheetFrame, type SheetContentProps } from './SheetFrame';

interface ModalSheetProps extends SheetContentProps {
  isVisible: boolean;
  onClose(): void;
}

/**
 * A bottom sheet that returns a value to the screen that renders it. iOS cannot present a screen,
 * picker or alert while it closes, so do that while it is visible. Toasts can be hidden beneath
 * it, so it shows its failures inline.
 */
export function ModalSheet({ isVisible, ...frameProps }: ModalSheetProps) {
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      onRequestClose={frameProps.onClose}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <SheetFrame {...frameProps} />
    </Modal>
  );
}
