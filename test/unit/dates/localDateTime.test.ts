import { hasPassed, toLocalDateTime, toTimestamp } from '../../../src/domain/dates/localDateTime';

test.each([
  ['Pacific/Honolulu', { date: '2024-03-22', time: '14:00' }],
  ['Australia/Sydney', { date: '2024-03-23', time: '11:00' }],
  ['UTC', { date: '2024-03-23', time: '00:00' }],
])('midnight UTC is converted to the wall clock of %s', (timeZone, expected) => {
  expect(toLocalDateTime(Date.parse('2024-03-23T00:00:00Z'), timeZone)).toEqual(expected);
});

test.each([
  ['an ordinary time', '2027-01-15', '09:00', '2027-01-15T14:00:00Z'],
  ['a time after the spring change', '2027-03-14', '09:00', '2027-03-14T13:00:00Z'],
  ['a skipped time, moved forward by the gap', '2027-03-14', '02:30', '2027-03-14T07:30:00Z'],
  ['a repeated time, at its first occurrence', '2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
])('New York resolves %s', (_description, date, time, expected) => {
  expect(toTimestamp({ date, time }, 'America/New_York')).toBe(Date.parse(expected));
});

test.each([
  ['2027-01-09', '23:59', true],
  ['2027-01-10', '09:00', true],
  ['2027-01-10', '09:01', false],
  ['2027-01-11', '00:00', false],
])('at 2027-01-10 09:00, hasPassed(%s %s) is %s', (date, time, expected) => {
  expect(hasPassed({ date, time }, { date: '2027-01-10', time: '09:00' })).toBe(expected);
});
