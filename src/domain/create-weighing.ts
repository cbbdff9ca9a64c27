import { getArmsMeasurementTime, setMeasuredArms } from './arms';
import { LANGUAGES, resolveText } from './language';
import { hasSameDatum, type TemplateSnapshot, type WeighingPoint } from './template';
import { convertTemplate } from './template-conversion';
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
  return copyMeasuredArms(previous, weighing);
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
function copyMeasuredArms(source: Weighing, target: Weighing): Weighing {
  const measuredAt = getArmsMeasurementTime(source);
  const { templateSnapshot: sourceTemplate } = source;
  const { templateSnapshot: template } = target;
  const isSameLayout =
    hasSameDatum(sourceTemplate, template) &&
    sourceTemplate.points.length === template.points.length;
  if (measuredAt === null || !isSameLayout) return target;

  const sourcePoints = convertTemplate(sourceTemplate, template.unitSystem).points;
  const arms = template.points.map((point) => {
    const arm = source.readings[findPointIndex(sourcePoints, point)]?.arm ?? null;
    if (arm === null) return null;
    return convertQuantity(arm, 'length', sourceTemplate.unitSystem, template.unitSystem);
  });
  return arms.includes(null) ? target : setMeasuredArms(target, arms, measuredAt);
}

/**
 * Saving a template renews its point ids, so a point is identified by its position and template
 * arm, and by its label where several points share both. Returns -1 when there is no match.
 */
function findPointIndex(points: readonly WeighingPoint[], point: WeighingPoint): number {
  const candidates = points.filter(
    ({ position, arm }) => position === point.position && arm === point.arm,
  );
  const hasSameLabel = ({ label }: WeighingPoint): boolean =>
    LANGUAGES.some(
      (language) => resolveText(label, language) === resolveText(point.label, language),
    );
  const match = candidates.length === 1 ? candidates[0] : candidates.find(hasSameLabel);
  return match ? points.indexOf(match) : -1;
}
