import fc from 'fast-check';
import { zipSync } from 'fflate';

import {
  corruptText,
  editBackup,
  editCentralHeader,
  replaceInEntry,
} from '../../../dev/testing/edit-backup';
import { encodeText } from '../../../dev/testing/encode-text';
import { createInstallation } from '../../../dev/testing/installation';
import { buildSavedReport } from '../../../dev/testing/report-builders';
import { snapshotStorage } from '../../../dev/testing/snapshot-storage';
import { storeReport } from '../../../dev/testing/store-records';
import {
  exportBackup,
  importBackup,
  PICKED_BACKUP_PATH,
} from '../../../dev/testing/transfer-backup';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildTemplate,
} from '../../../dev/testing/weighing-builders';
import { BackupRefusedError } from './backup-error';
import { LIBRARY_ENTRY, MANIFEST_ENTRY } from './backup-format';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES } from './backup-limits';
import { inspectBackup } from './inspect-backup';

const BATCH_ENTRY = 'records/weighings-0001.json';
const PDF_PATH = 'reports/r1/F-GXYZ_2027-003.pdf';
const PHOTO_PATH = 'photos/p1.jpg';

let backup;
let target;
let initialSnapshot;

beforeAll(async () => {
  const source = await createInstallation();
  const weighing = addPhotoRow(buildCapturedWeighing(buildTemplate({ id: 't1' })), 'p1');
  storeReport(source, buildSavedReport(weighing, { id: 'r1' }));
  backup = await exportBackup(source);
  target = await createInstallation();
  storeReport(target);
  initialSnapshot = snapshotStorage(target);
});

const addEntry = (name) => editBackup(backup, (entries) => (entries[name] = encodeText('text')));
const removeEntry = (name) => editBackup(backup, (entries) => delete entries[name]);
const editBatch = (search, replacement) => replaceInEntry(backup, BATCH_ENTRY, search, replacement);
const editPhotoHeader = (edit) => editCentralHeader(backup, PHOTO_PATH, edit);

const RECORD_REFUSALS = [
  ['an empty file', 'truncated', () => new Uint8Array(0)],
  ['the first half of a backup', 'truncated', () => backup.slice(0, backup.length / 2)],
  ['a backup without its last byte', 'truncated', () => backup.slice(0, -1)],
  ['a PDF', 'foreign', () => encodeText('%PDF-1.4 and more text than an end record holds')],
  ['another zip file', 'foreign', () => zipSync({ 'manifest.json': encodeText('{}') })],
  ['an empty zip file', 'foreign', () => zipSync({})],
  [
    'a later format with other fields',
    'newerVersion',
    () => zipSync({ [MANIFEST_ENTRY]: encodeText('{"format":"aplomb-backup","version":2}') }),
  ],
  ['two backups in one zip file', 'multipleBackups', () => addEntry(`second/${MANIFEST_ENTRY}`)],
  ['an entry in the parent directory', 'unsafePath', () => addEntry('../notes.txt')],
  ['an entry that climbs with backslashes', 'unsafePath', () => addEntry('photos\\..\\..\\a.jpg')],
  ['an entry with an absolute path', 'unsafePath', () => addEntry('/notes.txt')],
  ['an entry with a drive letter', 'unsafePath', () => addEntry('C:/notes.txt')],
  [
    'a photo path that leaves its directory',
    'unsafePath',
    () => editBatch(PHOTO_PATH, 'photos/../SQLite/aplomb.db'),
  ],
  ['a photo path that names a directory', 'unsafePath', () => editBatch(PHOTO_PATH, 'photos/')],
  ['an absolute photo URI', 'unsafePath', () => editBatch(PHOTO_PATH, 'file:///photos/p1.jpg')],
  [
    "a PDF path in another report's directory",
    'unsafePath',
    () => editBatch('reports/r1/', 'reports/r2/'),
  ],
  ['a report id that is not a directory name', 'unsafePath', () => editBatch(/r1(?=["/])/g, '..')],
  [
    'a logo setting outside its directory',
    'unsafePath',
    () => replaceInEntry(backup, LIBRARY_ENTRY, '"logoUri":null', `"logoUri":"${PDF_PATH}"`),
  ],
  [
    'an entry past the size limit',
    'tooLarge',
    () => editPhotoHeader((header) => header.writeUInt32LE(MAX_ENTRY_BYTES + 1, 24)),
  ],
  [
    'an encrypted entry',
    'encrypted',
    () => editPhotoHeader((header) => header.writeUInt16LE(1, 8)),
  ],
  [
    'a bzip2 entry',
    'unsupportedCompression',
    () => editPhotoHeader((header) => header.writeUInt16LE(12, 10)),
  ],
  ['a changed digit in a record', 'damaged', () => corruptText(backup, '400,"tare"')],
  ['a missing records entry', 'damaged', () => removeEntry(BATCH_ENTRY)],
  ['a weight that is not a number', 'damaged', () => editBatch('"gross":400', '"gross":"400"')],
  ['a saved report with no weight', 'damaged', () => editBatch('"gross":400', '"gross":null')],
  [
    'a date that does not exist',
    'damaged',
    () => editBatch(/"performedAt":\d+/, '"performedAt":1e20'),
  ],
  [
    'a weighing without its template',
    'damaged',
    () => editBatch('"templateId":"t1"', '"templateId":"t2"'),
  ],
];

const FILE_REFUSALS = [
  ['a changed bit in the last file', 'damaged', () => corruptText(backup, `${PHOTO_PATH}PK\x07`)],
  [
    'an entry that inflates past its stated size',
    'damaged',
    () =>
      editCentralHeader(addEntry('notes.txt'), PHOTO_PATH, (header) => header.writeUInt32LE(2, 24)),
  ],
];

test.each([...RECORD_REFUSALS, ...FILE_REFUSALS])(
  '%s is refused as "%s" and changes nothing',
  async (_title, reason, createFile) => {
    await expect(importBackup(target, createFile())).rejects.toMatchObject({ reason });
    expect(snapshotStorage(target)).toEqual(initialSnapshot);
  },
);

test.each(RECORD_REFUSALS)(
  '%s is already refused by the inspection',
  async (_title, reason, createFile) => {
    target.files.putFile(PICKED_BACKUP_PATH, createFile());

    await expect(inspectBackup(target, PICKED_BACKUP_PATH)).rejects.toMatchObject({ reason });
    target.files.deletePath(PICKED_BACKUP_PATH);
  },
);

test('a file past the size limit is refused without being read', async () => {
  const reader = { size: MAX_ARCHIVE_BYTES + 1, readBytes: jest.fn(), close: jest.fn() };
  jest.spyOn(target.files, 'openReader').mockReturnValueOnce(reader);

  await expect(importBackup(target, backup)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(reader.readBytes).not.toHaveBeenCalled();
});

test('a changed byte in the zip structure is refused with a reason, or is harmless', async () => {
  const directoryLength = 400;
  const offsets = fc.integer({ min: backup.length - directoryLength, max: backup.length - 1 });
  const property = fc.asyncProperty(
    offsets,
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const bytes = backup.slice();
      bytes[offset] ^= mask;
      target.files.putFile(PICKED_BACKUP_PATH, bytes);

      const outcome = await inspectBackup(target, PICKED_BACKUP_PATH).catch((error) => error);

      expect(outcome instanceof BackupRefusedError || outcome.reportCount === 1).toBe(true);
    },
  );

  await fc.assert(property, { seed: 6, numRuns: 300 });
  target.files.deletePath(PICKED_BACKUP_PATH);
});
