import fc from 'fast-check';

import { buildCessnaReport, buildCustomReport } from '../../../../dev/pdf-cases/sample-reports';
import { layOutCgDrawing } from './cg-drawing-layout';
import { createReportDocument } from './report-document';

const WIDTH = 523;

function layOutReport(savedReport) {
  return layOutCgDrawing(
    createReportDocument(savedReport, { logo: null, photos: [] }, null),
    WIDTH,
  );
}

test('places each mark to scale', () => {
  const { labelsAbove, labelsBelow } = layOutReport(buildCessnaReport());
  const [cgX = 0, datumX = 0] = labelsAbove.map(({ markX }) => markX);
  const pointsPerInch = (cgX - datumX) / 40.0893;
  expect(labelsBelow.map(({ markX }) => (markX - datumX) / pointsPerInch)).toEqual(
    [35, 47.3, -6.8, 58.2].map((arm) => expect.closeTo(arm)),
  );
});

test('gives the two main wheels one label', () => {
  const { labelsBelow } = layOutReport(buildCessnaReport());
  expect(labelsBelow.filter(({ kind }) => kind === 'point').map(({ name }) => name)).toEqual([
    'Nose wheel',
    'Mains',
  ]);
});

test('keeps the labels of any 2 to 6 points apart and inside the drawing', () => {
  const arm = fc.integer({ min: -5000, max: 20_000 });
  const point = fc.record({
    label: fc.string({ minLength: 1, maxLength: 120, size: 'max' }),
    arm,
    gross: fc.integer({ min: 1, max: 2000 }),
  });
  const points = fc.array(point, { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(
      points,
      fc.option(arm),
      fc.integer({ min: 1, max: 900 }),
      (samplePoints, fwdLimit, range) => {
        const aftLimit = (fwdLimit ?? 0) + range;
        const layout = layOutReport(buildCustomReport(samplePoints, { fwdLimit, aftLimit }));
        for (const labels of [layout.labelsAbove, layout.labelsBelow]) {
          for (const label of labels) {
            const overlappingLabels = labels.filter(
              (other) =>
                other.rowIndex === label.rowIndex &&
                other.left < label.left + label.width &&
                label.left < other.left + other.width,
            );
            expect(overlappingLabels).toEqual([label]);
            expect(label.left).toBeGreaterThanOrEqual(0);
            expect(label.left).toBeLessThanOrEqual(WIDTH - label.width);
          }
        }
      },
    ),
    { seed: 1 },
  );
});
