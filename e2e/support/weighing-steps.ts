import { expect, type Page } from '@playwright/test';

import { getTranslator } from '@/i18n/translate';

import { fillField, pressButton } from './controls';

const ENGLISH = getTranslator('en');
const CESSNA_POINTS = ['Nose wheel', 'Left main wheel', 'Right main wheel'];

/** From Home to Aircraft details, with the template and the registration filled in. */
export async function beginWeighing(
  page: Page,
  model: string,
  registration: string,
  t = ENGLISH,
): Promise<void> {
  await pressButton(page, t('home.newWeighing'));
  await fillField(page, t('weighing.details.registration'), registration);
  await pressButton(page, t('weighing.details.template'));
  await page.getByRole('dialog').getByRole('searchbox').fill(model);
  await page.getByRole('dialog').getByText(model).first().click();
  await expect(page.getByRole('textbox', { name: t('weighing.details.serial') })).toBeVisible();
}

/** From Aircraft details to Live weighing, with Platform A, B and C under the three wheels. */
export async function connectScales(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  for (const [index, point] of CESSNA_POINTS.entries()) {
    await pressButton(page, `Assign ${point}`);
    await page.getByRole('radio', { name: `Platform ${'ABC'[index]}` }).click();
  }
  await pressButton(page, 'Start weighing');
}

/** From Aircraft details to Live weighing, with every weight typed. */
export async function typeWeights(
  page: Page,
  weights: readonly string[],
  points = CESSNA_POINTS,
  t = ENGLISH,
): Promise<void> {
  await pressButton(page, t('common.continue'));
  await page.getByRole('switch', { name: t('scales.connection.manualEntry') }).click();
  await pressButton(page, t('scales.connection.start'));
  for (const [index, point] of points.entries()) {
    await fillField(page, t('weighing.tile.weightOf', { point }), weights[index] ?? '');
  }
}
