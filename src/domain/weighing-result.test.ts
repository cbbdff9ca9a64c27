import workedExamples from '../../dev/testing/fixtures/worked-examples.json';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildDraft,
  buildTemplate,
} from '../../dev/testing/weighing-builders';
import { calculateAsWeighedBalance, calculateResult, calculateUsefulLoad } from './weighing-result';

function buildExampleWeighing({ unitSystem, lemac, macLength, points, corrections }) {
  return buildDraft(buildTemplate({ unitSystem, lemac, macLength }), {
    readings: points,
    corrections: corrections.map(({ weight, arm }) =>
      buildCorrection({
        action: weight < 0 ? 'remove' : 'add',
        amount: { type: 'weight', weight: Math.abs(weight) },
        arm,
      }),
    ),
  });
}

describe.each(workedExamples)('worked example $id', (example) => {
  const weighing = buildExampleWeighing(example);
  const { expected } = example;

  test('gives the as-weighed figures', () => {
    expect(calculateAsWeighedBalance(weighing)).toEqual({
      totalWeight: expect.closeTo(expected.totalWeight, 4),
      totalMoment: expect.closeTo(expected.totalMoment, 3),
      cgLength: expect.closeTo(expected.cgLength, 4),
    });
  });

  test('gives the corrected figures', () => {
    expect(calculateResult(weighing)).toMatchObject({
      totalWeight: expect.closeTo(expected.correctedWeight ?? expected.totalWeight, 4),
      totalMoment: expect.closeTo(expected.correctedMoment ?? expected.totalMoment, 3),
      cgLength: expect.closeTo(expected.correctedCgLength ?? expected.cgLength, 4),
      cgPercentMac: expected.cgPercentMac ? expect.closeTo(expected.cgPercentMac, 4) : null,
    });
  });
});

describe('calculateResult', () => {
  test('moves the CG forward when a tail item is removed', () => {
    const corrections = [buildCorrection({ amount: { type: 'weight', weight: 2 }, arm: 240 })];
    const weighing = buildCapturedWeighing(buildTemplate({}, [40, 40, 40]), [500, 500, 500], {
      corrections,
    });
    expect(calculateResult(weighing).cgLength).toBeCloseTo(39.73, 2);
  });

  test('judges the limits on the corrected CG', () => {
    const template = buildTemplate({ fwdLimit: 850, aftLimit: 1000 });
    const corrections = [
      buildCorrection({ action: 'add', amount: { type: 'weight', weight: 20 }, arm: 5000 }),
    ];
    expect(
      calculateResult(buildCapturedWeighing(template, undefined, { corrections })).limitStatus,
    ).toBe('within');
  });

  test.each([1000, 1001])('has no result when %p kg is removed from 1,000 kg', (weight) => {
    const corrections = [buildCorrection({ amount: { type: 'weight', weight } })];
    expect(
      calculateResult(buildCapturedWeighing(undefined, undefined, { corrections })),
    ).toBeNull();
  });

  test.each([{ gross: null }, { arm: null }, { tare: 201 }, { gross: 20_000.1 }])(
    'has no result for a reading with %p',
    (patch) => {
      const weighing = buildCapturedWeighing();
      Object.assign(weighing.readings[0], patch);
      expect(calculateResult(weighing)).toBeNull();
    },
  );

  const fuelRemoval = buildCorrection({ kind: 'usableFuel', action: 'remove' });
  const fuelAddition = buildCorrection({ kind: 'usableFuel', action: 'add' });
  const unusableAddition = buildCorrection({ kind: 'unusableFuel', action: 'add' });
  const oilAddition = buildCorrection({ kind: 'oil', action: 'add' });
  const itemRemoval = buildCorrection();

  test.each([
    ['no fuel state', 'asWeighed', null, null, []],
    ['no fuel state and an item', 'correctedWeight', null, null, [itemRemoval]],
    ['unusable fuel only', 'emptyWeight', 'unusableOnly', null, []],
    ['unusable fuel only and an item', 'emptyWeight', 'unusableOnly', 'full', [itemRemoval]],
    ['a left-over fuel removal', 'correctedWeight', 'unusableOnly', 'full', [fuelRemoval]],
    ['full tanks and no correction', 'asWeighed', 'full', 'full', []],
    ['full tanks and their removal', 'emptyWeight', 'full', 'full', [fuelRemoval]],
    [
      'partial fuel removed tank by tank',
      'emptyWeight',
      'partial',
      null,
      [fuelRemoval, fuelRemoval],
    ],
    ['full tanks and fuel added', 'correctedWeight', 'full', 'full', [fuelAddition]],
    [
      'unusable fuel added to full tanks',
      'correctedWeight',
      'full',
      'full',
      [fuelRemoval, unusableAddition],
    ],
    ['drained tanks made good', 'emptyWeight', 'drained', 'full', [unusableAddition]],
    ['drained oil not made good', 'correctedWeight', 'drained', 'drained', [unusableAddition]],
    [
      'drained tanks and oil made good',
      'emptyWeight',
      'drained',
      'drained',
      [unusableAddition, oilAddition],
    ],
    ['oil added to a full sump', 'correctedWeight', 'unusableOnly', 'full', [oilAddition]],
  ])('classifies %s as %s', (_name, kind, fuelState, oilState, corrections) => {
    const weighing = buildCapturedWeighing(undefined, undefined, {
      fuelState,
      oilState,
      corrections,
    });
    expect(calculateResult(weighing).kind).toBe(kind);
  });
});

describe('calculateUsefulLoad', () => {
  test.each([
    ['emptyWeight', 1500, 500],
    ['emptyWeight', null, null],
    ['asWeighed', 1500, null],
    ['correctedWeight', 1500, null],
  ])('for %s with maxTakeoffWeight %p is %p', (kind, maxTakeoffWeight, expected) => {
    expect(calculateUsefulLoad({ kind, totalWeight: 1000 }, { maxTakeoffWeight })).toBe(expected);
  });
});
