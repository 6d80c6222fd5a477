import { SCHEMA_VERSION } from '../../../src/database/migrations';
import type { Sqlite, SqliteConnection, SqlValue } from '../../../src/platform/sqlite';
import { createSqlite } from '../../standIns/sqlite';
import { waitWhileStalled } from '../settingsStore';
import type { PreviewStorage } from '../storage';

const SLOW_CALL_MS = 1500;

async function applyBehavior(settingName: 'database' | 'queries' | 'commits') {
  const behavior = await waitWhileStalled(settingName);
  if (behavior === 'failing') {
    throw new Error(`Simulated failure: ${settingName}=failing`);
  }
  if (behavior === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_CALL_MS));
  }
  return behavior;
}

/** Saves each commit, and applies the `database`, `queries` and `commits` settings. */
export function createBrowserSqlite(storage: PreviewStorage): Sqlite {
  const sqlite = createSqlite(storage.database, storage.disk);

  function wrapConnection(connection: SqliteConnection, isNewerSchema: boolean): SqliteConnection {
    return {
      close: connection.close,

      async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
        if (isNewerSchema && sql === 'PRAGMA user_version') {
          return connection.queryRows<Row>(`SELECT ${SCHEMA_VERSION + 1} AS user_version`);
        }
        // Pragmas belong to opening the database, which has its own setting.
        if (!sql.startsWith('PRAGMA')) {
          await applyBehavior('queries');
        }
        return connection.queryRows<Row>(sql, parameters);
      },

      async executeBatch(commands) {
        await applyBehavior('commits');
        await connection.executeBatch(commands);
        storage.markDatabaseChanged();
      },
    };
  }

  return {
    async openConnection() {
      performance.mark('openConnection');
      const behavior = await applyBehavior('database');
      return wrapConnection(await sqlite.openConnection(), behavior === 'newer');
    },
  };
}
