import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { formatQualifiedDueStatus, formatReminderTitle } from '../../domain/reminderFormat';
import { getReminderGroup } from '../../domain/reminders';
import { joinDetails } from '../../domain/textFormat';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useColors } from '../../hooks/useColors';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { layoutStyles } from '../../styles/layoutStyles';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../styles/metrics';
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
  const title = formatReminderTitle(reminder, appliance.warrantyExpiry, now.date);
  const dueStatus = formatQualifiedDueStatus(reminder, now);

  return (
    <Touchable
      aria-label={`${title}, ${joinDetails([appliance.name, dueStatus])}`}
      onPress={() => navigation.navigate('ApplianceDetail', { applianceId: appliance.id })}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={isOverdue ? 'alarm-outline' : 'notifications-outline'}
        size={22}
        color={foreground}
      />
      <View style={layoutStyles.fill}>
        <AppText variant="emphasis" color={foreground} numberOfLines={2}>
          {title}
        </AppText>
        {/* Separate texts, so that truncating a long name does not hide the due status. */}
        <View style={styles.details}>
          <AppText variant="secondary" color={foreground} numberOfLines={1} style={styles.detail}>
            {appliance.name} ·
          </AppText>
          <AppText variant="secondary" color={foreground} style={styles.detail}>
            {dueStatus}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  detail: { flexShrink: 1 },
});
