import { writeCacheFile } from '../../../dev/testing/cache-directory';
import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation } from '../../../dev/testing/installation';
import { buildSavedReport, buildSettings } from '../../../dev/testing/report-builders';
import { storeReport, storeWeighing } from '../../../dev/testing/store-records';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildDraft,
  buildTemplate,
} from '../../../dev/testing/weighing-builders';
import { removeOrphanedFiles } from './remove-orphaned-files';

let installation;

beforeEach(async () => {
  installation = await createInstallation();
});

function putFiles(...paths) {
  for (const path of paths) installation.files.putFile(path, encodeText(path));
}

test('files that nothing refers to are removed, with everything temporary', async () => {
  putFiles('photos/a.jpg', 'logos/a.png', 'reports/a/A.pdf', 'temporary/backup/a.zip');

  await removeOrphanedFiles(installation, installation.settings);

  expect(installation.files.listFiles('')).toEqual([]);
});

test("the files of a report, a draft and the logo setting stay, as does the database's", async () => {
  const settings = buildSettings({ logoUri: 'logos/old.png' });
  storeReport(installation, buildSavedReport(addPhotoRow(buildCapturedWeighing()), { settings }));
  storeWeighing(installation.database, addPhotoRow(buildDraft(), 'draft'));
  putFiles('photos/draft.jpg', 'logos/current.png', 'SQLite/aplomb.db');
  const expected = installation.files.listFiles('');

  await removeOrphanedFiles(installation, buildSettings({ logoUri: 'logos/current.png' }));

  expect(installation.files.listFiles('')).toEqual(expected);
});

test('the photos past the first page of rows stay', async () => {
  const template = buildTemplate();
  for (let index = 0; index < 340; index += 1) {
    const ids = ['a', 'b', 'c'].map((suffix) => `${index}${suffix}`);
    storeWeighing(
      installation.database,
      ids.reduce((draft, id) => addPhotoRow(draft, id), buildDraft(template)),
    );
    putFiles(...ids.map((id) => `photos/${id}.jpg`));
  }

  await removeOrphanedFiles(installation, installation.settings);

  expect(installation.files.listFiles('')).toHaveLength(1020);
});

test('a file that is written during the removal, before its row, stays', async () => {
  const { files } = installation;

  const removal = removeOrphanedFiles(installation, installation.settings);
  await files.importFile(writeCacheFile('a.jpg', encodeText('photo')), 'photos/a.jpg');
  await removal;

  expect(files.listFiles('')).toEqual(['photos/a.jpg']);
});

test('a write that began before the removal postpones it to the next launch', async () => {
  const { files } = installation;
  files.openWriter('temporary/restored-file');

  await removeOrphanedFiles(installation, installation.settings);
  expect(files.listFiles('')).toHaveLength(1);
  files.relaunch();
  await removeOrphanedFiles(installation, installation.settings);

  expect(files.listFiles('')).toEqual([]);
});

test('nothing is removed when the database cannot be read', async () => {
  storeReport(installation);
  installation.services.sqliteClient.execSync('alter table reports rename to unreadable');

  await expect(removeOrphanedFiles(installation, installation.settings)).rejects.toThrow();
  expect(installation.files.listFiles('')).toHaveLength(1);
});
