import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeReportRows } from '../../../dev/testing/store-records';
import { listRecentAircraft } from './recent-aircraft';

async function listAfterWeighing(registrations, text = '') {
  const database = await createTestDatabase();
  registrations.forEach((registration, index) =>
    storeReportRows(database, { registration, performedAt: index }),
  );
  return listRecentAircraft(database, text).map(({ registration }) => registration);
}

test('lists each aircraft once, by its last weighing', async () => {
  expect(await listAfterWeighing(['F-GXYZ', 'TC-ABC', 'FGXYZ'])).toEqual(['FGXYZ', 'TC-ABC']);
});

test('lists the last five', async () => {
  expect(await listAfterWeighing(['N1', 'N2', 'N3', 'N4', 'N5', 'N6'])).toEqual([
    'N6',
    'N5',
    'N4',
    'N3',
    'N2',
  ]);
});

test('treats a wildcard in the typed text as text', async () => {
  expect(await listAfterWeighing(['TC/İ%_1', 'TC/IAB1'], 'i%_')).toEqual(['TC/İ%_1']);
});
