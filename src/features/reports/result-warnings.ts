import { findFluidMismatches } from '@/domain/corrections';
import type { SavedReport } from '@/domain/report';
import { describeFluidMismatches } from '@/i18n/describe-balance';
import type { Translate } from '@/i18n/translate';

/** Why the result is not an empty weight. A weighing with no states or corrections claims none. */
export function listResultWarnings({ weighing, result }: SavedReport, t: Translate): string[] {
  const isFuelStateNeeded = weighing.fuelState === null && result.kind === 'correctedWeight';
  return [
    ...(isFuelStateNeeded ? [t('balance.mismatch.fuelUnset')] : []),
    ...describeFluidMismatches(findFluidMismatches(weighing), weighing, t),
  ];
}

/** True when the status refers to a flight range, which only a loaded aircraft must meet. */
export function needsLoadingCheck({ weighing, result }: SavedReport): boolean {
  return weighing.templateSnapshot.limitBasis === 'flight' && result.limitStatus !== 'unknown';
}
