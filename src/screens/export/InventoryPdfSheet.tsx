export function InventoryPdfSheet() {
  return null;
}
