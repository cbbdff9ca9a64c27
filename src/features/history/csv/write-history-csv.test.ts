import { parse } from 'papaparse';

import { EMPTY_REPORT_FILTER } from '@/db/repositories/report-list';
import { StorageFullError } from '@/domain/errors';

import { insertSampleData } from '../../../../dev/sample-data/insert-sample-data';
import { createTestDatabase } from '../../../../dev/testing/create-test-database';
import { createTestServices } from '../../../../dev/testing/create-test-services';
import { storeReportRows } from '../../../../dev/testing/store-records';
import { buildTemplate } from '../../../../dev/testing/weighing-builders';
import { writeHistoryCsv } from './write-history-csv';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = await createTestDatabase(services);
});

async function exportText(settings = {}, onProgress = () => {}) {
  const path = await writeHistoryCsv(database, services, {
    filter: EMPTY_REPORT_FILTER,
    settings: { language: 'en', unitSystem: 'metric', decimals: 1, ...settings },
    onProgress,
  });
  return Buffer.from(services.files.readFile(path)).toString();
}

async function exportRows(settings = {}, delimiter = ',') {
  return parse(await exportText(settings), { delimiter, header: true, skipEmptyLines: true }).data;
}

test('starts with a byte order mark', async () => {
  storeReportRows(database);

  expect(await exportText()).toMatch(/^\uFEFFReport,Date,Time,Registration,/);
});

test('a row has the report’s figures in the units of Settings', async () => {
  const template = buildTemplate({ lemac: 700, macLength: 1200, fwdLimit: 850, aftLimit: 1000 });
  storeReportRows(database, { template, number: '2027-003' });

  expect(await exportRows({ unitSystem: 'imperial' })).toMatchObject([
    {
      Report: 'No. 2027-003',
      Date: '2027-01-08',
      Time: '09:12',
      Registration: 'F-GXYZ',
      'Kind of weight': 'As weighed',
      'Weight (lb)': '2204.6',
      'CG (in)': '32.28',
      '% MAC': '10.0',
      'Useful load (lb)': '',
      'Limit status': 'Forward of limit',
      Superseded: 'No',
    },
  ]);
});

test.each([
  ['en', ',', 'Weight (kg)', '1046.50', '-1200.0'],
  ['fr', ';', 'Masse (kg)', '1046,50', '-1200,0'],
  ['tr', ';', 'Ağırlık (kg)', '1046,50', '-1200,0'],
])(
  'in %s, cells are split by "%s" and figures are plain numbers',
  async (language, delimiter, weightTitle, expectedWeight, expectedCg) => {
    const template = buildTemplate({}, [-1200, -1200, -1200]);
    storeReportRows(database, { template, grossWeights: [246.5, 400, 400] });

    const [row] = await exportRows({ language, decimals: 2 }, delimiter);

    expect([row[weightTitle], row['CG (mm)']]).toEqual([expectedWeight, expectedCg]);
  },
);

test.each(['=1+1', '+33 1', '-5', '@SUM(A1)', '\t=1', '=1\n2', '0042', '12-05', '1E5', '50%'])(
  'marks %j as text',
  async (remarks) => {
    storeReportRows(database, { remarks });

    expect((await exportRows())[0].Remarks).toBe(`'${remarks}`);
  },
);

test.each([
  'A & B "Air"',
  'one, two; three',
  'two\nlines',
  'TC/İ%_1',
  '172S8001',
  '28-7916123',
  '1234',
])('keeps %j as typed', async (remarks) => {
  storeReportRows(database, { remarks });

  expect((await exportRows())[0].Remarks).toBe(remarks);
});

test('writes every report once across batches, newest first', async () => {
  const reports = insertSampleData(database, { reportCount: 250 });

  const numbers = (await exportRows()).map((row) => row.Report);

  expect(numbers).toEqual(reports.map(({ report }) => `No. ${report.number}`).reverse());
});

test('reports its progress before each batch', async () => {
  insertSampleData(database, { reportCount: 250 });
  const onProgress = jest.fn();

  await exportText({}, onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [0.4], [0.8]]);
});

test('a failed write leaves no file', async () => {
  storeReportRows(database);
  services.files.failWrite(2);

  await expect(exportText()).rejects.toThrow('Unable to write');
  expect(services.files.listFiles('temporary')).toEqual([]);
});

test('a full disk is named as the cause', async () => {
  storeReportRows(database);
  services.files.setAvailableBytes(0);

  await expect(exportText()).rejects.toThrow(StorageFullError);
});
