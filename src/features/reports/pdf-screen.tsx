import type { ReactElement } from 'react';

import { StackScreen } from '@/components/ui';
import type { SavedReport } from '@/domain/report';
import { joinDetails } from '@/domain/text';

import { MissingReport } from './components/missing-report';
import { PdfActions } from './components/pdf-actions';
import { PdfContent } from './components/pdf-content';
import { usePdfFile } from './use-pdf-file';
import { useRouteReport } from './use-route-report';

/** The viewer has the screen to itself, so that no scroll view competes for its gestures. */
export function PdfScreen(): ReactElement {
  const savedReport = useRouteReport();
  return savedReport ? <FullScreenPdf savedReport={savedReport} /> : <MissingReport />;
}

function FullScreenPdf({ savedReport }: { savedReport: SavedReport }): ReactElement {
  const { report, weighing } = savedReport;
  const pdfFile = usePdfFile(report);
  return (
    <StackScreen
      title={joinDetails(weighing.registration, report.number)}
      isScrollable={false}
      footer={<PdfActions pdfFile={pdfFile} />}
    >
      <PdfContent pdfFile={pdfFile} />
    </StackScreen>
  );
}
