import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton } from './controls';

/** From any tab to the Template editor, with a Cessna model and three arms typed. */
export async function beginTemplate(
  page: Page,
  model: string,
  arms: readonly string[],
): Promise<void> {
  await openTab(page, 'Templates');
  await pressButton(page, 'New template');
  await pressButton(page, 'Brand');
  await page.getByRole('dialog').getByText('Cessna').click();
  await fillField(page, 'Model name', model);
  for (const [index, arm] of arms.entries()) await fillField(page, `Point ${index + 1} arm`, arm);
}
