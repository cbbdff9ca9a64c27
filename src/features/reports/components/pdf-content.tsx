import type { ReactElement } from 'react';

import { EmptyState, getErrorMessage } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';

import type { PdfFile } from '../use-pdf-file';

/** The PDF in the viewer, or the reason why it cannot be shown yet. */
export function PdfContent({ pdfFile }: { pdfFile: PdfFile }): ReactElement {
  const { t } = useTranslation();
  switch (pdfFile.status) {
    case 'ready':
      return <StoredPdfViewer pdfFile={pdfFile} />;
    case 'rebuilding':
      return (
        <EmptyState
          icon="hourglass-outline"
          title={t('reports.pdf.rebuilding.title')}
          message={t('reports.pdf.rebuilding.message')}
        />
      );
    case 'rebuildFailed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('reports.pdf.rebuildFailed')}
          message={getErrorMessage(pdfFile.rebuildError, t)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: pdfFile.startRebuild }}
        />
      );
    case 'unreadable':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('reports.pdf.unreadable.title')}
          message={t('reports.pdf.unreadable.message')}
          action={{
            label: t('reports.pdf.rebuild'),
            icon: 'refresh',
            onPress: pdfFile.startRebuild,
          }}
        />
      );
  }
}

function StoredPdfViewer({ pdfFile }: { pdfFile: PdfFile }): ReactElement {
  const { PdfViewer, files } = useServices();
  return <PdfViewer uri={files.getUri(pdfFile.path)} onError={pdfFile.markUnreadable} />;
}
