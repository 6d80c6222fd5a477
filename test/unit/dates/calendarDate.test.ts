import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
} from '../../../src/domain/dates/calendarDate';
import {
  formatCalendarDate,
  formatShortDate,
  formatTimeOfDay,
} from '../../../src/domain/dates/dateFormat';

test('adding months clamps to the last day of the month', () => {
  expect(addCalendarMonths('2024-01-31', 1)).toBe('2024-02-29');
});

test.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-04-03', 2, '2027-04-05'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test('the day count across a clock change is a whole number', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-30')).toBe(60);
});

test('a date is displayed as the same day in every time zone', () => {
  expect(formatCalendarDate('2024-03-23')).toBe('Mar 23, 2024');
});

test.each([
  ['2027-02-19', 'Feb 19'],
  ['2028-02-19', 'Feb 19, 2028'],
])('in 2027 the short form of %s is "%s"', (date, expected) => {
  expect(formatShortDate(date, '2027-01-10')).toBe(expected);
});

test('a time is displayed unchanged in every time zone', () => {
  expect(formatTimeOfDay('09:00')).toMatch(/^9:00\sAM$/);
});
