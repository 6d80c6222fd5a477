import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { BackupData, BackupManifest } from '../../src/domain/backup/backupFormat';

export type ArchiveFiles = Record<string, Uint8Array>;

/** Three appliances, one part, one event, two attachments and one reminder. */
export const SCHEMA_1_BACKUP = Uint8Array.from(
  readFileSync(path.join(__dirname, '../fixtures/backup-schema-1.zip')),
);

export function readArchive(bytes: Uint8Array) {
  const files = Object.fromEntries(
    Object.entries(unzipSync(bytes)).filter(([entryPath]) => !entryPath.endsWith('/')),
  );
  const readJson = (name: string) => JSON.parse(strFromU8(files[name] ?? new Uint8Array()));
  const manifest: BackupManifest = readJson('manifest.json');
  const data: BackupData = readJson('data.json');
  return { files, manifest, data };
}

/** Zips the schema 1 fixture again with `changes`. `null` removes an entry; text is UTF-8. */
export function replaceEntries(changes: Record<string, Uint8Array | string | null>): Uint8Array {
  const { files } = readArchive(SCHEMA_1_BACKUP);
  for (const [entryPath, content] of Object.entries(changes)) {
    if (content === null) {
      delete files[entryPath];
    } else {
      files[entryPath] = typeof content === 'string' ? strToU8(content) : content;
    }
  }
  return zipSync(files, { level: 0 });
}

export function renameEntries(getPath: (entryPath: string) => string): ArchiveFiles {
  const entries = Object.entries(readArchive(SCHEMA_1_BACKUP).files);
  return Object.fromEntries(entries.map(([entryPath, bytes]) => [getPath(entryPath), bytes]));
}

export function changeManifest(changes: object): Uint8Array {
  const { manifest } = readArchive(SCHEMA_1_BACKUP);
  return replaceEntries({ 'manifest.json': JSON.stringify({ ...manifest, ...changes }) });
}

/** `getChanges` returns the top-level fields of data.json to replace. */
export function changeData(getChanges: (data: BackupData) => object): Uint8Array {
  const { data } = readArchive(SCHEMA_1_BACKUP);
  return replaceEntries({ 'data.json': JSON.stringify({ ...data, ...getChanges(data) }) });
}

export function changeFirstRecord(table: Exclude<keyof BackupData, 'settings'>, changes: object) {
  return changeData(data => {
    const [firstRecord, ...otherRecords] = data[table];
    return { [table]: [{ ...firstRecord, ...changes }, ...otherRecords] };
  });
}
