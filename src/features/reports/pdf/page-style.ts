import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '@/domain/paper';
import type { PaperSize } from '@/domain/settings';

import { html, type Html } from './html';

/** In points. Letter is 50 shorter than A4, and a usual report must fit one page of either. */
const PAPER_LAYOUTS: Record<PaperSize, { photoHeight: number; sectionGap: number }> = {
  a4: { photoHeight: 120, sectionGap: 10.5 },
  letter: { photoHeight: 88, sectionGap: 7.5 },
};

export function getContentWidth(paperSize: PaperSize): number {
  return PAPER_DIMENSIONS[paperSize].width - 2 * PAGE_MARGIN_POINTS;
}

/** The page and its text. Each section's module holds that section's rules. */
export function renderPageStyle(paperSize: PaperSize): Html {
  const { photoHeight, sectionGap } = PAPER_LAYOUTS[paperSize];
  return html`<style>
    @page {
      margin: ${PAGE_MARGIN_POINTS}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font:
          7pt Roboto,
          Arial,
          sans-serif;
        color: #505863;
      }
    }
    :root {
      --ink: #101318;
      --muted: #505863;
      --rule: #c9ced6;
      --accent: #0a62a8;
      --success: #17692f;
      --danger: #b3202a;
      --photo-height: ${photoHeight}pt;
      --section-gap: ${sectionGap}pt;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      min-width: 0;
    }
    /* WebKit prints a point larger than Chromium does, unless it must shrink the body to fit. */
    body {
      min-width: ${getContentWidth(paperSize)}pt;
      font:
        8.5pt/1.25 -apple-system,
        Roboto,
        Arial,
        sans-serif;
      color: var(--ink);
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: 100%;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .label {
      font-size: 7.25pt;
      color: var(--muted);
    }
    .note {
      white-space: pre-wrap;
    }
    .warning {
      font-weight: 700;
      color: var(--danger);
    }
  </style>`;
}
