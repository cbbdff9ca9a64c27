/** Both dates are `yyyy-MM-dd`. A calibration is valid through its due date. */
export function isCalibrationOverdue(calibrationDueOn: string | null, weighedOn: string): boolean {
  return calibrationDueOn !== null && calibrationDueOn < weighedOn;
}
