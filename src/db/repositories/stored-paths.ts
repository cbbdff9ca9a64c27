import { gt } from 'drizzle-orm';

import type { Database } from '../database';
import { photos, reports } from '../schema';

const PAGE_SIZE = 1000;

/** Yields, a page at a time, every file path that a row refers to. */
export function* readStoredPathPages(database: Database): Generator<string[]> {
  const sources = [
    { table: photos, pathColumn: photos.fileUri },
    { table: reports, pathColumn: reports.pdfUri },
    { table: reports, pathColumn: reports.logoUri },
  ];
  for (const { table, pathColumn } of sources) {
    // Paging by key, unlike by offset, skips no row when another is deleted between two pages.
    let lastId: string | undefined;
    do {
      const rows = database
        .select({ id: table.id, path: pathColumn })
        .from(table)
        .where(lastId === undefined ? undefined : gt(table.id, lastId))
        .orderBy(table.id)
        .limit(PAGE_SIZE)
        .all();
      yield rows.flatMap(({ path }) => path ?? []);
      lastId = rows[PAGE_SIZE - 1]?.id;
    } while (lastId !== undefined);
  }
}
