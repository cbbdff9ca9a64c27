import { joinFigure } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { describeFuelState, describeOilState } from '@/i18n/describe-balance';

import { renderField, renderNote, renderSection } from './blocks';
import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

export function renderConditions(document: ReportDocument): Html {
  const { report, weighing, model, format, t, formatLocalDate } = document;
  const { armsMeasuredOn } = report.printedDetails;
  const { datumNote, levellingNote } = weighing.templateSnapshot;
  const date = armsMeasuredOn === null ? '' : formatLocalDate(armsMeasuredOn, 'shortDate');
  const maxTakeoffWeight = model.maxTakeoffWeight && joinFigure(model.maxTakeoffWeight);

  const fields = [
    renderField(t('weighing.details.serial'), weighing.serial),
    renderField(t('weighing.details.operator'), weighing.operator),
    renderField(t('pdf.location'), weighing.location),
    renderField(t('pdf.equipmentList'), weighing.equipmentRef),
    renderField(t('balance.fuel'), describeFuelState(weighing, t)),
    renderField(t('balance.oil'), describeOilState(weighing, t)),
    renderField(t('pdf.arms'), t(`balance.armsOrigin.${model.armsOrigin}`, { date })),
    renderField(t('balance.maxTakeoffWeight'), maxTakeoffWeight),
  ];
  const notes = [
    renderField(t('balance.datum'), renderNote(resolveText(datumNote, format.language)), 'half'),
    renderField(
      t('balance.levelling'),
      renderNote(resolveText(levellingNote, format.language)),
      'half',
    ),
  ];
  return renderSection(
    t('pdf.conditions'),
    html`<div class="fields">${fields}</div>
      <div class="fields">${notes}</div>`,
    { canSpanPages: true },
  );
}
