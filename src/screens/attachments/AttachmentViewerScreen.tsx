export function AttachmentViewerScreen() {
  return null;
}
