/** SQLITE_CORRUPT, SQLITE_NOTADB, a damaged schema, or a JSON column that does not parse. */
export function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof SyntaxError ||
    /malformed|not a database|no such (table|column)/i.test(String(error))
  );
}

/** SQLITE_FULL. */
export function isStorageFullError(error: unknown): boolean {
  return /disk is full/i.test(String(error));
}
