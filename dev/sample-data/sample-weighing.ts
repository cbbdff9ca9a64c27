import { setMeasuredArms } from '@/domain/arms';
import { calculateBalance, type Load } from '@/domain/balance';
import { getCorrectionLoad, getStandardDensity } from '@/domain/corrections';
import { createWeighing } from '@/domain/create-weighing';
import type { Scale } from '@/domain/scale';
import { MAX_NOTE_LENGTH } from '@/domain/text';
import type { Correction, Weighing } from '@/domain/weighing';
import { captureWeighing } from '@/domain/weighing-transitions';

import type { Random } from './random';
import type { SampleAircraft } from './sample-fleet';

const LOCATIONS = ['Hangar 1', 'Hangar 2', 'Paint shop', 'Customer’s hangar'];
const REMARKS = [
  '',
  '',
  'Weighed after repainting.',
  'Periodic weighing. Hangar doors closed, aircraft dry.',
  'New radio and transponder installed; equipment list updated.',
];
const LONG_REMARKS =
  'Inventory checked against the equipment list, with the seats forward and the controls neutral. '
    .repeat(25)
    .slice(0, MAX_NOTE_LENGTH);
const ITEM_LABELS = ['Tow bar', 'Control lock', 'Fire extinguisher', 'First-aid kit'];

/** A captured weighing whose corrected result is close to the aircraft's empty weight. */
export function createSampleWeighing(
  aircraft: SampleAircraft,
  performedAt: number,
  scales: readonly Scale[],
  random: Random,
): Weighing {
  const { template, measuredArms, registration, serial, operator } = aircraft;
  const { createId } = random;
  const blank = createWeighing(template, { createId, now: performedAt, unitSystem: 'metric' });
  const draft = measuredArms ? setMeasuredArms(blank, measuredArms, performedAt) : blank;
  const source = random.getBoolean(0.2) ? 'manual' : 'scale';
  const readings = draft.readings.map((reading, index) => {
    const tare = random.pickItem([0, 1.5, 2]);
    return { ...reading, source, scaleId: scales[index]?.id ?? null, tare } as const;
  });

  const fluids = createFluids(aircraft, random);
  const emptyLoad = {
    weight: aircraft.emptyWeight * random.getNumber(0.995, 1.01),
    arm: random.getNumber(...aircraft.cgRange),
  };
  const reversedCorrections = fluids.corrections
    .map(getCorrectionLoad)
    .map(({ weight, arm }) => ({ weight: -weight, arm }));
  const arms = readings.map(({ arm }) => arm ?? 0);
  const grossWeights = distributeLoads([emptyLoad, ...reversedCorrections], arms).map(
    (net, index) => Math.round((net + (readings[index]?.tare ?? 0)) * 10) / 10,
  );

  const details = {
    registration,
    serial,
    operator,
    location: random.pickItem(LOCATIONS),
    equipmentRef: `EL-${serial}`,
    remarks: random.getBoolean(0.03) ? LONG_REMARKS : random.pickItem(REMARKS),
  };
  return captureWeighing({ ...draft, ...details, ...fluids, readings }, grossWeights);
}

function createFluids(
  { template, cgRange }: SampleAircraft,
  random: Random,
): Pick<Weighing, 'fuelState' | 'oilState' | 'corrections'> {
  const { usableFuelArm, usableFuelVolume: volume, unitSystem } = template;
  const corrections: Correction[] = [];
  if (random.getBoolean(0.3)) {
    corrections.push({
      id: random.createId(),
      kind: 'item',
      action: random.pickItem(['add', 'remove'] as const),
      label: random.pickItem(ITEM_LABELS),
      arm: Math.round(cgRange[1] * 2),
      amount: { type: 'weight', weight: random.pickItem([1, 2, 3.5]) },
      fuelType: null,
    });
  }
  if (random.getBoolean(0.25)) return { fuelState: null, oilState: null, corrections };
  if (usableFuelArm === null || volume === null || random.getBoolean(0.4)) {
    return { fuelState: 'unusableOnly', oilState: 'full', corrections };
  }

  const density = getStandardDensity('avgas', { unitSystem, templateSnapshot: template });
  const fuelRemoval: Correction = {
    id: random.createId(),
    kind: 'usableFuel',
    action: 'remove',
    label: '',
    arm: usableFuelArm,
    amount: { type: 'volume', volume, density },
    fuelType: 'avgas',
  };
  return { fuelState: 'full', oilState: 'full', corrections: [fuelRemoval, ...corrections] };
}

/** The weights at `arms`, linear in the arm, that have the total and the CG of `loads`. */
function distributeLoads(loads: readonly Load[], arms: readonly number[]): number[] {
  const balance = calculateBalance(loads);
  if (balance === null) throw new Error('distributeLoads requires a positive total weight');
  const meanArm = arms.reduce((sum, arm) => sum + arm, 0) / arms.length;
  const squaredDeviation = arms.reduce((sum, arm) => sum + (arm - meanArm) ** 2, 0);
  const slope = (balance.cgLength - meanArm) / squaredDeviation;
  return arms.map((arm) => balance.totalWeight * (1 / arms.length + slope * (arm - meanArm)));
}
