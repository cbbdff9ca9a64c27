import type { Database } from '@/db/database';
import {
  countMatchingReports,
  listReportPage,
  type ReportCursor,
  type ReportFilter,
} from '@/db/repositories/report-list';
import { toLocalDate } from '@/domain/local-date';
import { getTranslator } from '@/i18n/translate';
import type { FileWriter } from '@/services/file-storage';
import type { Services } from '@/services/services';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';
import { guardStorageSpace } from '@/services/write-file';

import { formatCsvHeader, formatCsvRows, type CsvSettings } from './history-csv';

interface CsvRequest {
  filter: ReportFilter;
  settings: CsvSettings;
  /** Receives the fraction of the reports that is written, 0–1. */
  onProgress: (progress: number) => void;
}

/** Small enough that touches are handled between two batches. */
const BATCH_SIZE = 100;

/** Resolves with the file's path. A failure leaves no file. */
export async function writeHistoryCsv(
  database: Database,
  { files, createId }: Pick<Services, 'files' | 'createId'>,
  request: CsvRequest,
): Promise<string> {
  const name = getTranslator(request.settings.language)('history.csv.fileName');
  const directory = `${STORAGE_DIRECTORIES.temporary}/${createId()}`;
  const path = `${directory}/${name}_${toLocalDate(Date.now())}.csv`;
  try {
    await guardStorageSpace(files, 'CSV export', async () => {
      const writer = files.openWriter(path);
      await writeRows(database, writer, request).finally(() => writer.close());
    });
  } catch (error) {
    files.deletePath(directory);
    throw error;
  }
  return path;
}

async function writeRows(
  database: Database,
  writer: FileWriter,
  { filter, settings, onProgress }: CsvRequest,
): Promise<void> {
  const encoder = new TextEncoder();
  const reportCount = countMatchingReports(database, filter);
  let writtenCount = 0;
  let cursor: ReportCursor | null = null;
  writer.writeBytes(encoder.encode(formatCsvHeader(settings)));
  do {
    onProgress(writtenCount / Math.max(reportCount, 1));
    await new Promise((resolve) => setTimeout(resolve));
    const { summaries, nextCursor } = listReportPage(database, filter, cursor, BATCH_SIZE);
    writer.writeBytes(encoder.encode(formatCsvRows(summaries, settings)));
    writtenCount += summaries.length;
    cursor = nextCursor;
  } while (cursor !== null);
}
