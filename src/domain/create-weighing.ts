import { hasSameDatum, type TemplateSnapshot } from './template';
import { convertQuantity, type UnitSystem } from './units';
import type { Reading, Weighing } from './weighing';

export interface WeighingContext {
  createId: () => string;
  now: number;
  /** The initial display units. */
  unitSystem: UnitSystem;
}

function createReadings(template: TemplateSnapshot, createId: () => string): Reading[] {
  return template.points.map(({ label, position, arm }) => ({
    id: createId(),
    pointLabel: label,
    position,
    arm,
    scaleId: null,
    source: 'scale',
    gross: null,
    tare: 0,
  }));
}

export function createWeighing(template: TemplateSnapshot, context: WeighingContext): Weighing {
  const { createId, now, unitSystem } = context;
  return {
    id: createId(),
    templateId: template.id,
    templateSnapshot: template,
    state: 'draft',
    step: 'details',
    unitSystem,
    registration: '',
    serial: '',
    operator: '',
    location: '',
    performedAt: now,
    equipmentRef: '',
    fuelState: null,
    oilState: null,
    remarks: '',
    armsMeasuredAt: null,
    manuallyEdited: false,
    supersedesPrevious: true,
    readings: createReadings(template, createId),
    corrections: [],
    photos: [],
    createdAt: now,
    updatedAt: now,
  };
}

/** Keeps the details. Arms, readings and corrections belong to the old datum, so they go. */
export function replaceTemplate(
  weighing: Weighing,
  template: TemplateSnapshot,
  createId: () => string,
): Weighing {
  return {
    ...weighing,
    templateId: template.id,
    templateSnapshot: template,
    state: 'draft',
    step: 'details',
    armsMeasuredAt: null,
    manuallyEdited: false,
    readings: createReadings(template, createId),
    corrections: [],
  };
}

/** A new draft for an aircraft that was weighed before: its identity and its measured arms. */
export function createReweighing(
  previous: Weighing,
  currentTemplate: TemplateSnapshot | null,
  context: WeighingContext,
): Weighing {
  const isTemplateAvailable = currentTemplate !== null && !currentTemplate.isHidden;
  const template = isTemplateAvailable ? currentTemplate : previous.templateSnapshot;
  const { registration, serial, operator } = previous;
  const weighing = { ...createWeighing(template, context), registration, serial, operator };
  return canReuseMeasuredArms(previous, template) ? copyMeasuredArms(previous, weighing) : weighing;
}

export function duplicateWeighing(
  previous: Weighing,
  currentTemplate: TemplateSnapshot | null,
  context: WeighingContext,
): Weighing {
  const { location, equipmentRef } = previous;
  return { ...createReweighing(previous, currentTemplate, context), location, equipmentRef };
}

/** An arm is only valid for the same point, measured from the same datum. */
function canReuseMeasuredArms(previous: Weighing, template: TemplateSnapshot): boolean {
  const previousPoints = previous.templateSnapshot.points;
  return (
    previous.armsMeasuredAt !== null &&
    hasSameDatum(previous.templateSnapshot, template) &&
    previousPoints.length === template.points.length &&
    template.points.every(
      ({ id, position }, index) =>
        id === previousPoints[index]?.id && position === previousPoints[index]?.position,
    )
  );
}

function copyMeasuredArms(source: Weighing, target: Weighing): Weighing {
  const from = source.templateSnapshot.unitSystem;
  const to = target.templateSnapshot.unitSystem;
  const readings = target.readings.map((reading, index) => {
    const arm = source.readings[index]?.arm ?? null;
    return { ...reading, arm: arm === null ? null : convertQuantity(arm, 'length', from, to) };
  });
  return { ...target, readings, armsMeasuredAt: source.armsMeasuredAt };
}
