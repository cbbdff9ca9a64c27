import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

// What needs real layout and gestures. Jest covers the rest of the templates.

test.beforeEach(async ({ app, page }) => {
  await app.open({ url: '/templates' });
  await page.getByRole('searchbox').fill('172S');
  await page.getByText('172S Skyhawk SP').click();
  await pressButton(page, 'Duplicate');
});

test('a refused save scrolls to the first error', async ({ page }) => {
  await page.getByLabel('Point 2 arm').fill('');
  await page.getByLabel('Unusable fuel weight').fill('0');
  await pressButton(page, 'Save');
  await expect(page.getByText(/^Enter the arm/)).toBeInViewport({ ratio: 1 });
});

test('a swipe reveals Delete and does not open the template', async ({ page }) => {
  await pressButton(page, 'Save');
  const row = page.getByRole('button', { name: /^172S Skyhawk SP \(copy\)/ });
  await row.dragTo(row, {
    sourcePosition: { x: 250, y: 20 },
    targetPosition: { x: 100, y: 20 },
    steps: 10,
  });
  await pressButton(page, 'Delete 172S Skyhawk SP (copy)');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Template deleted')).toBeVisible();
  await expect(row).toHaveCount(0);
});
