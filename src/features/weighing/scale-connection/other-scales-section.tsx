import type { ReactElement } from 'react';

import { RowGroup, Section } from '@/components/ui';
import { resolveText } from '@/domain/language';
import { getScaleAddress, type Scale } from '@/domain/scale';
import { findReadingScale } from '@/domain/scale-assignment';
import type { Weighing } from '@/domain/weighing';
import { assignScale } from '@/domain/weighing-transitions';
import { AddByAddressRow } from '@/features/scales/components/add-scale-rows';
import { useTranslation } from '@/i18n/use-translation';
import { chooseAction } from '@/store/dialog';

import { useWeighingFormat } from '../use-weighing-format';
import { OtherScaleRow } from './other-scale-row';
import type { ChangeAssignment } from './use-change-assignment';

interface OtherScalesSectionProps {
  weighing: Weighing;
  scales: readonly Scale[];
  announcedIds: readonly string[];
  onChange: ChangeAssignment;
}

export function OtherScalesSection(props: OtherScalesSectionProps): ReactElement {
  const { weighing, scales, announcedIds, onChange } = props;
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const liveReadings = weighing.readings.filter(({ source }) => source === 'scale');
  const wifiScales = scales.filter(getScaleAddress);
  const otherScales = wifiScales.filter(
    ({ id }) => !liveReadings.some(({ scaleId }) => scaleId === id),
  );
  const hasAssignedScale = otherScales.length < wifiScales.length;

  async function choosePoint(scale: Scale): Promise<void> {
    const readingId = await chooseAction({
      title: scale.name,
      message: t('scales.connection.choosePoint'),
      actions: weighing.readings.map((reading) => ({
        value: reading.id,
        label: resolveText(reading.pointLabel, language),
        description: findReadingScale(reading, scales)?.name ?? t('scales.connection.noScale'),
      })),
    });
    if (readingId !== null) await onChange((stored) => assignScale(stored, readingId, scale.id));
  }

  return (
    <Section
      label={t(hasAssignedScale ? 'scales.connection.otherScales' : 'scales.connection.wifiScales')}
      trailingText={t('scales.connection.searching')}
    >
      <RowGroup>
        {otherScales.map((scale) => (
          <OtherScaleRow
            key={scale.id}
            scale={scale}
            isAnnounced={announcedIds.includes(scale.id)}
            format={format}
            onAssign={() => choosePoint(scale)}
          />
        ))}
        <AddByAddressRow />
      </RowGroup>
    </Section>
  );
}
