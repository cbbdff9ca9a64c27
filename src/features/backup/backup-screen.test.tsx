import { screen } from '@testing-library/react-native';

import { getBackupStatus } from '@/db/repositories/backups';
import { setMetadata } from '@/db/repositories/metadata';

import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';
import { buildSavedReport } from '../../../dev/testing/report-builders';
import { storeReport } from '../../../dev/testing/store-records';
import { PART_LIMITS, RECORDS_PER_BATCH } from './backup-limits';

const BACKUP_TIME = new Date(2027, 0, 5, 14, 30).getTime();

function renderBackupScreen() {
  return renderApp({
    url: '/settings/backup',
    prepare: (context) => storeReport(context, buildSavedReport(undefined, { createdAt: 1 })),
  });
}

test('Settings shows the date of the last backup and how many reports are newer', async () => {
  await renderApp({
    url: '/settings',
    prepare: (context) => {
      setMetadata(context.database, 'lastBackupAt', BACKUP_TIME);
      for (const offset of [-1, 1, 2])
        storeReport(context, buildSavedReport(undefined, { createdAt: BACKUP_TIME + offset }));
    },
  });

  await pressControl(/Last backup 5 Jan 2027\s2 reports are newer/);

  expect(await screen.findByText('5 Jan 2027, 14:30')).toBeOnTheScreen();
});

test('before the first backup every report is counted', async () => {
  await renderBackupScreen();

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  expect(screen.getByText('1 report to back up')).toBeOnTheScreen();
});

test('a backup goes to the share sheet as one zip file and updates the status', async () => {
  const app = await renderBackupScreen();

  await pressControl('Back up now');

  expect(await screen.findByText('No newer reports')).toBeOnTheScreen();
  expect(app.services.sharedFiles).toMatchObject([
    {
      name: expect.stringMatching(/^aplomb-backup_\d{4}-\d\d-\d\d_\d{4}\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

test('sharing again sends the same file without writing it again', async () => {
  const { services } = await renderBackupScreen();
  await pressControl('Back up now');
  await screen.findByText('Backup made');
  const { writeCount } = services.files;

  await pressControl(/Share again/);

  expect(services.sharedFiles).toHaveLength(2);
  expect(services.files.writeCount).toBe(writeCount);
});

test('a lost PDF is pointed out after the backup', async () => {
  const app = await renderBackupScreen();
  app.services.files.deletePath(app.prepared.report.pdfUri);

  await pressControl('Back up now');

  expect(await screen.findByText(/1 file is missing from this backup/)).toBeOnTheScreen();
});

test('a full disk is named, and the backup works once there is room', async () => {
  const { services } = await renderBackupScreen();
  services.files.setAvailableBytes(0);

  await pressControl('Back up now');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  services.files.setAvailableBytes();
  await pressControl('Back up now');

  expect(await screen.findByText('Backup made')).toBeOnTheScreen();
  expect(screen.queryByText(/storage is full/)).not.toBeOnTheScreen();
});

test('a share sheet that fails does not count as a backup', async () => {
  const app = await renderBackupScreen();
  jest.spyOn(app.services, 'shareFile').mockRejectedValue(new Error('No activity'));

  await pressControl('Back up now');

  expect(await screen.findByText('The backup was not made')).toBeOnTheScreen();
  expect(getBackupStatus(app.database).lastBackupAt).toBeNull();
});

test('a backup past 2 GB counts only when every part has been shared', async () => {
  const { services, database } = await renderApp({
    url: '/settings/backup',
    prepare: (context) => Array.from({ length: RECORDS_PER_BATCH + 1 }, () => storeReport(context)),
  });
  const getFileSize = services.files.getFileSize.bind(services.files);
  const pdfSize = PART_LIMITS.maxBytes / (RECORDS_PER_BATCH + 0.5);
  jest
    .spyOn(services.files, 'getFileSize')
    .mockImplementation((path) => (path.endsWith('.pdf') ? pdfSize : getFileSize(path)));

  await pressControl('Back up now');
  await pressControl('Share part 1 of 2');
  await screen.findByRole('button', { name: 'Share part 2 of 2' });
  expect(getBackupStatus(database).lastBackupAt).toBeNull();
  await pressControl('Share part 2 of 2');

  expect(await screen.findByText('Backup made')).toBeOnTheScreen();
  expect(getBackupStatus(database).lastBackupAt).not.toBeNull();
  expect(services.sharedFiles.map(({ name }) => name.slice(-10))).toEqual([
    '1-of-2.zip',
    '2-of-2.zip',
  ]);
});
