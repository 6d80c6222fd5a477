import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Between the heights of a large phone in landscape and a small phone in portrait. */
const COMPACT_WINDOW_HEIGHT = 500;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', () =>
        setIsVisible(true),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setIsVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

/** Whether the keyboard leaves room for the focused field only, and none for fixed bars. */
export function useIsKeyboardOverCompactHeight(): boolean {
  const isCompactHeight = useIsCompactHeight();
  return useIsKeyboardVisible() && isCompactHeight;
}

/** The bottom safe-area inset, or 0 while the keyboard covers it. */
export function useUncoveredBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}
