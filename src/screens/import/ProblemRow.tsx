import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusPill } from '../../components/StatusPill';
import type { ImportProblem } from '../../domain/import/rowReader';
import { joinDetails } from '../../domain/textFormat';
import { CARD_PADDING, GAP } from '../../styles/metrics';

const OUTCOME_PILLS = {
  rowSkipped: { label: 'Row skipped', tone: 'error', icon: 'close-circle' },
  valueOmitted: { label: 'Left empty', tone: 'warning', icon: 'warning' },
  valueKept: { label: 'Saved as it is', tone: 'neutral', icon: 'information-circle' },
} as const;

export function ProblemRow({ problem }: { problem: ImportProblem }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="emphasis" style={styles.title}>
          {joinDetails([`Row ${problem.rowNumber}`, problem.columnName])}
        </AppText>
        <StatusPill {...OUTCOME_PILLS[problem.outcome]} />
      </View>
      <AppText variant="secondary">{problem.cause}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: GAP },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
});
