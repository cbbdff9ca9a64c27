import { buildCessnaReport } from '../../pdf-cases/sample-reports';
import type { SceneDriver, Scenes } from '../scene';

async function openReport(driver: SceneDriver): Promise<void> {
  const savedReport = buildCessnaReport({ language: driver.language }, { unitSystem: 'metric' });
  const report = { ...savedReport.report, supersedesReportId: null };
  await driver.open(`/reports/${report.id}`, { reports: [{ ...savedReport, report }] });
}

export const REPORT_SCENES: Scenes = {
  report: async (driver) => {
    const firstPage = driver.page.getByAltText('PDF page 1');
    await openReport(driver);
    await firstPage.waitFor();
    await driver.capture('view', { isScrolled: true });
    await driver.press('reports.copy.title');
    await driver.capture('copy-dialog');
    await driver.closeDialog();
    await driver.press('reports.delete.action');
    await driver.capture('delete-dialog');
    await driver.closeDialog();
    await driver.press('reports.pdf.open');
    await driver.page.getByRole('img', { name: 'PDF page 1' }).last().waitFor();
    await driver.capture('full-screen');
  },

  'missing-pdf': async (driver) => {
    // The request stays unanswered, so that the rebuild is in progress until it is aborted.
    const printRoute = new Promise<{ abort(): Promise<void> }>((resolve) => {
      void driver.page.route('**/print', resolve);
    });
    await openReport(driver);
    await driver.waitForText('reports.pdf.rebuilding.title');
    await driver.capture('rebuilding', { isScrolled: true });
    await (await printRoute).abort();
    await driver.waitForText('common.retry');
    await driver.capture('rebuild-failed', { isScrolled: true });
  },

  'old-report': async (driver) => {
    await driver.open('/history', { sampleReportCount: 10 });
    await driver.page
      .getByRole('button', { name: /Cessna 172S/ })
      .first()
      .click();
    await driver.press('reports.supersedes.title', { number: '' });
    await driver.waitForText('reports.supersededBy.message');
    await driver.capture('superseded');
  },
};
