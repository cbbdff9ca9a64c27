import { expectTexts, fillField, openTab, pressBack, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { beginWeighing, connectScales, typeWeights } from './support/weighing-steps';

const MANUAL_NOTICE = 'Values entered/edited manually';
const MAX_REWEIGH_TAP_COUNT = 10;

async function chooseFullTanks(page) {
  for (const name of ['Fuel state', 'Oil state']) {
    await page.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Full' }).click();
  }
}

test.beforeEach(({ app }) => app.open({ settings: { unitSystem: 'imperial' } }));

for (const { method, enterWeights, isManual } of [
  { method: 'from scales', enterWeights: connectScales, isManual: false },
  {
    method: 'by typing',
    enterWeights: (page) => typeWeights(page, ['512', '573', '573']),
    isManual: true,
  },
]) {
  test(`a Cessna 172S weighed ${method} is in History after a restart, with its PDF`, async ({
    app,
    page,
  }) => {
    await beginWeighing(page, '172S', 'n123ab');
    await enterWeights(page);
    await pressButton(page, 'Capture');
    await pressButton(page, 'Save report');
    await expect(page.getByAltText('PDF page 1')).toBeVisible();

    await page.goto('/');
    await openTab(page, 'History');
    await pressButton(page, /N123AB/);
    await pressButton(page, 'Share/email');

    const pdf = await app.readSharedPdf();
    expect(pdf.text).toMatch(/As weighed 1,658 lb Centre of gravity 38\.13 in % MAC 20\.8/);
    expect(pdf.text.includes(MANUAL_NOTICE)).toBe(isManual);
    expect(pdf.pageCount).toBe(1);
  });
}

test('a known aircraft with full tanks is reweighed in at most 10 taps, with no typing', async ({
  app,
  page,
}) => {
  await beginWeighing(page, '172S', 'N123AB');
  await fillField(page, 'Serial number', '172S00001');
  await connectScales(page);
  await pressButton(page, 'Capture');
  await pressButton(page, 'Save report');
  await expect(page.getByAltText('PDF page 1')).toBeVisible();
  await page.goto('/');
  await page.evaluate(() => {
    window.inputCounts = { click: 0, input: 0 };
    for (const type of ['click', 'input']) {
      addEventListener(type, () => (window.inputCounts[type] += 1), { capture: true });
    }
  });

  await pressButton(page, 'New weighing');
  await pressButton(page, /N123AB/);
  await chooseFullTanks(page);
  for (const name of [
    'Continue',
    'Start weighing',
    'Capture',
    'Avgas',
    'Save report',
    'Share/email',
  ]) {
    await pressButton(page, name);
  }

  const { text } = await app.readSharedPdf();
  expect(text).toMatch(/Supersedes No\..*Empty weight 1,340 lb.*172S00001/);
  const inputCounts = await page.evaluate(() => window.inputCounts);
  expect(inputCounts.input).toBe(0);
  expect(inputCounts.click).toBeLessThanOrEqual(MAX_REWEIGH_TAP_COUNT);
});

test('a restart at each step resumes on that step', async ({ page }) => {
  async function restartAndResume(expectedTexts) {
    await page.goto('/');
    await pressButton(page, 'Resume N123AB');
    await expectTexts(page, expectedTexts);
  }

  await beginWeighing(page, '172S', 'N123AB');
  await restartAndResume(['Aircraft details']);
  await pressButton(page, 'Continue');
  await restartAndResume(['Manual entry']);
  await pressBack(page);
  await typeWeights(page, ['512', '573', '573']);
  await restartAndResume(['1,658.0 lb', 'Capture']);
  await pressButton(page, 'Capture');
  await expectTexts(page, ['Result']);
  await restartAndResume(['1,658 lb', 'Save report']);
  await pressButton(page, 'Edit values');
  await expectTexts(page, ['Done']);
  await restartAndResume(['1,658.0 lb', 'Done']);
});

test('a double tap on Save report makes one report', async ({ app, page }) => {
  await beginWeighing(page, '172S', 'N123AB');
  await typeWeights(page, ['512', '573', '573']);
  await pressButton(page, 'Capture');
  await page.getByRole('button', { name: 'Save report' }).dblclick();
  await expect(page.getByAltText('PDF page 1')).toBeVisible();

  const reports = await app.controlFakes(({ sqliteClient }) =>
    sqliteClient.getAllSync('SELECT id FROM reports'),
  );
  expect(reports).toHaveLength(1);
});

test('a double tap on Capture does not save the report', async ({ page }) => {
  await beginWeighing(page, '172S', 'N123AB');
  await typeWeights(page, ['512', '573', '573']);
  await page.getByRole('button', { name: 'Capture' }).dblclick({ delay: 40 });
  await pressButton(page, 'Edit values');
  await expectTexts(page, ['Done']);
});
