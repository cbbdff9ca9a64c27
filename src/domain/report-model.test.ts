import {
  buildCapturedWeighing,
  buildFaaExampleWeighing,
  buildTemplate,
} from '../../dev/testing/weighing-builders';
import { buildReportModel } from './report-model';
import { calculateResult } from './weighing-result';

function buildModel(weighing, displayUnitSystem = weighing.unitSystem) {
  const storedUnitSystem = weighing.templateSnapshot.unitSystem;
  const format = { language: 'en', decimals: 1, storedUnitSystem, displayUnitSystem };
  return buildReportModel(weighing, calculateResult(weighing), format);
}

const template = buildTemplate({ lemac: 700, macLength: 1200, fwdLimit: 850, aftLimit: 1000 });

test('formats the key figures in the template units', () => {
  expect(buildModel(buildCapturedWeighing(template))).toMatchObject({
    weight: { value: '1,000', unit: 'kg' },
    moment: { value: '820,000', unit: 'kg·mm' },
    cg: { value: '820', unit: 'mm' },
    percentMac: '10.0',
    limitStatus: 'forward',
  });
});

test('converts the key figures and leaves %MAC unchanged', () => {
  expect(buildModel(buildCapturedWeighing(template), 'imperial')).toMatchObject({
    weight: { value: '2,204.6', unit: 'lb' },
    moment: { value: '71,173', unit: 'lb·in' },
    cg: { value: '32.28', unit: 'in' },
    percentMac: '10.0',
  });
});

test('shows a margin that the rounded CG hides', () => {
  expect(buildModel(buildCapturedWeighing(template, [166.7, 416.6, 416.7]))).toMatchObject({
    cg: { value: '850' },
    limitStatus: 'forward',
    margin: { limit: 'forward', side: 'outside', distance: { value: '0.03', unit: 'mm' } },
  });
});

test('takes the FAA-H-8083-30 example from as weighed to empty', () => {
  expect(buildModel(buildFaaExampleWeighing())).toMatchObject({
    kind: 'emptyWeight',
    pointRows: [
      { gross: '225.0', tare: '2.5', weight: '222.5', arm: '−30.00', moment: '−6,675' },
      { weight: '645.0' },
      { weight: '635.0' },
    ],
    asWeighedRow: { weight: '1,502.5', arm: '55.19', moment: '82,925' },
    correctionRows: [
      { weight: '−177.0', arm: '95.00', moment: '−16,815' },
      { weight: '+6.0', arm: '98.00', moment: '588' },
    ],
    resultRow: { weight: '1,331.5', arm: '50.09', moment: '66,698' },
  });
});
