import fc from 'fast-check';

import { saveBrand } from '@/db/repositories/brands';
import { findReport, getLastReportSequence } from '@/db/repositories/reports';
import { saveScale } from '@/db/repositories/scales';
import {
  deleteUserTemplate,
  findTemplate,
  isTemplateUsed,
  saveTemplate,
  setTemplateHidden,
} from '@/db/repositories/templates';
import { insertWeighing, updateWeighing } from '@/db/repositories/weighings';
import { createWeighing, duplicateWeighing } from '@/domain/create-weighing';
import {
  assignScale,
  beginEditing,
  captureWeighing,
  editReading,
  finishEditing,
  reopenWeighing,
} from '@/domain/weighing-transitions';
import { listReportPaths } from '@/features/backup/stored-paths';
import { setLogo } from '@/features/settings/logo';
import { discardWeighing } from '@/features/weighing/discard-weighing';
import { useSettings } from '@/store/settings';

import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation, restartInstallation } from '../../../dev/testing/installation';
import { buildSettings } from '../../../dev/testing/report-builders';
import { buildScale } from '../../../dev/testing/scale-builders';
import { exportBackup, importBackup } from '../../../dev/testing/transfer-backup';
import { addPhotoRow, buildTemplate } from '../../../dev/testing/weighing-builders';
import { deleteReport } from './delete-report';
import { buildReportHtml } from './pdf/build-report-html';
import { saveReport } from './save-report';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../dev/testing/mocks/expo-image-manipulator'),
);

const TEMPLATE_IDS = ['t1', 't2'];
const YEAR_START = new Date(2027, 0, 1).getTime();

const indexes = fc.nat(11);
const templateIds = fc.constantFrom(...TEMPLATE_IDS);
const names = fc.constantFrom('Alpha', 'Bravo', 'Çağrı');
const createTriples = (min, max) =>
  fc.array(fc.integer({ min, max }), { minLength: 3, maxLength: 3 });
const pickItem = (items, index) => [...items][index % [...items].length];

/** Everything that makes up a saved report: its record, its page and its files. */
function observeReport({ database, files }, reportId) {
  const record = findReport(database, reportId);
  const html = buildReportHtml(record, { logo: null, photos: [] }, null);
  return {
    record,
    html,
    fileContents: listReportPaths(record).map((path) => files.readFile(path)),
  };
}

function defineCommand(name, arbitraries, run, check = () => true) {
  return fc.tuple(...arbitraries).map((values) => ({
    toString: () => `${name}(${JSON.stringify(values)})`,
    check: (model) => check(model),
    run: async (model, app) => {
      await run(model, app, ...values);
      for (const [id, issued] of model.reports) expect(observeReport(app, id)).toEqual(issued);
    },
  }));
}

const hasDraft = (model) => model.draftIds.size > 0;
const hasReport = (model) => model.reports.size > 0;

function getWeighingContext({ services }, day) {
  return { createId: services.createId, now: YEAR_START + day * 86_400_000, unitSystem: 'metric' };
}

function addDraft(model, app, weighing) {
  insertWeighing(app.database, weighing);
  model.draftIds.add(weighing.id);
}

function captureDraft(model, app, index, weights) {
  return updateWeighing(app.database, pickItem(model.draftIds, index), (weighing) =>
    captureWeighing(
      assignScale(reopenWeighing(weighing), weighing.readings[0].id, 'scale'),
      weights,
    ),
  );
}

function saveUserTemplate(app, id, arms, unitSystem = 'metric') {
  const overrides = {
    id,
    model: id,
    unitSystem,
    fwdLimit: arms[0],
    aftLimit: 2000,
    updatedAt: Date.now(),
  };
  saveTemplate(app.database, buildTemplate(overrides, arms));
}

const startWeighing = defineCommand(
  'startWeighing',
  [templateIds, names, indexes],
  (model, app, id, registration, day) => {
    if (findTemplate(app.database, id) === null) saveUserTemplate(app, id, [100, 900, 900]);
    const weighing = createWeighing(findTemplate(app.database, id), getWeighingContext(app, day));
    addDraft(model, app, { ...weighing, registration });
  },
);

const captureAndSave = defineCommand(
  'captureAndSave',
  [indexes, createTriples(1, 900)],
  async (model, app, index, weights) => {
    const weighing = captureDraft(model, app, index, weights);
    const reportId = await saveReport(app, weighing.id);
    const issued = observeReport(app, reportId);
    expect(model.issuedNumbers).not.toContain(issued.record.report.number);
    model.issuedNumbers.push(issued.record.report.number);
    model.draftIds.delete(weighing.id);
    model.reports.set(reportId, issued);
  },
  hasDraft,
);

const COMMANDS = [
  // Listed three times each, so that most sequences save several reports.
  ...Array(3).fill([startWeighing, captureAndSave]).flat(),
  defineCommand(
    'editTemplate',
    [templateIds, createTriples(-500, 1500), fc.constantFrom('metric', 'imperial')],
    (_model, app, ...values) => saveUserTemplate(app, ...values),
  ),
  defineCommand('deleteOrHideTemplate', [templateIds], (_model, { database }, id) =>
    isTemplateUsed(database, id)
      ? setTemplateHidden(database, id, true)
      : deleteUserTemplate(database, id),
  ),
  defineCommand('renameBrand', [names], (_model, app, name) =>
    saveBrand(app.database, { id: 'test-brand', name, isPredefined: false, updatedAt: Date.now() }),
  ),
  defineCommand('editScale', [names], (_model, app, name) =>
    saveScale(
      app.database,
      buildScale({ id: 'scale', name, serialNumber: name, updatedAt: Date.now() }),
    ),
  ),
  defineCommand(
    'changeSettings',
    [names, fc.constantFrom('en', 'fr', 'tr')],
    async (_model, app, name, language) => {
      const logoUri = `logos/${app.services.createId()}.png`;
      app.files.putFile(logoUri, encodeText(name));
      useSettings.setState({ companyName: name, signerName: name, language });
      await setLogo(app.database, app.services, logoUri);
      app.settings = useSettings.getState();
    },
  ),
  defineCommand(
    'editValues',
    [indexes, createTriples(1, 900)],
    (model, app, index, weights) => {
      const { id, readings } = captureDraft(model, app, index, weights);
      updateWeighing(app.database, id, (weighing) =>
        finishEditing(editReading(beginEditing(weighing), readings[0].id, { gross: 950 })),
      );
    },
    hasDraft,
  ),
  defineCommand(
    'replacePhoto',
    [indexes],
    (model, app, index) => {
      const { photos } = updateWeighing(app.database, pickItem(model.draftIds, index), (weighing) =>
        addPhotoRow({ ...weighing, photos: [] }, app.services.createId()),
      );
      app.files.putFile(photos[0].fileUri, encodeText(photos[0].id));
    },
    hasDraft,
  ),
  defineCommand(
    'discardDraft',
    [indexes],
    (model, app, index) => {
      const id = pickItem(model.draftIds, index);
      discardWeighing(app.database, app.files, id);
      model.draftIds.delete(id);
    },
    hasDraft,
  ),
  defineCommand(
    'duplicateReport',
    [indexes],
    (model, app, index) => {
      const { weighing } = pickItem([...model.reports.values()], index).record;
      const template = findTemplate(app.database, weighing.templateId);
      addDraft(model, app, duplicateWeighing(weighing, template, getWeighingContext(app, index)));
    },
    hasReport,
  ),
  defineCommand(
    'writeToSavedWeighing',
    [indexes],
    async (model, app, index) => {
      const { report, weighing } = pickItem([...model.reports.values()], index).record;
      expect(() => updateWeighing(app.database, weighing.id, reopenWeighing)).toThrow('read-only');
      expect(await saveReport(app, weighing.id)).toBe(report.id);
      discardWeighing(app.database, app.files, weighing.id);
    },
    hasReport,
  ),
  defineCommand(
    'deleteReport',
    [indexes],
    (model, app, index) => {
      const id = pickItem([...model.reports.keys()], index);
      deleteReport(app, id);
      model.reports.delete(id);
    },
    hasReport,
  ),
  defineCommand('backUp', [], async (model, app) => {
    model.backups.push({
      bytes: await exportBackup(app),
      reports: new Map(model.reports),
      draftIds: [...model.draftIds],
    });
  }),
  defineCommand(
    'restore',
    [indexes],
    async (model, app, index) => {
      const { bytes, reports, draftIds } = pickItem(model.backups, index);
      await importBackup(app, bytes);
      for (const [id, issued] of reports) model.reports.set(id, issued);
      const savedIds = [...model.reports.values()].map(({ record }) => record.weighing.id);
      model.draftIds = new Set(
        [...model.draftIds, ...draftIds].filter((id) => !savedIds.includes(id)),
      );
    },
    (model) => model.backups.length > 0,
  ),
  defineCommand('restart', [], (_model, app) => restartInstallation(app)),
];

test('no sequence of actions changes a saved report or reuses its number', async () => {
  let savedReportCount = 0;
  const property = fc.asyncProperty(
    fc.commands(COMMANDS, { maxCommands: 60, size: 'max' }),
    async (commands) => {
      const app = await createInstallation();
      useSettings.setState(buildSettings());
      saveBrand(app.database, {
        id: 'test-brand',
        name: 'Testcraft',
        isPredefined: false,
        updatedAt: 0,
      });
      const model = { reports: new Map(), draftIds: new Set(), issuedNumbers: [], backups: [] };

      await fc.asyncModelRun(() => ({ model, real: app }), commands);

      expect(getLastReportSequence(app.database, 2027)).toBe(model.issuedNumbers.length);
      savedReportCount += model.issuedNumbers.length;
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 20 });
  expect(savedReportCount).toBeGreaterThan(40);
});
