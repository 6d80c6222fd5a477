import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatAmount } from '../../domain/money/amountFormat';
import type { ServiceEvent } from '../../domain/records/serviceEvent';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { sumCosts, sumCostsByYear } from '../../domain/timeline';
import { useToday } from '../../hooks/appContext';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { YearlyCostBars } from './YearlyCostBars';

export function CostSummaryCard({ events }: { events: ServiceEvent[] }) {
  const { currency, priceMinor } = useDetailAppliance();
  const today = useToday();
  const totalMinor = sumCosts(events);
  const pricePercent = priceMinor ? Math.round((100 * totalMinor) / priceMinor) : 0;

  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      <Card style={styles.card}>
        <View accessible style={styles.total}>
          <AppText variant="secondary">Total spent</AppText>
          <AppText variant="largeTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatAmount(totalMinor, currency)}
          </AppText>
          <AppText variant="secondary">
            {joinDetails([
              formatCount(events.length, 'event'),
              pricePercent > 0 && `${pricePercent.toLocaleString()}% of its price`,
            ])}
          </AppText>
        </View>
        {totalMinor > 0 && (
          <YearlyCostBars periods={sumCostsByYear(events, today)} currency={currency} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8 },
  // The total takes the spare width, so the bars widen only when they wrap onto their own line.
  total: { flexGrow: 1000, flexShrink: 1 },
});
