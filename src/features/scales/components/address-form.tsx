import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, RowBlock, RowGroup, TextField } from '@/components/ui';
import { parseScaleAddress } from '@/domain/parse-scale-address';
import { formatScaleAddress, type ScaleAddress } from '@/domain/scale';
import { useTranslation } from '@/i18n/use-translation';

import { getAddressText } from '../known-scales';
import { useRememberedScales } from '../use-remembered-scales';

interface AddressFormProps {
  /** Called with null as soon as the text no longer is the address that was submitted. */
  onAddress: (address: ScaleAddress | null) => void;
  isSubmitted: boolean;
}

export function AddressForm({ onAddress, isSubmitted }: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  const rememberedScales = useRememberedScales();
  const { host = '', port = '' } = useLocalSearchParams<{ host?: string; port?: string }>();
  const [texts, setTexts] = useState({ host, port });
  const [errors, setErrors] = useState<Partial<typeof texts>>({});

  function changeText(changes: Partial<typeof texts>): void {
    setTexts({ ...texts, ...changes });
    setErrors({});
    onAddress(null);
  }

  function submitAddress(): void {
    const parsed = parseScaleAddress(texts.host, texts.port);
    if (!parsed.ok) return setErrors({ [parsed.field]: t(`scales.add.errors.${parsed.error}`) });
    const existing = rememberedScales.find(
      (scale) => scale.protocol !== null && getAddressText(scale) === formatScaleAddress(parsed),
    );
    if (existing) return setErrors({ host: t('scales.add.errors.taken', { name: existing.name }) });
    Keyboard.dismiss();
    onAddress({ host: parsed.host, port: parsed.port, protocol: null });
  }

  return (
    <RowGroup>
      <RowBlock>
        <TextField
          label={t('scales.add.host')}
          placeholder="192.168.4.1"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          value={texts.host}
          error={errors.host}
          onChange={(text) => changeText({ host: text })}
        />
        <TextField
          label={t('scales.add.port')}
          hint={t('scales.add.portHint')}
          keyboardType="number-pad"
          value={texts.port}
          error={errors.port}
          onChange={(text) => changeText({ port: text })}
          onSubmitEditing={submitAddress}
        />
        {!isSubmitted && (
          <Button
            variant="tinted"
            icon="wifi"
            label={t('scales.add.connect')}
            onPress={submitAddress}
          />
        )}
      </RowBlock>
    </RowGroup>
  );
}
