import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Stacks a sheet's buttons. */
export function SheetActions({ children }: PropsWithChildren) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
