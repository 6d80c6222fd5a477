import { buildReminder } from '../../../dev/datasets/records';
import {
  formatDueStatus,
  formatRecurrence,
  formatReminderTitle,
} from '../../../src/domain/reminderFormat';

const NOW = { date: '2027-01-10', time: '08:00' };

test.each([
  [{ dueDate: '2027-01-07' }, '3 days overdue'],
  [{ dueDate: '2027-01-09' }, '1 day overdue'],
  [{ dueDate: '2027-01-10', timeOfDay: '08:00' }, 'due today'],
  [{ dueDate: '2027-01-10', timeOfDay: '09:00' }, expect.stringMatching(/^today at 9:00\sAM$/)],
  [{ dueDate: '2027-01-11' }, 'tomorrow'],
  [{ dueDate: '2027-01-24' }, 'in 14 days'],
  [{ dueDate: '2027-01-25' }, 'Jan 25'],
  [{ dueDate: '2028-01-25' }, 'Jan 25, 2028'],
  [{ state: 'done' }, 'Done'],
  [{ state: 'off' }, 'Off'],
])('the due status of %j is %s', (fields, expected) => {
  expect(formatDueStatus(buildReminder(fields), NOW)).toEqual(expected);
});

test.each([
  ['months', 1, 'every month'],
  ['months', 6, 'every 6 months'],
  ['days', 1, 'every day'],
  ['none', 0, null],
])('repeatUnit %s with repeatEvery %i formats as %s', (repeatUnit, repeatEvery, expected) => {
  expect(formatRecurrence({ repeatUnit, repeatEvery })).toBe(expected);
});

test.each([
  ['Warranty ends', '2027-02-19', 'Warranty ends Feb 19'],
  ['Warranty ends', '2027-01-09', 'Warranty ended Jan 9'],
  ['Call the shop', '2027-02-19', 'Call the shop'],
])('the warranty title "%s" with expiry %s formats as "%s"', (title, expiry, expected) => {
  const reminder = buildReminder({ kind: 'warranty', title });

  expect(formatReminderTitle(reminder, expiry, NOW.date)).toBe(expected);
});
