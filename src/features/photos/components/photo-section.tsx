import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Section, Text, Touchable } from '@/components/ui';
import { MAX_PHOTO_COUNT, type Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { radius, spacing, useTheme } from '@/theme';

export function PhotoSection({ weighing }: { weighing: Weighing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const { id, photos } = weighing;
  const spacerCount = Math.max(MAX_PHOTO_COUNT - photos.length - 1, 0);

  return (
    <Section
      label={t('photos.title')}
      trailingText={t('photos.count', { photoCount: photos.length, max: MAX_PHOTO_COUNT })}
    >
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              aria-label={t('photos.numbered', { number: index + 1 })}
              onPress={() =>
                router.push({ pathname: '/weighing/[id]/photo', params: { id, photoId: photo.id } })
              }
              style={[styles.tile, { backgroundColor: colors.card }]}
            >
              <Image
                accessibilityLabel=""
                source={files.getUri(photo.fileUri)}
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          </View>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <View style={styles.cell}>
            <Touchable
              aria-label={t('photos.add')}
              onPress={() => router.push({ pathname: '/weighing/[id]/camera', params: { id } })}
              style={[styles.tile, styles.addTile, { borderColor: colors.textTertiary }]}
            >
              <Icon name="camera-outline" size={22} tone="accent" />
              <Text
                variant="secondaryStrong"
                tone="accent"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {t('photos.add')}
              </Text>
            </Touchable>
          </View>
        )}
        {Array.from({ length: spacerCount }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  tile: { flexGrow: 1, minHeight: 76, borderRadius: radius.control, overflow: 'hidden' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
