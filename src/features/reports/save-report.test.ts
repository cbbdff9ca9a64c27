import { findReport, findReportId, raiseReportCounter } from '@/db/repositories/reports';
import {
  deleteUnfinishedWeighing,
  findWeighing,
  updateWeighing,
} from '@/db/repositories/weighings';
import { StorageFullError, WeighingChangedError } from '@/domain/errors';
import { beginEditing } from '@/domain/weighing-transitions';

import { writeCacheFile } from '../../../dev/testing/cache-directory';
import { createInstallation } from '../../../dev/testing/installation';
import { saveTestReport, storeCapturedWeighing } from '../../../dev/testing/store-records';
import { buildCorrection } from '../../../dev/testing/weighing-builders';
import { deleteReport } from './delete-report';
import { RENDER_TIMEOUT_MS } from './render-queue';
import { saveReport } from './save-report';

let context;

beforeEach(async () => {
  context = await createInstallation();
});

afterEach(() => jest.useRealTimers());

function runDuringNextRender(action) {
  const { renderPdf } = context.services;
  jest.spyOn(context.services, 'renderPdf').mockImplementationOnce((document) => {
    action();
    return renderPdf(document);
  });
}

function expectNothingSaved(weighingId) {
  expect(findReportId(context.database, weighingId)).toBeNull();
  expect(context.services.files.listFiles('')).toEqual([]);
}

describe('a successful save', () => {
  test('stores the result and makes the weighing read-only', async () => {
    const { weighing, result } = await saveTestReport(context);
    expect(weighing.state).toBe('saved');
    expect(result).toMatchObject({ totalWeight: 1000, totalMoment: 820_000, cgLength: 820 });
  });

  test('writes one PDF, named after the aircraft and the number', async () => {
    const { report } = await saveTestReport(context);
    expect(report.pdfUri).toBe(`reports/${report.id}/F-GXYZ_2027-001.pdf`);
    expect(context.services.files.listFiles('')).toEqual([report.pdfUri]);
  });

  test('renders on the paper of Settings', async () => {
    await saveTestReport(context, {}, { paperSize: 'letter' });
    expect(context.services.renderedDocuments).toMatchObject([{ paperSize: 'letter' }]);
  });

  test('embeds the logo and the photos as data URIs', async () => {
    context.services.files.putFile('logos/a.png', Buffer.from('logo'));
    const photos = [{ id: 'photo', fileUri: 'photos/photo.jpg', takenAt: 0 }];
    await saveTestReport(context, { photos }, { logoUri: 'logos/a.png' });
    expect(context.services.renderedDocuments[0]?.html.match(/src="[^"]*"/g)).toEqual([
      `src="data:image/png;base64,${btoa('logo')}"`,
      `src="data:image/jpeg;base64,${btoa('photo')}"`,
    ]);
  });

  test('supersedes the aircraft’s previous report', async () => {
    const older = await saveTestReport(context, { performedAt: new Date(2022, 2, 3).getTime() });
    expect((await saveTestReport(context)).report.supersedesReportId).toBe(older.report.id);
  });

  test('makes one report from a double tap', async () => {
    const { id } = storeCapturedWeighing(context);
    const [firstId, secondId] = await Promise.all([
      saveReport(context, id),
      saveReport(context, id),
    ]);
    expect(secondId).toBe(firstId);
    expect(context.services.renderedDocuments).toHaveLength(1);
  });
});

describe('report numbers', () => {
  test('count within the year of the weighing', async () => {
    const numbers = [];
    for (const year of [2027, 2026, 2027]) {
      const { report } = await saveTestReport(context, {
        performedAt: new Date(year, 0, 5).getTime(),
      });
      numbers.push(report.number);
    }
    expect(numbers).toEqual(['2027-001', '2026-001', '2027-002']);
  });

  test('are not reused after a deletion', async () => {
    deleteReport(context, (await saveTestReport(context)).report.id);
    expect((await saveTestReport(context)).report.number).toBe('2027-002');
  });

  test('differ for two weighings saved at once', async () => {
    const savedReports = await Promise.all([saveTestReport(context), saveTestReport(context)]);
    expect(savedReports.map(({ report }) => report.number)).toEqual(['2027-001', '2027-002']);
  });
});

describe('a failed save', () => {
  const FAULTS = [
    [
      'the render fails',
      () =>
        jest.spyOn(context.services, 'renderPdf').mockRejectedValueOnce(new Error('Render failed')),
    ],
    [
      'the output is not a PDF',
      () =>
        jest
          .spyOn(context.services, 'renderPdf')
          .mockResolvedValueOnce(writeCacheFile('print.pdf', Buffer.from('<html>'))),
    ],
    ['the file write fails', () => context.services.files.failWrite()],
  ];

  test.each(FAULTS)(
    'leaves the weighing captured and no file when %s',
    async (_title, injectFault) => {
      const weighing = storeCapturedWeighing(context);
      injectFault();
      await expect(saveReport(context, weighing.id)).rejects.toThrow();
      expect(findWeighing(context.database, weighing.id)).toEqual(weighing);
      expectNothingSaved(weighing.id);
    },
  );

  test('removes the PDF when the transaction fails', async () => {
    const weighing = storeCapturedWeighing(context);
    context.services.sqliteClient.execSync(
      "CREATE TRIGGER fault BEFORE INSERT ON report_counters BEGIN SELECT RAISE(ABORT, 'fault'); END",
    );
    await expect(saveReport(context, weighing.id)).rejects.toThrow();
    expect(findWeighing(context.database, weighing.id)).toEqual(weighing);
    expectNothingSaved(weighing.id);
  });

  test('reports full storage, and takes the same number once there is room', async () => {
    const { id } = storeCapturedWeighing(context);
    runDuringNextRender(() => context.services.files.setAvailableBytes(4));
    await expect(saveReport(context, id)).rejects.toThrow(StorageFullError);
    expectNothingSaved(id);

    context.services.files.setAvailableBytes();
    expect(findReport(context.database, await saveReport(context, id))?.report.number).toBe(
      '2027-001',
    );
  });

  test('gives up a render that hangs, and only then starts the next', async () => {
    jest.useFakeTimers();
    const renderPdf = jest
      .spyOn(context.services, 'renderPdf')
      .mockReturnValueOnce(new Promise(() => {}));
    const outcomes = Promise.allSettled([saveTestReport(context), saveTestReport(context)]);

    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
    expect(renderPdf).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('saves nothing when the corrections leave no weight', async () => {
    const corrections = [buildCorrection({ amount: { type: 'weight', weight: 1000 } })];
    const { id } = storeCapturedWeighing(context, { corrections });
    await expect(saveReport(context, id)).rejects.toThrow('leave no weight');
    expectNothingSaved(id);
  });

  const CHANGES = [
    ['the weighing is discarded', (id) => deleteUnfinishedWeighing(context.database, id)],
    ['the weighing is reopened', (id) => updateWeighing(context.database, id, beginEditing)],
    [
      'a correction is added',
      (id) =>
        updateWeighing(context.database, id, (weighing) => ({
          ...weighing,
          corrections: [buildCorrection()],
        })),
    ],
    ['a restore takes the number', () => raiseReportCounter(context.database, 2027, 1)],
  ];

  test.each(CHANGES)('stores nothing when %s during the render', async (_title, applyChange) => {
    const { id } = storeCapturedWeighing(context);
    runDuringNextRender(() => applyChange(id));
    await expect(saveReport(context, id)).rejects.toThrow(WeighingChangedError);
    expectNothingSaved(id);
  });
});
