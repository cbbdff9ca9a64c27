import { buildCorrection, buildDraft, buildTemplate } from '../../dev/testing/weighing-builders';
import { findFluidMismatches, getCorrectionLoad, getStandardDensity } from './corrections';

const imperialTemplate = buildTemplate({ unitSystem: 'imperial' });
const template = buildTemplate({
  usableFuelArm: 48,
  usableFuelVolume: 53,
  unusableFuelWeight: 18,
  unusableFuelArm: 46,
});

test.each([
  [
    { fuelState: 'full' },
    { kind: 'usableFuel', action: 'remove', arm: 48, weight: null, volume: 53 },
  ],
  [
    { fuelState: 'partial' },
    { kind: 'usableFuel', action: 'remove', arm: 48, weight: null, volume: null },
  ],
  [
    { fuelState: 'drained' },
    { kind: 'unusableFuel', action: 'add', arm: 46, weight: 18, volume: null },
  ],
  [{ oilState: 'drained' }, { kind: 'oil', action: 'add', arm: null, weight: null, volume: null }],
])('proposes the correction for %p from the template', (states, expected) => {
  expect(findFluidMismatches(buildDraft(template, states)).missing).toEqual([expected]);
});

test('reports a fuel removal that the fuel state no longer calls for', () => {
  const removal = buildCorrection({ kind: 'usableFuel' });
  const weighing = buildDraft(template, { fuelState: 'unusableOnly', corrections: [removal] });
  expect(findFluidMismatches(weighing)).toEqual({ missing: [], unexpected: [removal] });
});

test('turns a removed volume into a negative weight', () => {
  const removal = buildCorrection({
    amount: { type: 'volume', volume: 30, density: 5.9 },
    arm: 95,
  });
  expect(getCorrectionLoad(removal)).toEqual({ weight: -177, arm: 95 });
});

test.each([
  ['avgas', 6, 0.72],
  ['jetA1', 6.7, 0.79],
  ['oil', 7.5, 0.88],
])('gives %s a density of %p lb/gal or %p kg/L', (fluid, imperial, metric) => {
  expect(getStandardDensity(fluid, buildDraft(imperialTemplate))).toBe(imperial);
  expect(getStandardDensity(fluid, buildDraft())).toBe(metric);
});

test('converts the density of the display units for storage', () => {
  expect(
    getStandardDensity('avgas', buildDraft(imperialTemplate, { unitSystem: 'metric' })),
  ).toBeCloseTo(6.0087, 4);
});
