import { joinFigure } from '@/domain/format-quantity';
import { formatResultChange } from '@/domain/report-model';
import { formatDate } from '@/i18n/format-date';

import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

export function renderHeader(document: ReportDocument): Html {
  const { report, weighing, model, images, t, formatLocalDate } = document;
  const { companyName, performedAtLocal } = report.printedDetails;
  return html`<header>
      ${images.logo !== null && html`<img class="logo" src="${images.logo}" alt="" />`}
      <div class="company">${companyName}</div>
      <div class="title">
        <h1>${t('pdf.title')}</h1>
        <div>
          ${t('pdf.number', { number: report.number })} ·
          ${formatLocalDate(performedAtLocal, 'longDateTime')}
        </div>
      </div>
    </header>
    <div class="identity">
      <div class="aircraft">
        <span class="registration">${weighing.registration}</span> ${model.aircraftName}
      </div>
      <div class="references">${renderCopyMark(document)} ${renderSuperseded(document)}</div>
    </div>`;
}

function renderCopyMark({ copy, t }: ReportDocument): Html | null {
  if (copy === null) return null;
  const date = formatDate(copy.issuedAt, 'longDate', copy.language);
  return html`<div>
    <span class="copy-mark">${t('pdf.copy').toLocaleUpperCase(copy.language)}</span>
    ${t('pdf.copyIssuedOn', { date })}
  </div>`;
}

function renderSuperseded({ report, format, t, formatLocalDate }: ReportDocument): Html | null {
  const { superseded } = report.printedDetails;
  if (superseded === null) return null;

  const date = formatLocalDate(superseded.performedOn, 'longDate');
  const change = superseded.change && formatResultChange(superseded.change, format);
  const changeText =
    change && t('pdf.change', { weight: joinFigure(change.weight), cg: joinFigure(change.cg) });
  return html`<div>${t('pdf.supersedes', { number: superseded.number, date })}</div>
    <div>${changeText}</div>`;
}

export const HEADER_STYLE = html`<style>
  header {
    display: flex;
    align-items: center;
    padding-bottom: 7pt;
    border-bottom: 1.5pt solid;
  }
  .logo {
    flex: none;
    height: 32pt;
    max-width: 120pt;
    margin-right: 9pt;
    object-fit: contain;
  }
  .company {
    flex: 1;
    font-size: 11pt;
    font-weight: 700;
  }
  .title {
    flex: none;
    margin-left: 12pt;
    text-align: right;
  }
  h1 {
    font-size: 14pt;
  }
  .identity {
    display: flex;
    align-items: center;
    margin: 7pt 0;
  }
  .aircraft {
    flex: 1;
    font-size: 11pt;
  }
  .registration {
    margin-right: 3pt;
    font-size: 19pt;
    line-height: 1.15;
    font-weight: 700;
  }
  .references {
    flex: none;
    max-width: 55%;
    margin-left: 12pt;
    text-align: right;
  }
  .copy-mark {
    display: inline-block;
    padding: 0 4pt;
    border: 1pt solid;
    border-radius: 2pt;
    font-weight: 700;
    letter-spacing: 0.5pt;
  }
</style>`;
