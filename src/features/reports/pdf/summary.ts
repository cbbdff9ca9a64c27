import type { Figure } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import {
  describeFluidMismatches,
  describeLimitStatus,
  describeMargin,
} from '@/i18n/describe-balance';

import { renderNote } from './blocks';
import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

export function renderSummary(document: ReportDocument): Html {
  const { model, t } = document;
  const percentMac = { value: model.percentMac ?? t('common.notAvailable'), unit: '' };
  return html`<div class="summary">
      ${renderFigure(t(`balance.resultKind.${model.kind}`), model.weight)}
      ${renderFigure(t('balance.centreOfGravity'), model.cg)}
      ${renderFigure(t('balance.percentMac'), percentMac)}
      ${model.usefulLoad && renderFigure(t('balance.usefulLoad'), model.usefulLoad)}
      <div class="limit">
        <div class="badge ${model.limitStatus}">
          ${describeLimitStatus(model.limitStatus, model.limitBasis, t)}
        </div>
        <div>${model.margin && describeMargin(model.margin, t)}</div>
      </div>
    </div>
    ${listWarnings(document).map((warning) => html`<p class="notice warning">${warning}</p>`)}
    ${renderLimitNote(document)}`;
}

function renderFigure(label: string, { value, unit }: Figure): Html {
  return html`<div class="figure">
    <div class="label">${label}</div>
    <div><strong>${value}</strong> ${unit}</div>
  </div>`;
}

/** The reasons why the headline is not an empty weight. */
function listWarnings({ weighing, model, t }: ReportDocument): string[] {
  const isFuelStateNeeded = weighing.fuelState === null && model.kind === 'correctedWeight';
  return [
    ...(isFuelStateNeeded ? [t('balance.mismatch.fuelUnset')] : []),
    ...describeFluidMismatches(model.fluidMismatches, weighing, t),
  ];
}

function renderLimitNote({ weighing, model, format, t }: ReportDocument): Html | null {
  const note = renderNote(resolveText(weighing.templateSnapshot.limitNote, format.language));
  const isFlightRange = model.limitBasis === 'flight' && model.limitStatus !== 'unknown';
  if (note === null && !isFlightRange) return null;
  return html`<p class="notice">${isFlightRange && t('balance.loadingCheck')} ${note}</p>`;
}
