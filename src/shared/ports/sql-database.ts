export type SqlValue = string | number | null;

export interface SqlStatement {
  /** One statement with positional `?` parameters. */
  sql: string;
  parameters?: readonly SqlValue[];
}

/** One SQLite database. Calls run one at a time, in call order. Errors carry SQLite's message. */
export interface SqlDatabase {
  /** Resolves to one array of column values per row. */
  queryRows<Row extends SqlValue[]>(
    sql: string,
    parameters?: readonly SqlValue[]
  ): Promise<Row[]>;
  /** Commits all `statements`, or none of them. */
  runTransaction(statements: readonly SqlStatement[]): Promise<void>;
  /** Deletes the database file, also a corrupt one. The next call opens an empty database. */
  deleteDatabase(): Promise<void>;
}
