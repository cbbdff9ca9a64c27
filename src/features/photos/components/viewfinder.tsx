import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic, StackScreen, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { guardStorageSpace } from '@/services/write-file';
import { radius, spacing, useTheme } from '@/theme';

import type { Picture } from '../use-photo-mutations';
import { PictureFrame } from './picture-frame';

interface ViewfinderProps {
  title: string;
  onCapture: (picture: Picture) => void;
  onMountError: () => void;
}

async function takePicture(camera: CameraView | null): Promise<Picture> {
  const uri = (await camera?.takePictureAsync())?.uri;
  // On iOS a failed write resolves with no uri.
  if (!uri) throw new Error('takePictureAsync resolved without a uri');
  return { uri, takenAt: Date.now() };
}

export function Viewfinder({ title, onCapture, onMountError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const isShutterEnabled = isReady && !isCapturing;

  function capturePicture(): Promise<void> {
    setIsCapturing(true);
    playHaptic('impact');
    return guardStorageSpace(files, 'take picture', () => takePicture(cameraRef.current))
      .then(onCapture)
      .finally(() => setIsCapturing(false));
  }

  return (
    <StackScreen
      title={title}
      isScrollable={false}
      footerHint={t('photos.camera.hint')}
      footer={
        <Touchable
          aria-label={t('photos.camera.shutter')}
          disabled={!isShutterEnabled}
          onPress={capturePicture}
          style={[styles.shutter, { borderColor: colors.text }]}
        >
          <View
            style={[
              styles.shutterCentre,
              { backgroundColor: isShutterEnabled ? colors.accent : colors.control },
            ]}
          />
        </Touchable>
      }
    >
      <PictureFrame>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            facing="back"
            ratio="4:3"
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
            style={styles.camera}
          />
        )}
      </PictureFrame>
    </StackScreen>
  );
}

const SHUTTER_SIZE = 76;

const styles = StyleSheet.create({
  camera: { flex: 1 },
  shutter: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
  },
  shutterCentre: { flex: 1, borderRadius: radius.pill },
});
