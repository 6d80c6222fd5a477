import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

/** A day without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

// Arithmetic runs in UTC, so neither the device's zone nor a clock change affects it.
function toCalendarDate(utcDate: Date): CalendarDate {
  return utcDate.toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(new UTCDateMini(date), dayCount));
}

/** Clamps to the last day of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(new UTCDateMini(date), monthCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
