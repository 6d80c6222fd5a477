import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatCalendarDate } from '../../../domain/dates/dateFormat';
import type { Appliance } from '../../../domain/records/appliance';
import { getWarrantyProgress, getWarrantyStatus } from '../../../domain/warranty';
import { useToday } from '../../../hooks/appContext';
import { TONES } from '../../../theme';
import { WARRANTY_APPEARANCES, WarrantyBadge } from '../WarrantyBadge';

export function WarrantyCard({ appliance }: { appliance: Appliance }) {
  const today = useToday();
  const { warrantyExpiry } = appliance;
  if (warrantyExpiry === null) {
    return null;
  }
  const status = getWarrantyStatus(warrantyExpiry, today);
  const startDate = appliance.purchaseDate ?? appliance.installDate;
  const hasPeriod = startDate !== null && startDate < warrantyExpiry;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="cardTitle" role="heading">
          Warranty
        </AppText>
        <WarrantyBadge status={status} />
      </View>
      {hasPeriod && (
        <ProgressBar
          label="Warranty period used"
          fraction={getWarrantyProgress(startDate, warrantyExpiry, today)}
          color={TONES[WARRANTY_APPEARANCES[status.state].tone].foreground}
        />
      )}
      <View style={styles.row}>
        {hasPeriod && <AppText variant="secondary">{formatCalendarDate(startDate)}</AppText>}
        <AppText variant="secondary">
          {status.state === 'expired' ? 'Ended' : 'Ends'} {formatCalendarDate(warrantyExpiry)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
