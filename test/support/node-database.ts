import Database from 'better-sqlite3';
import memoize from 'lodash/memoize';
import { rmSync } from 'node:fs';

import type { SqlDatabase, SqlValue } from '@/shared/ports';

/** A SQLite database with the phone's journal settings; in memory unless it has a `filePath`. */
export function createNodeDatabase(filePath?: string): SqlDatabase {
  const openDatabase = () =>
    new Database(filePath ?? ':memory:').exec(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL'
    );
  let database = openDatabase();
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    async queryRows<Row extends SqlValue[]>(
      sql: string,
      parameters: readonly SqlValue[] = []
    ) {
      return prepareStatement(sql).raw().all(parameters) as Row[];
    },
    async runTransaction(statements) {
      database.transaction(() => {
        for (const { sql, parameters = [] } of statements) {
          prepareStatement(sql).run(parameters);
        }
      })();
    },
    async deleteDatabase() {
      prepareStatement.cache.clear?.();
      database.close();
      if (filePath) rmSync(filePath);
      database = openDatabase();
    },
  };
}
