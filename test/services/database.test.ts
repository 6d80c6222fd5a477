import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createSqlite } from '../../dev/standIns/sqlite';
import { createDatabase } from '../../src/database/connection';
import { readHousehold } from '../../src/database/household';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import { NewerSchemaError } from '../../src/domain/errors';
import { createTestAdapters } from '../helpers/createTestAdapters';
import { createTestServices } from '../helpers/createTestServices';

async function loadSchema1Database() {
  const file = new (await initSqlJs()).Database();
  file.exec(readFileSync('test/fixtures/database-schema-1.sql', 'utf8'));
  const { disk } = await createTestAdapters();
  const sqlite = createSqlite(file, disk);
  return { file, sqlite, disk, database: createDatabase(sqlite, () => {}) };
}

function readSchemaVersion(file) {
  return file.exec('PRAGMA user_version')[0].values[0][0];
}

test('a schema 1 database keeps every record, and its appliances have no chosen category', async () => {
  const { sqlite, database } = await loadSchema1Database();
  const storedHousehold = await readHousehold(await sqlite.openConnection());

  await database.open();

  expect(await readHousehold(database)).toEqual({
    ...storedHousehold,
    appliances: storedHousehold.appliances.map(appliance => ({ ...appliance, category: null })),
  });
});

test('a migrated database records the current schema version', async () => {
  const { file, database } = await loadSchema1Database();

  await database.open();

  expect(readSchemaVersion(file)).toBe(SCHEMA_VERSION);
});

test('a failed migration leaves the database at schema 1', async () => {
  const { file, disk, database } = await loadSchema1Database();
  disk.setFreeBytes(0);

  await expect(database.open()).rejects.toThrow();

  expect(readSchemaVersion(file)).toBe(1);
});

test('a database from a newer version is rejected and left unchanged', async () => {
  const { file, database } = await loadSchema1Database();
  file.exec(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const storedBytes = file.export();

  await expect(database.open()).rejects.toBeInstanceOf(NewerSchemaError);

  expect(file.export()).toEqual(storedBytes);
});

test('a record that refers to a missing appliance is rejected', async () => {
  const { createPart } = await createTestServices();

  await expect(createPart({ applianceId: 'missing' })).rejects.toThrow('FOREIGN KEY');
});
