import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { buildReportHtml } from '@/features/reports/pdf/build-report-html';

import { PreviewApp } from '../../e2e/support/preview-app';
import { PDF_CASES, type PdfCase } from '../pdf-cases/pdf-cases';
import { buildCessnaReport } from '../pdf-cases/sample-reports';
import { getPicturePath, type Picture } from './capture-scene';
import { PDF_SCENE_NAME } from './options';

/** The other cases have test patterns for photos, so the README shows this one. */
const SAMPLE_CASE: PdfCase = {
  name: 'sample',
  html: buildReportHtml(buildCessnaReport(), { logo: null, photos: [] }, null),
  paperSize: 'a4',
};

/** Prints every PDF case, and saves each page as a picture. */
export async function capturePdfs(page: Page): Promise<Picture[]> {
  const app = new PreviewApp(page);
  await app.open();
  const pictures: Picture[] = [];
  for (const { name, ...document } of [SAMPLE_CASE, ...PDF_CASES]) {
    const pageUrls = await app.controlFakes(
      async (preview, input) => preview.renderPdfPages(await preview.services.renderPdf(input)),
      document,
    );
    for (const [index, dataUrl] of pageUrls.entries()) {
      const picture = { group: PDF_SCENE_NAME, name: `${name}-${index + 1}` };
      await mkdir(path.dirname(getPicturePath(picture)), { recursive: true });
      await writeFile(getPicturePath(picture), dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
      pictures.push(picture);
    }
  }
  return pictures;
}
