import { expect, test } from './support/fixtures';

test('a record and a file survive an immediate reload', async ({ app, page }) => {
  await app.open();
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();

  const reload = page.waitForEvent('load');
  await app.controlFakes(({ sqliteClient, files }) => {
    sqliteClient.execSync('CREATE TABLE items (value); INSERT INTO items VALUES (7)');
    files.putFile('notes/a.txt', Uint8Array.of(1, 2, 3));
    location.reload();
  });
  await reload;

  const stored = await app.controlFakes(({ sqliteClient, files }) => ({
    rows: sqliteClient.getAllSync('SELECT value FROM items'),
    fileSize: files.getFileSize('notes/a.txt'),
  }));
  expect(stored).toEqual({ rows: [{ value: 7 }], fileSize: 3 });
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await expect(page.frameLocator('iframe').getByRole('tab', { name: 'History' })).toBeVisible();
  });

  test("the panel fills the framed app's storage", async ({ page }) => {
    await page.getByLabel('Storage full').check();
    expect(await page.evaluate(() => frames[0].aplomb.files.getAvailableBytes())).toBe(0);
  });

  test('the panel resets the app to a fresh install', async ({ page }) => {
    await page.evaluate(() => frames[0].aplomb.files.putFile('notes/a.txt', Uint8Array.of(1)));
    await page.getByRole('button', { name: 'Reset to a fresh install' }).click();
    await expect
      .poll(() => page.evaluate(() => frames[0].aplomb?.files.listFiles('notes')))
      .toEqual([]);
  });
});
