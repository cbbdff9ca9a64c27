import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';

/** A covered stack screen stays mounted, so `useKeepAwake` would hold the lock for too long. */
export function useKeepAwakeWhileFocused(): void {
  const isFocused = useIsFocused();
  const tag = useId();
  useEffect(() => {
    if (!isFocused) return;
    // A refused lock only lets the screen dim, which must not interrupt the weighing.
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isFocused, tag]);
}
