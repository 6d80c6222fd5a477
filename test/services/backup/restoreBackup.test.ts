import { strFromU8, strToU8, zipSync } from 'fflate';
import { StorageFullError } from '../../../src/domain/errors';
import {
  exportBackup,
  ignoreProgress,
  listUnusedFiles,
  pickArchive,
  readPortableState,
  restoreArchive,
  seedHousehold,
} from '../../helpers/backupActions';
import {
  changeData,
  changeFirstRecord,
  readArchive,
  renameEntries,
  replaceEntries,
  SCHEMA_1_BACKUP,
} from '../../helpers/backupArchives';
import { createTestServices } from '../../helpers/createTestServices';

const fixture = readArchive(SCHEMA_1_BACKUP);

async function restoreOnFreshInstall(bytes: Uint8Array) {
  const services = await createTestServices();
  await restoreArchive(services, bytes);
  return services;
}

describe('the schema 1 fixture', () => {
  test('restores every record', async () => {
    const state = await readPortableState(await restoreOnFreshInstall(SCHEMA_1_BACKUP));

    const { appliances, parts, events, attachments, reminders } = fixture.data;
    expect(state).toMatchObject({
      appliances,
      parts,
      events,
      attachments: attachments.map(({ relPath, ...attachment }) => attachment),
      reminders: reminders.map(({ notificationId, ...reminder }) => reminder),
    });
  });

  test('restores the bytes of every file', async () => {
    const services = await restoreOnFreshInstall(SCHEMA_1_BACKUP);

    const { attachments } = await services.readHousehold();
    expect(
      attachments.map(services.getAttachmentPath).map(services.adapters.disk.readFile),
    ).toEqual(fixture.data.attachments.map(({ relPath }) => fixture.files[relPath]));
  });

  test('migrates to appliances whose category is null', async () => {
    const { readHousehold } = await restoreOnFreshInstall(SCHEMA_1_BACKUP);

    const { appliances } = await readHousehold();
    expect(appliances.map(({ category }) => category)).toEqual([null, null, null]);
  });
});

/** The `zip` command can write UTF-8 names without the flag that declares them. */
function clearEntryFlags(bytes: Uint8Array): Uint8Array {
  const copy = Buffer.from(bytes);
  const findHeader = (startOffset: number) => copy.indexOf('PK\x01\x02', startOffset);
  for (let offset = findHeader(0); offset !== -1; offset = findHeader(offset + 1)) {
    copy.writeUInt16LE(0, offset + 8);
  }
  return Uint8Array.from(copy);
}

describe('an archive that was zipped again', () => {
  const metadata = strToU8('metadata');
  const directory = new Uint8Array();
  const addByteOrderMark = (name: string) => `\uFEFF${strFromU8(fixture.files[name] ?? directory)}`;

  test.each([
    [
      'by Finder',
      zipSync({
        'Backup 2/': directory,
        'Backup 2/files/': directory,
        ...renameEntries(path => `Backup 2/${path}`),
        'Backup 2/.DS_Store': metadata,
        'Backup 2/files/.DS_Store': metadata,
        '__MACOSX/Backup 2/._manifest.json': metadata,
      }),
    ],
    ['with Thumbs.db', replaceEntries({ 'files/Thumbs.db': metadata })],
    ['with backslashes', zipSync(renameEntries(path => `Backup/${path}`.replaceAll('/', '\\')))],
    ['in two wrapping directories', zipSync(renameEntries(path => `Home/Sèche/${path}`))],
    ['without the UTF-8 flag', clearEntryFlags(zipSync(renameEntries(path => `Küche/${path}`)))],
    [
      'with a byte order mark on its JSON',
      replaceEntries({
        'manifest.json': addByteOrderMark('manifest.json'),
        'data.json': addByteOrderMark('data.json'),
      }),
    ],
    ['with an unrelated file', replaceEntries({ 'files/notes.txt': 'Notes' })],
  ])('%s restores like the original', async (_variant, bytes) => {
    const expectedState = await readPortableState(await restoreOnFreshInstall(SCHEMA_1_BACKUP));

    const services = await restoreOnFreshInstall(bytes);

    expect(await readPortableState(services)).toEqual(expectedState);
    expect(await listUnusedFiles(services)).toEqual([]);
  });

  test('with backslashes restores where they are extracted as separators', async () => {
    const services = await createTestServices();
    const { archiver, disk } = services.adapters;
    const { extractEntries } = archiver;
    jest.spyOn(archiver, 'extractEntries').mockImplementation(async (...callArguments) => {
      await extractEntries(...callArguments);
      for (const path of disk.listFiles(callArguments[2])) {
        const bytes = disk.readFile(path);
        disk.deletePath(path);
        disk.writeFileWithParents(path.replaceAll('\\', '/'), bytes);
      }
    });

    await restoreArchive(services, zipSync(renameEntries(path => path.replaceAll('/', '\\'))));

    expect((await readPortableState(services)).attachments).toHaveLength(2);
  });
});

test('a restore deletes the replaced files and its temporary files', async () => {
  const services = await createTestServices();
  await seedHousehold(services);

  await restoreArchive(services, SCHEMA_1_BACKUP);

  expect(await listUnusedFiles(services)).toEqual([]);
});

test('the attachments are extracted as one directory, not path by path', async () => {
  const services = await createTestServices();
  const restore = await pickArchive(services, zipSync(renameEntries(path => `Backup/${path}`)));
  const extractEntries = jest.spyOn(services.adapters.archiver, 'extractEntries');

  await services.restoreService.restoreBackup(restore, ignoreProgress);

  expect(extractEntries.mock.calls.map(([, selection]) => selection)).toEqual(['Backup/files/']);
});

test('a restore while locked keeps more appliances than the free limit', async () => {
  const { applianceService } = await restoreOnFreshInstall(SCHEMA_1_BACKUP);

  expect(await applianceService.countAppliances()).toBe(3);
  expect(await applianceService.canAddAppliance()).toBe(false);
});

test('an entitlement in the archive is ignored', async () => {
  const entitlement = { unlocked: true, productId: 'com.nameplate.app.unlock', unlockedAt: null };
  const services = await restoreOnFreshInstall(
    changeData(({ settings }) => ({ entitlement, settings: { ...settings, ...entitlement } })),
  );

  expect((await services.relaunch()).unlockService.isUnlocked()).toBe(false);
});

test('the preferences are restored', async () => {
  const settings = { defaultReminderTime: '18:30', currency: 'EUR', themePreference: 'dark' };

  const { settingsService } = await restoreOnFreshInstall(changeData(() => ({ settings })));

  expect(settingsService.getSettings()).toMatchObject(settings);
});

test('lastBackupAt in the archive is ignored', async () => {
  const { settingsService } = await restoreOnFreshInstall(
    changeData(({ settings }) => ({
      settings: { ...settings, lastBackupAt: '2027-01-01T00:00:00.000Z' },
    })),
  );

  expect(settingsService.getSettings().lastBackupAt).toBeNull();
});

test('a notificationId in the archive is ignored', async () => {
  const { readHousehold } = await restoreOnFreshInstall(
    changeFirstRecord('reminders', { notificationId: 'other-device' }),
  );

  expect((await readHousehold()).reminders).toMatchObject([{ notificationId: null }]);
});

test('a failure to apply the settings is not a failed restore', async () => {
  const services = await createTestServices();
  services.faults.failAt('keyValueStore.setString');

  await restoreArchive(services, SCHEMA_1_BACKUP);

  expect((await services.readHousehold()).appliances).toHaveLength(3);
});

test('a pending restore remains valid after a backup of the current data', async () => {
  const services = await createTestServices();
  await seedHousehold(services);
  const restore = await pickArchive(services, SCHEMA_1_BACKUP);

  await exportBackup(services);
  await services.restoreService.restoreBackup(restore, ignoreProgress);

  expect((await readPortableState(services)).appliances).toHaveLength(3);
});

test('a restore that found the disk full succeeds once there is space', async () => {
  const services = await createTestServices();
  const restore = await pickArchive(services, SCHEMA_1_BACKUP);
  const restoreBackup = () => services.restoreService.restoreBackup(restore, ignoreProgress);
  services.adapters.disk.setFreeBytes(0);
  await expect(restoreBackup()).rejects.toThrow(StorageFullError);

  services.adapters.disk.setFreeBytes(2 ** 30);
  await restoreBackup();

  expect((await readPortableState(services)).appliances).toHaveLength(3);
});

test('progress never decreases and ends at 1', async () => {
  const services = await createTestServices();
  const restore = await pickArchive(services, SCHEMA_1_BACKUP);
  const fractions: number[] = [];

  await services.restoreService.restoreBackup(restore, fraction => fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
