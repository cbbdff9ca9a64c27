import type { FluidMismatches } from '@/domain/corrections';
import { formatQuantity, joinFigure, type FigureFormat } from '@/domain/format-quantity';
import type { Limits, LimitStatus } from '@/domain/limits';
import { isFiniteNumber } from '@/domain/parse-decimal';
import type { CorrectionRow, KeyFigures } from '@/domain/report-model';
import type { LimitBasis } from '@/domain/template';
import type { Correction, Weighing } from '@/domain/weighing';

import type { Translate } from './translate';

// The wording of a result, shared by the screens, the PDF and the CSV.

export function describeLimitStatus(status: LimitStatus, basis: LimitBasis, t: Translate): string {
  return t(status === 'unknown' ? 'balance.noLimits' : `balance.limitStatus.${basis}.${status}`);
}

export function describeMargin(margin: NonNullable<KeyFigures['margin']>, t: Translate): string {
  const distance = joinFigure(margin.distance);
  return t(`balance.margin.${margin.limit}.${margin.side}`, { distance });
}

/** "Removed: usable fuel" */
export function describeCorrection({ kind, action, label }: Correction, t: Translate): string {
  const fluidName = kind === 'item' ? '' : t(`balance.correction.kind.${kind}`);
  const subject = [fluidName, label].filter((part) => part !== '').join(', ');
  return t(`balance.correction.${action}`, { subject });
}

/** "53.0 US gal at 6.0 lb/gal", or null for a correction by weight. */
export function describeCorrectionVolume({ fluid }: CorrectionRow, t: Translate): string | null {
  if (fluid === null) return null;
  const { volume, density } = fluid;
  return t('balance.correction.volume', {
    volume: joinFigure(volume),
    density: joinFigure(density),
  });
}

export function describeFuelState({ fuelState }: Weighing, t: Translate): string {
  return t(fuelState === null ? 'common.notRecorded' : `balance.fuelState.${fuelState}`);
}

export function describeOilState({ oilState }: Weighing, t: Translate): string {
  return t(oilState === null ? 'common.notRecorded' : `balance.oilState.${oilState}`);
}

export function describeUnexpectedCorrection(
  item: Correction,
  weighing: Weighing,
  t: Translate,
): string {
  const correction = describeCorrection(item, t);
  return item.kind === 'oil'
    ? t('balance.mismatch.unexpectedOil', { correction, state: describeOilState(weighing, t) })
    : t('balance.mismatch.unexpectedFuel', { correction, state: describeFuelState(weighing, t) });
}

/** One sentence for each way in which the corrections differ from the fuel and oil states. */
export function describeFluidMismatches(
  { missing, unexpected }: FluidMismatches,
  weighing: Weighing,
  t: Translate,
): string[] {
  return [
    ...missing.map(({ kind }) => t(`balance.mismatch.${kind}`)),
    ...unexpected.map((item) => describeUnexpectedCorrection(item, weighing, t)),
  ];
}

/** The label of each limit that is set, for the drawings. */
export function describeLimits(
  { fwdLimit, aftLimit }: Limits,
  format: FigureFormat,
  t: Translate,
): { arm: number; text: string }[] {
  const limits = [
    { arm: fwdLimit, key: 'balance.forwardLimit' },
    { arm: aftLimit, key: 'balance.aftLimit' },
  ] as const;
  return limits.flatMap(({ arm, key }) =>
    isFiniteNumber(arm)
      ? { arm, text: t(key, { value: formatQuantity(arm, 'length', format).value }) }
      : [],
  );
}
