import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';

import { raiseReportCounter } from '@/db/repositories/reports';
import { saveScale } from '@/db/repositories/scales';
import { listTemplates, setTemplateHidden } from '@/db/repositories/templates';
import { listWeighingIds } from '@/db/repositories/weighing-batches';
import { StorageFullError } from '@/domain/errors';

import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation } from '../../../dev/testing/installation';
import { buildSavedReport, buildSettings } from '../../../dev/testing/report-builders';
import { buildScale } from '../../../dev/testing/scale-builders';
import { snapshotStorage } from '../../../dev/testing/snapshot-storage';
import { storeReport, storeWeighing } from '../../../dev/testing/store-records';
import { exportBackup, importBackup } from '../../../dev/testing/transfer-backup';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildCorrection,
  buildDraft,
  buildTemplate,
} from '../../../dev/testing/weighing-builders';
import { FILE_CHUNK_BYTES, PART_LIMITS } from './backup-limits';
import { createBackup } from './create-backup';
import { planBackup } from './plan-backup';
import { TaskCancelledError } from './task';

async function createInstallationWithReports(reportCount) {
  const installation = await createInstallation();
  const template = buildTemplate();
  const reports = Array.from({ length: reportCount }, () =>
    storeReport(installation, buildSavedReport(addPhotoRow(buildCapturedWeighing(template)))),
  );
  return { ...installation, reports };
}

test('a fresh install gets back every row, file and setting', async () => {
  const source = await createInstallation();
  const { database, files } = source;
  source.settings = buildSettings({ companyName: 'Aéro Şirketi', logoUri: 'logos/new.png' });
  files.putFile('logos/new.png', encodeText('new logo'));
  const corrected = addPhotoRow({ ...buildCapturedWeighing(), corrections: [buildCorrection()] });
  const settings = buildSettings({ logoUri: 'logos/old.png' });
  storeReport(source, buildSavedReport(corrected, { settings }));
  const draft = storeWeighing(database, addPhotoRow(buildDraft(buildTemplate({ model: 'T-2' }))));
  files.putFile(draft.photos[0].fileUri, new Uint8Array(randomBytes(600_000)));
  setTemplateHidden(database, draft.templateId, true);
  setTemplateHidden(database, listTemplates(database).find((row) => row.isPredefined).id, true);
  saveScale(database, buildScale());
  raiseReportCounter(database, 2027, 9);

  const target = await createInstallation();
  const result = await importBackup(target, await exportBackup(source), { includesSettings: true });

  expect(snapshotStorage(target)).toEqual(snapshotStorage(source));
  expect(result.settings).toEqual(source.settings);
});

test('the zip file holds each PDF and photo under its stored path', async () => {
  const source = await createInstallationWithReports(1);
  const [{ report, weighing }] = source.reports;

  const entries = unzipSync(await exportBackup(source));

  expect(Object.keys(entries)).toEqual([
    'aplomb-manifest.json',
    'records/library.json',
    'records/weighings-0001.json',
    report.pdfUri,
    weighing.photos[0].fileUri,
  ]);
  expect(entries[report.pdfUri]).toEqual(source.files.readFile(report.pdfUri));
});

test('a file that the phone has lost is counted, and its report is still backed up', async () => {
  const source = await createInstallationWithReports(1);
  source.files.deletePath(source.reports[0].report.pdfUri);

  const backup = await createBackup(source, await planBackup(source, source.settings), 0);
  const result = await importBackup(await createInstallation(), source.files.readFile(backup.path));

  expect(backup.missingFileCount).toBe(1);
  expect(result).toMatchObject({ reportCount: 1, fileCount: 1 });
});

test('a large file is written and restored in bounded chunks', async () => {
  const source = await createInstallationWithReports(1);
  source.files.putFile(source.reports[0].report.pdfUri, new Uint8Array(5 * FILE_CHUNK_BYTES));
  const target = await createInstallation();
  const chunkLengths = [];
  for (const { files } of [source, target]) {
    const openReader = files.openReader.bind(files);
    jest.spyOn(files, 'openReader').mockImplementation((path) => {
      const reader = openReader(path);
      const readBytes = (offset, length) => {
        chunkLengths.push(length);
        return reader.readBytes(offset, length);
      };
      return { ...reader, readBytes };
    });
  }

  await importBackup(target, await exportBackup(source));

  expect(Math.max(...chunkLengths)).toBe(FILE_CHUNK_BYTES);
});

describe.each([
  ['size', { ...PART_LIMITS, maxBytes: 400_000 }],
  ['entry count', { ...PART_LIMITS, maxEntryCount: 150 }],
])('past the %s limit', (_limitName, limits) => {
  async function createParts() {
    const source = await createInstallationWithReports(120);
    const plan = await planBackup(source, source.settings, { limits });
    const parts = [];
    for (const index of plan.parts.keys()) {
      const { path } = await createBackup(source, plan, index);
      parts.push({ path, bytes: source.files.readFile(path) });
    }
    source.files.deletePath('temporary');
    return { source, parts };
  }

  test('the backup is split into numbered parts within the limit', async () => {
    const { parts } = await createParts();

    expect(parts.map(({ path }) => path.split('_').at(-1))).toEqual(['1-of-2.zip', '2-of-2.zip']);
    for (const { bytes } of parts) {
      expect(bytes.length).toBeLessThanOrEqual(limits.maxBytes);
      expect(Object.keys(unzipSync(bytes)).length).toBeLessThanOrEqual(limits.maxEntryCount);
    }
  });

  test('the last part restores alone, and the others complete it', async () => {
    const { source, parts } = await createParts();
    const target = await createInstallation();

    await importBackup(target, parts.pop().bytes);
    expect(listWeighingIds(target.database).length).toBeGreaterThan(0);
    for (const { bytes } of parts) await importBackup(target, bytes);

    expect(snapshotStorage(target)).toEqual(snapshotStorage(source));
  });
});

test('too little free space is reported before anything is written', async () => {
  const source = await createInstallationWithReports(1);
  source.files.putFile(source.reports[0].report.pdfUri, new Uint8Array(5e6));
  source.files.setAvailableBytes(12e6);

  await expect(exportBackup(source)).rejects.toThrow(StorageFullError);
  expect(source.files.writeCount).toBe(0);
});

test('a failure of any one write rejects and leaves no file', async () => {
  const source = await createInstallationWithReports(1);
  const expected = snapshotStorage(source);
  await exportBackup(source);
  const { writeCount } = source.files;

  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
    source.files.failWrite(writeNumber);
    await expect(exportBackup(source)).rejects.toThrow('Unable to write');
    expect(snapshotStorage(source)).toEqual(expected);
  }
});

test('a cancelled backup reports its progress until then, and leaves no file', async () => {
  const source = await createInstallationWithReports(4);
  const plan = await planBackup(source, source.settings);
  const controller = new AbortController();
  const fractions = [];
  const onProgress = (fraction) => {
    if (fractions.push(fraction) === 3) controller.abort();
  };
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000) + plan.createdAt);

  const backup = createBackup(source, plan, 0, { signal: controller.signal, onProgress });

  await expect(backup.finally(() => clock.mockRestore())).rejects.toThrow(TaskCancelledError);
  expect(fractions).toEqual([0, 0.125, 0.25]);
  expect(source.files.listFiles('temporary')).toEqual([]);
});
