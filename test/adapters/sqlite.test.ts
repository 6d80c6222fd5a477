import { StorageFullError } from '../../src/domain/errors';
import { createSqliteAdapter } from '../../src/platform/native/sqliteAdapter';

// The library's real JavaScript, with its queue and open checks, runs over this native module.
const mockNativeSqlite = {
  isOpen: false,
  open: jest.fn(),
  close: jest.fn(),
  executeAsync: jest.fn(),
  executeBatchAsync: jest.fn(),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      init() {},
      open: (...parameters) => mockNativeSqlite.open(...parameters),
      close: () => mockNativeSqlite.close(),
      executeAsync: () => mockNativeSqlite.executeAsync(),
      executeBatchAsync: (_name, commands) => mockNativeSqlite.executeBatchAsync(commands),
    }),
  },
}));

const logger = { logError: jest.fn() };
const sqlite = createSqliteAdapter(logger);

beforeEach(() => {
  jest.resetAllMocks();
  mockNativeSqlite.open.mockImplementation(() => {
    if (mockNativeSqlite.isOpen) {
      throw new Error('Database nameplate.db is already open');
    }
    mockNativeSqlite.isOpen = true;
  });
  mockNativeSqlite.close.mockImplementation(() => {
    if (!mockNativeSqlite.isOpen) {
      throw new Error('[UnableToAttachToDatabase] nameplate.db is not open');
    }
    mockNativeSqlite.isOpen = false;
  });
  mockNativeSqlite.executeAsync.mockImplementation(async () => ({ results: [{ id: 'a' }] }));
});

afterEach(async () => {
  (await sqlite.openConnection()).close();
  await new Promise(setImmediate);
});

test('the database is data/nameplate.db', async () => {
  await sqlite.openConnection();

  expect(mockNativeSqlite.open).toHaveBeenCalledWith('nameplate.db', 'data');
});

test('a native connection that survived a JavaScript reload does not prevent opening', async () => {
  mockNativeSqlite.isOpen = true;

  const connection = await sqlite.openConnection();

  expect(await connection.queryRows('SELECT id FROM appliance')).toEqual([{ id: 'a' }]);
});

test('opening succeeds after a failed attempt', async () => {
  mockNativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(sqlite.openConnection()).rejects.toThrow('unable to open');

  await expect(sqlite.openConnection()).resolves.toBeDefined();
});

test('closing a replaced connection leaves its successor open', async () => {
  const replacedConnection = await sqlite.openConnection();
  const connection = await sqlite.openConnection();

  replacedConnection.close();

  expect(await connection.queryRows('SELECT id FROM appliance')).toEqual([{ id: 'a' }]);
});

test('a replaced connection cannot commit', async () => {
  const replacedConnection = await sqlite.openConnection();
  await sqlite.openConnection();

  const commit = replacedConnection.executeBatch([
    { sql: 'DELETE FROM parts', parameterSets: [[]] },
  ]);

  await expect(commit).rejects.toThrow('closed or replaced');
});

test('close waits for a running query', async () => {
  const connection = await sqlite.openConnection();
  const rows = connection.queryRows('SELECT id FROM appliance');

  connection.close();

  expect(await rows).toEqual([{ id: 'a' }]);
  await expect(connection.queryRows('SELECT 1')).rejects.toThrow('is not open');
  expect(logger.logError).not.toHaveBeenCalled();
});

test('commands run as one native batch', async () => {
  const connection = await sqlite.openConnection();

  await connection.executeBatch([
    { sql: 'DELETE FROM part', parameterSets: [[]] },
    { sql: 'INSERT INTO part VALUES (?)', parameterSets: [['a'], [null]] },
  ]);

  expect(mockNativeSqlite.executeBatchAsync).toHaveBeenCalledWith([
    { query: 'DELETE FROM part', params: [[]] },
    { query: 'INSERT INTO part VALUES (?)', params: [['a'], [null]] },
  ]);
});

test.each([
  ['database or disk is full', StorageFullError],
  ['FOREIGN KEY constraint failed', 'FOREIGN KEY constraint failed'],
])('the batch error "%s" rejects with %p', async (message, expectedError) => {
  mockNativeSqlite.executeBatchAsync.mockRejectedValue(new Error(`[SqlExecutionError] ${message}`));
  const connection = await sqlite.openConnection();

  await expect(
    connection.executeBatch([{ sql: 'DELETE FROM part', parameterSets: [[]] }]),
  ).rejects.toThrow(expectedError);
});
