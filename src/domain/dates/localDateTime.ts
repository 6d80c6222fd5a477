import { millisecondsInDay } from 'date-fns/constants';
import type { CalendarDate, TimeOfDay } from './calendarDate';

// Hermes keeps the old offset in `Date` after a time zone change, so every conversion here goes
// through `Intl` with an explicit zone.

/** A wall-clock date and time without a zone. */
export interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  // `en-GB` formats as `31/01/2025, 09:00`. Not every Hermes build for iOS has `formatToParts`.
  const [day, month, year, hour, minute] = getFormatter(timeZone).format(timestamp).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffset(timestamp: number, timeZone: string): number {
  return parseAsUtc(toLocalDateTime(timestamp, timeZone)) - timestamp;
}

/**
 * A time that occurs twice resolves to its first occurrence. A time that a clock change skips
 * moves forward by the length of the gap.
 */
export function toTimestamp(localDateTime: LocalDateTime, timeZone: string): number {
  const utcTimestamp = parseAsUtc(localDateTime);
  const previousOffset = getUtcOffset(utcTimestamp - millisecondsInDay, timeZone);
  const nextOffset = getUtcOffset(utcTimestamp + millisecondsInDay, timeZone);
  const validOffset = [previousOffset, nextOffset].find(
    offset => getUtcOffset(utcTimestamp - offset, timeZone) === offset,
  );
  return utcTimestamp - (validOffset ?? previousOffset);
}

export function hasPassed({ date, time }: LocalDateTime, now: LocalDateTime): boolean {
  return date === now.date ? time <= now.time : date < now.date;
}
