import { startOfMonth } from 'date-fns/startOfMonth';

import type { ReportPage, ReportSummary } from '@/db/repositories/report-list';

interface MonthItem {
  type: 'month';
  key: string;
  startTime: number;
  /** Includes the month's reports that are not loaded yet. */
  reportCount: number;
}

export type HistoryItem = MonthItem | { type: 'report'; key: string; summary: ReportSummary };

export function buildHistoryItems(pages: readonly ReportPage[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let month: MonthItem | undefined;
  for (const summary of pages.flatMap((page) => page.summaries)) {
    const startTime = startOfMonth(summary.weighing.performedAt).getTime();
    if (month?.startTime !== startTime) {
      month = { type: 'month', key: `month:${startTime}`, startTime, reportCount: 0 };
      items.push(month);
    }
    month.reportCount += 1;
    items.push({ type: 'report', key: summary.report.id, summary });
  }
  if (month) month.reportCount += pages.at(-1)?.monthRemainderCount ?? 0;
  return items;
}
