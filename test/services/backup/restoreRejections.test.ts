import { strToU8, zipSync } from 'fflate';
import {
  FREE_SPACE_MARGIN_BYTES,
  MAX_BACKUP_DATA_BYTES,
  MAX_BACKUP_ENTRY_COUNT,
} from '../../../src/constants/limits';
import type { ArchiveEntry } from '../../../src/platform/archiver';
import {
  createSeededServices,
  listUnusedFiles,
  readPortableState,
  restoreArchive,
} from '../../helpers/backupActions';
import {
  changeData,
  changeFirstRecord,
  changeManifest,
  readArchive,
  renameEntries,
  replaceEntries,
  SCHEMA_1_BACKUP,
} from '../../helpers/backupArchives';
import type { TestServices } from '../../helpers/createTestServices';
import { PDF_BYTES } from '../../helpers/fileBytes';

const { data } = readArchive(SCHEMA_1_BACKUP);
const receiptPath = data.attachments[0]?.relPath ?? '';
const otherApplianceId = data.appliances[1]?.id;

/** Asserts the message, and that the records, the files and the cache are as before. */
async function expectRejection(services: TestServices, bytes: Uint8Array, expectedText: string) {
  const stateBefore = await readPortableState(services);

  await expect(restoreArchive(services, bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });

  expect(await readPortableState(services)).toEqual(stateBefore);
  expect(await listUnusedFiles(services)).toEqual([]);
}

function markEncrypted(bytes: Uint8Array): Uint8Array {
  const copy = Buffer.from(bytes);
  const flagsOffset = copy.lastIndexOf('PK\x01\x02') + 8;
  copy.writeUInt16LE(1, flagsOffset);
  return Uint8Array.from(copy);
}

/** Changes one byte of an entry's content, and keeps the entry's size and CRC-32. */
function corruptText(text: string): Uint8Array {
  const copy = Buffer.from(replaceEntries({}));
  copy.write('X', copy.indexOf(text));
  return Uint8Array.from(copy);
}

const NEWER = 'Made by a newer version';
const UNSAFE = 'outside the backup';
const INVALID_RECORD = 'missing or impossible value';
const DANGLING = 'linked to something that isn’t there';
const COUNT_MISMATCH = 'that its summary lists';
const TOO_HIGH = 'price or cost is higher';

const REJECTED_ARCHIVES: Record<string, [Uint8Array, string]> = {
  'a newer formatVersion': [changeManifest({ formatVersion: 2 }), NEWER],
  'a newer schemaVersion': [changeManifest({ schemaVersion: 3 }), NEWER],
  'a newer format with another layout': [
    zipSync({ 'manifest.json': strToU8('{"formatVersion":2}') }),
    NEWER,
  ],
  'a PDF': [PDF_BYTES, 'isn’t a zip file'],
  'an empty file, which an interrupted save leaves': [new Uint8Array(), 'is incomplete'],
  'a truncated zip': [SCHEMA_1_BACKUP.slice(0, 2000), 'is incomplete'],
  'an encrypted entry': [markEncrypted(SCHEMA_1_BACKUP), 'has a password'],
  'a parent segment': [replaceEntries({ 'files/../../escape': 'x' }), UNSAFE],
  'a parent segment with backslashes': [replaceEntries({ '..\\escape': 'x' }), UNSAFE],
  'an absolute path': [replaceEntries({ '/escape': 'x' }), UNSAFE],
  'a drive letter': [replaceEntries({ 'C:/escape': 'x' }), UNSAFE],
  'two entries with one path': [
    replaceEntries({ [receiptPath.replace('/', '\\')]: 'x' }),
    'two files with the same name',
  ],
  'two backups in one zip': [
    zipSync({ ...renameEntries(path => `a/${path}`), ...renameEntries(path => `b/${path}`) }),
    'more than one backup',
  ],
  'no manifest.json': [replaceEntries({ 'manifest.json': null }), 'isn’t a Nameplate backup'],
  'a manifest that is not JSON': [replaceEntries({ 'manifest.json': '{' }), 'summary can’t be'],
  'a manifest that is null': [replaceEntries({ 'manifest.json': 'null' }), 'summary can’t be'],
  'a manifest without a date': [changeManifest({ createdAt: undefined }), 'summary can’t be'],
  'no data.json': [replaceEntries({ 'data.json': null }), 'records are missing'],
  'data that is not JSON': [replaceEntries({ 'data.json': '{"a' }), 'records can’t be read'],
  'data that is not UTF-8': [
    replaceEntries({ 'data.json': Uint8Array.of(0xff, 0xfe) }),
    'records can’t be read',
  ],
  'data without a table': [changeData(() => ({ parts: undefined })), 'records can’t be read'],
  'a blank name': [changeFirstRecord('appliances', { name: ' ' }), INVALID_RECORD],
  'an impossible date': [changeFirstRecord('events', { date: '2026-02-30' }), INVALID_RECORD],
  'a relPath outside files/': [
    changeFirstRecord('attachments', { relPath: 'files/../data.json' }),
    INVALID_RECORD,
  ],
  'a price above the limit': [changeFirstRecord('appliances', { priceMinor: 1e9 + 1 }), TOO_HIGH],
  'a cost above the limit': [changeFirstRecord('events', { costMinor: 1e9 + 1 }), TOO_HIGH],
  'a duplicate id': [changeData(({ parts }) => ({ parts: [...parts, ...parts] })), 'twice'],
  'a duplicate relPath': [
    changeFirstRecord('attachments', { relPath: data.attachments[1]?.relPath }),
    'twice',
  ],
  'an unknown applianceId': [changeFirstRecord('parts', { applianceId: 'unknown' }), DANGLING],
  'an unknown reminderId': [changeFirstRecord('events', { reminderId: 'unknown' }), DANGLING],
  'an unknown eventId': [changeFirstRecord('attachments', { eventId: 'unknown' }), DANGLING],
  'a reminderId of another appliance': [
    changeFirstRecord('reminders', { applianceId: otherApplianceId }),
    DANGLING,
  ],
  'an eventId of another appliance': [
    changeFirstRecord('attachments', { applianceId: otherApplianceId }),
    DANGLING,
  ],
  'a wrong applianceCount': [changeManifest({ applianceCount: 4 }), COUNT_MISMATCH],
  'a wrong attachmentCount': [changeManifest({ attachmentCount: 1 }), COUNT_MISMATCH],
  'a wrong totalBytes': [changeManifest({ totalBytes: 1 }), COUNT_MISMATCH],
  'a changed byte in data.json': [corruptText('Rice cooker'), 'couldn’t be unzipped'],
  'a changed byte in a file': [corruptText('%PDF'), 'couldn’t be unzipped'],
  'a missing file': [replaceEntries({ [receiptPath]: null }), '“Kühlschrank Rechnung” is missing'],
  'a wrong-sized file': [replaceEntries({ [receiptPath]: 'x' }), 'Rechnung” isn’t the size'],
};

test.each(Object.entries(REJECTED_ARCHIVES))(
  '%s is rejected with its cause and changes nothing',
  async (_name, [bytes, expectedText]) => {
    await expectRejection(await createSeededServices(), bytes, expectedText);
  },
);

describe('declared sizes are checked before extraction', () => {
  async function declareEntries(changeEntries: (entries: ArchiveEntry[]) => ArchiveEntry[]) {
    const services = await createSeededServices();
    const { archiver } = services.adapters;
    const { listEntries } = archiver;
    jest
      .spyOn(archiver, 'listEntries')
      .mockImplementation(async path => changeEntries(await listEntries(path)));
    return services;
  }

  test('for the entry count', async () => {
    const extraEntries = Array.from({ length: MAX_BACKUP_ENTRY_COUNT }, (_item, index) => ({
      path: `files/${index}`,
      sizeBytes: 1,
      isDirectory: false,
      isEncrypted: false,
    }));
    const services = await declareEntries(entries => entries.concat(extraEntries));

    await expectRejection(services, SCHEMA_1_BACKUP, 'more than 100,000 files');
  });

  test('for data.json', async () => {
    const services = await declareEntries(entries =>
      entries.map(entry =>
        entry.path === 'data.json' ? { ...entry, sizeBytes: MAX_BACKUP_DATA_BYTES + 1 } : entry,
      ),
    );

    await expectRejection(services, SCHEMA_1_BACKUP, 'more than 50 MB');
  });

  test('for the free space', async () => {
    const services = await createSeededServices();
    services.adapters.disk.setFreeBytes(FREE_SPACE_MARGIN_BYTES + SCHEMA_1_BACKUP.length + 10_000);

    await expectRejection(services, SCHEMA_1_BACKUP, 'Not enough storage');
  });

  test('for an unrelated file that is extracted with the attachments', async () => {
    const unrelatedEntry = {
      path: 'files/Thumbs.db',
      sizeBytes: Number.MAX_SAFE_INTEGER,
      isDirectory: false,
      isEncrypted: false,
    };
    const services = await declareEntries(entries => [...entries, unrelatedEntry]);

    await expectRejection(services, SCHEMA_1_BACKUP, 'Not enough storage');
  });
});

test('a file that the archiver truncates silently is rejected', async () => {
  const services = await createSeededServices();
  const { archiver, disk } = services.adapters;
  const { extractEntries } = archiver;
  jest.spyOn(archiver, 'extractEntries').mockImplementation(async (...callArguments) => {
    await extractEntries(...callArguments);
    const [, , outputDirectory] = callArguments;
    disk.writeFileWithParents(`${outputDirectory}/${receiptPath}`, Uint8Array.of(1));
  });

  await expectRejection(services, SCHEMA_1_BACKUP, 'isn’t the size');
});
