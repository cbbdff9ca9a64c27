import fc from 'fast-check';

import { calculateBalance, calculatePercentMac } from './balance';
import { convertQuantity } from './units';

const PROPERTY_OPTIONS = { seed: 172, numRuns: 500 };
const lengths = fc.double({ min: -20_000, max: 20_000, noNaN: true });
const loadLists = fc.array(
  fc.record({ weight: fc.double({ min: 0.1, max: 20_000, noNaN: true }), arm: lengths }),
  { minLength: 2, maxLength: 6 },
);

describe('calculateBalance', () => {
  test('sums weights and moments and divides them', () => {
    const loads = [
      { weight: 200, arm: 100 },
      { weight: 400, arm: 1000 },
      { weight: 400, arm: 1000 },
    ];
    expect(calculateBalance(loads)).toEqual({
      totalWeight: 1000,
      totalMoment: 820_000,
      cgLength: 820,
    });
  });

  test.each([
    ['no loads', []],
    ['a zero total', [0, 0]],
    ['a negative total', [10, -20]],
    ['a total that is only floating-point error', [0.1, 0.2, -0.3]],
    ['a weight that is not a number', [10, NaN]],
  ])('returns null for %s', (_name, weights) => {
    expect(calculateBalance(weights.map((weight) => ({ weight, arm: 100 })))).toBeNull();
  });

  test('moves the CG by as much as the datum moves', () => {
    fc.assert(
      fc.property(loadLists, lengths, (loads, offset) => {
        const movedLoads = loads.map(({ weight, arm }) => ({ weight, arm: arm + offset }));
        expect(calculateBalance(movedLoads).cgLength).toBeCloseTo(
          calculateBalance(loads).cgLength + offset,
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('puts the CG between the outermost points', () => {
    fc.assert(
      fc.property(loadLists, (loads) => {
        const arms = loads.map(({ arm }) => arm);
        const { cgLength } = calculateBalance(loads);
        expect(cgLength).toBeGreaterThanOrEqual(Math.min(...arms) - 1e-9);
        expect(cgLength).toBeLessThanOrEqual(Math.max(...arms) + 1e-9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculatePercentMac', () => {
  test('measures the CG along the chord', () => {
    expect(calculatePercentMac(820, { lemac: 700, macLength: 1200 })).toBe(10);
  });

  test('accepts a leading edge on the datum', () => {
    expect(calculatePercentMac(342, { lemac: 0, macLength: 1710 })).toBe(20);
  });

  test.each([
    [null, 1200],
    [700, null],
    [700, 0],
  ])('returns null for lemac %p and macLength %p', (lemac, macLength) => {
    expect(calculatePercentMac(820, { lemac, macLength })).toBeNull();
  });

  test('gives the same result in either unit system', () => {
    const toInches = (length) => convertQuantity(length, 'length', 'metric', 'imperial');
    fc.assert(
      fc.property(
        loadLists,
        lengths,
        fc.integer({ min: 300, max: 5000 }),
        (loads, lemac, macLength) => {
          const imperialLoads = loads.map(({ weight, arm }) => ({
            weight: convertQuantity(weight, 'weight', 'metric', 'imperial'),
            arm: toInches(arm),
          }));
          const imperialChord = { lemac: toInches(lemac), macLength: toInches(macLength) };
          expect(
            calculatePercentMac(calculateBalance(imperialLoads).cgLength, imperialChord),
          ).toBeCloseTo(
            calculatePercentMac(calculateBalance(loads).cgLength, { lemac, macLength }),
            6,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
