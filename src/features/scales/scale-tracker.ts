import { LOSS_TIMEOUT_MS, type LiveScale } from '@/domain/live-scale';
import { appendToWindow, isWindowStable, type TimedWeight } from '@/domain/stability';
import type { ScaleEvent, ScaleLink, ScaleSample, Unsubscribe } from '@/services/scale-link';
import { useSettings } from '@/store/settings';

import { CONNECTING_SCALE, setLiveScale } from './live-scales';
import { updateScalePresence } from './scale-presence';

/** Turns one scale's link events into its entry in the live store. */
export class ScaleTracker {
  private liveScale: LiveScale = CONNECTING_SCALE;
  private window: TimedWeight[] = [];
  private lastFrameTime: number | undefined;
  private lossTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly link: ScaleLink,
    private readonly scaleId: string,
  ) {}

  connect(): void {
    this.disconnect();
    this.publishState(CONNECTING_SCALE);
    updateScalePresence(this.scaleId, { hasConnected: false });
    this.restartLossTimer();
    this.unsubscribe = this.link.subscribe(this.scaleId, (event) => this.handleEvent(event));
  }

  disconnect(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    clearTimeout(this.lossTimer);
    this.liveScale = CONNECTING_SCALE;
    setLiveScale(this.scaleId, undefined);
  }

  restartStabilityWindow(): void {
    this.window = [];
    if (this.liveScale.status === 'live') this.publishState({ ...this.liveScale, isStable: false });
  }

  private handleEvent(event: ScaleEvent): void {
    if (event.type === 'connection') {
      if (event.state === 'connected') updateScalePresence(this.scaleId, { hasConnected: true });
      // A first connection has until the loss timeout, however many attempts that takes.
      if (this.liveScale.status !== 'connecting') this.markLost();
      return;
    }
    this.lastFrameTime = Date.now();
    this.restartLossTimer();
    if (event.type === 'sample') this.handleSample(event.sample);
    else this.publishState({ status: event.type });
  }

  private handleSample({ weight, unit, isStable, mode }: ScaleSample): void {
    const isNet = mode === 'net';
    const previous = this.liveScale;
    const isContinuous =
      previous.status === 'live' && previous.unit === unit && previous.isNet === isNet;
    const durationMs = useSettings.getState().stabilitySeconds * 1000;
    const sample = { time: Date.now(), weight };
    this.window = appendToWindow(isContinuous ? this.window : [], sample, durationMs);
    this.publishState({
      status: 'live',
      weight,
      unit,
      isNet,
      isStable: isStable && isWindowStable(this.window, durationMs),
    });
  }

  private restartLossTimer(): void {
    clearTimeout(this.lossTimer);
    this.lossTimer = setTimeout(() => this.markLost(), LOSS_TIMEOUT_MS);
  }

  private markLost(): void {
    this.publishState({ status: 'lost' });
    const lastSeen = this.lastFrameTime;
    if (lastSeen !== undefined) updateScalePresence(this.scaleId, { lastSeen });
  }

  private publishState(liveScale: LiveScale): void {
    this.liveScale = liveScale;
    setLiveScale(this.scaleId, liveScale);
  }
}
