import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { isCalibrationOverdue } from '@/domain/calibration';
import { toLocalDate } from '@/domain/local-date';
import type { Scale } from '@/domain/scale';
import { useTranslation } from '@/i18n/use-translation';

/** Renders nothing unless the calibration is overdue at `time`. */
export function CalibrationBadge({
  scale,
  time,
}: {
  scale: Scale;
  time: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!isCalibrationOverdue(scale.calibrationDueOn, toLocalDate(time))) return null;
  return <Badge tone="warning" label={t('scales.calibrationOverdue')} />;
}
