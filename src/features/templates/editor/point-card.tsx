import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, FormQuantityField, FormTextField, IconButton } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { MIN_POINT_COUNT, POINT_POSITIONS, type PointPosition } from '@/domain/template';
import { useTranslation } from '@/i18n/use-translation';
import { chooseAction } from '@/store/dialog';
import { spacing } from '@/theme';

import { FieldPair } from './field-pair';
import type { TemplateControl } from './use-template-form';

interface PointCardProps {
  control: TemplateControl;
  format: FigureFormat;
  index: number;
  pointCount: number;
  position: PointPosition;
  onPositionChange: (position: PointPosition) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function PointCard({
  control,
  format,
  index,
  pointCount,
  position,
  onPositionChange,
  onMove,
  onRemove,
}: PointCardProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  const positionTitle = t('templates.points.position', { number });
  const positionName = t(`templates.position.${position}`);

  async function selectPosition(): Promise<void> {
    const nextPosition = await chooseAction({
      title: positionTitle,
      actions: POINT_POSITIONS.map((value) => ({
        value,
        label: t(`templates.position.${value}`),
        icon: value === position ? 'radio-button-on' : 'radio-button-off',
      })),
    });
    if (nextPosition !== null) onPositionChange(nextPosition);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <View style={styles.position}>
          <Button
            variant="text"
            icon="chevron-expand"
            label={positionName}
            accessibilityLabel={`${positionTitle}, ${positionName}`}
            onPress={selectPosition}
          />
        </View>
        <IconButton
          icon="arrow-up"
          iconSize={18}
          label={t('templates.points.moveUp', { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          iconSize={18}
          label={t('templates.points.moveDown', { number })}
          isDisabled={number === pointCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-outline"
          iconSize={18}
          label={t('templates.points.remove', { number })}
          isDisabled={pointCount <= MIN_POINT_COUNT}
          onPress={onRemove}
        />
      </View>
      <FieldPair>
        <FormTextField
          control={control}
          name={`points.${index}.label`}
          label={t('templates.points.label', { number })}
        />
        <FormQuantityField
          control={control}
          name={`points.${index}.arm`}
          label={t('templates.points.arm', { number })}
          quantity="length"
          format={format}
          isSigned
        />
      </FieldPair>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  position: { flex: 1, alignItems: 'flex-start' },
});
