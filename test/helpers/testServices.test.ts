import { StorageFullError } from '../../src/domain/errors';
import { createCommand } from '../../src/database/table';
import { createTestServices } from './createTestServices';

async function openConnection() {
  const testServices = await createTestServices();
  return {
    ...testServices,
    connection: await testServices.interceptedAdapters.sqlite.openConnection(),
  };
}

test('committed records survive a relaunch', async () => {
  const { createAttachment, relaunch } = await createTestServices();
  const attachment = await createAttachment();

  const { readHousehold } = await relaunch();

  expect((await readHousehold()).attachments).toEqual([attachment]);
});

test('a batch that fails leaves no change', async () => {
  const { connection, createAppliance, readHousehold } = await openConnection();
  await createAppliance();

  const commands = [createCommand('DELETE FROM appliances'), createCommand('DELETE FROM missing')];

  await expect(connection.executeBatch(commands)).rejects.toThrow('no such table');
  expect((await readHousehold()).appliances).toHaveLength(1);
});

test('a string with two statements is rejected', async () => {
  const { connection } = await openConnection();

  await expect(connection.queryRows('SELECT 1; SELECT 2')).rejects.toThrow('more than one');
});

test('a write to a full disk leaves a partial file', async () => {
  const { disk, fileSystem } = (await createTestServices()).adapters;
  disk.setFreeBytes(3);

  await expect(fileSystem.writeTextFile('/cache/a.txt', 'abcdef')).rejects.toThrow(
    StorageFullError,
  );
  expect(await fileSystem.readTextFile('/cache/a.txt')).toBe('abc');
});

test('an archive holds the contents of a source directory', async () => {
  const { archiver, disk } = (await createTestServices()).adapters;
  disk.writeFileWithParents('/documents/source/files/a.bin', new Uint8Array(5));

  await archiver.createArchive(['/documents/source'], '/cache/a.zip', () => {});

  expect(await archiver.listEntries('/cache/a.zip')).toEqual([
    { path: 'files/', sizeBytes: 0, isDirectory: true, isEncrypted: false },
    { path: 'files/a.bin', sizeBytes: 5, isDirectory: false, isEncrypted: false },
  ]);
});

test('an injected failure affects only the selected call', async () => {
  const { adapters, faults, interceptedAdapters } = await createTestServices();
  faults.failAt(2);

  await Promise.allSettled(
    ['a', 'b', 'c'].map(name => interceptedAdapters.fileSystem.writeTextFile(`/cache/${name}`, '')),
  );

  expect(adapters.disk.listFiles()).toEqual(['/cache/a', '/cache/c']);
});

test('no call has an effect after a simulated crash', async () => {
  const { adapters, faults, interceptedAdapters } = await createTestServices();
  faults.crashAt(2);

  await Promise.allSettled(
    ['a', 'b', 'c'].map(name => interceptedAdapters.fileSystem.writeTextFile(`/cache/${name}`, '')),
  );

  expect(adapters.disk.listFiles()).toEqual(['/cache/a']);
});
