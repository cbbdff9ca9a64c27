import { openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const REPORT_COUNT = 3;

async function shareNewestReport(app, page) {
  await openTab(page, 'Home');
  await page
    .getByRole('button', { name: /\d\s(kg|lb)/ })
    .first()
    .click();
  await page.getByAltText('PDF page 1').waitFor();
  await pressButton(page, 'Share/email');
  return app.readSharedFile();
}

test('a backup brings the reports, their PDF and the settings to a fresh install', async ({
  app,
  page,
}) => {
  await app.open();
  await app.addSampleData(REPORT_COUNT);
  const issuedPdf = await shareNewestReport(app, page);
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await pressButton(page, /3 reports to back up/);
  await pressButton(page, 'Back up now');
  const backup = await app.readSharedFile();
  await expect(page.getByText('Backup made')).toBeVisible();

  await app.controlFakes((preview) => void preview.resetInstallation());
  await expect(page.getByText('No reports yet – start a new weighing')).toBeVisible();
  await openTab(page, 'Settings');
  await pressButton(page, /Backup and restore/);
  await pressButton(page, /Restore from a backup/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup file');
  const buffer = Buffer.from(backup.bytes);
  await (await fileChooser).setFiles({ name: backup.name, mimeType: 'application/zip', buffer });
  await expect(page.getByText('3 are new to this phone')).toBeVisible();
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await expect(page.getByRole('button', { name: /3 reports to back up/ })).toBeVisible();
  const restoredPdf = await shareNewestReport(app, page);
  expect(Buffer.from(restoredPdf.bytes).equals(issuedPdf.bytes)).toBe(true);
});
