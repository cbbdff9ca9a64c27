import type { Figure } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { describeLimitStatus, describeMargin } from '@/i18n/describe-balance';

import { listResultWarnings, needsLoadingCheck } from '../result-warnings';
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
    ${listResultWarnings(document, t).map((warning) => html`<p class="notice warning">${warning}</p>`)}
    ${renderLimitNote(document)}`;
}

function renderFigure(label: string, { value, unit }: Figure): Html {
  return html`<div class="figure">
    <div class="label">${label}</div>
    <div><strong>${value}</strong> ${unit}</div>
  </div>`;
}

function renderLimitNote(document: ReportDocument): Html | null {
  const { weighing, format, t } = document;
  const note = renderNote(resolveText(weighing.templateSnapshot.limitNote, format.language));
  const isFlightRange = needsLoadingCheck(document);
  if (note === null && !isFlightRange) return null;
  return html`<p class="notice">${isFlightRange && t('balance.loadingCheck')} ${note}</p>`;
}

export const SUMMARY_STYLE = html`<style>
  .summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    /* The page clips at a whole pixel, which would thin the right border on A4. */
    margin-right: 0.75pt;
    padding: 7pt 12pt;
    border: 1pt solid;
    border-radius: 6pt;
    break-inside: avoid;
  }
  .figure {
    flex: none;
    margin-right: 10pt;
  }
  .figure strong {
    font-size: 17pt;
    line-height: 1.15;
  }
  .limit {
    font-size: 7.5pt;
    text-align: right;
  }
  .badge {
    display: inline-block;
    margin-bottom: 2pt;
    padding: 3pt 7pt;
    border: 1pt solid;
    border-radius: 4pt;
    font-size: 8.5pt;
    font-weight: 700;
    text-align: center;
  }
  .badge.within {
    color: var(--success);
  }
  .badge.forward,
  .badge.aft {
    border-width: 2.25pt;
    color: var(--danger);
  }
  .badge.unknown {
    border-style: dashed;
    color: var(--muted);
  }
  .notice {
    margin-top: 4pt;
    font-size: 8pt;
  }
</style>`;
