import type { Load } from './balance';
import { convertQuantity, type UnitSystem } from './units';
import type {
  Correction,
  CorrectionAction,
  CorrectionKind,
  FuelState,
  FuelType,
  Weighing,
} from './weighing';

/** Each unit system has its own customary figure, in lb/US gal and kg/L; neither is converted. */
const STANDARD_DENSITIES: Record<FuelType | 'oil', Record<UnitSystem, number>> = {
  avgas: { imperial: 6.0, metric: 0.72 },
  jetA1: { imperial: 6.7, metric: 0.79 },
  oil: { imperial: 7.5, metric: 0.88 },
};

export type FluidKind = Exclude<CorrectionKind, 'item'>;

/** A correction that the fuel or oil state calls for. A null figure is not in the template. */
export interface CorrectionProposal {
  kind: FluidKind;
  action: CorrectionAction;
  arm: number | null;
  weight: number | null;
  volume: number | null;
}

export interface FluidMismatches {
  missing: CorrectionProposal[];
  /** Fluid corrections that the fuel and oil states do not call for. */
  unexpected: Correction[];
}

/** The customary density of the display units, converted for storage. */
export function getStandardDensity(
  fluid: FuelType | 'oil',
  weighing: Pick<Weighing, 'unitSystem' | 'templateSnapshot'>,
): number {
  const density = STANDARD_DENSITIES[fluid][weighing.unitSystem];
  return convertQuantity(
    density,
    'density',
    weighing.unitSystem,
    weighing.templateSnapshot.unitSystem,
  );
}

/** A removal has a negative weight. */
export function getCorrectionLoad({ action, amount, arm }: Correction): Load {
  const weight = amount.type === 'weight' ? amount.weight : amount.volume * amount.density;
  return { weight: action === 'remove' ? -weight : weight, arm };
}

function getRequiredCorrections(weighing: Weighing): CorrectionProposal[] {
  const { fuelState, oilState, templateSnapshot: template } = weighing;
  const proposals: CorrectionProposal[] = [];
  if (fuelState === 'full' || fuelState === 'partial') {
    const volume = fuelState === 'full' ? template.usableFuelVolume : null;
    const arm = template.usableFuelArm;
    proposals.push({ kind: 'usableFuel', action: 'remove', arm, weight: null, volume });
  }
  if (fuelState === 'drained') {
    const { unusableFuelArm: arm, unusableFuelWeight: weight } = template;
    proposals.push({ kind: 'unusableFuel', action: 'add', arm, weight, volume: null });
  }
  if (oilState === 'drained') {
    proposals.push({ kind: 'oil', action: 'add', arm: null, weight: null, volume: null });
  }
  return proposals;
}

export function findFluidMismatches(weighing: Weighing): FluidMismatches {
  const proposals = getRequiredCorrections(weighing);
  const fluidCorrections = weighing.corrections.filter(({ kind }) => kind !== 'item');
  return {
    missing: proposals.filter(
      (proposal) => !fluidCorrections.some((correction) => isSameOperation(correction, proposal)),
    ),
    unexpected: fluidCorrections.filter(
      (correction) => !proposals.some((proposal) => isSameOperation(correction, proposal)),
    ),
  };
}

function isSameOperation(correction: Correction, proposal: CorrectionProposal): boolean {
  return correction.kind === proposal.kind && correction.action === proposal.action;
}

/**
 * The removals that would still match `fuelState`, although their quantity was entered for another
 * state. A removal that does not match it stays, and is reported by `findFluidMismatches`.
 */
export function findStaleFuelRemovals(weighing: Weighing, fuelState: FuelState): Correction[] {
  if (weighing.fuelState === null || weighing.fuelState === fuelState) return [];
  const { unexpected } = findFluidMismatches({ ...weighing, fuelState });
  return weighing.corrections.filter(
    (correction) => correction.kind === 'usableFuel' && !unexpected.includes(correction),
  );
}

export function setFuelState(weighing: Weighing, fuelState: FuelState): Weighing {
  const staleRemovals = findStaleFuelRemovals(weighing, fuelState);
  const corrections = weighing.corrections.filter((item) => !staleRemovals.includes(item));
  return { ...weighing, fuelState, corrections };
}
