/** The database file exists and no stored key opens it. Retrying cannot help. */
export class DatabaseKeyError extends Error {
  override name = "DatabaseKeyError";
}

// expo-sqlite gives every failure one error code, so SQLite's own message identifies the cause.
function hasMessage(error: unknown, sqliteMessage: string): boolean {
  return String(error).includes(sqliteMessage);
}

export function isWrongKeyError(error: unknown): boolean {
  return hasMessage(error, "file is not a database");
}

export function isDiskFullError(error: unknown): boolean {
  return hasMessage(error, "database or disk is full");
}

/** A row broke a constraint, or has a value of the wrong type for a STRICT table. */
export function isConstraintError(error: unknown): boolean {
  return hasMessage(error, "constraint failed") || hasMessage(error, "cannot store");
}
