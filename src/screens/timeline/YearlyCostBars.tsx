import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatAmount } from '../../domain/money/amountFormat';
import type { PeriodCost } from '../../domain/timeline';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';

const MAX_BAR_HEIGHT = 46;
const MIN_BAR_HEIGHT = 3;

interface YearlyCostBarsProps {
  /** At least one period has a cost. */
  periods: PeriodCost[];
  currency: string;
}

export function YearlyCostBars({ periods, currency }: YearlyCostBarsProps) {
  const styles = useStyles();
  const maxCostMinor = Math.max(...periods.map(period => period.costMinor));
  const description = periods
    .map(({ label, costMinor }) => `${label}: ${formatAmount(costMinor, currency)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Cost per year. ${description}`} style={styles.chart}>
      {periods.map(({ label, costMinor }) => (
        <View key={label} style={styles.column}>
          <View
            style={[
              styles.bar,
              costMinor === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * costMinor) / maxCostMinor) },
            ]}
          />
          <AppText
            variant="secondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flexGrow: 1, gap: 2 },
  bar: { minWidth: 28, borderRadius: 5, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.border },
  label: { fontSize: 11, textAlign: 'center' },
}));
