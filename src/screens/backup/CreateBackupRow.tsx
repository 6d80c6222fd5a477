import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { isBackupOlderThanHousehold, isBackupOverdue } from '../../domain/backup/backupAge';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import { toLocalDateTime } from '../../domain/dates/localDateTime';
import { useAppStore, useServices, useToday } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';

function useBackupStatus(): { text: string; isWarning: boolean } {
  const { backupService } = useServices();
  const householdCreatedAt = useServiceQuery(backupService.findHouseholdCreatedAt).data ?? null;
  const lastBackupAt = useAppStore(state => state.settings.lastBackupAt);
  const timeZone = useAppStore(state => state.timeZone);
  const lastBackupDate = lastBackupAt && toLocalDateTime(Date.parse(lastBackupAt), timeZone).date;
  const isOverdue = isBackupOverdue(householdCreatedAt !== null, lastBackupDate, useToday());

  if (lastBackupDate === null) {
    const text = isOverdue ? 'Not backed up from this phone yet' : 'No backup saved yet';
    return { text, isWarning: isOverdue };
  }
  const dateText = formatCalendarDate(lastBackupDate);
  if (isBackupOlderThanHousehold(lastBackupAt, householdCreatedAt)) {
    return { text: `These records aren’t in your ${dateText} backup`, isWarning: true };
  }
  const text = isOverdue ? `No backup since ${dateText}` : `Last backup ${dateText}`;
  return { text, isWarning: isOverdue };
}

export function CreateBackupRow() {
  const navigation = useNavigation();
  const { text, isWarning } = useBackupStatus();

  return (
    <ListRow
      title="Create backup"
      subtitle={text}
      subtitleColor={isWarning ? 'warning' : undefined}
      icon={isWarning ? 'warning-outline' : 'archive-outline'}
      tone={isWarning ? 'warning' : 'primary'}
      onPress={() => navigation.navigate('CreateBackup')}
    />
  );
}
