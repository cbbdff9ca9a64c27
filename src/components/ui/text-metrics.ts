/** Upper bounds of the advance widths of Inter's bold tabular figures, in em. */
const GLYPH_WIDTH = 0.65;
const WIDE_GLYPH_WIDTH = 1;
const SEPARATOR_WIDTH = 0.3;

export function estimateFigureWidth(text: string, fontSize: number): number {
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  const wideGlyphCount = text.replace(/[^mwMW%]/g, '').length;
  const glyphCount = text.length - separatorCount - wideGlyphCount;
  const widthInEm =
    glyphCount * GLYPH_WIDTH + wideGlyphCount * WIDE_GLYPH_WIDTH + separatorCount * SEPARATOR_WIDTH;
  return widthInEm * fontSize;
}

/** The largest size up to `fontSize` at which `text` fits `width`, which is null before layout. */
export function fitFontSize(text: string, fontSize: number, width: number | null): number {
  if (width === null || width <= 0) return fontSize;
  return fontSize * Math.min(width / estimateFigureWidth(text, fontSize), 1);
}
