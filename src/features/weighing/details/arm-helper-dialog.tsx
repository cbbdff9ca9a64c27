import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  createFormResolver,
  Dialog,
  DialogButtons,
  FieldError,
  Figure,
  FormQuantityField,
  getErrorMessage,
  Text,
} from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import {
  deriveArm,
  setMeasuredArms,
  tapeMeasurementsSchema,
  type TapeMeasurements,
} from '@/domain/arms';
import { formatQuantity } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import type { Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { useWeighingFormat } from '../use-weighing-format';

interface ArmHelperDialogProps {
  weighing: Weighing;
  onClose: () => void;
}

/** Derives the three arms from two tape measurements. */
export function ArmHelperDialog({ weighing, onClose }: ArmHelperDialogProps): ReactElement {
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const { mutate: updateWeighing, error } = useUpdateWeighing(weighing.id);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(tapeMeasurementsSchema),
  });
  const measurements = tapeMeasurementsSchema.safeParse(useWatch({ control })).data;
  const thirdWheel = weighing.readings.some(({ position }) => position === 'nose')
    ? 'nose'
    : 'tail';

  function applyMeasurements(validMeasurements: TapeMeasurements): void {
    const arms = weighing.readings.map(({ position }) => deriveArm(position, validMeasurements));
    updateWeighing((stored) => setMeasuredArms(stored, arms, Date.now()), { onSuccess: onClose });
  }

  return (
    <Dialog
      title={t('weighing.arms.helper')}
      message={t('weighing.arms.helperMessage')}
      onClose={onClose}
      closesOnBackdropPress={false}
      footer={
        <DialogButtons
          confirmLabel={t('weighing.arms.apply')}
          onConfirm={handleSubmit(applyMeasurements)}
          onCancel={onClose}
        />
      }
    >
      <FormQuantityField
        control={control}
        name="datumToMains"
        label={t('weighing.arms.datumToMains')}
        hint={t('weighing.arms.datumToMainsHint')}
        quantity="length"
        format={format}
        isSigned
      />
      <FormQuantityField
        control={control}
        name="wheelbase"
        label={t('weighing.arms.wheelbase')}
        hint={t(`weighing.arms.wheelbaseHint.${thirdWheel}`)}
        quantity="length"
        format={format}
      />
      <View style={styles.arms}>
        {weighing.readings.map(({ id, pointLabel, position }) => (
          <View key={id} accessible style={styles.arm}>
            <Text tone="secondary" style={styles.point}>
              {resolveText(pointLabel, language)}
            </Text>
            <Figure
              size="small"
              value={null}
              {...(measurements &&
                formatQuantity(deriveArm(position, measurements), 'length', format))}
            />
          </View>
        ))}
      </View>
      {/* The failure's toast is drawn beneath the modal. */}
      {error && <FieldError message={getErrorMessage(error, t)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  arms: { gap: spacing.xs },
  arm: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  point: { flex: 1 },
});
