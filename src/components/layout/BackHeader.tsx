import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { ToolbarButton } from '../buttons/ToolbarButton';

/** The bar of a pushed screen. Its children are the `ToolbarButton`s at its end. */
export function BackHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  const navigation = useNavigation();

  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      <ToolbarButton label="Back" icon="chevron-back" size={26} onPress={navigation.goBack} />
      <View style={layoutStyles.fill}>
        {title ? (
          <AppText
            variant="sheetTitle"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
});
