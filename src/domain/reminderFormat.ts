import { countDaysBetween, type CalendarDate } from './dates/calendarDate';
import { formatShortDate, formatTimeOfDay } from './dates/dateFormat';
import type { LocalDateTime } from './dates/localDateTime';
import type { Reminder } from './records/reminder';
import type { Recurrence } from './recurrence';
import { getReminderGroup } from './reminders';
import { formatCount } from './textFormat';
import { WARRANTY_REMINDER_TITLE } from './warrantyReminders';

const MAX_RELATIVE_DAY_COUNT = 14;

/** Adds the expiry to a warranty reminder's default title: `Warranty ends Feb 19`. */
export function formatReminderTitle(
  { kind, title }: Reminder,
  expiry: CalendarDate | null,
  today: CalendarDate,
): string {
  if (kind !== 'warranty' || title !== WARRANTY_REMINDER_TITLE || expiry === null) {
    return title;
  }
  return `${expiry < today ? 'Warranty ended' : title} ${formatShortDate(expiry, today)}`;
}

/** Formats as `every 6 months`. A one-time reminder yields `null`. */
export function formatRecurrence({ repeatUnit, repeatEvery }: Recurrence): string | null {
  if (repeatUnit === 'none') {
    return null;
  }
  const unit = repeatUnit === 'days' ? 'day' : 'month';
  return `every ${repeatEvery === 1 ? unit : formatCount(repeatEvery, unit)}`;
}

/** Formats as `3 days overdue`, `in 12 days`, `Feb 2`, `Done` or `Off`. */
export function formatDueStatus(reminder: Reminder, now: LocalDateTime): string {
  if (reminder.state !== 'active') {
    return reminder.state === 'done' ? 'Done' : 'Off';
  }
  const dayCount = countDaysBetween(now.date, reminder.dueDate);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} overdue`;
  }
  if (dayCount === 0) {
    return getReminderGroup(reminder, now) === 'overdue'
      ? 'due today'
      : `today at ${formatTimeOfDay(reminder.timeOfDay)}`;
  }
  if (dayCount === 1) {
    return 'tomorrow';
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `in ${dayCount} days`
    : formatShortDate(reminder.dueDate, now.date);
}

/** Formats a warranty reminder as `reminder in 10 days`, for screens that also show the expiry. */
export function formatQualifiedDueStatus(reminder: Reminder, now: LocalDateTime): string {
  const dueStatus = formatDueStatus(reminder, now);
  return reminder.kind === 'warranty' && reminder.state === 'active'
    ? `reminder ${dueStatus}`
    : dueStatus;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
