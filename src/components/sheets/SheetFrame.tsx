import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useIsKeyboardOverCompactHeight, useUncoveredBottomInset } from '../../hooks/windowSpace';
import { layoutStyles } from '../../styles/layoutStyles';
import {
  GAP,
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
  SHEET_RADIUS,
} from '../../styles/metrics';
import { AppText } from '../AppText';
import { FormScrollView } from '../forms/FormScrollView';
import { KeyboardFrame } from '../layout/KeyboardFrame';
import { useDragToClose } from './useDragToClose';

export interface SheetContentProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** The sheet scrolls `static` content. A `form` scrolls itself, and a `list` also fills the height. */
  contentType?: 'static' | 'form' | 'list';
}

/** A bottom sheet over a backdrop. Screens use it through `RouteSheet` or `ModalSheet`. */
export function SheetFrame(props: SheetContentProps & { onClose(): void }) {
  const { title, subtitle, contentType = 'static', onClose, children } = props;
  const styles = useStyles();
  const paddingBottom = useUncoveredBottomInset();
  const isHeaderHidden = useIsKeyboardOverCompactHeight();
  const { translateY, panHandlers } = useDragToClose(onClose);

  return (
    <KeyboardFrame style={styles.backdrop}>
      <View
        style={[styles.layer, !isHeaderHidden && styles.insetLayer]}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            contentType === 'list' && layoutStyles.fill,
            isHeaderHidden && styles.headerlessSheet,
            { paddingBottom, transform: [{ translateY }] },
          ]}
        >
          <View {...panHandlers} style={[styles.header, isHeaderHidden && layoutStyles.hidden]}>
            <View style={styles.handle} />
            {title ? (
              <AppText
                variant="sheetTitle"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </AppText>
            ) : null}
            {subtitle ? (
              <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {contentType === 'static' ? (
            <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
          ) : (
            children
          )}
        </Animated.View>
      </View>
    </KeyboardFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, justifyContent: 'flex-end' },
  insetLayer: { paddingTop: 44 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  headerlessSheet: { paddingTop: GAP },
  header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP },
}));
