import { z } from 'zod';

import type { PointPosition } from './template';
import type { Weighing } from './weighing';

export type ArmsOrigin = 'published' | 'nominal' | 'template' | 'measured';

// Messages are translation keys.
export const tapeMeasurementsSchema = z.object({
  /** Negative when the main wheels are forward of the datum. */
  datumToMains: z.number('common.required'),
  wheelbase: z.number('common.required').positive('weighing.arms.wheelbaseNotPositive'),
});
export type TapeMeasurements = z.infer<typeof tapeMeasurementsSchema>;

export function getArmsOrigin(weighing: Weighing): ArmsOrigin {
  if (weighing.armsMeasuredAt !== null) return 'measured';
  return weighing.templateSnapshot.armBasis ?? 'template';
}

/** Arms that were typed for a backdated weighing take its date; reused arms keep their own. */
export function getArmsMeasurementTime(weighing: Weighing): number | null {
  const { armsMeasuredAt, createdAt, performedAt } = weighing;
  if (armsMeasuredAt === null || armsMeasuredAt < createdAt) return armsMeasuredAt;
  return Math.min(armsMeasuredAt, performedAt);
}

/** Two measurements fix the arms of left, right and one nose or tail point. */
export function canDeriveArms(positions: readonly PointPosition[]): boolean {
  return (
    positions.length === 3 &&
    positions.includes('left') &&
    positions.includes('right') &&
    (positions.includes('nose') || positions.includes('tail'))
  );
}

export function deriveArm(position: PointPosition, measurements: TapeMeasurements): number {
  const { datumToMains, wheelbase } = measurements;
  if (position === 'nose') return datumToMains - wheelbase;
  return position === 'tail' ? datumToMains + wheelbase : datumToMains;
}

export interface PositionedArm {
  position: PointPosition;
  arm: number | null;
}

/** Finds a nose that is not forward of the main points, or a tail not aft: usually a wrong sign. */
export function findMisplacedPosition(points: readonly PositionedArm[]): 'nose' | 'tail' | null {
  const mainArms = points.flatMap(({ position, arm }) =>
    arm !== null && (position === 'left' || position === 'right') ? [arm] : [],
  );
  if (mainArms.length === 0) return null;
  for (const { position, arm } of points) {
    if (arm === null) continue;
    if (position === 'nose' && arm >= Math.max(...mainArms)) return 'nose';
    if (position === 'tail' && arm <= Math.min(...mainArms)) return 'tail';
  }
  return null;
}

/** `arms` has one entry per reading, in template units. */
export function setMeasuredArms(
  weighing: Weighing,
  arms: readonly (number | null)[],
  now: number,
): Weighing {
  const readings = weighing.readings.map((reading, index) => ({
    ...reading,
    arm: arms[index] ?? null,
  }));
  return { ...weighing, readings, armsMeasuredAt: now };
}

export function restoreTemplateArms(weighing: Weighing): Weighing {
  const readings = weighing.readings.map((reading, index) => ({
    ...reading,
    arm: weighing.templateSnapshot.points[index]?.arm ?? null,
  }));
  return { ...weighing, readings, armsMeasuredAt: null };
}
