import type { Directory } from 'expo-file-system';
import type * as SQLite from 'expo-sqlite';
import pLimit from 'p-limit';

import type { SqlDatabase, SqlStatement, SqlValue } from '@/shared/ports';

const DATABASE_NAME = 'tabiobi.db';

async function queryRawRows(
  connection: SQLite.SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[]
): Promise<unknown[]> {
  const statement = await connection.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync([...parameters]);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

/**
 * SQLite rolls back by itself on a full disk. `withTransactionAsync` would then reject with the
 * error of its own ROLLBACK instead of the cause.
 */
async function commitStatements(
  connection: SQLite.SQLiteDatabase,
  statements: readonly SqlStatement[]
) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    for (const { sql, parameters = [] } of statements)
      await connection.runAsync(sql, [...parameters]);
    await connection.execAsync('COMMIT');
  } catch (error) {
    if (await connection.isInTransactionAsync())
      await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** `directory` must hold nothing else: `deleteDatabase` removes it, so that no write-ahead log remains. */
export function createSqlDatabase(
  sqlite: Pick<typeof SQLite, 'openDatabaseAsync'>,
  directory: Directory
): SqlDatabase {
  const runSerially = pLimit(1);
  let connection: SQLite.SQLiteDatabase | null = null;

  async function getConnection() {
    if (!connection) {
      connection = await sqlite.openDatabaseAsync(
        DATABASE_NAME,
        { useNewConnection: true },
        directory.uri
      );
      await connection.execAsync(
        'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL'
      );
    }
    return connection;
  }

  return {
    queryRows: <Row extends SqlValue[]>(
      sql: string,
      parameters: readonly SqlValue[] = []
    ) =>
      runSerially(
        async () =>
          (await queryRawRows(await getConnection(), sql, parameters)) as Row[]
      ),
    runTransaction: (statements) =>
      runSerially(async () =>
        commitStatements(await getConnection(), statements)
      ),
    deleteDatabase: () =>
      runSerially(async () => {
        try {
          await connection?.closeAsync();
        } finally {
          connection = null;
          if (directory.exists) directory.delete();
        }
      }),
  };
}
