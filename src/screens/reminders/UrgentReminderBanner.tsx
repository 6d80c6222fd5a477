import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDueStatus, formatReminderTitle } from '../../domain/reminderFormat';
import { getReminderGroup } from '../../domain/reminders';
import { joinDetails } from '../../domain/textFormat';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useColors } from '../../hooks/useColors';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { CARD_RADIUS } from '../../styles/metrics';
import { TONES } from '../../theme';

/** Shows the active reminder with the earliest due date, and opens its appliance. */
export function UrgentReminderBanner() {
  const navigation = useNavigation();
  const colors = useColors();
  const now = useAppStore(state => state.now);
  const query = useServiceQuery(useServices().reminderService.findMostUrgentReminder);

  if (!query.data) {
    return null;
  }
  const { reminder, appliance } = query.data;
  const isOverdue = getReminderGroup(reminder, now) === 'overdue';
  const { foreground, background } = TONES[isOverdue ? 'error' : 'primary'];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <ListRow
        title={formatReminderTitle(reminder, appliance.warrantyExpiry, now.date)}
        titleVariant="emphasis"
        titleColor={foreground}
        subtitle={joinDetails([appliance.name, formatDueStatus(reminder, now)])}
        subtitleColor={foreground}
        leading={
          <Icon
            name={isOverdue ? 'alarm-outline' : 'notifications-outline'}
            size={22}
            color={foreground}
          />
        }
        trailing={<Icon name="chevron-forward" size={18} color={foreground} />}
        onPress={() => navigation.navigate('ApplianceDetail', { applianceId: appliance.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS },
});
