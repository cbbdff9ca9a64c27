import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Row } from '@/components/ui';
import type { SavedReport } from '@/domain/report';
import type { UnitSystem } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';

import { useSendPdf, type PdfDestination } from '../use-send-pdf';
import { writeReportCopy, type CopyPresentation } from '../write-report-copy';
import { CopyDialog } from './copy-dialog';

interface IssueCopyRowProps {
  savedReport: SavedReport;
  unitSystem: UnitSystem;
}

export function IssueCopyRow({ savedReport, unitSystem }: IssueCopyRowProps): ReactElement {
  const { t, language } = useTranslation();
  const services = useServices();
  const sendPdf = useSendPdf();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutateAsync: writeCopy, isPending } = useMutation({
    mutationFn: (presentation: CopyPresentation) =>
      writeReportCopy(services, savedReport, presentation),
  });

  async function issueCopy(
    presentation: CopyPresentation,
    destination: PdfDestination,
  ): Promise<void> {
    // iOS presents no sheet over a modal, so the dialog closes before the render.
    setIsDialogOpen(false);
    await sendPdf(await writeCopy(presentation), destination);
  }

  return (
    <>
      <Row
        icon="language-outline"
        title={t('reports.copy.title')}
        subtitle={t(isPending ? 'reports.copy.preparing' : 'reports.copy.subtitle')}
        aria-busy={isPending}
        isDisabled={isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CopyDialog
          initialPresentation={{ language, unitSystem }}
          onIssue={issueCopy}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
