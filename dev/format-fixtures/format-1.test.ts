import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBackupStatus, listReportCounters } from '@/db/repositories/backups';
import { listBrands } from '@/db/repositories/brands';
import { findReport } from '@/db/repositories/reports';
import { listScales } from '@/db/repositories/scales';
import { findTemplate, listTemplates } from '@/db/repositories/templates';
import { listWeighingIds, readWeighingBatch } from '@/db/repositories/weighing-batches';
import { findWeighing } from '@/db/repositories/weighings';
import { buildReportHtml } from '@/features/reports/pdf/build-report-html';

import { encodeText } from '../testing/encode-text';
import { createInstallation } from '../testing/installation';
import { importBackup } from '../testing/transfer-backup';

const BACKUP_NAMES = ['backup.zip', 'desktop-descriptors.zip', 'desktop-zip64.zip'];

function readFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, 'format-1', name)));
}

async function openFixture(name) {
  if (name === 'database.sqlite') return createInstallation(readFixture(name));
  const installation = await createInstallation();
  const { settings } = await importBackup(installation, readFixture(name), {
    includesSettings: true,
  });
  return { ...installation, settings };
}

describe.each(['database.sqlite', ...BACKUP_NAMES])('%s', (name) => {
  let database;

  beforeAll(async () => {
    ({ database } = await openFixture(name));
  });

  test('holds the corrected report', () => {
    expect(findReport(database, 'second')).toMatchObject({
      result: {
        kind: 'emptyWeight',
        totalWeight: 1331.5,
        totalMoment: 66_698,
        cgLength: expect.closeTo(50.09),
        cgPercentMac: expect.closeTo(20.18),
        limitStatus: 'within',
      },
      report: {
        number: '2027-001',
        pdfUri: 'reports/second/F-GXYZ_2027-001.pdf',
        logoUri: 'logos/printed.png',
        supersedesReportId: 'first',
        printedDetails: {
          presentation: { language: 'fr', unitSystem: 'imperial', decimals: 2, paperSize: 'a4' },
          performedAtLocal: expect.stringMatching(/^2027-01-08T09:12/),
          armsMeasuredOn: '2027-01-07',
          companyName: 'Aéro Bakım & Co',
          signerName: 'Test signer',
          signerLicenceNumber: 'FR.66.0000',
          scales: [
            { serialNumber: '24-0117', calibrationDueOn: '2027-06-14' },
            { name: 'Bench scale' },
            null,
          ],
          superseded: { number: '2026-014', performedOn: '2026-06-01', change: null },
        },
      },
      weighing: {
        state: 'saved',
        registration: 'F-GXYZ',
        serial: '0042',
        operator: 'A & B "Air"',
        location: 'LFMT',
        equipmentRef: 'EL-7',
        remarks: 'Première ligne\nİkinci satır',
        performedAt: 1_799_399_520_000,
        fuelState: 'full',
        oilState: 'full',
        manuallyEdited: true,
        templateSnapshot: { brandName: 'Testcraft', model: 'Şahin 2', maxTakeoffWeight: 2300 },
        readings: [
          { position: 'nose', gross: 225, tare: 2.5, arm: -30, scaleId: '24-0117' },
          { position: 'left', gross: 650, tare: 5, arm: 70, scaleId: 'bench' },
          { position: 'right', gross: 640, tare: 5, arm: 70, scaleId: null },
        ],
        corrections: [
          { kind: 'usableFuel', action: 'remove', arm: 95, amount: { volume: 30, density: 5.9 } },
          { kind: 'item', action: 'add', label: 'Radio', arm: 98, amount: { weight: 6 } },
        ],
        photos: [{ fileUri: 'photos/report-photo.jpg' }],
      },
    });
  });

  test('holds the superseded report, which can still be printed', () => {
    const savedReport = findReport(database, 'first');

    expect(savedReport.result).toEqual({
      kind: 'asWeighed',
      totalWeight: 1000,
      totalMoment: 40_000,
      cgLength: 40,
      cgPercentMac: 0,
      limitStatus: 'forward',
    });
    expect(buildReportHtml(savedReport, { logo: null, photos: [] }, null)).toContain('2026-014');
  });

  test('holds the unfinished weighings, and no others', () => {
    const { reports, unfinishedWeighings } = readWeighingBatch(database, listWeighingIds(database));

    expect([reports.length, unfinishedWeighings.length]).toEqual([2, 2]);
    expect(findWeighing(database, 'captured')).toMatchObject({
      state: 'captured',
      registration: 'TC-İAB',
      readings: [{ gross: 200 }, { gross: 400 }, { gross: 400 }],
      photos: [{ fileUri: 'photos/captured-photo.jpg' }],
    });
    expect(findWeighing(database, 'draft')).toMatchObject({
      state: 'draft',
      step: 'details',
      templateSnapshot: { key: 'cessna-172s-skyhawk-sp', brandName: 'Cessna' },
      readings: [{ gross: null }, { gross: null }, { gross: null }],
    });
  });

  test('holds the templates, brands and hidden flags', () => {
    const userBrands = listBrands(database).filter(({ isPredefined }) => !isPredefined);
    const hiddenTemplates = listTemplates(database).filter(({ isHidden }) => isHidden);

    expect(userBrands.map((brand) => brand.name).sort()).toEqual(['Testcraft', 'Zlín']);
    expect(hiddenTemplates.map(({ key, id }) => key ?? id).sort()).toEqual([
      'cessna-172s-skyhawk-sp',
      'hidden',
    ]);
    expect(findTemplate(database, 'imperial')).toMatchObject({
      lemac: 40,
      macLength: 50,
      fwdLimit: 48,
      aftLimit: 52,
      points: [{ arm: -30 }, { arm: 70 }, { arm: 70 }],
    });
  });

  test('holds the scales and the report counters', () => {
    expect(listScales(database)).toMatchObject([
      { id: '24-0117', lastHost: '192.168.4.2', lastPort: 10001, protocol: 'sma' },
      { id: 'bench', lastHost: null, calibrationDueOn: null },
    ]);
    expect(listReportCounters(database)).toEqual([
      { year: 2026, lastSequence: 15 },
      { year: 2027, lastSequence: 1 },
    ]);
  });
});

test('the database passes the integrity check and knows its last backup', async () => {
  const { database, services } = await openFixture('database.sqlite');

  expect(services.sqliteClient.getAllSync('pragma integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect(getBackupStatus(database)).toEqual({
    lastBackupAt: 1_798_718_400_000,
    newerReportCount: 1,
  });
});

test.each(BACKUP_NAMES)('%s holds the settings and every file', async (name) => {
  const { files, settings } = await openFixture(name);

  expect(settings).toMatchObject({
    language: 'fr',
    decimals: 2,
    companyName: 'Aéro Bakım & Co',
    logoUri: 'logos/current.png',
  });
  expect(files.listFiles('').sort()).toEqual([
    'logos/current.png',
    'logos/printed.png',
    'photos/captured-photo.jpg',
    'photos/report-photo.jpg',
    'reports/first/F-GXYZ_2026-014.pdf',
    'reports/second/F-GXYZ_2027-001.pdf',
  ]);
  for (const path of files.listFiles('')) {
    expect(files.readFile(path)).toEqual(encodeText(path.endsWith('.pdf') ? `%PDF ${path}` : path));
  }
});
