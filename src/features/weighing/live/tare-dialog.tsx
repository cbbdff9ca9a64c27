import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { createFormResolver, Dialog, DialogButtons, FormQuantityField } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { createTareSchema } from '@/domain/net-weight';
import type { Reading } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';

import { formatMaxPointWeight } from './describe-point';

interface TareDialogProps {
  reading: Reading;
  format: FigureFormat;
  onChange: (change: { tare: number }) => void;
  onClose: () => void;
}

export function TareDialog({ reading, format, onChange, onClose }: TareDialogProps): ReactElement {
  const { t, language } = useTranslation();
  const { control, handleSubmit } = useForm<{ tare: number }>({
    resolver: createFormResolver(createTareSchema(format.storedUnitSystem)),
    // An empty field saves deleting the 0 before typing.
    defaultValues: { tare: reading.tare === 0 ? undefined : reading.tare },
  });

  function applyTare(change: { tare: number }): void {
    onChange(change);
    onClose();
  }

  return (
    <Dialog
      title={resolveText(reading.pointLabel, language)}
      message={t('weighing.tare.explanation')}
      onClose={onClose}
      closesOnBackdropPress={false}
      footer={
        <DialogButtons
          confirmLabel={t('common.save')}
          onConfirm={handleSubmit(applyTare)}
          onCancel={onClose}
        />
      }
    >
      <FormQuantityField
        control={control}
        name="tare"
        label={t('balance.tare')}
        quantity="weight"
        format={format}
        errorParameters={{ max: formatMaxPointWeight(format) }}
        autoFocus
      />
    </Dialog>
  );
}
