import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/buttons/FloatingAddButton';
import { CardGroupRow } from '../../components/Card';
import { SectionTitle } from '../../components/Section';
import type { LocalDateTime } from '../../domain/dates/localDateTime';
import { getReminderGroup } from '../../domain/reminders';
import { useAppStore } from '../../hooks/appContext';
import type { ReminderEntry } from '../../services/reminderService';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, SHORT_DRAW_DISTANCE } from '../../styles/metrics';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { ReminderRow } from './ReminderRow';
import { useCompleteReminder } from './useCompleteReminder';

const SECTIONS = [
  { group: 'overdue', title: 'Overdue', color: 'error' },
  { group: 'upcoming', title: 'Upcoming', color: 'textSecondary' },
  { group: 'off', title: 'Off', color: 'textSecondary' },
] as const;

function buildRows(entries: ReminderEntry[], now: LocalDateTime) {
  return SECTIONS.flatMap(section =>
    entries
      .filter(({ reminder }) => getReminderGroup(reminder, now) === section.group)
      .map((entry, index, { length }) => ({
        entry,
        section,
        isFirst: index === 0,
        isLast: index === length - 1,
      })),
  );
}

type Row = ReturnType<typeof buildRows>[number];

interface GroupedReminderListProps {
  /** Sorted by due date. */
  entries: ReminderEntry[];
  showsAppliance?: boolean;
  footer?: ReactNode;
}

export function GroupedReminderList({ entries, showsAppliance, footer }: GroupedReminderListProps) {
  const navigation = useNavigation();
  const completeReminder = useCompleteReminder();
  const now = useAppStore(state => state.now);
  const rows = useMemo(() => buildRows(entries, now), [entries, now]);
  const hasActiveReminder = entries.some(({ reminder }) => reminder.state === 'active');

  const renderRow = useCallback(
    ({ item: { entry, section, isFirst, isLast } }: ListRenderItemInfo<Row>) => (
      <View
        style={[layoutStyles.contentColumn, isFirst && styles.firstRow, isLast && styles.lastRow]}
      >
        {isFirst && <SectionTitle title={section.title} color={section.color} />}
        <CardGroupRow isFirst={isFirst} isLast={isLast}>
          <ReminderRow
            {...entry}
            showsAppliance={showsAppliance}
            onPress={() => navigation.navigate('ReminderEditor', { reminderId: entry.reminder.id })}
            onComplete={section.group === 'off' ? undefined : completeReminder}
          />
        </CardGroupRow>
      </View>
    ),
    [navigation, showsAppliance, completeReminder],
  );

  return (
    <FlashList
      data={rows}
      drawDistance={SHORT_DRAW_DISTANCE}
      keyExtractor={row => row.entry.reminder.id}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={layoutStyles.contentColumn}>
          {hasActiveReminder && <NotificationPermissionNotice />}
        </View>
      }
      ListFooterComponent={
        <View style={[layoutStyles.contentColumn, styles.footer]}>{footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  firstRow: { paddingTop: GAP / 2 },
  lastRow: { paddingBottom: GAP / 2 },
  footer: { paddingTop: GAP },
});
