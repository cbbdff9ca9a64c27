import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabase } from '@/db/database-context';
import type { Report } from '@/domain/report';
import { useServices } from '@/services/services-context';

import { rebuildPdf } from './rebuild-pdf';
import { isPdfFile } from './write-report-pdf';

export interface PdfFile {
  path: string;
  /** `unreadable` is a file that exists but that the viewer could not open. */
  status: 'ready' | 'rebuilding' | 'rebuildFailed' | 'unreadable';
  rebuildError: Error | null;
  startRebuild(): void;
  markUnreadable(): void;
}

/** A report's issued PDF. A missing file is rebuilt from the record at once. */
export function usePdfFile({ id, pdfUri }: Report): PdfFile {
  const database = useDatabase();
  const services = useServices();
  const [status, setStatus] = useState<PdfFile['status']>(() =>
    isPdfFile(services.files, pdfUri) ? 'ready' : 'rebuilding',
  );
  const { mutate: runRebuild, error } = useMutation({
    mutationFn: () => rebuildPdf({ database, services }, id),
    onSuccess: () => setStatus('ready'),
    onError: () => setStatus('rebuildFailed'),
  });

  useEffect(() => {
    if (status === 'rebuilding') runRebuild();
  }, [status, runRebuild]);

  return {
    path: pdfUri,
    status,
    rebuildError: error,
    startRebuild: () => setStatus('rebuilding'),
    markUnreadable: () => setStatus('unreadable'),
  };
}
