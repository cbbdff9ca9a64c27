import { createWeighing } from '@/domain/create-weighing';
import type { TemplateSnapshot } from '@/domain/template';
import type { Correction, Weighing } from '@/domain/weighing';
import { captureWeighing } from '@/domain/weighing-transitions';

const START_TIME = new Date(2027, 0, 8, 9, 12).getTime();

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `built-${idCount}`;
}

/** A metric user template with a nose and two main wheels, at 100, 1,000 and 1,000 mm by default. */
export function buildTemplate(
  overrides: Partial<TemplateSnapshot> = {},
  arms: readonly (number | null)[] = [100, 1000, 1000],
): TemplateSnapshot {
  const [noseArm = null, leftArm = null, rightArm = null] = arms;
  return {
    id: createId(),
    brandId: 'test-brand',
    brandName: 'Testcraft',
    key: null,
    model: 'T-100',
    isPredefined: false,
    isHidden: false,
    unitSystem: 'metric',
    gearType: 'tricycle',
    datumNote: 'Tip of the spinner',
    levellingNote: '',
    points: [
      { id: createId(), label: 'Nose wheel', position: 'nose', arm: noseArm },
      { id: createId(), label: 'Left main', position: 'left', arm: leftArm },
      { id: createId(), label: 'Right main', position: 'right', arm: rightArm },
    ],
    armBasis: null,
    lemac: null,
    macLength: null,
    fwdLimit: null,
    aftLimit: null,
    limitBasis: 'emptyWeight',
    limitNote: '',
    maxTakeoffWeight: null,
    usableFuelArm: null,
    usableFuelVolume: null,
    unusableFuelWeight: null,
    unusableFuelArm: null,
    sources: [],
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function buildDraft(
  template = buildTemplate(),
  overrides: Partial<Weighing> = {},
): Weighing {
  const context = { createId, now: START_TIME, unitSystem: template.unitSystem };
  return { ...createWeighing(template, context), registration: 'F-GXYZ', ...overrides };
}

/** Captured from scales, with no tare. */
export function buildCapturedWeighing(
  template = buildTemplate(),
  grossWeights: readonly number[] = [200, 400, 400],
  overrides: Partial<Weighing> = {},
): Weighing {
  return { ...captureWeighing(buildDraft(template), grossWeights), ...overrides };
}

export function buildCorrection(overrides: Partial<Correction> = {}): Correction {
  return {
    id: createId(),
    kind: 'item',
    action: 'remove',
    label: '',
    arm: 1000,
    amount: { type: 'weight', weight: 10 },
    fuelType: null,
    ...overrides,
  };
}

export function addPhotoRow(weighing: Weighing, id = `photo-${weighing.id}`): Weighing {
  const photo = { id, fileUri: `photos/${id}.jpg`, takenAt: weighing.performedAt };
  return { ...weighing, photos: [...weighing.photos, photo] };
}

/** FAA-H-8083-30's example: 1,502.5 lb at 55.19 in as weighed, and 1,331.5 lb at 50.09 in empty. */
export function buildFaaExampleWeighing(
  templateOverrides: Partial<TemplateSnapshot> = {},
): Weighing {
  const template = buildTemplate({ unitSystem: 'imperial', ...templateOverrides }, [-30, 70, 70]);
  const weighing = buildCapturedWeighing(template, [225, 650, 640], {
    fuelState: 'full',
    corrections: [
      buildCorrection({
        kind: 'usableFuel',
        fuelType: 'avgas',
        arm: 95,
        amount: { type: 'volume', volume: 30, density: 5.9 },
      }),
      buildCorrection({
        action: 'add',
        label: 'Radio',
        arm: 98,
        amount: { type: 'weight', weight: 6 },
      }),
    ],
  });
  const readings = weighing.readings.map((reading, index) => ({
    ...reading,
    tare: index === 0 ? 2.5 : 5,
  }));
  return { ...weighing, readings };
}
