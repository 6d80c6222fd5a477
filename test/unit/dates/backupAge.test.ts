import { isBackupOverdue } from '../../../src/domain/backup/backupAge';

test.each([
  ['records without a backup are overdue', 1, null, true],
  ['a backup 89 days old is not overdue', 1, '2026-10-13', false],
  ['a backup 90 days old is overdue', 1, '2026-10-12', true],
  ['an empty household is never overdue', 0, null, false],
])('%s', (_name, applianceCount, lastBackupDate, expected) => {
  expect(isBackupOverdue(applianceCount, lastBackupDate, '2027-01-10')).toBe(expected);
});
