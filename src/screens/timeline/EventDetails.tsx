import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import { formatAmount } from '../../domain/money/amountFormat';
import { EVENT_TYPE_LABELS } from '../../domain/records/serviceEvent';
import { joinDetails } from '../../domain/textFormat';
import type { TimelineEntry } from '../../domain/timeline';
import { useDetailAppliance } from '../../hooks/useDetailAppliance';
import { SearchMatchPill } from '../search/SearchMatchPill';

const MAX_NOTES_LINE_COUNT = 4;

export function EventDetails({ entry, isMatched }: { entry: TimelineEntry; isMatched: boolean }) {
  const { type, date, title, costMinor, technician, partsUsed, notes } = entry.event;
  const { currency } = useDetailAppliance();

  return (
    <>
      {isMatched && <SearchMatchPill />}
      <View style={styles.line}>
        <AppText variant="emphasis" style={styles.lineStart}>
          {title}
        </AppText>
        {costMinor !== null && (
          <AppText variant="emphasis">{formatAmount(costMinor, currency)}</AppText>
        )}
      </View>
      <AppText variant="secondary">
        {joinDetails([EVENT_TYPE_LABELS[type], formatCalendarDate(date), technician])}
      </AppText>
      {partsUsed !== null && (
        <AppText variant="secondary" numberOfLines={2}>
          Parts: {partsUsed}
        </AppText>
      )}
      {notes !== null && (
        // The text that the search found can be anywhere in the notes.
        <AppText numberOfLines={isMatched ? undefined : MAX_NOTES_LINE_COUNT} style={styles.notes}>
          {notes}
        </AppText>
      )}
      {entry.runningTotalMinor > 0 && (
        <AppText variant="secondary" style={styles.runningTotal}>
          {formatAmount(entry.runningTotalMinor, currency)} to date
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  lineStart: { flexGrow: 1, flexShrink: 1 },
  notes: { marginTop: 2, fontSize: 14 },
  runningTotal: { textAlign: 'right' },
});
