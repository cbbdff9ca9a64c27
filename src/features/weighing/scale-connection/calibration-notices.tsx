import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { isCalibrationOverdue } from '@/domain/calibration';
import { toLocalDate } from '@/domain/local-date';
import type { Scale } from '@/domain/scale';
import type { Weighing } from '@/domain/weighing';
import { getScaleDetailsRoute } from '@/features/scales/scale-routes';
import { useTranslation } from '@/i18n/use-translation';

interface CalibrationNoticesProps {
  weighing: Weighing;
  scales: readonly Scale[];
}

/** Warns while the scale can still be exchanged, before the aircraft is on it. */
export function CalibrationNotices({ weighing, scales }: CalibrationNoticesProps): ReactElement[] {
  const { t } = useTranslation();
  const weighedOn = toLocalDate(weighing.performedAt);
  return scales
    .filter(({ id }) => weighing.readings.some(({ scaleId }) => scaleId === id))
    .filter(({ calibrationDueOn }) => isCalibrationOverdue(calibrationDueOn, weighedOn))
    .map(({ id, name }) => (
      <Notice
        key={id}
        tone="warning"
        message={t('scales.connection.calibrationOverdue', { name })}
        actions={[
          {
            label: t('scales.connection.updateCalibration'),
            onPress: () => router.push(getScaleDetailsRoute(id)),
          },
        ]}
      />
    ));
}
