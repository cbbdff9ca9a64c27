import type { ReactElement } from 'react';
import type { UseFieldArrayReturn } from 'react-hook-form';
import { View } from 'react-native';

import { MisplacedPointNotice } from '@/components/misplaced-point-notice';
import { Button, SectionHeader, Text } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { MAX_POINT_COUNT, type PointPosition } from '@/domain/template';
import { changePosition, createNextPoint } from '@/domain/template-points';
import type { TemplateFormValues } from '@/domain/template-validation';
import { useTranslation } from '@/i18n/use-translation';

import { getStandardLabels } from '../template-text';
import { PointCard } from './point-card';
import type { RegisterAnchor } from './use-error-scroll';
import type { TemplateForm } from './use-template-form';

interface PointListProps {
  form: TemplateForm;
  pointArray: UseFieldArrayReturn<TemplateFormValues, 'points'>;
  values: TemplateFormValues;
  format: FigureFormat;
  registerAnchor: RegisterAnchor;
}

export function PointList({
  form,
  pointArray,
  values,
  format,
  registerAnchor,
}: PointListProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, move, remove, update } = pointArray;
  const labels = getStandardLabels(t);
  const pointCount = fields.length;

  function setPosition(index: number, position: PointPosition): void {
    update(index, changePosition(form.getValues(`points.${index}`), position, labels));
  }

  return (
    <>
      <View>
        <SectionHeader
          label={t('templates.sections.points')}
          trailingText={t('templates.points.count', { pointCount, max: MAX_POINT_COUNT })}
        />
        <Text variant="secondary" tone="tertiary">
          {t('templates.editor.armsHint')}
        </Text>
      </View>
      {fields.map(({ id, position }, index) => (
        <View key={id} ref={registerAnchor(`points.${index}`)} collapsable={false}>
          <PointCard
            control={form.control}
            format={format}
            index={index}
            pointCount={pointCount}
            position={position}
            onPositionChange={(nextPosition) => setPosition(index, nextPosition)}
            onMove={(toIndex) => move(index, toIndex)}
            onRemove={() => remove(index)}
          />
        </View>
      ))}
      <MisplacedPointNotice points={values.points} />
      <Button
        variant="tinted"
        size="compact"
        icon="add"
        label={t('templates.points.add')}
        isDisabled={pointCount >= MAX_POINT_COUNT}
        onPress={() =>
          append(createNextPoint(values.points, values.gearType, labels), { shouldFocus: false })
        }
      />
    </>
  );
}
