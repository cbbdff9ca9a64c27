import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';

import { playHaptic } from '@/components/ui';
import { useDatabase } from '@/db/database-context';
import { listScales } from '@/db/repositories/scales';
import { useUpdateWeighing } from '@/db/use-weighing';
import { findCaptureWarnings, type CaptureWarning } from '@/domain/capture-checks';
import type { FigureFormat } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { getCapturableWeights, getPointStates } from '@/domain/point-status';
import type { Weighing } from '@/domain/weighing';
import { captureWeighing } from '@/domain/weighing-transitions';
import { getLiveScales } from '@/features/scales/live-scales';
import { formatDate } from '@/i18n/format-date';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';
import { confirmAction } from '@/store/dialog';

import { useWeighingFormat } from '../use-weighing-format';
import { getStepRoute } from '../weighing-routes';
import { formatWeightText } from './describe-point';

function describeWarning(warning: CaptureWarning, format: FigureFormat, t: Translate): string {
  const key = `weighing.checks.${warning.type}` as const;
  const { language } = format;
  switch (warning.type) {
    case 'zeroPoint':
      return t(key, {
        point: resolveText(warning.reading.pointLabel, language),
        weight: formatWeightText(warning.net, format),
      });
    case 'lateralImbalance':
      return t(key, {
        left: formatWeightText(warning.left, format),
        right: formatWeightText(warning.right, format),
      });
    case 'aboveMaxWeight':
      return t(key, {
        total: formatWeightText(warning.totalWeight, format),
        max: formatWeightText(warning.maxTakeoffWeight, format),
      });
    case 'doubleTare':
      return t(key, { point: resolveText(warning.reading.pointLabel, language) });
    case 'calibrationOverdue':
      return t(key, {
        scale: warning.scaleName,
        date: formatDate(parseISO(warning.dueOn), 'shortDate', language),
      });
  }
}

/** Freezes the weights shown at the moment of the press, asks about doubtful ones, and stores them. */
export function useCapture(weighing: Weighing): () => Promise<void> {
  const { t } = useTranslation();
  const format = useWeighingFormat(weighing);
  const database = useDatabase();
  const { mutateAsync: updateWeighing } = useUpdateWeighing(weighing.id);

  return async () => {
    const liveScales = getLiveScales();
    const getWeights = (source: Weighing): number[] | null =>
      getCapturableWeights(getPointStates(source, liveScales));
    const weights = getWeights(weighing);
    if (weights === null) return;

    const netModeScaleIds = Object.entries(liveScales).flatMap(([scaleId, liveScale]) =>
      liveScale?.status === 'live' && liveScale.isNet ? [scaleId] : [],
    );
    const warnings = findCaptureWarnings(
      captureWeighing(weighing, weights),
      listScales(database),
      netModeScaleIds,
    );
    const isConfirmed =
      warnings.length === 0 ||
      (await confirmAction({
        title: t('weighing.checks.title'),
        message: warnings.map((warning) => describeWarning(warning, format, t)).join('\n\n'),
        confirmLabel: t('weighing.checks.confirm'),
      }));
    if (!isConfirmed) return;

    // The stored weighing can be one keystroke ahead of the rendered one.
    await updateWeighing((stored) => captureWeighing(stored, getWeights(stored) ?? []));
    playHaptic('impact');
    router.push(getStepRoute(weighing.id, 'result'));
  };
}
