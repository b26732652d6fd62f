import fs from 'node:fs';
import path from 'node:path';

import { createSqlDatabase } from '@/app/adapters';
import {
  createUpsertStatements,
  isCorruptionError,
  isStorageFullError,
} from '@/shared/lib/sql';

import { createFakeFileSystem } from '../../dev/native-fakes/file-system';
import { fakeSqlite } from '../../dev/native-fakes/sqlite';
import { createNodeDatabase } from '../support';
import { createTemporaryDirectory } from './temporary-directory';

const CREATE_TABLE = {
  sql: 'CREATE TABLE items (id INTEGER PRIMARY KEY, value)',
};
const SELECT_ALL = 'SELECT * FROM items ORDER BY id';
const createInsert = (id, value = null) => ({
  sql: 'INSERT INTO items VALUES (?, ?)',
  parameters: [id, value],
});

function createAdapter(cachePath = createTemporaryDirectory()) {
  const { Directory, Paths } = createFakeFileSystem(cachePath);
  return createSqlDatabase(fakeSqlite, new Directory(Paths.cache, 'database'));
}

describe.each([
  ['stand-in', createNodeDatabase],
  ['expo-sqlite', createAdapter],
])('SqlDatabase: %s', (_, createDatabase) => {
  let database;
  beforeEach(async () => {
    database = createDatabase();
    await database.runTransaction([CREATE_TABLE]);
  });

  test('returns bound values unchanged, as one array per row', async () => {
    const rows = [
      null,
      -0.5,
      1_735_689_600_123,
      "京都'); DROP TABLE items; -- 🍜",
    ].map((value, id) => [id, value]);
    await database.runTransaction(createUpsertStatements('items', rows));
    expect(await database.queryRows(SELECT_ALL)).toEqual(rows);
    expect(
      await database.queryRows('SELECT id FROM items WHERE id > ?', [3])
    ).toEqual([]);
  });

  test('accepts a statement with 30,000 parameters', async () => {
    const parameters = Array.from({ length: 30_000 }, (_, index) => index);
    await database.runTransaction([
      {
        sql: `INSERT INTO items VALUES (?,?)${',(?,?)'.repeat(14_999)}`,
        parameters,
      },
    ]);
    expect(await database.queryRows('SELECT count(*) FROM items')).toEqual([
      [15_000],
    ]);
  });

  test('runs concurrent calls in order, and a failed transaction leaves no row', async () => {
    const [, failure, , query] = await Promise.allSettled([
      database.runTransaction([createInsert(1)]),
      database.runTransaction([createInsert(2), createInsert(1)]),
      database.runTransaction([createInsert(3)]),
      database.queryRows('SELECT id FROM items'),
      database.runTransaction([createInsert(4)]),
    ]);
    expect(failure.reason.message).toContain('UNIQUE constraint failed');
    expect(query.value).toEqual([[1], [3]]);
  });

  test('opens an empty database after repeated deletion', async () => {
    await database.deleteDatabase();
    await database.deleteDatabase();
    expect(await database.queryRows('SELECT name FROM sqlite_master')).toEqual(
      []
    );
  });
});

describe('expo-sqlite adapter', () => {
  test('keeps rows across launches, in WAL mode', async () => {
    const cachePath = createTemporaryDirectory();
    await createAdapter(cachePath).runTransaction([
      CREATE_TABLE,
      createInsert(1, 'kept'),
    ]);
    const database = createAdapter(cachePath);
    expect(await database.queryRows(SELECT_ALL)).toEqual([[1, 'kept']]);
    expect(await database.queryRows('PRAGMA journal_mode')).toEqual([['wal']]);
  });

  test('reports a corrupt file and works after its deletion', async () => {
    const cachePath = createTemporaryDirectory();
    fs.mkdirSync(path.join(cachePath, 'database'));
    fs.writeFileSync(
      path.join(cachePath, 'database/tabiobi.db'),
      'x'.repeat(8192)
    );
    const database = createAdapter(cachePath);
    expect(await database.queryRows(SELECT_ALL).catch(isCorruptionError)).toBe(
      true
    );
    await database.deleteDatabase();
    await database.runTransaction([CREATE_TABLE]);
    expect(await database.queryRows(SELECT_ALL)).toEqual([]);
  });

  test('rejects with the cause when SQLite rolls back on a full disk', async () => {
    const database = createAdapter();
    await database.runTransaction([CREATE_TABLE]);
    await database.queryRows('PRAGMA max_page_count = 3');
    const transaction = database.runTransaction([
      createInsert(1),
      createInsert(2, 'x'.repeat(100_000)),
    ]);
    expect(await transaction.catch(isStorageFullError)).toBe(true);
    expect(await database.queryRows(SELECT_ALL)).toEqual([]);
  });
});
