import { StyleSheet, View } from 'react-native';
import { ApplianceAvatar } from '../../components/ApplianceAvatar';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon, type IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { StatusPill } from '../../components/StatusPill';
import type { Reminder } from '../../domain/records/reminder';
import {
  capitalizeText,
  formatDueStatus,
  formatQualifiedDueStatus,
  formatRecurrence,
  formatReminderTitle,
} from '../../domain/reminderFormat';
import { getReminderGroup, type ReminderGroup } from '../../domain/reminders';
import { useAppStore } from '../../hooks/appContext';
import type { ReminderEntry } from '../../services/reminderService';
import { layoutStyles } from '../../styles/layoutStyles';
import { CARD_PADDING, GAP } from '../../styles/metrics';
import type { Tone } from '../../theme';
import { RowWithAction, type RowAction } from './RowWithAction';
import { useIsUnscheduled } from './useNotificationStatus';

const AVATAR_SIZE = 38;
const UNSCHEDULED_LABEL = 'Unscheduled for now';

export const REMINDER_KIND_ICONS: Record<Reminder['kind'], IconName> = {
  filter: 'funnel-outline',
  maintenance: 'sparkles-outline',
  warranty: 'shield-checkmark-outline',
  custom: 'notifications-outline',
};

const GROUP_TONES: Record<ReminderGroup, Tone> = {
  overdue: 'error',
  upcoming: 'primary',
  off: 'neutral',
};

interface ReminderRowProps extends ReminderEntry {
  /** Shows the appliance's picture and name in place of the kind and the interval. */
  showsAppliance?: boolean;
  onPress(): void;
  /** Shows the Done button. */
  onComplete?(reminderId: string): void;
}

export function ReminderRow(props: ReminderRowProps) {
  const { reminder, appliance, showsAppliance = false, onPress, onComplete } = props;
  const now = useAppStore(state => state.now);
  const group = getReminderGroup(reminder, now);
  const isUnscheduled = useIsUnscheduled(reminder.id) && group === 'upcoming';
  const title = formatReminderTitle(reminder, appliance.warrantyExpiry, now.date);
  const dueStatus = showsAppliance
    ? formatDueStatus(reminder, now)
    : formatQualifiedDueStatus(reminder, now);
  const applianceName = showsAppliance ? appliance.name : null;
  const showsRecurrence = group === 'off' || (group === 'upcoming' && !showsAppliance);
  const recurrence = showsRecurrence ? formatRecurrence(reminder) : null;
  const labelParts = [
    title,
    applianceName,
    dueStatus,
    recurrence,
    isUnscheduled && UNSCHEDULED_LABEL,
  ];
  const doneAction: RowAction | undefined = onComplete && {
    label: 'Done',
    subject: showsAppliance ? `${title}, ${appliance.name}` : title,
    icon: 'checkmark',
    onPress: () => onComplete(reminder.id),
  };

  return (
    <RowWithAction action={doneAction}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        {showsAppliance ? (
          <ApplianceAvatar appliance={appliance} size={AVATAR_SIZE} isRound />
        ) : (
          <IconDisc name={REMINDER_KIND_ICONS[reminder.kind]} tone={GROUP_TONES[group]} />
        )}
        <View style={layoutStyles.fill}>
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="secondary">
            {applianceName && `${applianceName} · `}
            <AppText
              variant={group === 'overdue' ? 'label' : 'secondary'}
              color={group === 'overdue' ? 'error' : 'textSecondary'}
            >
              {showsAppliance ? dueStatus : capitalizeText(dueStatus)}
            </AppText>
            {recurrence && ` · ${recurrence}`}
          </AppText>
          {isUnscheduled && (
            <View style={styles.status}>
              <StatusPill label={UNSCHEDULED_LABEL} tone="warning" icon="notifications-off" />
            </View>
          )}
        </View>
        {!onComplete && <Icon name="chevron-forward" size={18} />}
      </Touchable>
    </RowWithAction>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
  },
  status: { flexDirection: 'row', marginTop: 4 },
});
