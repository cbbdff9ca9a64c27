import type { PaperSize } from './settings';

/** In points (1/72 in). */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** On all four sides. iOS takes it from the print options, and Android from the `@page` rule. */
export const PAGE_MARGIN_POINTS = 36;
