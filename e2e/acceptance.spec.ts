import { palettes } from '@/theme/palettes';

import {
  expectTexts,
  fillField,
  fillFields,
  getVisibleText,
  openTab,
  pressBack,
  pressButton,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { beginTemplate } from './support/template-steps';
import { beginWeighing, connectScales, typeWeights } from './support/weighing-steps';

// The specification's acceptance checks, in its order and with its figures.

const MODEL = 'Test bed';
const ARMS = ['100', '1000', '1000'];
const CHORD = { LEMAC: '700', 'MAC length': '1200' };
const RED = `rgb(${palettes.light.danger
  .match(/\w\w/g)
  .map((hex) => parseInt(hex, 16))
  .join(', ')})`;

/** Makes the user template of check 2 and captures 200, 400 and 400 kg on it. */
async function captureTestWeighing(page, templateFields = {}) {
  await beginTemplate(page, MODEL, ARMS);
  await fillFields(page, templateFields);
  await pressButton(page, 'Save');
  await openTab(page, 'Home');
  await beginWeighing(page, MODEL, 'F-TEST');
  await typeWeights(page, ['200', '400', '400']);
  await pressButton(page, 'Capture');
  await expect(page.getByRole('button', { name: 'Save report' })).toBeVisible();
}

async function saveReport(page) {
  await pressButton(page, 'Save report');
  await expect(page.getByRole('button', { name: 'Share/email' })).toBeVisible();
}

test.beforeEach(({ app }) => app.open());

test('1. a fresh install has predefined brands and no reports', async ({ page }) => {
  await openTab(page, 'Templates');
  await expectTexts(page, ['ATEC', 'AVIAT', 'Predefined']);
  await openTab(page, 'History');
  await expectTexts(page, ['No saved reports']);
});

test('2. typed weights give the total, the moment and the CG', async ({ page }) => {
  await captureTestWeighing(page);
  await expectTexts(page, ['1,000 kg', '820,000', '820 mm']);
});

test('3. a chord gives %MAC', async ({ page }) => {
  await captureTestWeighing(page, CHORD);
  await expectTexts(page, ['10.0']);
});

test('4. a CG forward of the limits has a red badge', async ({ page }) => {
  await captureTestWeighing(page, { 'Forward limit': '850', 'Aft limit': '1000' });
  await expect(getVisibleText(page, 'Forward of limit')).toHaveCSS('color', RED);
});

test('5. a metric report converts to imperial and keeps its %MAC', async ({ page }) => {
  await captureTestWeighing(page, CHORD);
  await saveReport(page);
  await pressButton(page, 'kg · mm');
  await expectTexts(page, ['2,204.6 lb', '32.28 in', '10.0']);
});

test('6. a streaming scale is listed, and its value is live once assigned', async ({ page }) => {
  await beginWeighing(page, '172S', 'N123AB');
  await pressButton(page, 'Continue');
  await expectTexts(page, ['Platform A']);
  await pressBack(page);
  await connectScales(page);
  await expect(page.getByTestId('tile-Nose wheel')).toContainText('232.2 kg', { timeout: 2000 });
});

test('7. a stopped scale turns its tile red and disables Capture', async ({ app, page }) => {
  await beginWeighing(page, '172S', 'N123AB');
  await connectScales(page);
  await expect(page.getByRole('button', { name: 'Capture' })).toBeEnabled();

  await app.controlFakes(({ scaleLink }) => scaleLink.stopScale('24-0117'));

  await expect(page.getByTestId('tile-Nose wheel')).toHaveCSS('border-top-color', RED);
  await expect(page.getByRole('button', { name: 'Capture' })).toBeDisabled();
});

test('8. a denied camera is explained and does not block saving', async ({ page }) => {
  await captureTestWeighing(page);
  await pressButton(page, 'Add photo');
  await expectTexts(page, [/^Aplomb needs the camera/]);
  await pressButton(page, 'Continue without a photo');
  await saveReport(page);
});

test('9. the PDF holds the table, the CG, %MAC and the photo, and is first in History', async ({
  app,
  page,
}) => {
  await app.addSampleData(5);
  await app.grantCameraPermission();
  await captureTestWeighing(page, CHORD);
  await pressButton(page, 'Add photo');
  await app.waitForCameraFrame();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await saveReport(page);
  await pressButton(page, 'Share/email');

  const pdf = await app.readSharedPdf();
  expect(pdf.text).toMatch(/Nose wheel 200\.0 0\.0 200\.0 100 20,000/);
  expect(pdf.text).toMatch(/As weighed 1,000\.0 820 820,000/);
  expect(pdf.text).toMatch(/Centre of gravity 820 mm % MAC 10\.0/);
  expect(pdf.imageCount).toBe(1);

  await pressBack(page);
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /kg.*mm/ }).first()).toContainText('F-TEST');
});

test("10. editing a template's arms leaves its report unchanged", async ({ page }) => {
  await captureTestWeighing(page);
  await saveReport(page);
  await pressBack(page);
  await openTab(page, 'Templates');
  await page.getByRole('searchbox').fill(MODEL);
  await pressButton(page, new RegExp(`^${MODEL}`));
  await fillField(page, 'Point 1 arm', '500');
  await pressButton(page, 'Save');

  await openTab(page, 'History');
  await pressButton(page, /F-TEST/);
  await expect(page.getByRole('button', { name: 'Share/email' })).toBeVisible();
  await expectTexts(page, ['1,000 kg', '820 mm']);
});

test('11. a forward limit above the aft limit is a validation error', async ({ page }) => {
  await beginTemplate(page, MODEL, ARMS);
  await fillFields(page, { 'Forward limit': '900', 'Aft limit': '800' });
  await pressButton(page, 'Save');
  await expectTexts(page, ['The forward limit must be less than the aft limit.']);
});

test('12. with the language set to French, the PDF is in French', async ({ app, page }) => {
  await captureTestWeighing(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await openTab(page, 'Accueil');
  await pressButton(page, 'Reprendre F-TEST');
  await pressButton(page, 'Enregistrer le rapport');
  await pressButton(page, 'Partager');

  const { text } = await app.readSharedPdf();
  for (const label of [
    'Rapport de pesée',
    'Centre de gravité',
    'Masse à la pesée',
    'Pesée effectuée par',
  ]) {
    expect(text).toContain(label);
  }
  expect(text).not.toMatch(/weighed|Centre of gravity|Readings/i);
});
