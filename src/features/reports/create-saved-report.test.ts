import { buildSavedReport, buildSettings } from '../../../dev/testing/report-builders';
import { buildScale, nameScales } from '../../../dev/testing/scale-builders';
import { buildCapturedWeighing, buildTemplate } from '../../../dev/testing/weighing-builders';

const template = buildTemplate();
const previousReport = buildSavedReport(
  buildCapturedWeighing(template, [200, 395, 395], { performedAt: new Date(2022, 2, 3).getTime() }),
  { number: '2022-014' },
);

test('presents the report in the weighing’s display units, not those of Settings', () => {
  const weighing = buildCapturedWeighing(template, undefined, { unitSystem: 'imperial' });
  const { report } = buildSavedReport(weighing, {
    settings: buildSettings({ unitSystem: 'metric' }),
  });
  expect(report.printedDetails.presentation.unitSystem).toBe('imperial');
});

test.each([
  ['keeps the date of arms measured at an earlier weighing', new Date(2024, 4, 2), '2024-05-02'],
  ['dates arms that were typed later with the weighing', new Date(2027, 1, 1), '2027-01-08'],
])('%s', (_title, measuredAt, expected) => {
  const weighing = buildCapturedWeighing(template, undefined, {
    armsMeasuredAt: measuredAt.getTime(),
  });
  expect(buildSavedReport(weighing).report.printedDetails.armsMeasuredOn).toBe(expected);
});

test('keeps the date of reused arms in a weighing that is backdated before it', () => {
  const weighing = buildCapturedWeighing(template, undefined, {
    armsMeasuredAt: new Date(2026, 4, 2).getTime(),
    performedAt: new Date(2024, 0, 5).getTime(),
  });
  expect(buildSavedReport(weighing).report.printedDetails.armsMeasuredOn).toBe('2026-05-02');
});

test('keeps one scale entry for each reading', () => {
  const scale = buildScale();
  const weighing = nameScales(buildCapturedWeighing(), [buildScale({ id: 'forgotten' }), scale]);
  expect(buildSavedReport(weighing, { scales: [scale] }).report.printedDetails.scales).toEqual([
    null,
    { name: 'Platform A', serialNumber: '24-0117', calibrationDueOn: '2027-06-14' },
    null,
  ]);
});

test('names the superseded report and the change since it', () => {
  const { report } = buildSavedReport(buildCapturedWeighing(template), { previousReport });
  expect(report.supersedesReportId).toBe(previousReport.report.id);
  expect(report.printedDetails.superseded).toEqual({
    number: '2022-014',
    performedOn: '2022-03-03',
    change: { weight: 10, cgLength: expect.closeTo(1.82) },
  });
});

test('supersedes nothing once the user has unlinked the previous report', () => {
  const weighing = buildCapturedWeighing(template, undefined, { supersedesPrevious: false });
  expect(buildSavedReport(weighing, { previousReport }).report).toMatchObject({
    supersedesReportId: null,
    printedDetails: { superseded: null },
  });
});
