import { listBrands, saveBrand } from '@/db/repositories/brands';
import { findReport, getLastReportSequence, raiseReportCounter } from '@/db/repositories/reports';
import { listScales, saveScale } from '@/db/repositories/scales';
import { findTemplate, listTemplates, saveTemplate } from '@/db/repositories/templates';
import { findWeighing } from '@/db/repositories/weighings';
import { deleteReport } from '@/features/reports/delete-report';

import { editBackup, replaceInEntry } from '../../../dev/testing/edit-backup';
import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation } from '../../../dev/testing/installation';
import { buildSavedReport, buildSettings } from '../../../dev/testing/report-builders';
import { buildScale } from '../../../dev/testing/scale-builders';
import { snapshotStorage } from '../../../dev/testing/snapshot-storage';
import { storeReport, storeTemplate, storeWeighing } from '../../../dev/testing/store-records';
import { exportBackup, importBackup } from '../../../dev/testing/transfer-backup';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildDraft,
  buildTemplate,
} from '../../../dev/testing/weighing-builders';
import { TaskCancelledError } from './task';

let source;
let target;

beforeEach(async () => {
  source = await createInstallation();
  target = await createInstallation();
});

async function restoreSource(options) {
  return importBackup(target, await exportBackup(source), options);
}

function storeNewTemplate({ database }, overrides) {
  const template = buildTemplate(overrides);
  storeTemplate(database, template);
  return template;
}

describe('saved reports', () => {
  test("the phone's own reports stay beside the restored ones", async () => {
    const restored = storeReport(source);
    const own = storeReport(target);

    await restoreSource();

    expect(findReport(target.database, own.report.id)).toEqual(own);
    expect(findReport(target.database, restored.report.id)).toEqual(restored);
  });

  test('a report and its PDF are not overwritten by a later one with the same id', async () => {
    const own = storeReport(target);
    storeReport(source, {
      ...own,
      weighing: { ...own.weighing, operator: 'Other', updatedAt: 9e12 },
    });
    source.files.putFile(own.report.pdfUri, encodeText('%PDF other'));
    const expected = snapshotStorage(target);

    await restoreSource();

    expect(snapshotStorage(target)).toEqual(expected);
  });

  test('two reports with one number are both kept and counted', async () => {
    storeReport(source, buildSavedReport(undefined, { number: '2027-001' }));
    storeReport(source, buildSavedReport(undefined, { number: '2027-002' }));
    storeReport(target, buildSavedReport(undefined, { number: '2027-001' }));

    expect(await restoreSource()).toMatchObject({ reportCount: 2, sharedNumberCount: 2 });
  });

  test("each year's counter becomes the higher of the two", async () => {
    raiseReportCounter(source.database, 2026, 40);
    raiseReportCounter(source.database, 2027, 2);
    raiseReportCounter(target.database, 2026, 7);
    raiseReportCounter(target.database, 2027, 5);

    await restoreSource();

    expect([2026, 2027].map((year) => getLastReportSequence(target.database, year))).toEqual([
      40, 5,
    ]);
  });

  test('a report that the phone has gets back a lost photo', async () => {
    const saved = storeReport(source, buildSavedReport(addPhotoRow(buildCapturedWeighing())));
    storeReport(target, saved);
    target.files.deletePath(saved.weighing.photos[0].fileUri);

    expect(await restoreSource()).toMatchObject({ reportCount: 0, fileCount: 1 });
    expect(snapshotStorage(target)).toEqual(snapshotStorage(source));
  });

  test('one weighing that was saved on two phones gives two independent reports', async () => {
    const weighing = addPhotoRow(buildCapturedWeighing());
    storeReport(source, buildSavedReport({ ...weighing, remarks: 'Other phone' }, { id: 'other' }));
    storeReport(target, buildSavedReport(weighing, { id: 'own' }));

    await restoreSource();
    deleteReport(target, 'own');

    const restored = findReport(target.database, 'other').weighing;
    expect(restored.remarks).toBe('Other phone');
    expect(target.files.readFile(restored.photos[0].fileUri)).toEqual(
      source.files.readFile(weighing.photos[0].fileUri),
    );
  });
});

describe('unfinished weighings', () => {
  test.each([
    ['later', 2, 'Backup'],
    ['equally recent', 1, 'Phone'],
    ['earlier', 0, 'Phone'],
  ])(
    "with the backup's copy %s (%i), the remarks are from: %s",
    async (_age, updatedAt, expected) => {
      const draft = buildDraft();
      storeWeighing(source.database, { ...draft, remarks: 'Backup', updatedAt });
      storeWeighing(target.database, { ...draft, remarks: 'Phone', updatedAt: 1 });

      await restoreSource();

      expect(findWeighing(target.database, draft.id).remarks).toBe(expected);
    },
  );

  test('a later draft never replaces the report that it became', async () => {
    const weighing = buildCapturedWeighing();
    storeWeighing(source.database, { ...weighing, updatedAt: 9e12 });
    const own = storeReport(target, buildSavedReport(weighing));

    await restoreSource();

    expect(findReport(target.database, own.report.id)).toEqual(own);
  });

  test('a report replaces the draft that it was saved from', async () => {
    const weighing = storeWeighing(target.database);
    const saved = storeReport(source, buildSavedReport(weighing));

    await restoreSource();

    expect(findWeighing(target.database, weighing.id)).toEqual(saved.weighing);
  });

  test('a draft that was continued later stays beside the report', async () => {
    const draft = storeWeighing(target.database, { ...buildCapturedWeighing(), updatedAt: 2 });
    const saved = storeReport(source, buildSavedReport({ ...draft, updatedAt: 1 }));

    await restoreSource();

    expect(findWeighing(target.database, draft.id)).toEqual(draft);
    expect(findReport(target.database, saved.report.id).result).toEqual(saved.result);
  });
});

describe('templates, brands and scales', () => {
  test.each([
    [2, 'Backup'],
    [1, 'Phone'],
  ])(
    "the backup's updatedAt of %i against 1 keeps the rows from: %s",
    async (updatedAt, expected) => {
      for (const [{ database }, name, time] of [
        [source, 'Backup', updatedAt],
        [target, 'Phone', 1],
      ]) {
        saveBrand(database, { id: 'b', name, isPredefined: false, updatedAt: time });
        saveTemplate(
          database,
          buildTemplate({ id: 't', brandId: 'b', model: name, updatedAt: time }),
        );
        saveScale(database, buildScale({ name, updatedAt: time }));
      }

      await restoreSource();

      expect(findTemplate(target.database, 't')).toMatchObject({
        brandName: expected,
        model: expected,
      });
      expect(listScales(target.database)).toMatchObject([{ name: expected }]);
    },
  );

  test.each([
    ['z-526 tréner', 'Z-526 Trener', 'z-526 tréner (2)'],
    ['M'.repeat(60), 'M'.repeat(60), `${'M'.repeat(56)} (2)`],
  ])('a template named "%s" is kept beside its namesake', async (model, ownModel, expected) => {
    const restored = storeNewTemplate(source, { model });
    const own = storeNewTemplate(target, { model: ownModel });

    expect(await restoreSource()).toMatchObject({ renamedTemplateCount: 1 });
    expect(findTemplate(target.database, own.id).model).toBe(ownModel);
    expect(findTemplate(target.database, restored.id).model).toBe(expected);
  });

  test('a brand that both phones added becomes one brand', async () => {
    const restored = storeNewTemplate(source, {
      brandId: 'other',
      brandName: 'ZLIN',
      model: 'Z-42',
    });
    storeNewTemplate(target, { brandId: 'own', brandName: 'Zlín' });

    await restoreSource();

    expect(listBrands(target.database).filter((brand) => !brand.isPredefined)).toHaveLength(1);
    expect(findTemplate(target.database, restored.id).brandId).toBe('own');
  });

  test("a predefined template takes the hidden flag and keeps the catalogue's figures", async () => {
    const predefined = listTemplates(source.database)[0];
    saveTemplate(source.database, { ...predefined, aftLimit: 1, isHidden: true, updatedAt: 5 });

    await restoreSource();

    expect(findTemplate(target.database, predefined.id)).toMatchObject({
      ...predefined,
      isHidden: true,
      updatedAt: 5,
    });
  });

  test('a report on a template from a later catalogue restores', async () => {
    const template = buildTemplate({ isPredefined: true, key: 'later-type' });
    const saved = storeReport(source, buildSavedReport(buildCapturedWeighing(template)));

    await restoreSource();

    expect(findReport(target.database, saved.report.id)).toEqual(saved);
  });
});

describe('settings', () => {
  beforeEach(() => {
    source.settings = buildSettings({ logoUri: 'logos/a.png' });
    source.files.putFile('logos/a.png', encodeText('logo'));
  });

  test('the logo is not copied when the settings are excluded', async () => {
    expect(await restoreSource()).toMatchObject({ settings: null });
    expect(target.files.listFiles('')).toEqual([]);
  });

  test('the settings name no logo when the backup lacks its file', async () => {
    const backup = editBackup(
      await exportBackup(source),
      (entries) => delete entries['logos/a.png'],
    );

    const { settings } = await importBackup(target, backup, { includesSettings: true });

    expect(settings.logoUri).toBeNull();
  });
});

test('restoring twice changes nothing, whatever the first restore had to resolve', async () => {
  const weighing = addPhotoRow(buildCapturedWeighing());
  storeReport(source, buildSavedReport(weighing, { id: 'other' }));
  storeReport(target, buildSavedReport(weighing, { id: 'own' }));
  storeNewTemplate(source, { brandId: 'other', brandName: 'Zlin' });
  storeNewTemplate(target, { brandId: 'own', brandName: 'Zlin' });
  storeWeighing(source.database, buildDraft());
  await restoreSource();
  const expected = snapshotStorage(target);

  const result = await restoreSource();

  expect(snapshotStorage(target)).toEqual(expected);
  expect(Object.values(result).filter(Boolean)).toEqual([]);
});

test('a conflict in the last row rolls back every record and file', async () => {
  storeReport(source);
  const last = storeReport(source);
  const own = storeReport(target);
  const [lastId, ownId] = [last, own].map(({ weighing }) => `"${weighing.readings[2].id}"`);
  const backup = replaceInEntry(
    await exportBackup(source),
    'records/weighings-0001.json',
    lastId,
    ownId,
  );
  const expected = snapshotStorage(target);

  await expect(importBackup(target, backup)).rejects.toThrow();
  expect(snapshotStorage(target)).toEqual(expected);
});

test.each([1, 2])('cancelling after file %i of 2 leaves no trace', async (fileNumber) => {
  storeReport(source, buildSavedReport(addPhotoRow(buildCapturedWeighing())));
  const expected = snapshotStorage(target);
  const controller = new AbortController();
  const moveFile = target.files.moveFile.bind(target.files);
  const moveSpy = jest.spyOn(target.files, 'moveFile').mockImplementation(async (...paths) => {
    await moveFile(...paths);
    if (moveSpy.mock.calls.length === fileNumber) controller.abort();
  });

  await expect(restoreSource({ signal: controller.signal })).rejects.toThrow(TaskCancelledError);
  expect(snapshotStorage(target)).toEqual(expected);
});
