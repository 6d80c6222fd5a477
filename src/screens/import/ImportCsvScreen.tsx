export function ImportCsvScreen() {
  return null;
}
