export function PartEditorSheet() {
  return null;
}
