import { createDatabase } from '../../src/database/connection';
import { buildReplaceHousehold } from '../../src/database/household';
import { toLocalDateTime } from '../../src/domain/dates/localDateTime';
import type { Clock } from '../../src/platform/clock';
import { getAttachmentPath } from '../../src/services/storage/attachmentFiles';
import type { Dataset } from '../datasets/dataset';
import { createLargeHousehold, getScaledCounts } from '../datasets/large';
import { createLongestDataset } from '../datasets/longest';
import { createSampleDataset } from '../datasets/sample';
import { createFileSystem } from '../standIns/fileSystem';
import { createSqlite } from '../standIns/sqlite';
import { storeUnlock } from '../standIns/storedUnlock';
import { browserKeyValueStore } from './adapters/keyValueStore';
import { writeParameters } from './location';
import type { PreviewSetup } from './settings';
import type { PreviewStorage } from './storage';

function createDataset(
  { dataset, applianceCount, seed }: PreviewSetup,
  today: string,
): Dataset | null {
  switch (dataset) {
    case 'sample':
      return createSampleDataset(today);
    case 'longest':
      return createLongestDataset(today);
    case 'large':
      return {
        household: createLargeHousehold({ ...getScaledCounts(applianceCount), seed, today }),
        filesByRelPath: new Map(),
      };
    default:
      return null;
  }
}

async function storeDataset({ household, filesByRelPath }: Dataset, storage: PreviewStorage) {
  const { disk } = storage;
  const fileSystem = createFileSystem(disk);
  filesByRelPath.forEach((bytes, relPath) =>
    disk.writeFileWithParents(getAttachmentPath(fileSystem, relPath), bytes),
  );
  const database = createDatabase(
    createSqlite(storage.database, disk),
    storage.markDatabaseChanged,
  );
  await database.open();
  await database.commit(buildReplaceHousehold(household));
  database.close();
  await storage.flushChanges();
}

/** Stores the dataset and the unlock, then removes their parameters so a reload keeps the data. */
export async function applySetup(setup: PreviewSetup, storage: PreviewStorage, clock: Clock) {
  const today = toLocalDateTime(clock.getTimestamp(), clock.getTimeZone()).date;
  const dataset = createDataset(setup, today);
  if (dataset !== null) {
    await storeDataset(dataset, storage);
  }
  if (dataset !== null || setup.unlocked !== undefined) {
    storeUnlock(browserKeyValueStore, clock, setup.unlocked !== '0');
  }
  writeParameters({
    dataset: undefined,
    applianceCount: undefined,
    seed: undefined,
    unlocked: undefined,
  });
}
