import { wrap } from 'comlink';

import type { SqlDatabase, SqlValue } from '@/shared/ports';

import type { SqlWorkerApi } from './sql-worker';

/** Runs SQLite off the JavaScript thread, as expo-sqlite does, and saves its file in IndexedDB. */
export function createWorkerDatabase(databaseName: string): SqlDatabase {
  const worker = wrap<SqlWorkerApi>(
    new Worker(new URL('./sql-worker', window.location.href), {
      name: databaseName,
    })
  );
  return {
    queryRows: <Row extends SqlValue[]>(
      sql: string,
      parameters?: readonly SqlValue[]
    ) => worker.queryRows(sql, parameters) as Promise<Row[]>,
    runTransaction: (statements) => worker.runTransaction(statements),
    deleteDatabase: () => worker.deleteDatabase(),
  };
}
