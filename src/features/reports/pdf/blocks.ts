import { html, type Html, type HtmlContent } from './html';

interface SectionOptions {
  /** Printed at the right of the title. */
  caption?: HtmlContent;
  /** By default a section moves to the next page whole. */
  canSpanPages?: boolean;
}

export function renderSection(
  title: string,
  content: HtmlContent,
  { caption = null, canSpanPages = false }: SectionOptions = {},
): Html {
  return html`<section class="${!canSpanPages && 'unbroken'}">
    <div class="section-heading">
      <h2>${title}</h2>
      ${caption}
    </div>
    ${content}
  </section>`;
}

/** A label above its value. A field with no value is left out. */
export function renderField(
  label: string,
  value: HtmlContent,
  width: 'quarter' | 'third' | 'half' = 'quarter',
): Html | null {
  if (value === null || value === '') return null;
  return html`<div class="field ${width}">
    <div class="label">${label}</div>
    <div>${value}</div>
  </div>`;
}

/** Keeps a note's line breaks, but no run of blank lines, which could fill a page. */
export function renderNote(note: string): Html | null {
  const text = note.trim().replace(/\n\s*\n/g, '\n\n');
  return text === '' ? null : html`<span class="note">${text}</span>`;
}

export const BLOCKS_STYLE = html`<style>
  section {
    margin-top: var(--section-gap);
  }
  .unbroken {
    break-inside: avoid;
  }
  .section-heading {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 2pt;
    break-after: avoid;
  }
  h2 {
    font-size: 9pt;
    color: var(--accent);
  }
  .fields {
    display: flex;
    flex-wrap: wrap;
  }
  .field {
    padding: 1.5pt 8pt 1.5pt 0;
  }
  .quarter {
    width: 25%;
  }
  .third {
    width: 33.3%;
  }
  .half {
    flex: 1;
  }
</style>`;
