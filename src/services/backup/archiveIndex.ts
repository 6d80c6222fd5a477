import { MAX_BACKUP_ENTRY_COUNT } from '../../constants/limits';
import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { FILES_ENTRY, MANIFEST_ENTRY } from '../../domain/backup/backupFormat';
import type { ArchiveEntry } from '../../platform/archiver';

export interface ArchiveIndex {
  /** The archive's files by their path relative to the directory that holds the manifest. */
  entriesByPath: Map<string, ArchiveEntry>;
  /** The full path of `files/`, and the declared size of everything in it, unrelated files too. */
  filesDirectory: { path: string; sizeBytes: number };
}

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;
/** Directory entries, and the metadata that Finder and Explorer add. */
const IGNORED_PATH_PATTERN = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** Some Windows tools write entry paths with backslashes. */
export function normalizeEntryPath({ path }: ArchiveEntry): string {
  return path.replaceAll('\\', '/');
}

function listContentEntries(entries: ArchiveEntry[]): ArchiveEntry[] {
  return entries.filter(
    entry => !entry.isDirectory && !IGNORED_PATH_PATTERN.test(normalizeEntryPath(entry)),
  );
}

function assertExtractable(entry: ArchiveEntry): void {
  if (UNSAFE_PATH_PATTERN.test(normalizeEntryPath(entry))) {
    throw new InvalidBackupError('unsafePath', `Entry ${entry.path} is outside the archive root`);
  }
  if (entry.isEncrypted) {
    throw new InvalidBackupError('encrypted', `Entry ${entry.path} is encrypted`);
  }
}

/** Returns `''`, or the wrapping directory with its trailing slash. */
function findRootPrefix(paths: string[]): string {
  if (paths.includes(MANIFEST_ENTRY)) {
    return '';
  }
  const manifestPaths = paths.filter(path => path.endsWith(`/${MANIFEST_ENTRY}`));
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined) {
    throw new InvalidBackupError('missingManifest', `The archive has no ${MANIFEST_ENTRY}`);
  }
  if (manifestPaths.length > 1) {
    throw new InvalidBackupError(
      'multipleManifests',
      `The archive has ${manifestPaths.length} entries named ${MANIFEST_ENTRY}`,
    );
  }
  return manifestPath.slice(0, -MANIFEST_ENTRY.length);
}

function measureDirectory(entries: ArchiveEntry[], path: string) {
  const sizeBytes = entries
    .filter(entry => normalizeEntryPath(entry).startsWith(path))
    .reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
  return { path, sizeBytes };
}

export function buildArchiveIndex(entries: ArchiveEntry[]): ArchiveIndex {
  const contentEntries = listContentEntries(entries);
  if (contentEntries.length > MAX_BACKUP_ENTRY_COUNT) {
    throw new InvalidBackupError(
      'tooManyEntries',
      `entryCount ${contentEntries.length} exceeds ${MAX_BACKUP_ENTRY_COUNT}`,
    );
  }
  entries.forEach(assertExtractable);

  const rootPrefix = findRootPrefix(contentEntries.map(normalizeEntryPath));
  const entriesByPath = new Map<string, ArchiveEntry>();
  for (const entry of contentEntries) {
    const path = normalizeEntryPath(entry);
    if (path.startsWith(rootPrefix)) {
      const relativePath = path.slice(rootPrefix.length);
      if (entriesByPath.has(relativePath)) {
        throw new InvalidBackupError('duplicateEntry', `Two entries have path ${path}`);
      }
      entriesByPath.set(relativePath, entry);
    }
  }
  return { entriesByPath, filesDirectory: measureDirectory(entries, rootPrefix + FILES_ENTRY) };
}
