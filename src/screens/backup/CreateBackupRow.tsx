export function CreateBackupRow() {
  return null;
}
