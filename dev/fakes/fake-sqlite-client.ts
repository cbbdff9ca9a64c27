import type { SQLiteDatabase } from 'expo-sqlite';
import type { BindParams, Database, ParamsObject, SqlValue, Statement } from 'sql.js';

interface RunResult {
  changes: number;
  lastInsertRowId: number;
}

interface ExecuteResult<Row> extends RunResult {
  getAllSync(): Row[];
  getFirstSync(): Row | null;
}

interface FakeStatement {
  executeSync(parameters?: BindParams): ExecuteResult<ParamsObject>;
  executeForRawResultSync(parameters?: BindParams): ExecuteResult<SqlValue[]>;
}

const READ_ONLY_SQL = /^\s*(select|explain|pragma foreign_keys)\b/i;

/** expo-sqlite's synchronous API over sql.js. Foreign keys start off, as they do on a phone. */
export class FakeSqliteClient {
  constructor(
    private readonly database: Database,
    private readonly onWrite?: () => void,
  ) {}

  asSqliteDatabase(): SQLiteDatabase {
    return this as unknown as SQLiteDatabase;
  }

  prepareSync(sql: string): FakeStatement {
    return {
      executeSync: (parameters) => this.execute(sql, parameters, (row) => row.getAsObject()),
      executeForRawResultSync: (parameters) => this.execute(sql, parameters, (row) => row.get()),
    };
  }

  execSync(sql: string): void {
    this.database.exec(sql);
    this.onWrite?.();
  }

  getAllSync(sql: string, parameters?: BindParams): ParamsObject[] {
    return this.prepareSync(sql).executeSync(parameters).getAllSync();
  }

  getFirstSync(sql: string, parameters?: BindParams): ParamsObject | null {
    return this.prepareSync(sql).executeSync(parameters).getFirstSync();
  }

  isInTransactionSync(): boolean {
    // sql.js does not expose sqlite3_get_autocommit, and BEGIN fails only inside a transaction.
    try {
      this.database.exec('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }

  /** Returns the database file. */
  serializeSync(): Uint8Array {
    if (this.isInTransactionSync()) throw new Error('serializeSync was called in a transaction');
    // sql.js reopens the connection to export it, which resets these pragmas.
    const pragmas = ['foreign_keys', 'max_page_count'].map(
      (name) => `PRAGMA ${name} = ${this.readNumber(`PRAGMA ${name}`)};`,
    );
    const bytes = this.database.export();
    this.database.exec(pragmas.join(''));
    return bytes;
  }

  private readNumber(sql: string): number {
    return Number(this.database.exec(sql)[0]?.values[0]?.[0]);
  }

  private execute<Row>(
    sql: string,
    parameters: BindParams | undefined,
    readRow: (statement: Statement) => Row,
  ): ExecuteResult<Row> {
    const statement = this.database.prepare(sql);
    const rows: Row[] = [];
    try {
      statement.bind(parameters);
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.free();
    }
    const isWrite = !READ_ONLY_SQL.test(sql);
    if (isWrite) this.onWrite?.();
    return {
      changes: this.database.getRowsModified(),
      lastInsertRowId: isWrite ? this.readNumber('SELECT last_insert_rowid()') : 0,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }
}
