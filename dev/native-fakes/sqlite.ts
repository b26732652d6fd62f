import fs from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import Database from 'better-sqlite3';

import type { SqlValue } from '@/shared/ports';

/** Each call takes a turn of the event loop, so calls that are not serialized interleave. */
async function runAsync<Result>(operation: () => Result): Promise<Result> {
  await setImmediate();
  return operation();
}

/** expo-sqlite over better-sqlite3 and real files. */
export const fakeSqlite = {
  async openDatabaseAsync(
    name: string,
    _options: object,
    directoryUri: string
  ) {
    const directoryPath = fileURLToPath(directoryUri);
    fs.mkdirSync(directoryPath, { recursive: true });
    const database = new Database(path.join(directoryPath, name));
    return {
      execAsync: (sql: string) => runAsync(() => database.exec(sql)),
      runAsync: (sql: string, parameters: SqlValue[]) =>
        runAsync(() => database.prepare(sql).run(parameters)),
      isInTransactionAsync: () => runAsync(() => database.inTransaction),
      closeAsync: () => runAsync(() => database.close()),
      async prepareAsync(sql: string) {
        const statement = await runAsync(() => database.prepare(sql));
        return {
          executeForRawResultAsync: async (parameters: SqlValue[]) => ({
            getAllAsync: () => runAsync(() => statement.raw().all(parameters)),
          }),
          finalizeAsync: () => setImmediate(),
        };
      },
    };
  },
};
