import { useState, type ReactElement } from 'react';

import { ResultSummary } from '@/components/result-summary';
import { StackScreen, UnitSwitch } from '@/components/ui';
import { findRelatedReports } from '@/db/repositories/reports';
import { useDatabaseQuery } from '@/db/use-database-query';
import type { SavedReport } from '@/domain/report';
import { useFigureFormat } from '@/store/use-figure-format';

import { usePdfFile } from '../use-pdf-file';
import { PdfActions } from './pdf-actions';
import { PdfPreview } from './pdf-preview';
import { RelatedReportNotices, SupersededReportRow } from './related-reports';
import { ReportActions } from './report-actions';
import { ReportIdentity } from './report-identity';
import { ResultNotes } from './result-notes';

interface ReportViewProps {
  savedReport: SavedReport;
  onDelete: () => Promise<void>;
}

export function ReportView({ savedReport, onDelete }: ReportViewProps): ReactElement {
  const { report, weighing, result } = savedReport;
  const { presentation, superseded } = report.printedDetails;
  const [unitSystem, setUnitSystem] = useState(presentation.unitSystem);
  const format = useFigureFormat(weighing.templateSnapshot.unitSystem, unitSystem);
  const pdfFile = usePdfFile(report);
  const relatedReports = useDatabaseQuery(['reports', 'related', report.id], (database) =>
    findRelatedReports(database, report),
  );

  return (
    <StackScreen
      title={weighing.registration}
      headerAction={<UnitSwitch value={unitSystem} onChange={setUnitSystem} />}
      footer={<PdfActions pdfFile={pdfFile} />}
    >
      <ReportIdentity savedReport={savedReport} />
      <RelatedReportNotices relatedReports={relatedReports} />
      <ResultSummary
        weighing={weighing}
        result={result}
        change={superseded?.change ?? null}
        format={format}
      />
      <ResultNotes savedReport={savedReport} />
      <PdfPreview report={report} pdfFile={pdfFile} />
      <SupersededReportRow report={report} link={relatedReports.superseded} />
      <ReportActions savedReport={savedReport} unitSystem={unitSystem} onDelete={onDelete} />
    </StackScreen>
  );
}
