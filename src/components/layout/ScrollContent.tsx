import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, SCREEN_PADDING } from '../../styles/metrics';

/** A screen's scrolling column of evenly spaced cards. */
export function ScrollContent({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingBottom: SCREEN_PADDING },
});
