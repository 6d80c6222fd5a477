export type SqlValue = string | number | null;

/** One SQL statement, executed once for each entry of `parameterSets`. */
export interface SqlCommand {
  sql: string;
  parameterSets: SqlValue[][];
}

export interface SqliteConnection {
  /** Executes one statement outside a transaction and resolves its rows. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /**
   * Executes `commands` in one transaction. The list and each `parameterSets` must not be empty.
   * Rejects with `StorageFullError` on a full disk.
   */
  executeBatch(commands: SqlCommand[]): Promise<void>;
  close(): void;
}

export interface Sqlite {
  /** Opens or creates `data/nameplate.db` in the document directory, with foreign keys off. */
  openConnection(): Promise<SqliteConnection>;
}
