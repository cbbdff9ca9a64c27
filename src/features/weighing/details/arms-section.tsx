import { useState, type ReactElement, type Ref } from 'react';

import { MisplacedPointNotice } from '@/components/misplaced-point-notice';
import { QuantityField, Row, RowBlock, RowGroup, Section } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import {
  canDeriveArms,
  getArmsMeasurementTime,
  getArmsOrigin,
  restoreTemplateArms,
  setMeasuredArms,
} from '@/domain/arms';
import { resolveText } from '@/domain/language';
import type { Weighing } from '@/domain/weighing';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import { useWeighingFormat } from '../use-weighing-format';
import { ArmHelperDialog } from './arm-helper-dialog';

interface ArmsSectionProps {
  weighing: Weighing;
  isValidated: boolean;
  /** Receives the field of the first arm that is missing. */
  missingArmRef: Ref<{ focus: () => void }>;
}

export function ArmsSection({
  weighing,
  isValidated,
  missingArmRef,
}: ArmsSectionProps): ReactElement {
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const [isHelperOpen, setIsHelperOpen] = useState(false);
  const { readings, templateSnapshot: template } = weighing;
  const armsMeasuredAt = getArmsMeasurementTime(weighing);
  const hasTemplateArms = template.points.every(({ arm }) => arm !== null);
  const firstMissingArm = readings.find(({ arm }) => arm === null);

  function setArm(readingId: string, newArm: number | null): void {
    updateWeighing((stored) => {
      const arms = stored.readings.map(({ id, arm }) => (id === readingId ? newArm : arm));
      return setMeasuredArms(stored, arms, Date.now());
    });
  }

  const origin = t(`balance.armsOrigin.${getArmsOrigin(weighing)}`, {
    date: armsMeasuredAt === null ? '' : formatDate(armsMeasuredAt, 'shortDate', language),
  });
  const notes = [
    { title: t('balance.datum'), text: resolveText(template.datumNote, language) },
    { title: t('balance.levelling'), text: resolveText(template.levellingNote, language) },
  ].filter(({ text }) => text !== '');

  return (
    <Section
      label={t('weighing.arms.title')}
      trailingText={firstMissingArm ? t('weighing.arms.toMeasure') : origin}
      footnote={t('weighing.arms.signNote')}
    >
      <RowGroup>
        {notes.map(({ title, text }) => (
          <Row key={title} title={title} subtitle={text} />
        ))}
        {canDeriveArms(readings.map(({ position }) => position)) && (
          <Row
            icon="resize"
            title={t('weighing.arms.helper')}
            subtitle={t('weighing.arms.helperNote')}
            onPress={() => setIsHelperOpen(true)}
          />
        )}
        <RowBlock>
          {readings.map((reading) => (
            <QuantityField
              key={reading.id}
              ref={reading === firstMissingArm ? missingArmRef : undefined}
              label={t('weighing.arms.armOf', { point: resolveText(reading.pointLabel, language) })}
              quantity="length"
              format={format}
              isSigned
              value={reading.arm}
              error={isValidated && reading.arm === null ? t('weighing.arms.required') : undefined}
              onChange={(arm) => setArm(reading.id, arm)}
            />
          ))}
          <MisplacedPointNotice points={readings} />
        </RowBlock>
        {armsMeasuredAt !== null && hasTemplateArms && (
          <Row
            icon="arrow-undo"
            title={t('weighing.arms.restore')}
            titleTone="accent"
            hasChevron={false}
            onPress={() => updateWeighing(restoreTemplateArms)}
          />
        )}
      </RowGroup>
      {isHelperOpen && (
        <ArmHelperDialog weighing={weighing} onClose={() => setIsHelperOpen(false)} />
      )}
    </Section>
  );
}
