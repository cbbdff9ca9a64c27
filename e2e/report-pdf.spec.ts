import { expect, test } from '@playwright/test';

import { getContentWidth } from '@/features/reports/pdf/page-style';

import { PDF_CASES, USUAL_PDF_CASES } from '../dev/pdf-cases/pdf-cases';
import { readPdf } from './support/read-pdf';

const PIXELS_PER_POINT = 4 / 3;

function getCase(name) {
  const pdfCase = PDF_CASES.find((candidate) => candidate.name === name);
  if (pdfCase === undefined) throw new Error(`No PDF case is named "${name}"`);
  return pdfCase;
}

async function printCase(page, { html, paperSize }) {
  await page.setContent(html);
  return readPdf(await page.pdf({ format: paperSize }));
}

for (const pdfCase of USUAL_PDF_CASES) {
  test(`${pdfCase.name} fits one page with its logo and three photos`, async ({ page }) => {
    expect(await printCase(page, pdfCase)).toMatchObject({ pageCount: 1, imageCount: 4 });
  });
}

test('a report with no extras is one page with the totals', async ({ page }) => {
  const { pageCount, text } = await printCase(page, getCase('no-extras'));
  expect(pageCount).toBe(1);
  expect(text).toContain('As weighed 1,000.0 820 820,000');
});

for (const name of ['long-remarks-a4', 'long-remarks-letter']) {
  test(`${name} has no split photo, no blank page and a whole signature block`, async ({
    page,
  }) => {
    const { imageCount, pageTexts } = await printCase(page, getCase(name));
    // An image that is split is painted once on each of its pages.
    expect(imageCount).toBe(4);
    expect(pageTexts).toEqual([
      expect.stringContaining('Photos'),
      expect.stringMatching(/Remarks .* Duty technician B1-000000 Weighed by .* Signature/),
    ]);
  });
}

test('thirty corrections all print, on two pages', async ({ page }) => {
  const { pageCount, text } = await printCase(page, getCase('thirty-corrections'));
  expect(pageCount).toBe(2);
  expect(text.match(/Added: Item \d+/g)).toHaveLength(30);
});

test('markup and symbols print as typed', async ({ page }) => {
  const { text } = await printCase(page, getCase('markup-as-text'));
  for (const expected of ['<img src=x>', 'A & B "Air"', 'TC/İ%_1'])
    expect(text).toContain(expected);
});

test('a copy prints its mark, language and units', async ({ page }) => {
  const { pageCount, text } = await printCase(page, getCase('copy'));
  expect(pageCount).toBe(1);
  expect(text).toMatch(/COPIE émise le 20 septembre 2027 .*Masse à vide 752,28 kg/);
});

test('no case is wider than its page or has overlapping labels', async ({ page }) => {
  for (const { name, html, paperSize } of PDF_CASES) {
    const width = Math.ceil(getContentWidth(paperSize) * PIXELS_PER_POINT);
    await page.setViewportSize({ width, height: 1000 });
    await page.setContent(html);
    const layout = await page.evaluate(() => {
      const boxes = [...document.querySelectorAll('.drawing-label div')].map((element) =>
        element.getBoundingClientRect(),
      );
      const overlappingBoxes = boxes.filter((box, index) =>
        boxes
          .slice(index + 1)
          .some(
            (other) =>
              Math.min(box.right, other.right) - Math.max(box.left, other.left) > 0.5 &&
              Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 0.5,
          ),
      );
      return { width: document.documentElement.scrollWidth, overlapCount: overlappingBoxes.length };
    });
    expect(layout, name).toEqual({ width, overlapCount: 0 });
  }
});
