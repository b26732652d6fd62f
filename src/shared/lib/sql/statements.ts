import type { SqlStatement, SqlValue } from '../../ports';

/** Keeps rows of up to 32 columns below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 250;

/** A list of any length as one parameter: `WHERE id IN ${SQL_LIST}` with `JSON.stringify(ids)`. */
export const SQL_LIST = '(SELECT value FROM json_each(?))';

/** Inserts or replaces `rows`, each with one value per column of `tableName`. */
export function createUpsertStatements(
  tableName: string,
  rows: readonly SqlValue[][]
): SqlStatement[] {
  const statements: SqlStatement[] = [];
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const statementRows = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    const tuple = `(?${',?'.repeat(rows[0].length - 1)})`;
    statements.push({
      sql: `INSERT OR REPLACE INTO ${tableName} VALUES ${tuple}${`,${tuple}`.repeat(statementRows.length - 1)}`,
      parameters: ([] as SqlValue[]).concat(...statementRows),
    });
  }
  return statements;
}
