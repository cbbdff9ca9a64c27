import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { getPicturePath, type Picture } from './capture-scene';
import { OUTPUT_DIRECTORY, PDF_SCENE_NAME, PROJECT_DIRECTORY } from './options';

const GRID_STYLE = `
  main { display: inline-grid; gap: 12px; padding: 12px; align-items: start; background: #6b7078 }
  figure { margin: 0 }
  img { display: block }
  figcaption { width: 0; padding-top: 4px; color: white; font: 15px sans-serif; white-space: nowrap }`;
const PDF_STYLE = 'img { width: 660px }';
const README_STYLE = 'main { gap: 20px; padding: 20px } figcaption { display: none }';
const PHONE_STYLE = `${README_STYLE} img { border-radius: 40px }`;

const README_IMAGES = [
  {
    fileName: 'overview.png',
    group: 'en-390-dark',
    names: [
      'scales-connected',
      'live-stable',
      'live-lost-scale',
      'result-empty-weight',
      'report-view',
    ],
    style: PHONE_STYLE,
  },
  {
    fileName: 'tabs.png',
    group: 'en-390-light',
    names: ['home-reports', 'templates-list', 'history-list', 'settings-tab'],
    style: PHONE_STYLE,
  },
  {
    fileName: 'report.png',
    group: PDF_SCENE_NAME,
    names: ['sample-1'],
    style: `${README_STYLE} img { width: 900px }`,
  },
];

interface GridOptions {
  outputPath: string;
  columnCount: number;
  style: string;
}

async function writeGrid(page: Page, pictures: Picture[], options: GridOptions): Promise<void> {
  const figures = pictures.map((picture) => {
    const source = `data:image/png;base64,${readFileSync(getPicturePath(picture), 'base64')}`;
    return `<figure><img src="${source}"><figcaption>${picture.name}</figcaption></figure>`;
  });
  await page.setContent(`<style>${GRID_STYLE} ${options.style}</style>
    <main style="grid-template-columns: repeat(${options.columnCount}, max-content)">${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: options.outputPath });
}

/** Writes the pictures of one group, two rows to a sheet. */
export async function writeContactSheets(
  page: Page,
  group: string,
  pictures: Picture[],
): Promise<void> {
  const layout =
    group === PDF_SCENE_NAME ? { columnCount: 3, style: PDF_STYLE } : { columnCount: 7, style: '' };
  const sheetSize = 2 * layout.columnCount;
  for (let start = 0; start < pictures.length; start += sheetSize) {
    const sheetNumber = String(start / sheetSize + 1).padStart(2, '0');
    const outputPath = path.join(OUTPUT_DIRECTORY, 'sheets', `${group}-${sheetNumber}.png`);
    await writeGrid(page, pictures.slice(start, start + sheetSize), { ...layout, outputPath });
  }
}

export async function writeReadmeImages(page: Page): Promise<void> {
  for (const { fileName, group, names, style } of README_IMAGES) {
    const outputPath = path.join(PROJECT_DIRECTORY, 'docs/images', fileName);
    const pictures = names.map((name) => ({ group, name }));
    await writeGrid(page, pictures, { outputPath, columnCount: names.length, style });
  }
}
