import { useInfiniteQuery } from '@tanstack/react-query';

import { useDatabase } from '@/db/database-context';
import {
  listReportPage,
  type ReportCursor,
  type ReportFilter,
  type ReportPage,
} from '@/db/repositories/report-list';
import type { QueryScope } from '@/db/use-database-query';

export const HISTORY_PAGE_SIZE = 30;

/** As with `useDatabaseQuery`, the first render already has the first page. */
export function useReportPages(filter: ReportFilter): {
  pages: ReportPage[];
  loadNextPage: () => void;
} {
  const database = useDatabase();
  const readPage = (cursor: ReportCursor | null): ReportPage =>
    listReportPage(database, filter, cursor, HISTORY_PAGE_SIZE);
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['reports' satisfies QueryScope, 'history', filter],
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null as ReportCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => ({ pages: [readPage(null)], pageParams: [null] }),
  });

  function loadNextPage(): void {
    // Cancelling the refetch that follows a save or a delete would leave the loaded pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { pages: data.pages, loadNextPage };
}
