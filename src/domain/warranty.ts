import { WARRANTY_EXPIRING_DAYS } from '../constants/limits';
import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
  type TimeOfDay,
} from './dates/calendarDate';
import { hasPassed, type LocalDateTime } from './dates/localDateTime';
import { formatCount } from './textFormat';

export type WarrantyState = 'none' | 'expired' | 'expiring' | 'active';

export interface WarrantyStatus {
  state: WarrantyState;
  label: string;
}

export function getWarrantyStatus(
  expiry: CalendarDate | null,
  today: CalendarDate,
): WarrantyStatus {
  if (expiry === null) {
    return { state: 'none', label: 'None' };
  }
  const remainingDays = countDaysBetween(today, expiry);
  if (remainingDays < 0) {
    return { state: 'expired', label: 'Expired' };
  }
  if (remainingDays > WARRANTY_EXPIRING_DAYS) {
    return { state: 'active', label: 'Active' };
  }
  return {
    state: 'expiring',
    label:
      remainingDays === 0 ? 'Expires today' : `Expires in ${formatCount(remainingDays, 'day')}`,
  };
}

/** The elapsed fraction of the warranty period, from 0 to 1. */
export function getWarrantyProgress(
  startDate: CalendarDate,
  expiry: CalendarDate,
  today: CalendarDate,
): number {
  if (today >= expiry) {
    return 1;
  }
  return today <= startDate
    ? 0
    : countDaysBetween(startDate, today) / countDaysBetween(startDate, expiry);
}

export function canRemindOfWarranty(
  expiry: CalendarDate | null,
  today: CalendarDate,
): expiry is CalendarDate {
  return expiry !== null && expiry >= today;
}

/** Returns the day `leadDays` before `expiry`, or `expiry` when that day and time have passed. */
export function getWarrantyDueDate(
  expiry: CalendarDate,
  { leadDays, timeOfDay }: { leadDays: number; timeOfDay: TimeOfDay },
  now: LocalDateTime,
): CalendarDate {
  const leadDate = addCalendarDays(expiry, -leadDays);
  return hasPassed({ date: leadDate, time: timeOfDay }, now) ? expiry : leadDate;
}
