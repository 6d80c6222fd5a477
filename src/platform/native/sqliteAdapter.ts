import { Mutex } from 'async-mutex';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Logger } from '../logger';
import type { Sqlite, SqliteConnection, SqlValue } from '../sqlite';
import { readNativeMessage, rethrowWriteError } from './nativeErrors';

const DATABASE_NAME = 'nameplate.db';
/** Relative to the document directory. */
const DATABASE_LOCATION = 'data';

/** A native connection survives a JavaScript reload, and would make `open` throw. */
function closeOrphanedConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch (error) {
    if (!readNativeMessage(error).includes('is not open')) {
      throw error;
    }
  }
}

export function createSqliteAdapter(logger: Logger): Sqlite {
  // The library's `close` throws while a statement is queued, so it waits behind the statements.
  const mutex = new Mutex();
  let activeConnection: NitroSQLiteConnection | null = null;

  function closeActiveConnection(): void {
    activeConnection?.close();
    activeConnection = null;
  }

  function wrapConnection(connection: NitroSQLiteConnection): SqliteConnection {
    // The library addresses a connection by name, so a replaced one would reach its successor.
    function runStatement<Result>(execute: () => Promise<Result>): Promise<Result> {
      return mutex.runExclusive(() => {
        if (connection !== activeConnection) {
          throw new Error(
            `This connection to ${DATABASE_NAME} is not open: it was closed or replaced`,
          );
        }
        return execute();
      });
    }

    return {
      async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
        const result = await runStatement(() => connection.executeAsync(sql, parameters));
        return result.rows._array as Row[];
      },

      // The library's `transaction` does not roll back a failed COMMIT; a batch does.
      async executeBatch(commands) {
        const batch = commands.map(({ sql, parameterSets }) => ({
          query: sql,
          params: parameterSets,
        }));
        await runStatement(() => connection.executeBatchAsync(batch)).catch(rethrowWriteError);
      },

      close() {
        mutex
          .runExclusive(() => {
            if (connection === activeConnection) {
              closeActiveConnection();
            }
          })
          .catch(error => logger.logError(`Closing ${DATABASE_NAME} failed`, error));
      },
    };
  }

  return {
    openConnection: () =>
      mutex.runExclusive(() => {
        // Android remounts the app in the same JavaScript runtime when it recreates the activity.
        closeActiveConnection();
        closeOrphanedConnection();
        activeConnection = open({ name: DATABASE_NAME, location: DATABASE_LOCATION });
        return wrapConnection(activeConnection);
      }),
  };
}
