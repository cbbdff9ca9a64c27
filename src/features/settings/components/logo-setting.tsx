import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Field, getErrorMessage } from '@/components/ui';
import { useDatabase } from '@/db/database-context';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { ImageDecodeError } from '@/services/store-image';
import { confirmAction } from '@/store/dialog';
import { useSettings } from '@/store/settings';
import { palettes, radius, spacing, useTheme } from '@/theme';

import { LogoTooLargeError, MAX_LOGO_MEGABYTES, pickLogo, setLogo } from '../logo';

function getLogoErrorMessage(error: unknown, t: Translate): string {
  if (error instanceof ImageDecodeError) return t('settings.logo.unreadable');
  if (error instanceof LogoTooLargeError) {
    return t('settings.logo.tooLarge', { max: MAX_LOGO_MEGABYTES });
  }
  return getErrorMessage(error, t);
}

export function LogoSetting(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const database = useDatabase();
  const logoUri = useSettings((settings) => settings.logoUri);
  const [error, setError] = useState<unknown>(null);
  const [isImporting, setIsImporting] = useState(false);

  async function chooseLogo(): Promise<void> {
    setError(null);
    setIsImporting(true);
    await pickLogo(database, services).catch(setError);
    setIsImporting(false);
  }

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.logo.removeTitle'),
      message: t('settings.logo.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setError(null);
    await setLogo(database, services, null).catch(setError);
  }

  return (
    <Field
      label={t('settings.logo.title')}
      hint={t('settings.logo.hint')}
      error={error === null ? undefined : getLogoErrorMessage(error, t)}
    >
      {logoUri !== null && (
        <View style={[styles.paper, { borderColor: colors.border }]}>
          <Image
            accessibilityLabel={t('settings.logo.title')}
            source={services.files.getUri(logoUri)}
            contentFit="contain"
            style={styles.logo}
          />
        </View>
      )}
      <ButtonRow>
        <Button
          variant="tinted"
          size="compact"
          icon="image-outline"
          label={t(logoUri === null ? 'settings.logo.choose' : 'settings.logo.change')}
          isLoading={isImporting}
          onPress={chooseLogo}
        />
        {logoUri !== null && (
          <Button
            variant="secondary"
            size="compact"
            label={t('settings.logo.remove')}
            isDisabled={isImporting}
            onPress={removeLogo}
          />
        )}
      </ButtonRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  // White in both appearances, as the logo is printed.
  paper: {
    padding: spacing.md,
    marginBottom: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: palettes.light.card,
  },
  logo: { height: 56 },
});
