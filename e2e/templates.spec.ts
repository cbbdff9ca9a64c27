import { expect, test } from './support/fixtures';

// What needs real layout and gestures. Jest covers the rest of the templates.

test.beforeEach(async ({ app, page }) => {
  await app.open({ url: '/templates' });
  await page.getByRole('searchbox').fill('172S');
  await page.getByText('172S Skyhawk SP').click();
  await page.getByRole('button', { name: 'Duplicate' }).click();
});

test('a refused save scrolls to the first error', async ({ page }) => {
  await page.getByLabel('Point 2 arm').fill('');
  await page.getByLabel('Unusable fuel weight').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Enter the arm/)).toBeInViewport({ ratio: 1 });
});

test('a swipe reveals Delete and does not open the template', async ({ page }) => {
  await page.getByRole('button', { name: 'Save' }).click();
  const row = page.getByRole('button', { name: /^172S Skyhawk SP \(copy\)/ });
  await row.dragTo(row, {
    sourcePosition: { x: 250, y: 20 },
    targetPosition: { x: 100, y: 20 },
    steps: 10,
  });
  await page.getByRole('button', { name: 'Delete 172S Skyhawk SP (copy)' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Template deleted')).toBeVisible();
  await expect(row).toHaveCount(0);
});
