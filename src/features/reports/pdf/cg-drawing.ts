import { formatQuantity } from '@/domain/format-quantity';

import { renderSection } from './blocks';
import { layOutCgDrawing, type PlacedLabel } from './cg-drawing-layout';
import { html, type Html } from './html';
import type { ReportDocument } from './report-document';
import { getContentWidth } from './style-sheet';

// In points. Marks are drawn around y = 0, the axis.
const ROW_HEIGHT = 10;
const LABEL_OFFSET = 11;
const RANGE_HALF_HEIGHT = 4.5;

const MARKS: Record<PlacedLabel['kind'], Html> = {
  datum: html`<path class="datum-mark" d="M0 -10V8" />`,
  limit: html`<path class="limit-mark" d="M0 -8V10" />`,
  point: html`<path d="M0 1l4.5 8h-9z" />`,
  cg: html`<circle class="cg-mark" r="6" /><path d="M0 -6A6 6 0 0 1 6 0H-6A6 6 0 0 0 0 6z" />`,
};

export function renderCgDrawing(document: ReportDocument): Html {
  const { report, format, t } = document;
  const width = getContentWidth(report.printedDetails.presentation.paperSize);
  const { labelsAbove, labelsBelow } = layOutCgDrawing(document, width);
  const axisY = getLabelsHeight(labelsAbove);
  const height = axisY + getLabelsHeight(labelsBelow);

  // Labels are HTML boxes, which clip their text, so no font can make two of them overlap.
  const drawing = html`<div class="drawing" style="height: ${height}pt">
    <svg width="${width}pt" height="${height}pt" viewBox="0 ${-axisY} ${width} ${height}">
      ${renderLimitRange(labelsBelow)}
      <path class="axis" d="M0 0H${width}" />
      ${labelsBelow.map((label) => renderMark(label, 1))}
      ${[...labelsAbove].reverse().map((label) => renderMark(label, -1))}
    </svg>
    ${labelsAbove.map((label) => renderLabel(label, axisY - getRowOffset(label) - ROW_HEIGHT))}
    ${labelsBelow.map((label) => renderLabel(label, axisY + getRowOffset(label)))}
  </div>`;
  const title = t(`pdf.drawingTitle.${format.displayUnitSystem}`);
  return renderSection(title, drawing, describeChord(document));
}

function getRowOffset({ rowIndex }: PlacedLabel): number {
  return LABEL_OFFSET + rowIndex * ROW_HEIGHT;
}

function getLabelsHeight(labels: readonly PlacedLabel[]): number {
  return Math.max(...labels.map(getRowOffset)) + ROW_HEIGHT;
}

function renderLimitRange(labels: readonly PlacedLabel[]): Html | null {
  const [forward, aft] = labels.filter(({ kind }) => kind === 'limit');
  if (forward === undefined || aft === undefined) return null;
  const top = -RANGE_HALF_HEIGHT;
  return html`<path class="range" d="M${forward.x} ${top}H${aft.x}V${-top}H${forward.x}z" />`;
}

/** A label beyond the first row has a leader line to its mark. */
function renderMark(label: PlacedLabel, direction: 1 | -1): Html {
  const leaderEnd = direction * getRowOffset(label);
  return html`<g transform="translate(${label.x} 0)">
    ${label.rowIndex > 0 && html`<path class="leader" d="M0 0V${leaderEnd}" />`}
    ${MARKS[label.kind]}
  </g>`;
}

function renderLabel({ kind, name, text, left, width }: PlacedLabel, top: number): Html {
  const box = `left: ${left}pt; top: ${top}pt; width: ${width}pt; line-height: ${ROW_HEIGHT}pt`;
  return html`<div class="drawing-label ${kind}-label" style="${box}">
    ${name !== '' && html`<div class="point-name">${name}</div>`}
    <div>${text}</div>
  </div>`;
}

function describeChord({ weighing, format, t }: ReportDocument): string {
  const { lemac, macLength } = weighing.templateSnapshot;
  if (lemac === null || macLength === null) return '';
  return t('pdf.chord', {
    lemac: formatQuantity(lemac, 'length', format).value,
    macLength: formatQuantity(macLength, 'length', format).value,
  });
}
