import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import type { PdfFile } from '../use-pdf-file';
import { useSendPdf } from '../use-send-pdf';

export function PdfActions({ pdfFile }: { pdfFile: PdfFile }): ReactElement {
  const { t } = useTranslation();
  const sendPdf = useSendPdf();
  // Another app may well open a file that the viewer could not.
  const isDisabled = pdfFile.status === 'rebuilding' || pdfFile.status === 'rebuildFailed';
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('reports.print')}
        isDisabled={isDisabled}
        onPress={() => sendPdf(pdfFile.path, 'print')}
      />
      <Button
        icon="share-outline"
        label={t('reports.share')}
        isDisabled={isDisabled}
        onPress={() => sendPdf(pdfFile.path, 'share')}
      />
    </ButtonRow>
  );
}
