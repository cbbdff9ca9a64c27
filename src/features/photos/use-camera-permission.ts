import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraPermission {
  /** Null until the user has answered the system's prompt. */
  permission: PermissionResponse | null;
  requestPermission: () => Promise<PermissionResponse>;
}

/** Asks on mount, since the user has just chosen to take a photo. */
export function useCameraPermission(): CameraPermission {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The library's hook does not notice a change made in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { permission, requestPermission };
}
