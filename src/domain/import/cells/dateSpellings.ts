import { isExists } from 'date-fns/isExists';
import { parse } from 'date-fns/parse';
import { addCalendarDays, type CalendarDate } from '../../dates/calendarDate';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means under each order, or `null` where it means none. */
export type DateCandidates = Record<DateOrder, CalendarDate | null>;

const TIME_PATTERN =
  /(T|,?\s+(at\s+)?)\d{1,2}:\d{2}[\d:.,]*\s*([ap]\.?m\.?)?\s*(Z|[A-Z]{3,4})?\s*([+-][\d:]+)?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b(\s+of\b)?/i;
const DAY_NUMBER_PATTERN = /^(\d{5})([.,]\d+)?$/;
/** With dashes, three pairs of digits can also be a shortened ISO date. */
const SHORT_ISO_PATTERN = /^\d\d-\d\d-\d\d$/;

/** Spreadsheets store a date as the number of days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const MAX_FUTURE_YEAR_COUNT = 30;

/** Expands a two-digit year to the latest one within `MAX_FUTURE_YEAR_COUNT` of `today`. */
function parseYear(yearText: string, today: CalendarDate): number {
  const latestYear = Number(today.slice(0, 4)) + MAX_FUTURE_YEAR_COUNT;
  const year = Number(yearText);
  return yearText.length === 2 ? latestYear - ((latestYear - year) % 100) : year;
}

function isMonthName(text: string): boolean {
  return /^[a-z]{3,}$/i.test(text);
}

/** Returns the month from 1 to 12, or `NaN` for an unknown name. */
function parseMonth(monthText: string): number {
  return isMonthName(monthText)
    ? parse(monthText.replace(/^sept$/i, 'Sep'), 'MMMM', new Date(2000, 0, 15)).getMonth() + 1
    : Number(monthText);
}

function buildDate([yearText, monthText, dayText]: [string, string, string], today: CalendarDate) {
  const year = parseYear(yearText, today);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day)
    ? `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`
    : null;
}

function createFixedCandidates(date: CalendarDate | null): DateCandidates {
  return { monthFirst: date, dayFirst: date, yearFirst: date };
}

/** A time and its zone are dropped, so the date is the one written. */
export function parseDateCandidates(cellText: string, today: CalendarDate): DateCandidates {
  const text = cellText
    .normalize('NFKC')
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');

  const dayNumber = DAY_NUMBER_PATTERN.exec(text)?.[1];
  if (dayNumber !== undefined) {
    return createFixedCandidates(addCalendarDays(SPREADSHEET_EPOCH, Number(dayNumber)));
  }

  const [first, second, third, ...surplusParts] = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d{1,2})([a-z]{3,})(\d+)$/i, '$1-$2-$3')
    .split(/[\s,./'’年月日–-]+/)
    .filter(Boolean);
  if (!first || !second || !third || surplusParts.length > 0) {
    return createFixedCandidates(null);
  }
  if (/^\d{4}$/.test(first)) {
    return createFixedCandidates(buildDate([first, second, third], today));
  }
  if (isMonthName(first)) {
    return createFixedCandidates(buildDate([third, first, second], today));
  }
  if (isMonthName(second)) {
    return createFixedCandidates(buildDate([third, second, first], today));
  }
  return {
    monthFirst: buildDate([third, first, second], today),
    dayFirst: buildDate([third, second, first], today),
    yearFirst: SHORT_ISO_PATTERN.test(text) ? buildDate([first, second, third], today) : null,
  };
}
