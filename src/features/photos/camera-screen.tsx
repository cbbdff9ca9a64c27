import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState, LoadingState, navigateBack, StackScreen } from '@/components/ui';
import { useWeighing } from '@/db/use-weighing';
import { MAX_PHOTO_COUNT } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';

import { PictureReview } from './components/picture-review';
import { Viewfinder } from './components/viewfinder';
import { useCameraPermission } from './use-camera-permission';
import type { Picture } from './use-photo-mutations';

function CameraFlow({ weighingId, title }: { weighingId: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [picture, setPicture] = useState<Picture | null>(null);
  const [hasMountError, setHasMountError] = useState(false);
  const skipAction = { label: t('photos.camera.skip'), onPress: navigateBack };

  if (picture) {
    return (
      <PictureReview
        title={title}
        weighingId={weighingId}
        picture={picture}
        onRetake={() => setPicture(null)}
      />
    );
  }
  if (permission?.granted && !hasMountError) {
    return (
      <Viewfinder
        title={title}
        onCapture={setPicture}
        onMountError={() => setHasMountError(true)}
      />
    );
  }
  return (
    <StackScreen title={t('photos.add')}>
      {permission === null && <LoadingState />}
      {permission?.granted === false && (
        <EmptyState
          icon="camera-outline"
          title={t('photos.permission.title')}
          message={t('photos.permission.message')}
          action={
            permission.canAskAgain
              ? { label: t('photos.permission.allow'), onPress: requestPermission }
              : { label: t('common.openSettings'), onPress: openSystemSettings }
          }
          secondaryAction={skipAction}
        />
      )}
      {permission?.granted && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('photos.mountError.title')}
          message={t('photos.mountError.message')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => setHasMountError(false),
          }}
          secondaryAction={skipAction}
        />
      )}
    </StackScreen>
  );
}

export function CameraScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const weighing = useWeighing(id);
  // Read once, so that adding the last photo does not show the limit while the screen slides away.
  const [photoCount] = useState(weighing?.photos.length ?? 0);
  const isEditable = weighing !== null && weighing.state !== 'saved';

  if (isEditable && photoCount < MAX_PHOTO_COUNT) {
    const title = t('photos.camera.title', { number: photoCount + 1, max: MAX_PHOTO_COUNT });
    return <CameraFlow weighingId={id} title={title} />;
  }
  return (
    <StackScreen title={t('photos.add')}>
      <EmptyState
        icon="images-outline"
        tone="neutral"
        title={
          isEditable ? t('photos.limitReached', { max: MAX_PHOTO_COUNT }) : t('photos.readOnly')
        }
        action={{ label: t('common.close'), onPress: navigateBack }}
      />
    </StackScreen>
  );
}
