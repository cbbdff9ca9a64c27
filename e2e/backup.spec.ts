import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/preview-app';

const REPORT_COUNT = 3;

async function shareNewestReport(app: PreviewApp, page: Page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page
    .getByRole('button', { name: /\d\s(kg|lb)/ })
    .first()
    .click();
  await page.getByAltText('PDF page 1').waitFor();
  await page.getByRole('button', { name: 'Share/email' }).click();
  return app.readSharedFile();
}

test('a backup brings the reports, their PDF and the settings to a fresh install', async ({
  app,
  page,
}) => {
  await app.open();
  await app.addSampleData(REPORT_COUNT);
  const issuedPdf = await shareNewestReport(app, page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('button', { name: /3 reports to back up/ }).click();
  await page.getByRole('button', { name: 'Back up now' }).click();
  const backup = await app.readSharedFile();
  await expect(page.getByText('Backup made')).toBeVisible();

  await app.controlFakes((preview) => void preview.resetInstallation());
  await expect(page.getByText('No reports yet – start a new weighing')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Backup and restore/ }).click();
  await page.getByRole('button', { name: /Restore from a backup/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  const buffer = Buffer.from(backup.bytes);
  await (await fileChooser).setFiles({ name: backup.name, mimeType: 'application/zip', buffer });
  await expect(page.getByText('3 are new to this phone')).toBeVisible();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await expect(page.getByRole('button', { name: /3 reports to back up/ })).toBeVisible();
  const restoredPdf = await shareNewestReport(app, page);
  expect(Buffer.from(restoredPdf.bytes).equals(issuedPdf.bytes)).toBe(true);
});
