export function ExportCsvRow() {
  return null;
}
