import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import {
  Button,
  createFormResolver,
  DateField,
  FormTextField,
  navigateBack,
  Row,
  RowBlock,
  RowGroup,
  Section,
  StackScreen,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { deleteScale } from '@/db/repositories/scales';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { toLocalDate } from '@/domain/local-date';
import { createScale } from '@/domain/scale';
import { scaleDetailsSchema, type ScaleDetails } from '@/domain/scale-details';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { confirmAction } from '@/store/dialog';

import { getAddressText } from './known-scales';
import { useRememberedScales } from './use-remembered-scales';
import { useSaveScale } from './use-save-scale';

export function ScaleDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { scaleId } = useLocalSearchParams<{ scaleId?: string }>();
  const rememberedScale = useRememberedScales().find(({ id }) => id === scaleId);
  // Held, so that the screen keeps its content while it leaves after Forget.
  const [scale] = useState(() => rememberedScale ?? createScale(createId()));
  const isNew = scale.id !== scaleId;
  const addressText = getAddressText(scale);
  const saveScale = useSaveScale();
  const { mutateAsync: forgetScale } = useDatabaseMutation(['scales'], deleteScale);

  const { name, serialNumber, calibrationDueOn } = scale;
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(scaleDetailsSchema),
    defaultValues: { name, serialNumber, calibrationDueOn },
  });
  const { field: calibration } = useController({ control, name: 'calibrationDueOn' });
  const { allowLeave } = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  function leaveScreen(): void {
    allowLeave();
    navigateBack();
  }

  async function saveDetails(details: ScaleDetails): Promise<void> {
    await saveScale({ ...scale, ...details });
    leaveScreen();
  }

  async function confirmForget(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('scales.details.forgetTitle', { name }),
      message: t('scales.details.forgetMessage'),
      confirmLabel: t('scales.details.forget'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await forgetScale(scale.id);
    leaveScreen();
  }

  return (
    <StackScreen
      title={t(isNew ? 'scales.details.newTitle' : 'scales.details.title')}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveDetails)} />}
    >
      <RowGroup>
        <RowBlock>
          <FormTextField control={control} name="name" label={t('scales.details.name')} />
          <FormTextField
            control={control}
            name="serialNumber"
            label={t('scales.details.serialNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            mode="date"
            label={t('scales.details.calibrationDue')}
            hint={t('scales.details.calibrationHint')}
            placeholder={t('common.notRecorded')}
            value={calibration.value === null ? null : parseISO(calibration.value).getTime()}
            onChange={(date) => calibration.onChange(toLocalDate(date))}
            onClear={() => calibration.onChange(null)}
          />
        </RowBlock>
      </RowGroup>
      <Section label={t('scales.details.connection')}>
        <RowGroup>
          {addressText === null ? (
            <Row
              icon="eye-outline"
              title={t('scales.readByEye')}
              subtitle={t('scales.details.readByEyeHint')}
            />
          ) : (
            <Row
              icon="wifi"
              title={addressText}
              subtitle={t(`scales.protocols.${scale.protocol ?? 'unknown'}.name`)}
            />
          )}
        </RowGroup>
      </Section>
      {!isNew && (
        <Button
          variant="destructive"
          size="compact"
          icon="trash-outline"
          label={t('scales.details.forgetScale')}
          onPress={confirmForget}
        />
      )}
    </StackScreen>
  );
}
