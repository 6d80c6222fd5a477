import { isBackupOverdue } from '../../../src/domain/backup/backupAge';

test.each([
  ['records without a backup are overdue', true, null, true],
  ['a backup 89 days old is not overdue', true, '2026-10-13', false],
  ['a backup 90 days old is overdue', true, '2026-10-12', true],
  ['an empty household is never overdue', false, null, false],
])('%s', (_name, hasRecords, lastBackupDate, expected) => {
  expect(isBackupOverdue(hasRecords, lastBackupDate, '2027-01-10')).toBe(expected);
});
