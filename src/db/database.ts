import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import { StorageFullError } from '@/domain/errors';

/** The database or a transaction on it. Every call is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** An async callback would commit at its first `await` and never roll back. */
type Synchronous<Value> = Value extends PromiseLike<unknown> ? never : Value;

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Runs `write` atomically; inside another transaction it becomes a savepoint. */
export function runTransaction<Value>(
  database: Database,
  write: (transaction: Database) => Synchronous<Value>,
): Value {
  // SQLite rolls back by itself on SQLITE_FULL. drizzle's ROLLBACK then fails and hides the cause.
  let writeError: unknown;
  try {
    return database.transaction((transaction) => {
      try {
        return write(transaction);
      } catch (error) {
        writeError = error;
        throw error;
      }
    });
  } catch (transactionError) {
    const error = writeError ?? transactionError;
    throw isDiskFullError(error) ? new StorageFullError('database write', { cause: error }) : error;
  }
}

/** A failed COMMIT only surfaces as the ROLLBACK that finds its transaction already ended. */
function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error) || error instanceof StorageFullError) return false;
  return (
    error.message.includes(SQLITE_FULL_MESSAGE) ||
    error.message.includes('cannot rollback - no transaction is active') ||
    isDiskFullError(error.cause)
  );
}
