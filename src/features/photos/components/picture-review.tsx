import { Image } from 'expo-image';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, navigateBack, StackScreen } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { useAddPhoto, type Picture } from '../use-photo-mutations';
import { PictureFrame } from './picture-frame';

interface PictureReviewProps {
  title: string;
  weighingId: string;
  picture: Picture;
  onRetake: () => void;
}

/** After a failed write the picture stays on screen, so that it can be used once there is room. */
export function PictureReview({
  title,
  weighingId,
  picture,
  onRetake,
}: PictureReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addPhoto = useAddPhoto(weighingId);

  async function keepPicture(): Promise<void> {
    await addPhoto.mutateAsync(picture);
    // The user may have gone back while the photo was being written.
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <StackScreen
      title={title}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('photos.camera.retake')}
            isDisabled={addPhoto.isPending}
            onPress={onRetake}
          />
          <Button
            label={t('photos.camera.use')}
            isLoading={addPhoto.isPending}
            onPress={keepPicture}
          />
        </ButtonRow>
      }
    >
      <PictureFrame>
        <Image
          accessibilityLabel={title}
          source={picture.uri}
          contentFit="contain"
          style={styles.image}
        />
      </PictureFrame>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
