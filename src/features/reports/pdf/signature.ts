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
