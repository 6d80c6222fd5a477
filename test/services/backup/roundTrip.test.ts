import fc from 'fast-check';
import { exportBackup, readPortableState, restoreArchive } from '../../helpers/backupActions';
import { createTestServices } from '../../helpers/createTestServices';
import { householdArbitrary } from '../../helpers/householdArbitrary';

test('any household round-trips to equal records, row order and file bytes', async () => {
  const targetServices = await createTestServices();

  await fc.assert(
    fc.asyncProperty(householdArbitrary, async ({ household, filesByRelPath }) => {
      const sourceServices = await createTestServices();
      await sourceServices.replaceHousehold(household);
      filesByRelPath.forEach((bytes, relPath) => {
        const path = sourceServices.getAttachmentPath({ relPath });
        sourceServices.adapters.disk.writeFileWithParents(path, bytes);
      });

      await restoreArchive(targetServices, await exportBackup(sourceServices));

      expect(await readPortableState(targetServices)).toEqual(
        await readPortableState(sourceServices),
      );
    }),
    { seed: 20270110, numRuns: 60 },
  );
});

test('the first photo is still the appliance’s picture after a round trip', async () => {
  const services = await createTestServices();
  const { id: applianceId } = await services.createAppliance();
  const photoFields = { applianceId, kind: 'photo', mimeType: 'image/jpeg' } as const;
  await services.createAttachment({ ...photoFields, id: 'z' }, Uint8Array.of(1));
  await services.createAttachment({ ...photoFields, id: 'a' }, Uint8Array.of(2));

  await restoreArchive(services, await exportBackup(services));

  const appliance = await services.applianceService.findAppliance(applianceId);
  const photoPath = services.getAttachmentPath({ relPath: appliance?.photoRelPath ?? '' });
  expect([...services.adapters.disk.readFile(photoPath)]).toEqual([1]);
});
