import { StyleSheet, View } from 'react-native';
import { ApplianceAvatar } from '../../components/ApplianceAvatar';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import type { ComparedRow } from '../../domain/import/storedComparison';
import { formatAmount } from '../../domain/money/amountFormat';
import type { ApplianceInput } from '../../domain/records/appliance';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { CARD_PADDING, GAP } from '../../styles/metrics';
import type { RowSelection } from './useRowSelection';

function listDetailLines(appliance: ApplianceInput): string[] {
  const { serial, purchaseDate, priceMinor, installDate, warrantyExpiry, notes } = appliance;
  return [
    joinDetails([appliance.brand, appliance.model, appliance.room]),
    serial && `Serial ${serial}`,
    joinDetails([
      purchaseDate && `Bought ${formatCalendarDate(purchaseDate)}`,
      priceMinor !== null && formatAmount(priceMinor, appliance.currency),
      appliance.retailer,
    ]),
    installDate && `Installed ${formatCalendarDate(installDate)}`,
    warrantyExpiry && `Warranty ends ${formatCalendarDate(warrantyExpiry)}`,
    notes && `Notes: ${notes.replace(/\s+/g, ' ')}`,
  ].flatMap(line => line || []);
}

function RowStatus({ row }: { row: ComparedRow }) {
  if (row.isDuplicate) {
    return <StatusPill tone="neutral" icon="checkmark-done" label="Already in Nameplate" />;
  }
  if (row.isAwaitingAnswer) {
    return <StatusPill tone="warning" icon="help-circle" label="Needs your answer" />;
  }
  return row.problemCount > 0 ? (
    <StatusPill
      tone="warning"
      icon="warning"
      label={`${formatCount(row.problemCount, 'problem')} in row ${row.rowNumber}`}
    />
  ) : null;
}

/** An appliance as it will be saved. Pressing it includes or excludes it. */
export function PreviewApplianceRow({
  row,
  selection,
}: {
  row: ComparedRow;
  selection: RowSelection;
}) {
  const { appliance, rowNumber, isDuplicate } = row;
  const isSelected = selection.selectedRowNumbers.has(rowNumber);
  const isDisabled = isDuplicate || (!isSelected && !selection.hasFreeSlot);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => selection.toggleRow(rowNumber)}
      style={styles.row}
    >
      <ApplianceAvatar appliance={appliance} size={44} />
      <View style={styles.text}>
        <AppText variant="cardTitle" color={isDisabled ? 'textSecondary' : 'text'}>
          {appliance.name}
        </AppText>
        {listDetailLines(appliance).map((line, index) => (
          <AppText key={index} variant="secondary" numberOfLines={3}>
            {line}
          </AppText>
        ))}
        <View style={styles.status}>
          <RowStatus row={row} />
        </View>
      </View>
      {!isDuplicate && (
        <View style={isDisabled && styles.disabledMark}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
            size={24}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: CARD_PADDING, paddingVertical: GAP },
  text: { flex: 1, justifyContent: 'center', gap: 1 },
  status: { flexDirection: 'row', paddingTop: 2 },
  disabledMark: { opacity: 0.35 },
});
