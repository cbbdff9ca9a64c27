import { toLocalDate } from './local-date';
import type { Scale } from './scale';
import type { Weighing } from './weighing';

type CalibratedScale = Scale & { calibrationDueOn: string };

/** Both dates are `yyyy-MM-dd`. A calibration is valid through its due date. */
export function isCalibrationOverdue(calibrationDueOn: string | null, weighedOn: string): boolean {
  return calibrationDueOn !== null && calibrationDueOn < weighedOn;
}

/** The scales that `weighing` names and whose calibration had expired on its date. */
export function findOverdueScales(weighing: Weighing, scales: readonly Scale[]): CalibratedScale[] {
  const weighedOn = toLocalDate(weighing.performedAt);
  return scales.filter(
    (scale): scale is CalibratedScale =>
      weighing.readings.some(({ scaleId }) => scaleId === scale.id) &&
      isCalibrationOverdue(scale.calibrationDueOn, weighedOn),
  );
}
