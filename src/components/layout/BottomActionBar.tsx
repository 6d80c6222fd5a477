import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';

/** Holds a screen's main action below its scrolling content. */
export function BottomActionBar({ children }: PropsWithChildren) {
  return <View style={[layoutStyles.contentColumn, styles.bar]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingVertical: 8 },
});
