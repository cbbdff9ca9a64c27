import { buildCapturedWeighing, buildTemplate } from '../../dev/testing/weighing-builders';
import { findCaptureWarnings, isLoadSignificant } from './capture-checks';

const getWarningTypes = (weighing, scales = [], netModeScaleIds = []) =>
  findCaptureWarnings(weighing, scales, netModeScaleIds).map(({ type }) => type);

function buildWeighingOnScale(patch = {}) {
  const weighing = buildCapturedWeighing();
  Object.assign(weighing.readings[0], { scaleId: 'A', ...patch });
  return weighing;
}

test.each([
  [[200, 400, 400], []],
  [[0, 400, 400], ['zeroPoint']],
  [[0.2, 400, 400], ['zeroPoint']],
  [[200, 400, 440], []],
  [[200, 400, 445], ['lateralImbalance']],
  [[200, 445, 400], ['lateralImbalance']],
])('checks the weights %p', (weights, expected) => {
  expect(getWarningTypes(buildCapturedWeighing(undefined, weights))).toEqual(expected);
});

test.each([
  ['2027-01-07', ['calibrationOverdue']],
  ['2027-01-08', []],
  [null, []],
])('checks a calibration due %p for a weighing on 2027-01-08', (calibrationDueOn, expected) => {
  expect(
    getWarningTypes(buildWeighingOnScale(), [{ id: 'A', name: 'A', calibrationDueOn }]),
  ).toEqual(expected);
});

test.each([
  [999, ['aboveMaxWeight']],
  [1000, []],
])(
  'checks a total of 1,000 kg against a maximum take-off weight of %p',
  (maxTakeoffWeight, expected) => {
    expect(getWarningTypes(buildCapturedWeighing(buildTemplate({ maxTakeoffWeight })))).toEqual(
      expected,
    );
  },
);

test('ignores an overdue scale that no point uses', () => {
  expect(
    getWarningTypes(buildWeighingOnScale(), [
      { id: 'B', name: 'B', calibrationDueOn: '2020-01-01' },
    ]),
  ).toEqual([]);
});

test.each([
  [2, ['doubleTare']],
  [0, []],
])('checks a tare of %p on a scale in net mode', (tare, expected) => {
  expect(getWarningTypes(buildWeighingOnScale({ tare }), [], ['A'])).toEqual(expected);
});

test.each([
  [20, 'metric', false],
  [20.1, 'metric', true],
  [44, 'imperial', false],
  [45, 'imperial', true],
])('isLoadSignificant(%p, %s) is %p', (gross, unitSystem, expected) => {
  expect(isLoadSignificant(gross, unitSystem)).toBe(expected);
});
