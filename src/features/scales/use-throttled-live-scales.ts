import { useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '@/services/scale-link';

import { getLiveScales, useLiveScales } from './live-scales';

const REFRESH_INTERVAL_MS = 100;

type LiveScales = ReturnType<typeof getLiveScales>;

function differInWeightOnly(current: LiveScales, previous: LiveScales): boolean {
  return Object.keys(current).every((scaleId) =>
    shallow({ ...current[scaleId], weight: 0 }, { ...previous[scaleId], weight: 0 }),
  );
}

function subscribeThrottled(onChange: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const notifyListener = (): void => {
    clearTimeout(timer);
    timer = undefined;
    onChange();
  };
  const unsubscribe = useLiveScales.subscribe((current, previous) => {
    if (differInWeightOnly(current, previous))
      timer ??= setTimeout(notifyListener, REFRESH_INTERVAL_MS);
    else notifyListener();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * For a view of all the scales together, which six fast ones would render 120 times a second.
 * Weights refresh ten times a second; any other change, such as a loss, shows at once.
 */
export function useThrottledLiveScales(): LiveScales {
  return useSyncExternalStore(subscribeThrottled, getLiveScales);
}
