import { act, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { useSettings } from '@/store/settings';

import { corruptText, replaceInEntry } from '../../../dev/testing/edit-backup';
import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation } from '../../../dev/testing/installation';
import { pressControl } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { buildSavedReport, buildSettings } from '../../../dev/testing/report-builders';
import { snapshotStorage } from '../../../dev/testing/snapshot-storage';
import { storeReport, storeWeighing } from '../../../dev/testing/store-records';
import { exportBackup } from '../../../dev/testing/transfer-backup';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildDraft,
} from '../../../dev/testing/weighing-builders';
import { MANIFEST_ENTRY } from './backup-format';

const savedReport = buildSavedReport(addPhotoRow(buildCapturedWeighing(), 'p1'));
let backup;

beforeAll(async () => {
  const source = await createInstallation();
  source.settings = buildSettings({ companyName: 'Hangar Sud' });
  storeReport(source, savedReport);
  storeWeighing(source.database, buildDraft(savedReport.weighing.templateSnapshot));
  backup = await exportBackup(source);
});

async function pickFile(bytes, options = {}) {
  const app = await renderApp({ url: '/settings/backup', ...options });
  app.services.documentsToPick.push({ name: 'backup.zip', bytes });
  await pressControl(/Restore from a backup/);
  await pressControl('Choose a backup file');
  return app;
}

/** Starts a restore that stays at its first file until the returned function is called. */
async function startSuspendedRestore() {
  const app = await pickFile(backup);
  const { files } = app.services;
  const moveFile = files.moveFile.bind(files);
  let resume;
  jest
    .spyOn(files, 'moveFile')
    .mockImplementationOnce((...paths) =>
      new Promise((resolve) => (resume = resolve)).then(() => moveFile(...paths)),
    );
  await screen.findByRole('button', { name: 'Restore' });
  const snapshot = snapshotStorage(app);
  await pressControl('Restore');
  await screen.findByRole('progressbar');
  return { app, snapshot, resumeRestore: () => act(async () => resume()) };
}

test('closing the picker leaves the screen as it was', async () => {
  await renderApp({ url: '/settings/restore' });

  await pressControl('Choose a backup file');

  expect(screen.getByText('Bring your records back')).toBeOnTheScreen();
});

test('the contents are shown before anything is restored', async () => {
  const app = await pickFile(backup);

  expect(await screen.findByLabelText('Reports, 1, 1 is new to this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unfinished weighings, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('PDFs and images, 2')).toBeOnTheScreen();
  expect(snapshotStorage(app).rowsByTable.weighings).toEqual([]);
});

test('a fresh install takes the records and the settings', async () => {
  const app = await pickFile(backup);

  await pressControl('Restore');
  await screen.findByText('Backup restored');
  await pressControl('Done');

  expect(await screen.findByText('1 report to back up')).toBeOnTheScreen();
  expect(app.services.files.listFiles('temporary')).toEqual([]);
  await app.restart();
  expect(useSettings.getState().companyName).toBe('Hangar Sud');
});

test('a phone with its own signer keeps its settings by default', async () => {
  await pickFile(backup, { settings: { signerName: 'Own signer' } });

  await pressControl('Restore');

  expect(await screen.findByText('This phone’s settings were kept.')).toBeOnTheScreen();
  expect(useSettings.getState()).toMatchObject({ companyName: '', signerName: 'Own signer' });
});

test('the switch applies the settings on a phone that has its own', async () => {
  await pickFile(backup, { settings: { signerName: 'Own signer' } });

  await userEvent.press(await screen.findByRole('switch', { name: /Restore settings too/ }));
  await pressControl('Restore');

  await screen.findByText('Backup restored');
  expect(useSettings.getState()).toMatchObject({ companyName: 'Hangar Sud', signerName: '' });
});

test('settings that cannot be stored are reported, and the records stay', async () => {
  const app = await pickFile(backup);
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressControl('Restore');

  expect(await screen.findByText(/The settings could not be saved/)).toBeOnTheScreen();
  expect(snapshotStorage(app).rowsByTable.reports).toHaveLength(1);
});

test('shared report numbers and renamed templates are pointed out', async () => {
  await pickFile(backup, { prepare: (context) => storeReport(context) });

  await pressControl('Restore');

  expect(await screen.findByText(/2 reports now have the same number/)).toBeOnTheScreen();
  expect(screen.getByText(/1 template had a name that was taken/)).toBeOnTheScreen();
});

test('one part of a backup leads on to the next, which may add nothing', async () => {
  const firstPart = replaceInEntry(backup, MANIFEST_ENTRY, '"partCount":1', '"partCount":2');
  const { services } = await pickFile(firstPart);
  services.documentsToPick.push({ name: 'second.zip', bytes: backup });

  await pressControl('Restore');
  await pressControl('Choose the next part');
  await screen.findByText('All are on this phone');
  await pressControl('Restore');

  expect(await screen.findByText('No new records')).toBeOnTheScreen();
});

test.each([
  [/not an Aplomb backup/, () => encodeText('Not a zip file')],
  [/its end is missing/, () => backup.slice(0, 5000)],
  [
    /newer version of Aplomb/,
    () => replaceInEntry(backup, MANIFEST_ENTRY, '"version":1', '"version":2'),
  ],
])('a refused file gets the message %s and is not kept', async (message, createFile) => {
  const app = await pickFile(createFile());

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  expect(app.services.files.listFiles('')).toEqual([]);
});

test('a corrupt photo is named as damage during the restore', async () => {
  await pickFile(corruptText(backup, 'photos/p1.jpgPK\x07'));

  await pressControl('Restore');

  expect(await screen.findByText(/This backup is damaged/)).toBeOnTheScreen();
});

test('a full disk keeps the chosen file, and the restore works once there is room', async () => {
  const { services } = await pickFile(backup);
  await screen.findByRole('button', { name: 'Restore' });
  services.files.setAvailableBytes(0);

  await pressControl('Restore');
  await screen.findByText(/storage is full/);
  services.files.setAvailableBytes();
  await pressControl('Restore');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('Cancel returns to the contents and leaves no trace', async () => {
  const { app, snapshot, resumeRestore } = await startSuspendedRestore();
  expect(useKeepAwake).toHaveBeenCalled();

  await pressControl('Cancel');
  await resumeRestore();

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(snapshotStorage(app)).toEqual(snapshot);
});

test('Back during a restore asks first, and Continue lets it finish', async () => {
  const { resumeRestore } = await startSuspendedRestore();

  await pressControl('Back');
  await pressControl('Continue');
  await advanceTime(200);
  await resumeRestore();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('leaving the screen deletes the copy of the chosen file', async () => {
  const app = await pickFile(backup);
  await screen.findByRole('button', { name: 'Restore' });

  await pressControl('Back');

  expect(app.services.files.listFiles('')).toEqual([]);
});
