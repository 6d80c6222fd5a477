import { RecordNotFoundError } from '../domain/errors';
import type { SqlCommand, SqliteConnection, SqlValue } from '../platform/sqlite';

/** Read access. Writes are returned as commands, which a service commits in one transaction. */
export type SqlReader = Pick<SqliteConnection, 'queryRows'>;

export function createCommand(sql: string, ...parameters: SqlValue[]): SqlCommand {
  return { sql, parameterSets: [parameters] };
}

/** Defines the operations that all tables share. Each column is named after its record field. */
export function defineTable<Row extends { id: string } & Record<keyof Row, SqlValue>>(
  tableName: string,
  schemaShape: Record<keyof Row, unknown>,
) {
  const columns = Object.keys(schemaShape) as (keyof Row & string)[];
  const placeholders = columns.map(() => '?').join(', ');
  const assignments = columns.map(column => `${column} = ?`).join(', ');
  const getValues = (row: Row): SqlValue[] => columns.map(column => row[column]);

  async function findById(reader: SqlReader, id: string): Promise<Row | null> {
    const [row] = await reader.queryRows<Row>(`SELECT * FROM ${tableName} WHERE id = ?`, [id]);
    return row ?? null;
  }

  return {
    findById,

    /** Rejects with `RecordNotFoundError` when no row has `id`. */
    async getById(reader: SqlReader, id: string): Promise<Row> {
      const row = await findById(reader, id);
      if (row === null) {
        throw new RecordNotFoundError(tableName, id);
      }
      return row;
    },

    /** Lists all rows in insertion order. */
    listAll(reader: SqlReader): Promise<Row[]> {
      return reader.queryRows<Row>(`SELECT * FROM ${tableName} ORDER BY rowid`);
    },

    async countRows(reader: SqlReader): Promise<number> {
      const [result] = await reader.queryRows<{ rowCount: number }>(
        `SELECT COUNT(*) AS rowCount FROM ${tableName}`,
      );
      return result?.rowCount ?? 0;
    },

    buildInsert(rows: Row[]): SqlCommand {
      return {
        sql: `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders})`,
        parameterSets: rows.map(getValues),
      };
    },

    buildUpdate(rows: Row[]): SqlCommand {
      return {
        sql: `UPDATE ${tableName} SET ${assignments} WHERE id = ?`,
        parameterSets: rows.map(row => [...getValues(row), row.id]),
      };
    },

    buildDelete(ids: string[]): SqlCommand {
      return { sql: `DELETE FROM ${tableName} WHERE id = ?`, parameterSets: ids.map(id => [id]) };
    },

    buildDeleteAll(): SqlCommand {
      return createCommand(`DELETE FROM ${tableName}`);
    },
  };
}
