import { createTestServices } from '../helpers/createTestServices';

test('a launch excludes the data directory from the cloud backup', async () => {
  const { adapters, relaunch } = await createTestServices();
  const excludeFromCloudBackup = jest.spyOn(adapters.fileSystem, 'excludeFromCloudBackup');

  await relaunch();

  expect(excludeFromCloudBackup).toHaveBeenCalledWith('/documents/data');
});
