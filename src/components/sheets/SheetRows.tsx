import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../styles/metrics';

/** Aligns `ListRow`s with a sheet's title by cancelling their own padding. */
export function SheetRows({ children }: PropsWithChildren) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -CARD_PADDING },
});
