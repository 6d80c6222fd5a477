import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { AppText } from '../AppText';

/** The large title of a bottom tab. Its children follow the title. */
export function TabScreenHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      <AppText
        variant="screenTitle"
        color="primary"
        role="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    minHeight: 56,
    paddingVertical: 6,
  },
});
