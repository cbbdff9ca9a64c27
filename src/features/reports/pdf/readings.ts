import type { CorrectionRow, LoadRow, PointRow } from '@/domain/report-model';
import { describeCorrection, describeCorrectionVolume } from '@/i18n/describe-balance';
import type { Translate } from '@/i18n/translate';

import { renderSection } from './blocks';
import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

export function renderReadings({ model, t }: ReportDocument): Html {
  const { units, correctionRows } = model;
  // With no corrections the as-weighed row is the result, and takes the result's name.
  const correctedRows = correctionRows.length > 0 && [
    renderSpanningRow(t('balance.resultKind.asWeighed'), model.asWeighedRow, 'total'),
    correctionRows.map((row) => renderCorrectionRow(row, t)),
  ];
  const table = html`<table>
    <thead>
      <tr class="label">
        <th>${t('balance.point')}</th>
        <th>${t('balance.gross')} ${units.weight}</th>
        <th>${t('balance.tare')} ${units.weight}</th>
        <th>${t('balance.net')} ${units.weight}</th>
        <th>${t('balance.arm')} ${units.arm}</th>
        <th>${t('balance.moment')} ${units.moment}</th>
      </tr>
    </thead>
    <tbody>
      ${model.pointRows.map(renderPointRow)} ${correctedRows}
      ${renderSpanningRow(t(`balance.resultKind.${model.kind}`), model.resultRow, 'total')}
    </tbody>
  </table>`;
  const caption = model.hasManualValues && html`<strong>${t('balance.manualValues')}</strong>`;
  return renderSection(t('weighing.result.readings'), table, { caption, canSpanPages: true });
}

function renderPointRow(row: PointRow): Html {
  return html`<tr>
    ${renderCells([row.label, row.gross, row.tare, row.weight, row.arm, row.moment])}
  </tr>`;
}

function renderCorrectionRow(row: CorrectionRow, t: Translate): Html {
  const { fuelType } = row.correction;
  const description = [
    describeCorrection(row.correction, t),
    fuelType && t(`balance.fuelType.${fuelType}`),
    describeCorrectionVolume(row, t),
  ];
  const label = description.filter((part) => part !== null).join(', ');
  return renderSpanningRow(label, row, 'correction');
}

function renderSpanningRow(label: string, row: LoadRow, kind: 'total' | 'correction'): Html {
  return html`<tr class="${kind}">
    <td colspan="3">${label}</td>
    ${renderCells([row.weight, row.arm, row.moment])}
  </tr>`;
}

function renderCells(values: readonly string[]): Html[] {
  return values.map((value) => html`<td>${value}</td>`);
}

export const READINGS_STYLE = html`<style>
  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2pt 0 2pt 8pt;
    border-bottom: 0.5pt solid var(--rule);
    text-align: right;
    white-space: nowrap;
  }
  th {
    width: 13%;
    font-weight: 400;
  }
  th:first-child,
  td:first-child {
    width: auto;
    padding-left: 0;
    text-align: left;
    white-space: normal;
  }
  .total {
    font-weight: 700;
  }
  .total:last-child {
    break-before: avoid;
  }
  .total:last-child td {
    border-top: 1pt solid;
    border-bottom: none;
  }
</style>`;
