import { findReport } from '@/db/repositories/reports';

import { createInstallation } from '../../../dev/testing/installation';
import { saveTestReport } from '../../../dev/testing/store-records';
import { deleteReport } from './delete-report';
import { writeReportCopy } from './write-report-copy';

const logoUri = 'logos/a.png';

let context;

beforeEach(async () => {
  context = await createInstallation();
  context.services.files.putFile(logoUri, Buffer.from('logo'));
});

test('deletes the record with its PDF, copies, photos and unused logo', async () => {
  const photos = [{ id: 'a', fileUri: 'photos/a.jpg', takenAt: 0 }];
  const savedReport = await saveTestReport(context, { photos }, { logoUri });
  await writeReportCopy(context.services, savedReport, { language: 'fr', unitSystem: 'metric' });

  deleteReport(context, savedReport.report.id);

  expect(findReport(context.database, savedReport.report.id)).toBeNull();
  expect(context.services.files.listFiles('')).toEqual([]);
});

test('keeps a logo that Settings uses', async () => {
  const { report } = await saveTestReport(context, {}, { logoUri });
  deleteReport({ ...context, settings: { ...context.settings, logoUri } }, report.id);
  expect(context.services.files.listFiles('')).toEqual([logoUri]);
});

test('keeps the logo and the PDF of another report', async () => {
  const { report } = await saveTestReport(context, {}, { logoUri });
  const other = await saveTestReport(context, {}, { logoUri });
  deleteReport(context, report.id);
  expect(context.services.files.listFiles('')).toEqual([logoUri, other.report.pdfUri]);
});

test('keeps every file when the rows cannot be deleted', async () => {
  const { report } = await saveTestReport(context, {}, { logoUri });
  context.services.sqliteClient.execSync('PRAGMA query_only = on');
  expect(() => deleteReport(context, report.id)).toThrow();
  expect(context.services.files.listFiles('')).toEqual([logoUri, report.pdfUri]);
});

test('succeeds when a file cannot be deleted', async () => {
  const { report } = await saveTestReport(context);
  jest.spyOn(context.services.files, 'deletePath').mockImplementationOnce(() => {
    throw new Error('File is locked');
  });
  deleteReport(context, report.id);
  expect(findReport(context.database, report.id)).toBeNull();
});
