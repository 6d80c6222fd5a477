import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { layoutStyles } from '../../styles/layoutStyles';

interface ScreenFrameProps extends PropsWithChildren {
  /** The tab bar covers the bottom inset. */
  isAboveTabBar?: boolean;
}

/** The root of a full-height screen: its background and safe area. */
export function ScreenFrame({ isAboveTabBar = false, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: useColors().background,
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[layoutStyles.fill, frameStyle]}>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}
