import { BACKUP_OVERDUE_DAYS } from '../../constants/limits';
import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';

export function isBackupOverdue(
  hasRecords: boolean,
  lastBackupDate: CalendarDate | null,
  today: CalendarDate,
): boolean {
  const hasRecentBackup =
    lastBackupDate !== null && countDaysBetween(lastBackupDate, today) < BACKUP_OVERDUE_DAYS;
  return hasRecords && !hasRecentBackup;
}

/** Such a backup holds none of the current records, as after "Delete all data" and a new start. */
export function isBackupOlderThanHousehold(
  lastBackupAt: string | null,
  householdCreatedAt: string | null,
): boolean {
  return (
    lastBackupAt !== null &&
    householdCreatedAt !== null &&
    Date.parse(lastBackupAt) < Date.parse(householdCreatedAt)
  );
}
