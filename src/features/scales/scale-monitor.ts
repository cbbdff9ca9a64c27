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
class ScaleMonitor {
  private readonly scales = new Map<string, MonitoredScale>();

  constructor(private readonly link: ScaleLink) {}

  /** Returns the function that releases the reference. */
  retainScale(scaleId: string): Unsubscribe {
    const scale = this.scales.get(scaleId) ?? this.startScale(scaleId);
    clearTimeout(scale.releaseTimer);
    scale.referenceCount += 1;
    return () => {
      scale.referenceCount -= 1;
      if (scale.referenceCount > 0) return;
      scale.releaseTimer = setTimeout(() => {
        scale.stop();
        this.scales.delete(scaleId);
      }, RELEASE_DELAY_MS);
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

const monitors = new WeakMap<ScaleLink, ScaleMonitor>();

export function getScaleMonitor(link: ScaleLink): ScaleMonitor {
  const monitor = monitors.get(link) ?? new ScaleMonitor(link);
  monitors.set(link, monitor);
  return monitor;
}
