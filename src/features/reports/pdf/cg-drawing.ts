import { formatQuantity } from '@/domain/format-quantity';

import { renderSection } from './blocks';
import { LABEL_FONT_SIZE, layOutCgDrawing, type PlacedLabel } from './cg-drawing-layout';
import { html, type Html } from './html';
import { getContentWidth } from './page-style';
import type { ReportDocument } from './report-document';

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
  return renderSection(title, drawing, { caption: renderChord(document) });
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
  return html`<path
    class="range"
    d="M${forward.markX} ${top}H${aft.markX}V${-top}H${forward.markX}z"
  />`;
}

/** A label beyond the first row has a leader line to its mark. */
function renderMark(label: PlacedLabel, direction: 1 | -1): Html {
  const leaderEnd = direction * getRowOffset(label);
  return html`<g transform="translate(${label.markX} 0)">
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

function renderChord({ weighing, format, t }: ReportDocument): Html | null {
  const { lemac, macLength } = weighing.templateSnapshot;
  if (lemac === null || macLength === null) return null;
  const chord = t('pdf.chord', {
    lemac: formatQuantity(lemac, 'length', format).value,
    macLength: formatQuantity(macLength, 'length', format).value,
  });
  return html`<div class="label">${chord}</div>`;
}

export const CG_DRAWING_STYLE = html`<style>
  .drawing {
    position: relative;
  }
  svg {
    display: block;
    fill: var(--ink);
    stroke-width: 0.75;
  }
  .axis {
    stroke: var(--ink);
  }
  .leader {
    stroke: var(--muted);
    stroke-width: 0.4;
  }
  .range {
    fill: #dfeee3;
    stroke: var(--success);
  }
  .limit-mark {
    stroke: var(--success);
  }
  .datum-mark {
    stroke: var(--ink);
    stroke-dasharray: 2.5 1.5;
  }
  .cg-mark {
    fill: #fff;
    stroke: var(--ink);
    stroke-width: 1;
  }
  .drawing-label {
    position: absolute;
    display: flex;
    justify-content: center;
    font-size: ${LABEL_FONT_SIZE}pt;
    color: var(--muted);
    white-space: nowrap;
  }
  .drawing-label div {
    flex: none;
    padding: 0 1pt;
    background: #fff;
  }
  .drawing-label .point-name {
    flex: 0 1 auto;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  .limit-label {
    color: var(--success);
  }
  .cg-label {
    font-weight: 700;
    color: var(--ink);
  }
</style>`;
