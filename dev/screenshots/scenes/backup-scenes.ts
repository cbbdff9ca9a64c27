import type { Scenes } from '../scene';

export const BACKUP_SCENES: Scenes = {
  backup: async (driver) => {
    await driver.open('/settings/backup', { sampleReportCount: 12 });
    await driver.capture('start', { isScrolled: true });
    await driver.press('backup.start');
    const { name, bytes } = await driver.app.readSharedFile();
    await driver.waitForText('backup.parts.madeTitle');
    await driver.capture('made');

    await Promise.all([
      driver.page.waitForEvent('load'),
      driver.app.controlFakes((preview) => void preview.resetInstallation()),
    ]);
    await driver.open('/settings/restore');
    await driver.capture('restore');
    await driver.pickFile('backup.restore.pick', name, bytes.slice(0, bytes.length / 2));
    await driver.waitForText('backup.restore.failed');
    await driver.capture('refused');
    await driver.pickFile('backup.restore.pickAnother', name, bytes);
    await driver.waitForText('backup.summary.safety');
    await driver.capture('summary', { isScrolled: true });
    await driver.press('backup.summary.restore');
    await driver.waitForText('backup.outcome.restored');
    await driver.capture('restored');
  },

  'large-backup': async (driver) => {
    await driver.open('/settings/backup', { sampleReportCount: 120 });
    await driver.app.controlFakes(({ files }) => {
      files.getFileSize = () => 30e6;
    });
    await driver.press('backup.start');
    await driver.waitForText('backup.parts.notShared');
    await driver.capture('parts', { isScrolled: true });
  },

  restore: async (driver) => {
    await driver.open('/settings/restore');
    await driver.app.controlFakes(({ files }) => {
      files.importFile = () => new Promise(() => undefined);
    });
    await driver.pickFile('backup.restore.pick', 'backup.zip', new Uint8Array(8));
    await driver.waitForText('backup.task.keepOpen');
    await driver.capture('in-progress');
  },
};
