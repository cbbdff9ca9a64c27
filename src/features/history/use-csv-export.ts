import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import type { ReportFilter } from '@/db/repositories/report-list';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { writeHistoryCsv } from './csv/write-history-csv';

interface CsvExport {
  exportCsv: (filter: ReportFilter) => Promise<void>;
  /** 0–1 while the file is being written, else null. */
  progress: number | null;
}

export function useCsvExport(): CsvExport {
  const database = useDatabase();
  const services = useServices();
  const settings = useSettings();
  const [progress, setProgress] = useState<number | null>(null);

  async function exportCsv(filter: ReportFilter): Promise<void> {
    const request = { filter, settings, onProgress: setProgress };
    const path = await writeHistoryCsv(database, services, request).finally(() =>
      setProgress(null),
    );
    // The receiving app may read the file after the sheet closes, so start-up deletes it.
    await services.shareFile(services.files.getUri(path), 'text/csv');
  }

  return { exportCsv, progress };
}
