import { isCalibrationOverdue } from '@/domain/calibration';
import { getPerformedOn, type PrintedDetails } from '@/domain/report';
import { preventLineBreaks } from '@/domain/text';

import { renderField, renderSection } from './blocks';
import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

type PrintedScale = NonNullable<PrintedDetails['scales'][number]>;

export function renderScales(document: ReportDocument): Html | null {
  const { report, model, t } = document;
  const { scales } = report.printedDetails;
  if (scales.every((scale) => scale === null)) return null;

  const fields = model.pointRows.map(({ label }, index) => {
    const scale = scales[index];
    const value = scale ? renderScale(scale, document) : t('common.notRecorded');
    return renderField(label, value, 'third');
  });
  return renderSection(t('scales.title'), html`<div class="fields">${fields}</div>`);
}

function renderScale(scale: PrintedScale, { report, t, formatLocalDate }: ReportDocument): Html {
  const { name, serialNumber, calibrationDueOn } = scale;
  const identity = serialNumber === '' ? name : serialNumber;
  if (calibrationDueOn === null) return html`${identity}, ${t('pdf.calibration.notRecorded')}`;

  const date = preventLineBreaks(formatLocalDate(calibrationDueOn, 'shortDate'));
  return isCalibrationOverdue(calibrationDueOn, getPerformedOn(report))
    ? html`${identity}, <strong class="warning">${t('pdf.calibration.overdue', { date })}</strong>`
    : html`${identity}, ${t('pdf.calibration.due', { date })}`;
}
