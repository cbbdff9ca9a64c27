import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LiveScale } from '@/domain/live-scale';

export const CONNECTING_SCALE: LiveScale = { status: 'connecting' };

/** By scale id. A scale's object keeps its identity until that scale changes. */
export const useLiveScales = create<Record<string, LiveScale | undefined>>(() => ({}));

export function useLiveScale(scaleId: string): LiveScale {
  return useLiveScales((liveScales) => liveScales[scaleId] ?? CONNECTING_SCALE);
}

export function setLiveScale(scaleId: string, liveScale: LiveScale | undefined): void {
  if (shallow(useLiveScales.getState()[scaleId], liveScale)) return;
  useLiveScales.setState({ [scaleId]: liveScale });
}

/** For event handlers, which need the values of this moment and not of the last render. */
export function getLiveScales(): Record<string, LiveScale | undefined> {
  return useLiveScales.getState();
}
