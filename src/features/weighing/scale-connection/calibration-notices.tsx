import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { findOverdueScales } from '@/domain/calibration';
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

  return findOverdueScales(weighing, scales).map(({ id, name }) => (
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
