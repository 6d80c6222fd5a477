export function RestoreBackupSheet() {
  return null;
}
