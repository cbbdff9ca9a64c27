import { AppState, type AppStateStatus } from 'react-native';

import type { Unsubscribe } from '@/services/scale-link';

// The state is "unknown" for a moment at launch, when the app is in fact in front.
function isActiveState(state: AppStateStatus): boolean {
  return state !== 'background' && state !== 'inactive';
}

/** Calls `start` whenever the app is in front, and the function that it returns when it leaves. */
export function runWhileAppActive(start: () => Unsubscribe): Unsubscribe {
  let stop = isActiveState(AppState.currentState) ? start() : undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    if (isActiveState(state)) {
      stop ??= start();
    } else {
      stop?.();
      stop = undefined;
    }
  });
  return () => {
    subscription.remove();
    stop?.();
  };
}
