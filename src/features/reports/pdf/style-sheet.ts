import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '@/domain/paper';
import type { PaperSize } from '@/domain/settings';

import { LABEL_FONT_SIZE } from './cg-drawing-layout';
import { html, type Html } from './html';

/** In points. Letter is 50 shorter than A4, and the photos give up most of the difference. */
const PHOTO_HEIGHTS: Record<PaperSize, number> = { a4: 124, letter: 88 };

export function getContentWidth(paperSize: PaperSize): number {
  return PAPER_DIMENSIONS[paperSize].width - 2 * PAGE_MARGIN_POINTS;
}

export function renderStyleSheet(paperSize: PaperSize): Html {
  // prettier-ignore
  return html`<style>
    @page {
      margin: ${PAGE_MARGIN_POINTS}pt;
      @bottom-right { content: counter(page) ' / ' counter(pages); font: 7pt Roboto, Arial, sans-serif; color: #505863; }
    }
    :root { --ink: #101318; --muted: #505863; --rule: #c9ced6; --accent: #0a62a8; --success: #17692f; --danger: #b3202a; }
    * { box-sizing: border-box; margin: 0; min-width: 0; }
    /* WebKit prints a point larger than Chromium does, unless it must shrink the body to fit. */
    body {
      min-width: ${getContentWidth(paperSize)}pt;
      font: 8.5pt/1.25 -apple-system, Roboto, Arial, sans-serif;
      color: var(--ink);
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: 100%;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .label { font-size: 7.25pt; color: var(--muted); }
    .note { white-space: pre-wrap; }
    .warning { font-weight: 700; color: var(--danger); }

    header { display: flex; align-items: center; padding-bottom: 7pt; border-bottom: 1.5pt solid; }
    .logo { flex: none; height: 32pt; max-width: 120pt; margin-right: 9pt; object-fit: contain; }
    .company { flex: 1; font-size: 11pt; font-weight: 700; }
    .title { flex: none; margin-left: 12pt; text-align: right; }
    h1 { font-size: 14pt; }
    .identity { display: flex; align-items: center; margin: 7pt 0; }
    .aircraft { flex: 1; font-size: 11pt; }
    .registration { margin-right: 3pt; font-size: 19pt; line-height: 1.15; font-weight: 700; }
    .references { flex: none; max-width: 55%; margin-left: 12pt; text-align: right; }
    .copy-mark { display: inline-block; padding: 0 4pt; border: 1pt solid; border-radius: 2pt; font-weight: 700; letter-spacing: 0.5pt; }

    .summary { display: flex; align-items: center; justify-content: space-between; padding: 7pt 12pt; border: 1pt solid; border-radius: 6pt; break-inside: avoid; }
    .figure { flex: none; margin-right: 10pt; }
    .figure strong { font-size: 17pt; line-height: 1.15; }
    .limit { font-size: 7.5pt; text-align: right; }
    .badge { display: inline-block; margin-bottom: 2pt; padding: 3pt 7pt; border: 1pt solid; border-radius: 4pt; font-size: 8.5pt; font-weight: 700; text-align: center; }
    .badge.within { color: var(--success); }
    .badge.forward, .badge.aft { border-width: 2.25pt; color: var(--danger); }
    .badge.unknown { border-style: dashed; color: var(--muted); }
    .notice { margin-top: 4pt; font-size: 8pt; }

    section { margin-top: 9pt; break-inside: avoid; }
    section.breakable { break-inside: auto; }
    .section-heading { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 2pt; break-after: avoid; }
    h2 { font-size: 9pt; color: var(--accent); }
    .fields { display: flex; flex-wrap: wrap; }
    .field { padding: 1.5pt 8pt 1.5pt 0; }
    .quarter { width: 25%; }
    .third { width: 33.3%; }
    .half { flex: 1; }

    table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
    tr { break-inside: avoid; }
    th, td { padding: 2pt 0 2pt 8pt; border-bottom: 0.5pt solid var(--rule); text-align: right; white-space: nowrap; }
    th { width: 13%; font-weight: 400; }
    th:first-child, td:first-child { width: auto; padding-left: 0; text-align: left; white-space: normal; }
    .total { font-weight: 700; }
    .total:last-child { break-before: avoid; }
    .total:last-child td { border-top: 1pt solid; border-bottom: none; }

    .drawing { position: relative; }
    svg { display: block; fill: var(--ink); stroke-width: 0.75; }
    .axis { stroke: var(--ink); }
    .leader { stroke: var(--muted); stroke-width: 0.4; }
    .range { fill: #dfeee3; stroke: var(--success); }
    .limit-mark { stroke: var(--success); }
    .datum-mark { stroke: var(--ink); stroke-dasharray: 2.5 1.5; }
    .cg-mark { fill: #fff; stroke: var(--ink); stroke-width: 1; }
    .drawing-label { position: absolute; display: flex; justify-content: center; font-size: ${LABEL_FONT_SIZE}pt; color: var(--muted); white-space: nowrap; }
    .drawing-label div { flex: none; padding: 0 1pt; background: #fff; }
    .drawing-label .point-name { flex: 0 1 auto; overflow: hidden; text-overflow: ellipsis; }
    .cg-label { font-weight: 700; color: var(--ink); }

    .photos { display: flex; padding-top: 1pt; }
    .photo { flex: none; height: ${PHOTO_HEIGHTS[paperSize]}pt; max-width: 32%; margin-right: 2%; border-radius: 3pt; object-fit: contain; }
    .photo:last-child { margin-right: 0; }
    .missing { display: flex; width: 32%; align-items: center; justify-content: center; border: 0.75pt dashed; }

    footer { padding-top: 8pt; break-inside: avoid; }
    .signature-values, .signature-labels { display: flex; justify-content: space-between; }
    .signature-values { min-height: 22pt; align-items: flex-end; }
    .signature-values div, .signature-labels div { width: 23.5%; padding: 2pt 0; }
    .signature-labels div { border-top: 0.75pt solid var(--ink); }
    .reference { margin-top: 2pt; font-size: 6.5pt; }
  </style>`;
}
