import type { TextTone } from '@/components/ui';
import { resolveText, type Language } from '@/domain/language';
import {
  calculateLiveBalance,
  findBlockingPoint,
  type BlockingStatus,
  type PointState,
} from '@/domain/point-status';
import type { Weighing } from '@/domain/weighing';
import { getTranslator } from '@/i18n/translate';

interface CaptureHint {
  footerHint: string;
  footerHintTone: TextTone;
}

/** Statuses that time or the next keystroke resolves. */
const PENDING_STATUSES: readonly BlockingStatus[] = [
  'unstable',
  'connecting',
  'empty',
  'unassigned',
];

/** Why `states` cannot be captured, or null when they can. */
export function getCaptureHint(
  weighing: Weighing,
  states: readonly PointState[],
  language: Language,
): CaptureHint | null {
  const t = getTranslator(language);
  if (weighing.readings.some(({ arm }) => arm === null)) {
    return { footerHint: t('weighing.blocked.missingArm'), footerHintTone: 'danger' };
  }
  const blockingPoint = findBlockingPoint(states);
  if (blockingPoint !== null) {
    const { index, status } = blockingPoint;
    const point = resolveText(weighing.readings[index]?.pointLabel ?? '', language);
    return {
      footerHint: t(`weighing.blocked.${status}`, { point }),
      footerHintTone: PENDING_STATUSES.includes(status) ? 'tertiary' : 'danger',
    };
  }
  if (calculateLiveBalance(weighing.readings, states) === null) {
    return { footerHint: t('weighing.blocked.noTotal'), footerHintTone: 'tertiary' };
  }
  return null;
}
