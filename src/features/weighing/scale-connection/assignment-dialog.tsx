import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, Row, SegmentedControl, Text, type IconName } from '@/components/ui';
import type { WeighingUpdate } from '@/db/use-weighing';
import { resolveText } from '@/domain/language';
import { getScaleAddress, type Scale } from '@/domain/scale';
import { joinDetails } from '@/domain/text';
import { READING_SOURCES, type Reading, type Weighing } from '@/domain/weighing';
import { assignScale, nameTypedScale } from '@/domain/weighing-transitions';
import { AddWithoutAddressRow } from '@/features/scales/components/add-scale-rows';
import { ScaleStatus } from '@/features/scales/components/scale-status';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { useWeighingFormat } from '../use-weighing-format';
import type { ChangeAssignment } from './use-change-assignment';

interface AssignmentDialogProps {
  weighing: Weighing;
  reading: Reading;
  scales: readonly Scale[];
  /** False with Manual entry on, when no scale is connected. */
  canUseWifi: boolean;
  onChange: ChangeAssignment;
  onClose: () => void;
}

/** Chooses a point's wifi scale, or makes it typed and names the scale that it is read from. */
export function AssignmentDialog(props: AssignmentDialogProps): ReactElement {
  const { weighing, reading, scales, canUseWifi, onChange, onClose } = props;
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const wifiScales = canUseWifi ? scales.filter(getScaleAddress) : [];
  const [chosenSource, setChosenSource] = useState(reading.source);
  const source = wifiScales.length > 0 ? chosenSource : 'manual';
  const isTyped = source === 'manual';

  function applyUpdate(update: WeighingUpdate): Promise<void> {
    onClose();
    return onChange(update);
  }

  function getChoiceProps(
    scaleId: string | null,
    icon: IconName,
  ): Partial<ComponentProps<typeof Row>> {
    const isChecked = reading.source === source && reading.scaleId === scaleId;
    return {
      role: 'radio',
      'aria-checked': isChecked,
      icon: isChecked ? 'checkmark' : icon,
      iconTone: isChecked ? 'accent' : 'neutral',
      hasChevron: false,
      onPress: () =>
        applyUpdate((stored) =>
          isTyped || scaleId === null
            ? nameTypedScale(stored, reading.id, scaleId)
            : assignScale(stored, reading.id, scaleId),
        ),
    };
  }

  function describeScale(scale: Scale): string {
    const other = weighing.readings.find(
      ({ id, scaleId }) => scaleId === scale.id && id !== reading.id,
    );
    const point = other && resolveText(other.pointLabel, language);
    return joinDetails(scale.serialNumber, point && t('scales.connection.nowAt', { point }));
  }

  return (
    <Dialog
      title={resolveText(reading.pointLabel, language)}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      {wifiScales.length > 0 && (
        <SegmentedControl
          label={t('scales.connection.source')}
          isLabelHidden
          options={READING_SOURCES.map((value) => ({
            value,
            label: t(`scales.connection.sources.${value}`),
          }))}
          value={source}
          onChange={setChosenSource}
        />
      )}
      <Text variant="secondary" tone="secondary">
        {t(`scales.connection.sourceHints.${source}`)}
      </Text>
      <View style={styles.rows}>
        {isTyped && (
          <Row
            title={t('scales.connection.typeWithoutScale')}
            {...getChoiceProps(null, 'keypad')}
          />
        )}
        {(isTyped ? scales : wifiScales).map((scale) => (
          <Row
            key={scale.id}
            title={scale.name}
            subtitle={describeScale(scale)}
            trailing={!isTyped && <ScaleStatus scaleId={scale.id} format={format} isCompact />}
            {...getChoiceProps(scale.id, 'scale-outline')}
          />
        ))}
        {isTyped && <AddWithoutAddressRow onLeave={onClose} />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The rows run to the dialog's edges, since they have their own padding.
  rows: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
