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
  return renderSection(t('photos.title'), html`<div class="photos">${photos}</div>`);
}

export const PHOTOS_STYLE = html`<style>
  .photos {
    display: flex;
    padding-top: 1pt;
  }
  .photo {
    flex: none;
    height: var(--photo-height);
    max-width: 32%;
    margin-right: 2%;
    border-radius: 3pt;
    object-fit: contain;
  }
  .photo:last-child {
    margin-right: 0;
  }
  .missing {
    display: flex;
    width: 32%;
    align-items: center;
    justify-content: center;
    border: 0.75pt dashed;
  }
</style>`;
