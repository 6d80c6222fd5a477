import { NewerSchemaError } from '../domain/errors';
import type { SqlCommand, Sqlite, SqliteConnection, SqlValue } from '../platform/sqlite';
import { DATABASE_MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { createCommand } from './table';

async function migrateSchema(connection: SqliteConnection): Promise<void> {
  const [pragma] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = pragma?.user_version ?? 0;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(schemaVersion, SCHEMA_VERSION);
  }
  if (schemaVersion < SCHEMA_VERSION) {
    const statements = [
      ...DATABASE_MIGRATIONS.slice(schemaVersion).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await connection.executeBatch(statements.map(sql => createCommand(sql)));
  }
}

export function createDatabase(sqlite: Sqlite, onCommit: () => void) {
  let openConnection: SqliteConnection | null = null;

  function getConnection(): SqliteConnection {
    if (openConnection === null) {
      throw new Error('The database was accessed before open() resolved');
    }
    return openConnection;
  }

  function close(): void {
    openConnection?.close();
    openConnection = null;
  }

  return {
    close,

    /** Opens and migrates the database. A failure leaves it closed and its file unchanged. */
    async open(): Promise<void> {
      close();
      const connection = await sqlite.openConnection();
      try {
        await connection.queryRows('PRAGMA foreign_keys = ON');
        // Overwrites deleted rows, so that deleted records do not remain in the file.
        await connection.queryRows('PRAGMA secure_delete = ON');
        await migrateSchema(connection);
      } catch (error) {
        connection.close();
        throw error;
      }
      openConnection = connection;
    },

    async queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      return getConnection().queryRows<Row>(sql, parameters);
    },

    /** Executes `commands` in one transaction, skipping those without parameter sets. */
    async commit(commands: SqlCommand[]): Promise<void> {
      const executableCommands = commands.filter(command => command.parameterSets.length > 0);
      if (executableCommands.length > 0) {
        await getConnection().executeBatch(executableCommands);
        onCommit();
      }
    },
  };
}

export type Database = ReturnType<typeof createDatabase>;
