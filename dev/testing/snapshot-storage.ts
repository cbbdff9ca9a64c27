import type { Installation } from './installation';

interface StorageSnapshot {
  rowsByTable: Record<string, string[]>;
  base64ByPath: Record<string, string>;
}

/** Sorts object keys, also inside JSON columns, because their order has no meaning. */
function normalizeJsonValue(_key: string, rawValue: unknown): unknown {
  const isJsonText = typeof rawValue === 'string' && rawValue.startsWith('{"');
  const value: unknown = isJsonText ? JSON.parse(rawValue) : rawValue;
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Every row and file, read without the app's code and in no particular storage order. */
export function snapshotStorage({ services }: Pick<Installation, 'services'>): StorageSnapshot {
  const { sqliteClient, files } = services;
  const tables = sqliteClient.getAllSync("select name from sqlite_master where type = 'table'");
  const readRows = (table: string): string[] =>
    sqliteClient
      .getAllSync(`select * from "${table}"`)
      .map((row) => JSON.stringify(row, normalizeJsonValue))
      .sort();
  return {
    rowsByTable: Object.fromEntries(tables.map(({ name }) => [name, readRows(String(name))])),
    base64ByPath: Object.fromEntries(
      files
        .listFiles('')
        .map((path) => [path, Buffer.from(files.readFile(path)).toString('base64')]),
    ),
  };
}
