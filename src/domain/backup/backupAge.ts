import { BACKUP_OVERDUE_DAYS } from '../../constants/limits';
import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';

export function isBackupOverdue(
  applianceCount: number,
  lastBackupDate: CalendarDate | null,
  today: CalendarDate,
): boolean {
  const hasRecentBackup =
    lastBackupDate !== null && countDaysBetween(lastBackupDate, today) < BACKUP_OVERDUE_DAYS;
  return applianceCount > 0 && !hasRecentBackup;
}
