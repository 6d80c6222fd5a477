import { makeStyles } from '@rneui/themed';
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../styles/metrics';

/** A padded surface whose children are spaced evenly. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, styles.padded, style]} />;
}

/** A surface with a divider between its children, which supply their own padding. */
export function CardGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.surface, styles.group]}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </View>
      ))}
    </View>
  );
}

interface CardGroupRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `CardGroup`, for a virtualized list that renders the rows separately. */
export function CardGroupRow({ isFirst, isLast, children }: CardGroupRowProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.surface,
        styles.group,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  padded: { padding: CARD_PADDING, gap: GAP },
  group: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: colors.border },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
