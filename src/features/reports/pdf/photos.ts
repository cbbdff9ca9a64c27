import { renderSection } from './blocks';
import { html, type Html } from './html';
import type { ReportDocument } from './report-document';

export function renderPhotos({ images, t }: ReportDocument): Html | null {
  if (images.photos.length === 0) return null;
  const photos = images.photos.map((dataUri) =>
    dataUri === null
      ? html`<div class="photo missing label">${t('pdf.missingPhoto')}</div>`
      : html`<img class="photo" src="${dataUri}" alt="" />`,
  );
  return renderSection(t('pdf.photos'), html`<div class="photos">${photos}</div>`);
}
