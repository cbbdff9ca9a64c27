import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import {
  Button,
  createFormResolver,
  FormQuantityField,
  IconButton,
  navigateBack,
  RowBlock,
  RowGroup,
  StackScreen,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { useUpdateWeighing, type WeighingUpdate } from '@/db/use-weighing';
import {
  convertCorrectionToForm,
  convertFormToCorrection,
  createCorrectionForm,
  createCorrectionSchema,
  putCorrection,
  removeCorrection,
  type CorrectionForm,
} from '@/domain/correction-form';
import { findFluidMismatches } from '@/domain/corrections';
import { MAX_CORRECTION_COUNT } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { confirmAction } from '@/store/dialog';

import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { useWeighingFormat } from '../use-weighing-format';
import { AmountFields } from './amount-fields';
import { CorrectionEffect } from './correction-effect';
import { KindFields } from './kind-fields';

export function CorrectionScreen(): ReactElement {
  return <WeighingLoader content={CorrectionEditor} />;
}

function CorrectionEditor({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const format = useWeighingFormat(weighing);
  const { correctionId, kind } = useLocalSearchParams<{ correctionId?: string; kind?: string }>();
  const { mutateAsync: updateWeighing } = useUpdateWeighing(weighing.id);
  const existing = weighing.corrections.find(({ id }) => id === correctionId);
  const [defaultValues] = useState(() => {
    const proposal = findFluidMismatches(weighing).missing.find((missing) => missing.kind === kind);
    return existing
      ? convertCorrectionToForm(existing)
      : createCorrectionForm(createId(), weighing, proposal);
  });
  const form = useForm({
    defaultValues,
    resolver: createFormResolver(createCorrectionSchema(weighing)),
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const isListFull = !existing && weighing.corrections.length >= MAX_CORRECTION_COUNT;

  async function commitAndLeave(update: WeighingUpdate): Promise<void> {
    await updateWeighing(update);
    allowLeave();
    navigateBack();
  }

  async function saveCorrection(values: CorrectionForm): Promise<void> {
    const correction = convertFormToCorrection(values);
    if (correction) await commitAndLeave((stored) => putCorrection(stored, correction));
  }

  async function deleteCorrection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('corrections.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await commitAndLeave((stored) => removeCorrection(stored, defaultValues.id));
  }

  return (
    <StackScreen
      title={t(correctionId ? 'corrections.form.editTitle' : 'corrections.form.newTitle')}
      headerAction={
        existing && (
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={deleteCorrection} />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isListFull}
          onPress={handleSubmit(saveCorrection)}
        />
      }
      footerHint={
        isListFull ? t('corrections.errors.tooMany', { max: MAX_CORRECTION_COUNT }) : undefined
      }
    >
      <RowGroup>
        <RowBlock>
          <KindFields form={form} weighing={weighing} />
        </RowBlock>
        <RowBlock>
          <AmountFields form={form} weighing={weighing} />
          <FormQuantityField
            control={control}
            name="arm"
            label={t('balance.arm')}
            hint={t('weighing.arms.signNote')}
            quantity="length"
            format={format}
            isSigned
          />
        </RowBlock>
      </RowGroup>
      <CorrectionEffect weighing={weighing} control={control} />
    </StackScreen>
  );
}
