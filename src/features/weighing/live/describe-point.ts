import {
  formatHeadlineWeight,
  formatQuantity,
  joinFigure,
  type FigureFormat,
} from '@/domain/format-quantity';
import { getMaxPointWeight } from '@/domain/net-weight';
import type { PointState } from '@/domain/point-status';
import type { Translate } from '@/i18n/translate';

export function formatWeightText(weight: number, format: FigureFormat): string {
  return joinFigure(formatQuantity(weight, 'weight', format));
}

export function formatMaxPointWeight(format: FigureFormat): string {
  return joinFigure(formatHeadlineWeight(getMaxPointWeight(format.storedUnitSystem), format));
}

export function describeTare(tare: number, format: FigureFormat, t: Translate): string {
  return t('weighing.tile.tare', { weight: formatQuantity(tare, 'weight', format).value });
}

export function describeWeightError(
  { status }: PointState,
  format: FigureFormat,
  t: Translate,
): string | undefined {
  if (status !== 'negativeNet' && status !== 'tooHeavy') return undefined;
  return t(`weighing.errors.${status}`, { max: formatMaxPointWeight(format) });
}
