import type { ScaleLink, Unsubscribe, ZeroResult } from '@/services/scale-link';

import { runWhileAppActive } from './app-activity';
import { ScaleTracker } from './scale-tracker';

/** Outlasts a screen transition, so that the next screen takes over the open connection. */
const RELEASE_DELAY_MS = 1000;

interface MonitoredScale {
  tracker: ScaleTracker;
  referenceCount: number;
  releaseTimer?: ReturnType<typeof setTimeout>;
  stop: Unsubscribe;
}

/** Shares one subscription per scale between the screens that show it. */
export class ScaleMonitor {
  private readonly scales = new Map<string, MonitoredScale>();

  constructor(private readonly link: ScaleLink) {}

  /** Returns the function that releases the reference. */
  retainScale(scaleId: string): Unsubscribe {
    const scale = this.scales.get(scaleId) ?? this.startScale(scaleId);
    clearTimeout(scale.releaseTimer);
    scale.referenceCount += 1;
    return () => {
      scale.referenceCount -= 1;
      if (scale.referenceCount > 0 || this.scales.get(scaleId) !== scale) return;
      scale.releaseTimer = setTimeout(() => this.stopScale(scaleId), RELEASE_DELAY_MS);
    };
  }

  reconnectScale(scaleId: string): void {
    this.scales.get(scaleId)?.tracker.connect();
  }

  async zeroScale(scaleId: string): Promise<ZeroResult> {
    // Restarted before the command too: the old weight must not be captured while it is pending.
    this.scales.get(scaleId)?.tracker.restartStabilityWindow();
    const result = await this.link.zero(scaleId);
    this.scales.get(scaleId)?.tracker.restartStabilityWindow();
    return result;
  }

  stopAllScales(): void {
    for (const scaleId of this.scales.keys()) this.stopScale(scaleId);
  }

  private stopScale(scaleId: string): void {
    const scale = this.scales.get(scaleId);
    clearTimeout(scale?.releaseTimer);
    scale?.stop();
    this.scales.delete(scaleId);
  }

  private startScale(scaleId: string): MonitoredScale {
    const tracker = new ScaleTracker(this.link, scaleId);
    // Timers stop in the background, so the weight is dropped on leaving, not by the loss timeout.
    const stop = runWhileAppActive(() => {
      tracker.connect();
      return () => tracker.disconnect();
    });
    const scale = { tracker, referenceCount: 0, stop };
    this.scales.set(scaleId, scale);
    return scale;
  }
}
