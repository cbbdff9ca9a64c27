import { expect, type Locator, type Page } from '@playwright/test';

export const CESSNA_POINTS = ['Nose wheel', 'Left main wheel', 'Right main wheel'];

/** Covered stack screens stay in the page, so text is looked up among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** From Home to Aircraft details, with the template and the registration filled in. */
export async function beginWeighing(
  page: Page,
  model: string,
  registration: string,
): Promise<void> {
  await pressButton(page, 'New weighing');
  await pressButton(page, 'Template');
  await page.getByPlaceholder('Search brand or model').filter({ visible: true }).fill(model);
  await page.getByRole('dialog').getByText(model).first().click();
  await expect(page.getByRole('textbox', { name: 'Serial number' })).toBeVisible();
  await fillField(page, 'Registration', registration);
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
): Promise<void> {
  await pressButton(page, 'Continue');
  await page.getByRole('switch', { name: 'Manual entry' }).click();
  await pressButton(page, 'Start weighing');
  for (const [index, point] of points.entries()) {
    await fillField(page, `${point} weight`, weights[index] ?? '');
  }
}

export async function pressBack(page: Page): Promise<void> {
  await pressButton(page, 'Back');
}

export async function expectTexts(page: Page, texts: readonly (string | RegExp)[]): Promise<void> {
  for (const text of texts) await expect(getVisibleText(page, text).first()).toBeVisible();
}
