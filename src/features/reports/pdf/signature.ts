import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

/** The block names its report, because it can be alone on the last page. */
export function renderSignature({ report, weighing, t }: ReportDocument): Html {
  const { signerName, signerLicenceNumber } = report.printedDetails;
  const values = [signerName, signerLicenceNumber, '', ''];
  const labels = [t('pdf.weighedBy'), t('pdf.licenceNumber'), t('pdf.date'), t('pdf.signature')];
  return html`<footer>
    <div class="signature-values">${values.map((value) => html`<div>${value}</div>`)}</div>
    <div class="signature-labels label">${labels.map((label) => html`<div>${label}</div>`)}</div>
    <div class="reference label">
      ${t('pdf.title')} · ${weighing.registration} · ${t('pdf.number', { number: report.number })}
    </div>
  </footer>`;
}

export const SIGNATURE_STYLE = html`<style>
  footer {
    padding-top: 8pt;
    break-before: avoid;
    break-inside: avoid;
  }
  .signature-values,
  .signature-labels {
    display: flex;
    justify-content: space-between;
  }
  .signature-values {
    min-height: 22pt;
    align-items: flex-end;
  }
  .signature-values div,
  .signature-labels div {
    width: 23.5%;
    padding: 2pt 0;
  }
  .signature-labels div {
    border-top: 0.75pt solid var(--ink);
  }
  .reference {
    margin-top: 2pt;
    font-size: 6.5pt;
  }
</style>`;
