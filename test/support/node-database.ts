import Database from 'better-sqlite3';
import memoize from 'lodash/memoize';

import type { SqlDatabase, SqlValue } from '@/shared/ports';

/** An in-memory SQLite database. */
export function createNodeDatabase(): SqlDatabase {
  let database = new Database(':memory:');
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
      database = new Database(':memory:');
    },
  };
}
