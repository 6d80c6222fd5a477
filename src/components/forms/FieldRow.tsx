import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../styles/metrics';

const MIN_FIELD_WIDTH = 140;

/** Puts fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(field => (
          <View key={field.key} style={[styles.cell, { flexBasis }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
