import type { CalendarDate, TimeOfDay } from './calendarDate';

// The values have no zone, so they are parsed and formatted as UTC, in the device's locale.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const fullDateFormatter = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
const monthDayFormatter = createFormatter({ month: 'short', day: 'numeric' });
const timeFormatter = createFormatter({ hour: 'numeric', minute: '2-digit' });

/** Formats as `Feb 19, 2025` in `en-US`. */
export function formatCalendarDate(date: CalendarDate): string {
  return fullDateFormatter.format(Date.parse(date));
}

/** Omits the year when it is the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? monthDayFormatter.format(Date.parse(date)) : formatCalendarDate(date);
}

/** Formats as `9:00 AM` in `en-US`. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return timeFormatter.format(Date.parse(`2000-01-01T${time}:00Z`));
}
