import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { announceMessage, playHaptic } from '@/components/ui';
import { resolveText } from '@/domain/language';
import { findBlockingPoint, getPointStates } from '@/domain/point-status';
import type { Weighing } from '@/domain/weighing';
import { useLiveScales } from '@/features/scales/live-scales';
import { useTranslation } from '@/i18n/use-translation';

/** A haptic and a screen-reader announcement when a scale is lost and when all are stable. */
export function useScaleFeedback(weighing: Weighing): void {
  const { t, language } = useTranslation();
  const isFocused = useIsFocused();
  const lostPoints = useLiveScales((liveScales) => {
    const states = getPointStates(weighing, liveScales);
    return weighing.readings
      .filter((_reading, index) => states[index]?.status === 'lost')
      .map(({ pointLabel }) => resolveText(pointLabel, language))
      .join(', ');
  });
  const areAllStable = useLiveScales((liveScales) => {
    const scaleStates = getPointStates(weighing, liveScales).filter(
      (_state, index) => weighing.readings[index]?.source === 'scale',
    );
    return scaleStates.length > 0 && findBlockingPoint(scaleStates) === null;
  });

  useEffect(() => {
    if (!isFocused || lostPoints === '') return;
    playHaptic('error');
    announceMessage(t('weighing.blocked.lost', { point: lostPoints }));
  }, [isFocused, lostPoints, t]);

  useEffect(() => {
    if (!isFocused || !areAllStable) return;
    playHaptic('success');
    announceMessage(t('weighing.live.allStable'));
  }, [isFocused, areAllStable, t]);
}
