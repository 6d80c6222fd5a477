import { getNextDueDate } from '../../../src/domain/recurrence';

test.each([
  [1, 'months', '2025-08-31', '2025-09-30'],
  [12, 'months', '2024-02-29', '2025-02-28'],
  [3, 'months', '2025-01-31', '2025-04-30'],
  [30, 'days', '2025-12-15', '2026-01-14'],
])('every %i %s, completed on %s, is next due on %s', (repeatEvery, repeatUnit, date, expected) => {
  expect(getNextDueDate({ repeatUnit, repeatEvery }, date)).toBe(expected);
});

test('a one-time reminder has no next due date', () => {
  expect(getNextDueDate({ repeatUnit: 'none', repeatEvery: 0 }, '2025-01-31')).toBeNull();
});
