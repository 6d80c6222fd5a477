/** Keeps a name within the 255-byte limit of phone file systems at four bytes per code point. */
const MAX_BASE_NAME_LENGTH = 60;

/** Builds a name that every file system, URI parser and share target accepts. */
export function createSafeFileName(displayName: string, extension: string): string {
  const extensionPattern = extension === 'jpg' ? 'jpe?g' : extension;
  const baseName = displayName
    .normalize('NFC')
    .replace(new RegExp(`\\.${extensionPattern}$`, 'i'), '')
    .replace(/[%#?/\\:*"<>|\p{C}]/gu, ' ')
    .replace(/\s+/g, ' ');
  const truncatedName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${truncatedName.replace(/^[. ]+|[. ]+$/g, '') || 'Nameplate'}.${extension}`;
}
