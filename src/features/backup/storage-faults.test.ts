import { updateWeighing } from '@/db/repositories/weighings';
import { StorageFullError } from '@/domain/errors';
import { captureWeighing } from '@/domain/weighing-transitions';
import { addPhoto } from '@/features/photos/use-photo-mutations';
import { deleteReport } from '@/features/reports/delete-report';
import { RENDER_TIMEOUT_MS } from '@/features/reports/render-queue';
import { saveReport } from '@/features/reports/save-report';
import { discardWeighing } from '@/features/weighing/discard-weighing';

import { writeCacheFile } from '../../../dev/testing/cache-directory';
import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation, restartInstallation } from '../../../dev/testing/installation';
import { buildSavedReport, buildSettings } from '../../../dev/testing/report-builders';
import { snapshotStorage } from '../../../dev/testing/snapshot-storage';
import {
  failFileWrite,
  failRender,
  failRowWrite,
  suspendRender,
} from '../../../dev/testing/storage-faults';
import { storeReport, storeWeighing } from '../../../dev/testing/store-records';
import { encodeTestImage } from '../../../dev/testing/test-image';
import { exportBackup, importBackup } from '../../../dev/testing/transfer-backup';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildDraft,
  buildTemplate,
} from '../../../dev/testing/weighing-builders';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../dev/testing/mocks/expo-image-manipulator'),
);

const NOW = new Date(2027, 0, 9);
const template = buildTemplate();
const draft = buildDraft(template);
const captured = addPhotoRow(buildCapturedWeighing(template));
const [keptReport, deletedReport, restoredReport] = ['kept', 'deleted', 'restored'].map((id) =>
  buildSavedReport(addPhotoRow(buildCapturedWeighing(template)), {
    id,
    settings: buildSettings({ logoUri: `logos/${id}.png` }),
  }),
);
let backup;

const OPERATIONS = {
  capture: async ({ database }) =>
    updateWeighing(database, draft.id, (weighing) => captureWeighing(weighing, [1, 2, 3])),
  photo: ({ database, services }) => {
    const uri = writeCacheFile(
      'camera.jpg',
      encodeTestImage({ format: 'jpeg', width: 4, height: 3 }),
    );
    return addPhoto(database, services, captured.id, { uri, takenAt: 1 });
  },
  save: (installation) => saveReport(installation, captured.id),
  discard: async ({ database, files }) => discardWeighing(database, files, captured.id),
  delete: async (installation) => deleteReport(installation, 'deleted'),
  restore: (installation) => importBackup(installation, backup),
};

const FAULTS = {
  'file write': failFileWrite,
  'row write': failRowWrite,
  'PDF render': failRender,
  'PDF render timeout': suspendRender,
};

const CASES = [
  ['capture', 'row write'],
  ['photo', 'file write'],
  ['photo', 'row write'],
  ['save', 'PDF render'],
  ['save', 'PDF render timeout'],
  ['save', 'file write'],
  ['save', 'row write'],
  ['discard', 'row write'],
  ['delete', 'row write'],
  ['restore', 'file write'],
  ['restore', 'row write'],
];

beforeAll(async () => {
  const source = await createInstallation();
  storeReport(source, restoredReport);
  storeWeighing(source.database, { ...draft, remarks: 'Later', updatedAt: draft.updatedAt + 1 });
  backup = await exportBackup(source);
});

beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** Ids and PDFs are constant, so that every successful attempt stores the same bytes. */
async function createUsedInstallation() {
  const installation = await createInstallation();
  const { database, files, services } = installation;
  services.createId = () => 'new';
  services.renderPdf = async () => writeCacheFile('print.pdf', encodeText('%PDF new'));
  storeReport(installation, keptReport);
  storeReport(installation, deletedReport);
  storeWeighing(database, draft);
  storeWeighing(database, captured);
  files.putFile(captured.photos[0].fileUri, encodeText('photo'));
  return installation;
}

/** Resolves with the operation's error, or with null when it succeeds. */
async function attemptOperation(operationName, installation) {
  jest.setSystemTime(NOW);
  const outcome = OPERATIONS[operationName](installation).then(
    () => null,
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
  return outcome;
}

async function getFaultlessSnapshot(operationName) {
  const installation = await createUsedInstallation();
  expect(await attemptOperation(operationName, installation)).toBeNull();
  return snapshotStorage(installation);
}

/** Fails each write in turn, until the fault lies beyond the operation's last write. */
async function* failEachWrite(operationName, faultName, installation) {
  for (let position = 1; ; position += 1) {
    const clearFault = FAULTS[faultName](installation, position);
    const error = await attemptOperation(operationName, installation);
    clearFault();
    if (error === null) return;
    yield error;
  }
}

/** A killed process runs no clean-up, so every file that it wrote stays. */
function suppressCleanup({ files }) {
  return jest.spyOn(files, 'deletePath').mockImplementation(() => undefined);
}

describe.each(CASES)('%s with each %s failing in turn', (operationName, faultName) => {
  test('changes nothing, and then succeeds as if nothing had failed', async () => {
    const installation = await createUsedInstallation();
    const initialSnapshot = snapshotStorage(installation);
    const errors = [];

    for await (const error of failEachWrite(operationName, faultName, installation)) {
      errors.push(error);
      expect(snapshotStorage(installation)).toEqual(initialSnapshot);
    }

    expect(errors.length).toBeGreaterThan(0);
    expect(errors.every((error) => error instanceof StorageFullError)).toBe(
      faultName === 'row write',
    );
    expect(snapshotStorage(installation)).toEqual(await getFaultlessSnapshot(operationName));
  });

  test.each([
    ['', false],
    [' in a moved document directory', true],
  ])('and the app killed leaves a whole state after a restart%s', async (_title, isMoved) => {
    const installation = await createUsedInstallation();
    const initialSnapshot = snapshotStorage(installation);
    let cleanup = suppressCleanup(installation);
    async function restartAndSnapshot() {
      cleanup.mockRestore();
      if (isMoved) installation.files.moveDocumentDirectory();
      await restartInstallation(installation);
      cleanup = suppressCleanup(installation);
      return snapshotStorage(installation);
    }

    for await (const error of failEachWrite(operationName, faultName, installation)) {
      expect(error.message).toMatch(/^(Storage is full|Unable to|Render failed|PDF render timed)/);
      expect(await restartAndSnapshot()).toEqual(initialSnapshot);
    }

    expect(await restartAndSnapshot()).toEqual(await getFaultlessSnapshot(operationName));
  });
});
