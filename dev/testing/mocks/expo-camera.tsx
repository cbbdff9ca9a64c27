import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { Component, type ReactElement } from 'react';
import { View } from 'react-native';

import { writeCacheFile } from '../cache-directory';
import { encodeTestImage } from '../test-image';

/** `denied` can be asked again, as on Android after one refusal; `blocked` cannot. */
type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

interface FakeCamera {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission;
  mountErrorMessage: string | null;
  /** On iOS a capture that cannot be written resolves with no `uri`. */
  isWriteFailing: boolean;
  pictureSize: { width: number; height: number };
}

const DEFAULT_CAMERA: FakeCamera = {
  permission: 'undetermined',
  promptResult: 'granted',
  mountErrorMessage: null,
  isWriteFailing: false,
  pictureSize: { width: 3024, height: 4032 },
};

const PERMISSION_STATUSES = {
  undetermined: PermissionStatus.UNDETERMINED,
  granted: PermissionStatus.GRANTED,
  denied: PermissionStatus.DENIED,
  blocked: PermissionStatus.DENIED,
};

/** Tests assign to these fields. They are reset before each test. */
export const fakeCamera = { ...DEFAULT_CAMERA };

export function resetCamera(): void {
  Object.assign(fakeCamera, DEFAULT_CAMERA);
}

async function getCameraPermissionsAsync(): Promise<PermissionResponse> {
  return {
    status: PERMISSION_STATUSES[fakeCamera.permission],
    granted: fakeCamera.permission === 'granted',
    canAskAgain: fakeCamera.permission !== 'blocked',
    expires: 'never',
  };
}

async function requestCameraPermissionsAsync(): Promise<PermissionResponse> {
  const { permission, promptResult } = fakeCamera;
  if (permission === 'undetermined' || permission === 'denied')
    fakeCamera.permission = promptResult;
  return getCameraPermissionsAsync();
}

export const Camera = { getCameraPermissionsAsync, requestCameraPermissionsAsync };

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermissionsAsync,
  requestMethod: requestCameraPermissionsAsync,
});

export class CameraView extends Component<CameraViewProps> {
  override componentDidMount(): void {
    const message = fakeCamera.mountErrorMessage;
    if (message === null) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message });
  }

  async takePictureAsync(): Promise<{ uri?: string; width: number; height: number }> {
    const { pictureSize, isWriteFailing } = fakeCamera;
    if (isWriteFailing) return pictureSize;
    const bytes = encodeTestImage({ format: 'jpeg', ...pictureSize });
    return { ...pictureSize, uri: writeCacheFile('picture.jpg', bytes) };
  }

  override render(): ReactElement {
    return <View testID="camera-view" accessibilityLabel={this.props.accessibilityLabel} />;
  }
}
