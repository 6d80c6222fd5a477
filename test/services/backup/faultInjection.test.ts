import {
  createSeededServices,
  exportBackup,
  listUnusedFiles,
  readPortableState,
  restoreArchive,
  writeOrphanFile,
} from '../../helpers/backupActions';
import { SCHEMA_1_BACKUP } from '../../helpers/backupArchives';
import { createTestServices, type TestServices } from '../../helpers/createTestServices';

type Operation = (services: TestServices) => Promise<unknown>;

async function createServicesWithOrphan() {
  const services = await createSeededServices();
  writeOrphanFile(services);
  return services;
}

/** Runs `operation` once for each of its file, archive and database calls, with that call failing. */
async function runWithEachFault(operation: Operation, faultKind: 'failAt' | 'crashAt') {
  const referenceServices = await createServicesWithOrphan();
  await operation(referenceServices);
  const calls = referenceServices.faults.listCalls();

  const runs = [];
  for (const [index, callName] of calls.entries()) {
    const services = await createServicesWithOrphan();
    const oldState = await readPortableState(services);
    services.faults[faultKind](index + 1);
    const [{ status }] = await Promise.allSettled([operation(services)]);
    expect(services.faults.hasPendingFault()).toBe(false);

    const relaunchedServices = await services.relaunch();
    await relaunchedServices.cleanupService.sweepFiles();
    runs.push({
      call: `${index + 1} ${callName}`,
      hasSucceeded: status === 'fulfilled',
      oldState,
      state: await readPortableState(relaunchedServices),
      unusedFiles: await listUnusedFiles(relaunchedServices),
      savedArchive: services.adapters.shareSheet.savedFiles[0]?.bytes,
    });
  }
  return { runs, newState: await readPortableState(referenceServices) };
}

describe.each([
  ['an error', 'failAt'],
  ['a crash', 'crashAt'],
] as const)('%s at any call', (_description, faultKind) => {
  test.each<[string, Operation]>([
    ['restore', services => restoreArchive(services, SCHEMA_1_BACKUP)],
    ['delete-all', services => services.cleanupService.deleteAllData()],
  ])('of %s leaves the new state if it resolves, and the old if not', async (_name, operation) => {
    const { runs, newState } = await runWithEachFault(operation, faultKind);

    expect(new Set(runs.map(run => run.hasSucceeded))).toEqual(new Set([true, false]));
    for (const { call, hasSucceeded, oldState, state, unusedFiles } of runs) {
      const expectedState = hasSucceeded ? newState : oldState;
      expect({ call, state, unusedFiles }).toEqual({ call, state: expectedState, unusedFiles: [] });
    }
  });

  test('of a backup leaves the state unchanged', async () => {
    const { runs } = await runWithEachFault(exportBackup, faultKind);

    for (const { call, oldState, state, unusedFiles } of runs) {
      expect({ call, state, unusedFiles }).toEqual({ call, state: oldState, unusedFiles: [] });
    }
  });

  test('of a backup saves a complete archive or none', async () => {
    const { runs } = await runWithEachFault(exportBackup, faultKind);

    expect(runs.some(run => run.savedArchive)).toBe(true);
    for (const { call, oldState, savedArchive } of runs) {
      if (savedArchive) {
        const services = await createTestServices();
        await restoreArchive(services, savedArchive);
        expect([call, await readPortableState(services)]).toEqual([call, oldState]);
      }
    }
  });
});
