import { html, type Html, type HtmlContent } from './html';

export function renderSection(title: string, content: HtmlContent, caption = ''): Html {
  return html`<section>
    <div class="section-heading">
      <h2>${title}</h2>
      <div class="label">${caption}</div>
    </div>
    ${content}
  </section>`;
}

/** A cell of the four-column grid. A field with no value is left out. */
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
