import { calculateBalance, calculatePercentMac, type Balance, type Load } from './balance';
import { findFluidMismatches, getCorrectionLoad } from './corrections';
import { getLimitStatus } from './limits';
import { calculateNetWeight, validateNetWeight } from './net-weight';
import type { Result, ResultKind } from './report';
import type { TemplateSnapshot } from './template';
import type { Reading, Weighing } from './weighing';

export interface PointLoad extends Load {
  reading: Reading;
  gross: number;
}

/** Returns null unless every reading has an arm and a valid net weight. */
export function getPointLoads(weighing: Weighing): PointLoad[] | null {
  const pointLoads: PointLoad[] = [];
  for (const reading of weighing.readings) {
    const { arm, gross, tare } = reading;
    if (arm === null || gross === null) return null;
    const weight = calculateNetWeight(gross, tare);
    if (validateNetWeight(weight, weighing.templateSnapshot.unitSystem) !== null) return null;
    pointLoads.push({ reading, gross, weight, arm });
  }
  return pointLoads;
}

export function calculateAsWeighedBalance(weighing: Weighing): Balance | null {
  return calculateBalance(getPointLoads(weighing) ?? []);
}

export function createResult(
  balance: Balance,
  template: TemplateSnapshot,
  kind: ResultKind,
): Result {
  return {
    kind,
    ...balance,
    cgPercentMac: calculatePercentMac(balance.cgLength, template),
    limitStatus: getLimitStatus(balance.cgLength, template),
  };
}

/** Returns null while a reading is incomplete, or when the corrections leave no weight. */
export function calculateResult(weighing: Weighing): Result | null {
  const pointLoads = getPointLoads(weighing);
  if (pointLoads === null) return null;
  const balance = calculateBalance([...pointLoads, ...weighing.corrections.map(getCorrectionLoad)]);
  return balance && createResult(balance, weighing.templateSnapshot, getResultKind(weighing));
}

function getResultKind(weighing: Weighing): ResultKind {
  const { missing, unexpected } = findFluidMismatches(weighing);
  const matchesFluidStates = missing.length === 0 && unexpected.length === 0;
  if (weighing.fuelState !== null && matchesFluidStates) return 'emptyWeight';
  return weighing.corrections.length > 0 ? 'correctedWeight' : 'asWeighed';
}

/** Only an empty weight has a useful load. */
export function calculateUsefulLoad(result: Result, template: TemplateSnapshot): number | null {
  if (result.kind !== 'emptyWeight' || template.maxTakeoffWeight === null) return null;
  return template.maxTakeoffWeight - result.totalWeight;
}
