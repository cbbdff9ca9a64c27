import { useState } from 'react';

import { showToast } from '@/components/ui';
import { isLoadSignificant } from '@/domain/capture-checks';
import { resolveText } from '@/domain/language';
import { getPointState, type PointState } from '@/domain/point-status';
import { getLiveScales } from '@/features/scales/live-scales';
import { useScaleCommands } from '@/features/scales/use-scale-commands';
import { useTranslation } from '@/i18n/use-translation';
import type { ZeroResult } from '@/services/scale-link';
import { confirmAction } from '@/store/dialog';

import { formatWeightText } from './describe-point';
import type { PointTileProps } from './typed-tile';

interface ZeroTare {
  zeroPoint: () => Promise<void>;
  tareCurrentWeight: () => Promise<void>;
  /** Why the last zero did not happen, until `clearZeroFailure` or the next zero. */
  zeroFailure: Exclude<ZeroResult, 'done'> | null;
  clearZeroFailure: () => void;
}

export function useZeroTare(
  scaleId: string,
  { reading, format, onChange }: PointTileProps,
): ZeroTare {
  const { t, language } = useTranslation();
  const { zeroScale } = useScaleCommands();
  const [zeroFailure, setZeroFailure] = useState<ZeroTare['zeroFailure']>(null);
  const point = resolveText(reading.pointLabel, language);

  /** The weight has moved on since the menu opened, so it is read from the store again. */
  function getCurrentState(): PointState {
    return getPointState(reading, getLiveScales()[scaleId], format.storedUnitSystem);
  }

  /** A scale that reports no weight may be loaded too; only an underload is certainly not. */
  async function confirmUnderLoad(action: 'zero' | 'tare', state: PointState): Promise<boolean> {
    const gross = 'gross' in state ? state.gross : null;
    const isEmpty =
      gross === null
        ? state.status === 'underload'
        : !isLoadSignificant(gross, format.storedUnitSystem);
    if (isEmpty) return true;
    return confirmAction({
      title: t(`weighing.tare.underLoad.${action}Title`),
      message:
        gross === null
          ? t('weighing.tare.underLoad.unknownLoad', { point })
          : t('weighing.tare.underLoad.message', {
              point,
              weight: formatWeightText(gross, format),
            }),
      confirmLabel: t(`weighing.tare.underLoad.${action}Confirm`),
      isDestructive: true,
    });
  }

  async function zeroPoint(): Promise<void> {
    if (!(await confirmUnderLoad('zero', getCurrentState()))) return;
    const result = await zeroScale(scaleId);
    setZeroFailure(result === 'done' ? null : result);
    if (result === 'done') onChange({ tare: 0 });
    else showToast(t(`weighing.tare.zeroFailure.${result}`, { point }), 'warning');
  }

  async function tareCurrentWeight(): Promise<void> {
    const state = getCurrentState();
    if (!('gross' in state)) showToast(t('weighing.tare.noWeight', { point }), 'warning');
    else if (await confirmUnderLoad('tare', state)) onChange({ tare: state.gross });
  }

  return {
    zeroPoint,
    tareCurrentWeight,
    zeroFailure,
    clearZeroFailure: () => setZeroFailure(null),
  };
}
