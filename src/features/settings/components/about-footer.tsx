import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { radius, spacing } from '@/theme';

export function AboutFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Image
        accessibilityLabel=""
        source={require('../../../../assets/icon.png')}
        style={styles.icon}
      />
      <Text variant="secondaryStrong" tone="secondary">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      <Text variant="secondary" tone="tertiary" align="center">
        {t('settings.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 2, paddingTop: spacing.lg },
  icon: { width: 48, height: 48, marginBottom: spacing.sm, borderRadius: radius.control },
});
