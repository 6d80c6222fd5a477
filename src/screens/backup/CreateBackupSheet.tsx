export function CreateBackupSheet() {
  return null;
}
