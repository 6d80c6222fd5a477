import type { Database, Statement } from 'sql.js';
import { StorageFullError } from '../../src/domain/errors';
import type { SqlCommand, Sqlite, SqliteConnection, SqlValue } from '../../src/platform/sqlite';
import type { Disk } from './disk';

/** The phone runs only the first statement of a string, so a second one is an error here. */
function runStatement<Result>(
  database: Database,
  sql: string,
  run: (statement: Statement) => Result,
) {
  const statement = database.prepare(sql);
  try {
    if (sql.slice(statement.getSQL().length).trim() !== '') {
      throw new Error(`sql has more than one statement: ${sql}`);
    }
    return run(statement);
  } finally {
    statement.free();
  }
}

function assertBindable(sql: string, parameters: SqlValue[]): void {
  const index = parameters.findIndex(
    value => value !== null && typeof value !== 'string' && typeof value !== 'number',
  );
  if (index !== -1) {
    throw new Error(`parameters[${index}] is ${parameters[index]}, which cannot be bound: ${sql}`);
  }
}

function queryRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  assertBindable(sql, parameters);
  return runStatement(database, sql, statement => {
    statement.bind(parameters);
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((columnName, index) => {
        row[columnName] = values[index];
      });
      rows.push(row as Row);
    }
    return rows;
  });
}

function executeBatch(database: Database, commands: SqlCommand[]): void {
  if (commands.length === 0 || commands.some(({ parameterSets }) => parameterSets.length === 0)) {
    throw new Error('commands and each parameterSets must not be empty');
  }
  database.run('BEGIN');
  try {
    for (const { sql, parameterSets } of commands) {
      runStatement(database, sql, statement => {
        for (const parameters of parameterSets) {
          assertBindable(sql, parameters);
          statement.run(parameters);
        }
      });
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/**
 * `database` stands for the database file: it outlives its connections, and holds only committed
 * state between calls. It occupies no space on `disk`, but a commit fails when `disk` is full.
 */
export function createSqlite(database: Database, disk: Disk): Sqlite {
  function createConnection(): SqliteConnection {
    let isOpen = true;
    let pendingCallCount = 0;

    async function enqueueCall<Result>(runCall: () => Result): Promise<Result> {
      if (!isOpen) {
        throw new Error('The connection is closed');
      }
      pendingCallCount += 1;
      await Promise.resolve();
      pendingCallCount -= 1;
      return runCall();
    }

    return {
      queryRows: (sql, parameters = []) => enqueueCall(() => queryRows(database, sql, parameters)),

      executeBatch: commands =>
        enqueueCall(() => {
          if (disk.getFreeBytes() === 0) {
            throw new StorageFullError();
          }
          executeBatch(database, commands);
        }),

      close() {
        if (pendingCallCount > 0) {
          throw new Error(`close() was called with pendingCallCount ${pendingCallCount}`);
        }
        isOpen = false;
      },
    };
  }

  return {
    async openConnection() {
      database.run('PRAGMA foreign_keys = OFF');
      return createConnection();
    },
  };
}
