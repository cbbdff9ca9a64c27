import { screen, userEvent } from '@testing-library/react-native';

import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { createTestServices } from '../../../dev/testing/create-test-services';
import { encodeText } from '../../../dev/testing/encode-text';
import { advanceTime, renderApp, startApp } from '../../../dev/testing/render-app';
import { snapshotStorage } from '../../../dev/testing/snapshot-storage';
import { storeReport } from '../../../dev/testing/store-records';

async function shareReportPdf(services) {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Share/email', disabled: false }),
  );
  return services.sharedFiles.at(-1);
}

test('start-up removes the files that a crash left behind, and no other', async () => {
  const app = await renderApp({ prepare: (context) => storeReport(context) });
  const expected = snapshotStorage(app);
  for (const path of ['photos/a.jpg', 'reports/a/A.pdf', 'temporary/restore.zip']) {
    app.services.files.putFile(path, encodeText('partial'));
  }

  await app.restart();
  await advanceTime(0);

  expect(snapshotStorage(app)).toEqual(expected);
});

test('the issued PDF is still shared after the document directory moves', async () => {
  const app = await renderApp({ prepare: (context) => storeReport(context) });
  const { id, pdfUri } = app.prepared.report;
  const issuedBytes = app.services.files.readFile(pdfUri);

  app.services.files.moveDocumentDirectory();
  await app.restart(`/reports/${id}`);

  expect((await shareReportPdf(app.services)).bytes).toEqual(issuedBytes);
});

test('a PDF that is missing after a restart is rebuilt, and its record is unchanged', async () => {
  const app = await renderApp({ prepare: (context) => storeReport(context) });
  const { id, pdfUri } = app.prepared.report;
  const expectedRows = snapshotStorage(app).rowsByTable;
  app.services.files.deletePath(pdfUri);

  await app.restart(`/reports/${id}`);

  expect((await shareReportPdf(app.services)).name).toBe('F-GXYZ_2027-003.pdf');
  expect(snapshotStorage(app).rowsByTable).toEqual(expectedRows);
});

test('a database from a newer version is refused with its bytes and files untouched', async () => {
  const services = await createTestServices();
  storeReport({ services, database: await createTestDatabase(services) });
  services.sqliteClient.execSync(`
    insert into __drizzle_migrations (hash, created_at) values ('', 9e12);
    delete from metadata;`);
  services.files.putFile('photos/known-to-the-newer-version.jpg', encodeText('photo'));
  const expectedBytes = Buffer.from(services.sqliteClient.serializeSync());

  await startApp(services);
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await advanceTime(1000);

  expect(screen.getByText(/saved by a newer version of Aplomb/)).toBeOnTheScreen();
  expect(expectedBytes.equals(services.sqliteClient.serializeSync())).toBe(true);
  expect(services.files.listFiles('')).toHaveLength(2);
});
