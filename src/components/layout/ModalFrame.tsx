import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsKeyboardOverCompactHeight, useUncoveredBottomInset } from '../../hooks/windowSpace';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { CancelButton } from '../buttons/CancelButton';
import { KeyboardFrame } from './KeyboardFrame';

/** The root of a modal screen: Cancel, a title, and content that stays above the keyboard. */
export function ModalFrame({ title, children }: PropsWithChildren<{ title: string }>) {
  const paddingBottom = useUncoveredBottomInset();
  const isHeaderHidden = useIsKeyboardOverCompactHeight();

  return (
    <KeyboardFrame style={{ backgroundColor: useColors().background }}>
      <View
        style={[layoutStyles.contentColumn, styles.header, isHeaderHidden && layoutStyles.hidden]}
      >
        <View style={styles.side}>
          <CancelButton />
        </View>
        <AppText
          variant="cardTitle"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={layoutStyles.fill} />
      </View>
      <View style={[layoutStyles.fill, { paddingBottom }]}>{children}</View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
  side: { flex: 1, minWidth: 68, alignItems: 'flex-start' },
  title: { flexShrink: 1, textAlign: 'center' },
});
