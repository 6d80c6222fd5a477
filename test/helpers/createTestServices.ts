import { createDatabase } from '../../src/database/connection';
import type { Adapters } from '../../src/platform/adapters';
import { createServices, type Services } from '../../src/services/createServices';
import { createTestAdapters, type TestAdapters, type TestOptions } from './createTestAdapters';
import { createFaultInjector } from './faultInjection';
import { createSeeding } from './seeding';

export interface TestServices extends Services, ReturnType<typeof createSeeding> {
  /** Calls through these are not counted and never fail by injection. */
  adapters: TestAdapters;
  /** The adapters that the services use, to which `faults` applies. */
  interceptedAdapters: Adapters;
  faults: ReturnType<typeof createFaultInjector>['faults'];
  /** Terminates these services, and opens new ones over the committed state. */
  relaunch(): Promise<TestServices>;
}

async function launchServices(adapters: TestAdapters): Promise<TestServices> {
  const { interceptedAdapters, faults } = createFaultInjector(adapters);
  const services = createServices(interceptedAdapters);
  await services.lifecycleService.openDatabase();
  faults.reset();

  const seedingDatabase = createDatabase(adapters.sqlite, () => {});
  await seedingDatabase.open();

  return {
    ...services,
    ...createSeeding(seedingDatabase, adapters),
    adapters,
    interceptedAdapters,
    faults,

    relaunch() {
      faults.crashNow();
      return launchServices(adapters);
    },
  };
}

/** The database is open; the background tasks have not been started. */
export async function createTestServices(options?: TestOptions): Promise<TestServices> {
  return launchServices(await createTestAdapters(options));
}
