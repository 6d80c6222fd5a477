import { useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../styles/layoutStyles';

interface KeyboardFrameProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/**
 * Fills a screen below the status bar and above the keyboard. Android draws edge to edge and does
 * not resize the window, so both platforms use padding.
 */
export function KeyboardFrame({ style, children }: KeyboardFrameProps) {
  const windowHeight = useSafeAreaFrame().height;
  const insets = useSafeAreaInsets();
  // An iOS modal starts below the top of the window, and KeyboardAvoidingView cannot detect that.
  const [topOffset, setTopOffset] = useState(0);
  const insetStyle = {
    paddingTop: Math.max(0, insets.top - topOffset),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[layoutStyles.fill, insetStyle, style]}
      onLayout={event => setTopOffset(Math.max(0, windowHeight - event.nativeEvent.layout.height))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={layoutStyles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
