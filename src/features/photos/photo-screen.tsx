import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, navigateBack, StackScreen } from '@/components/ui';
import { useWeighing } from '@/db/use-weighing';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { confirmAction } from '@/store/dialog';
import { spacing } from '@/theme';

import { useRemovePhoto } from './use-photo-mutations';

export function PhotoScreen(): ReactElement {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  const { t, language } = useTranslation();
  const { files } = useServices();
  const weighing = useWeighing(id);
  const removePhoto = useRemovePhoto(id);
  // Read once, so that a removed photo does not turn into an error while the screen slides away.
  const [photos] = useState(weighing?.photos ?? []);
  const photo = photos.find((candidate) => candidate.id === photoId);

  if (photo === undefined) {
    return (
      <StackScreen title={t('photos.title')}>
        <EmptyState
          icon="image-outline"
          tone="neutral"
          title={t('photos.notFound')}
          action={{ label: t('common.close'), onPress: navigateBack }}
        />
      </StackScreen>
    );
  }

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('photos.remove.title'),
      message: t('photos.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePhoto.mutateAsync(photo);
    navigateBack();
  };

  const title = t('photos.numbered', { number: photos.indexOf(photo) + 1 });
  return (
    <StackScreen
      title={title}
      isScrollable={false}
      footerHint={formatDate(photo.takenAt, 'longDateTime', language)}
      footer={
        weighing?.state !== 'saved' && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('photos.remove.action')}
            onPress={confirmRemoval}
          />
        )
      }
    >
      <Image
        accessibilityLabel={title}
        source={files.getUri(photo.fileUri)}
        contentFit="contain"
        style={styles.image}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, marginVertical: spacing.md },
});
