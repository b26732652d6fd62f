import { expose } from 'comlink';
import { createStore, del, get, set } from 'idb-keyval';
import debounce from 'lodash/debounce';
import initSqlJs, { type Database, type Statement } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlStatement, SqlValue } from '@/shared/ports';

const SAVE_DELAY_MS = 250;
const MAX_SAVE_DELAY_MS = 3000;

function commitStatements(
  database: Database,
  statements: readonly SqlStatement[]
) {
  const preparedBySql = new Map<string, Statement>();
  database.run('BEGIN');
  try {
    for (const { sql, parameters = [] } of statements) {
      const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
      preparedBySql.set(sql, prepared);
      prepared.run([...parameters]);
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  } finally {
    preparedBySql.forEach((prepared) => prepared.free());
  }
}

/** The worker's name identifies its IndexedDB database. */
const fileStore = createStore(self.name, 'files');
const FILE_KEY = 'sqlite';

const connectionPromise = Promise.all([
  initSqlJs({ locateFile: () => wasmUrl }),
  get<Uint8Array>(FILE_KEY, fileStore),
]).then(([sqlJs, file]) => ({ sqlJs, database: new sqlJs.Database(file) }));

const scheduleSave = debounce(
  (database: Database) => set(FILE_KEY, database.export(), fileStore),
  SAVE_DELAY_MS,
  { maxWait: MAX_SAVE_DELAY_MS }
);

const workerApi = {
  async queryRows(sql: string, parameters: readonly SqlValue[] = []) {
    const { database } = await connectionPromise;
    return database.exec(sql, [...parameters])[0]?.values ?? [];
  },
  async runTransaction(statements: readonly SqlStatement[]) {
    const { database } = await connectionPromise;
    commitStatements(database, statements);
    void scheduleSave(database);
  },
  async deleteDatabase() {
    const connection = await connectionPromise;
    scheduleSave.cancel();
    connection.database.close();
    connection.database = new connection.sqlJs.Database();
    await del(FILE_KEY, fileStore);
  },
};

export type SqlWorkerApi = typeof workerApi;

expose(workerApi);
