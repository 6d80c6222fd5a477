import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layoutStyles';
import { CONTROL_RADIUS, GAP } from '../styles/metrics';
import { Card } from './Card';

const CARD_OPACITIES = [1, 0.7, 0.4];

export function LoadingSkeleton() {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[layoutStyles.contentColumn, styles.list]}
    >
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flexGrow: 1, flexShrink: 1, gap: GAP, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'center' },
  picture: {
    width: 56,
    height: 56,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  lines: { flex: 1, gap: 10 },
  line: { width: '80%', height: 12, borderRadius: 6, backgroundColor: colors.inputBackground },
  shortLine: { width: '45%' },
}));
