import { createTestServices } from '../../helpers/createTestServices';

test('each row ends with the part count and event count of its appliance', async () => {
  const { adapters, createAppliance, createPart, createEvent, exportService } =
    await createTestServices();
  const { id: applianceId } = await createAppliance({ name: 'Fridge' });
  await createAppliance({ name: 'Oven' });
  await createPart({ applianceId });
  await createPart({ applianceId });
  await createEvent({ applianceId });

  const { path } = await exportService.createCsv();

  expect(await adapters.fileSystem.readTextFile(path)).toMatch(/Fridge,.*,2,1\r\nOven,.*,0,0\r\n$/);
});

test('a locked app exports appliances beyond the free limit', async () => {
  const { adapters, createAppliance, exportService } = await createTestServices({
    isUnlocked: false,
  });
  for (const name of ['Fridge', 'Oven', 'Washer']) {
    await createAppliance({ name });
  }

  const { path } = await exportService.createCsv();

  expect(await adapters.fileSystem.readTextFile(path)).toMatch(/Fridge.*Oven.*Washer/s);
});

test('a second export does not overwrite a file that a receiver may still read', async () => {
  const { createAppliance, exportService } = await createTestServices();
  await createAppliance();

  const firstFile = await exportService.createCsv();
  const secondFile = await exportService.createCsv();

  expect(secondFile.path).not.toBe(firstFile.path);
});
