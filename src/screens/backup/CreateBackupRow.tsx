import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { isBackupOverdue } from '../../domain/backup/backupAge';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { formatCalendarDate } from '../../domain/dates/dateFormat';
import { toLocalDateTime } from '../../domain/dates/localDateTime';
import { useAppStore, useServices, useToday } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';

function describeLastBackup(lastBackupDate: CalendarDate | null, isOverdue: boolean): string {
  if (lastBackupDate === null) {
    return isOverdue ? 'Not backed up from this phone yet' : 'No backup saved yet';
  }
  const dateText = formatCalendarDate(lastBackupDate);
  return isOverdue ? `No backup since ${dateText}` : `Last backup ${dateText}`;
}

export function CreateBackupRow() {
  const navigation = useNavigation();
  const { applianceService } = useServices();
  const applianceCount = useServiceQuery(applianceService.countAppliances).data ?? 0;
  const lastBackupDate = useAppStore(({ settings: { lastBackupAt }, timeZone }) =>
    lastBackupAt === null ? null : toLocalDateTime(Date.parse(lastBackupAt), timeZone).date,
  );
  const isOverdue = isBackupOverdue(applianceCount, lastBackupDate, useToday());

  return (
    <ListRow
      title="Create backup"
      subtitle={describeLastBackup(lastBackupDate, isOverdue)}
      subtitleColor={isOverdue ? 'warning' : undefined}
      icon={isOverdue ? 'warning-outline' : 'archive-outline'}
      tone={isOverdue ? 'warning' : 'primary'}
      onPress={() => navigation.navigate('CreateBackup')}
    />
  );
}
