import {
  AppState,
  type AppStateEvent,
  type AppStateStatus,
  type NativeEventSubscription,
} from 'react-native';

type AppStateListener = (state: AppStateStatus) => void;

const changeListeners = new Set<AppStateListener>();

export function addAppStateListener(
  type: AppStateEvent,
  listener: AppStateListener,
): NativeEventSubscription {
  if (type === 'change') changeListeners.add(listener);
  return { remove: () => void changeListeners.delete(listener) };
}

/** Moves the app to the background or the foreground. Call it inside `act`. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const listener of [...changeListeners]) listener(state);
}
