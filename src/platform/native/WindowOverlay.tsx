import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * On iOS the overlay is a subview of the window, which react-native-screens brings to the front
 * whenever a modal is presented. It hit-tests only its children. Android's modal screens are in
 * the root view, so children rendered after the navigator are already above them.
 */
export function WindowOverlay({ children }: PropsWithChildren) {
  if (Platform.OS !== 'ios') {
    return children;
  }
  return (
    // The default, `true`, would hide the rest of the app from VoiceOver.
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
