import { renderNote, renderSection } from './blocks';
import type { Html } from './html';
import type { ReportDocument } from './report-document';

export function renderRemarks({ weighing, t }: ReportDocument): Html | null {
  const remarks = renderNote(weighing.remarks);
  return remarks && renderSection(t('pdf.remarks'), remarks);
}
