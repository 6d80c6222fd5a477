export function ExportPdfSheet() {
  return null;
}
