import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatScaleAddress, type ScaleAddress } from '@/domain/scale';
import type {
  DiscoveryEvent,
  ScaleEvent,
  ScaleLink,
  Unsubscribe,
  ZeroResult,
} from '@/services/scale-link';

import { createFakeScale, type FakeScale } from './fake-scales';

const SAMPLE_INTERVAL_MS = 200;
const NOISE_PATTERN = [0, 1, -0.5, 0.5, -1];

interface FakeNetwork {
  scales: readonly FakeScale[];
  isPermissionRefused: boolean;
}

function listAnnouncedScales({ scales, isPermissionRefused }: FakeNetwork): FakeScale[] {
  return isPermissionRefused ? [] : scales.filter((scale) => scale.isAnnounced && scale.isRunning);
}

function createEvent(scale: FakeScale, sampleIndex: number): ScaleEvent {
  if (scale.range !== 'normal') return { type: scale.range };
  const noise = scale.noiseRatio * (NOISE_PATTERN[sampleIndex % NOISE_PATTERN.length] ?? 0);
  const weight = (scale.load - scale.zeroOffset) * (1 + noise);
  const mode = scale.isNet ? 'net' : 'gross';
  return { type: 'sample', sample: { weight, unit: scale.unit, isStable: true, mode } };
}

/** Scales in memory, for the preview and tests. A stopped scale falls silent, as on a phone. */
export class FakeScaleLink implements ScaleLink {
  readonly network: StoreApi<FakeNetwork>;
  private readonly addresses = new Map<string, ScaleAddress>();

  constructor(scales: readonly FakeScale[] = [createFakeScale(0)]) {
    this.network = createStore<FakeNetwork>(() => ({ scales, isPermissionRefused: false }));
  }

  discover(listener: (event: DiscoveryEvent) => void): Unsubscribe {
    let announcedIds: string[] = [];
    const announceScales = (network: FakeNetwork): void => {
      listener({ type: 'permission', state: network.isPermissionRefused ? 'denied' : 'granted' });
      const scales = listAnnouncedScales(network);
      for (const scaleId of announcedIds) {
        if (!scales.some(({ id }) => id === scaleId)) listener({ type: 'removed', scaleId });
      }
      for (const { id, name, host, port, protocol } of scales) {
        if (announcedIds.includes(id)) continue;
        listener({ type: 'found', scale: { id, name, serialNumber: id, host, port, protocol } });
      }
      announcedIds = scales.map(({ id }) => id);
    };
    announceScales(this.network.getState());
    return this.network.subscribe(announceScales);
  }

  subscribe(scaleId: string, listener: (event: ScaleEvent) => void): Unsubscribe {
    let sampleIndex = 0;
    const emitSample = (): void => {
      const scale = this.findReachableScale(scaleId);
      if (scale && !scale.isSilent) listener(createEvent(scale, sampleIndex++));
    };
    const address = this.addresses.get(scaleId);
    if (address && this.findScaleAt(address)?.isRunning) {
      listener({ type: 'connection', state: 'connected' });
    }
    emitSample();
    const timer = setInterval(emitSample, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async zero(scaleId: string): Promise<ZeroResult> {
    const scale = this.findReachableScale(scaleId);
    if (scale?.protocol === 'stGs') return 'unsupported';
    if (!scale || scale.refusesZero || scale.range === 'overload') return 'refused';
    this.updateScale(scale.id, { zeroOffset: scale.load, range: 'normal' });
    return 'done';
  }

  addScale({ id, ...address }: ScaleAddress & { id?: string }): string {
    const scale = this.findScaleAt(address);
    const scaleId = id ?? (scale?.isAnnounced ? scale.id : formatScaleAddress(address));
    this.addresses.set(scaleId, address);
    return scaleId;
  }

  stopScale(scaleId: string): void {
    this.updateScale(scaleId, { isRunning: false });
  }

  /** `load` is in the scale's unit. */
  setLoad(scaleId: string, load: number): void {
    this.updateScale(scaleId, { load });
  }

  /** Sets any other condition: `noiseRatio`, `range`, `isNet`, `refusesZero`, `unit`. */
  updateScale(scaleId: string, changes: Partial<FakeScale>): void {
    this.network.setState(({ scales }) => ({
      scales: scales.map((scale) => (scale.id === scaleId ? { ...scale, ...changes } : scale)),
    }));
  }

  /** Replaces every scale on the network; `[]` leaves none. */
  setScales(scales: readonly FakeScale[]): void {
    this.network.setState({ scales });
  }

  setPermissionRefused(isPermissionRefused: boolean): void {
    this.network.setState({ isPermissionRefused });
  }

  private findScaleAt({ host, port }: ScaleAddress): FakeScale | undefined {
    const { scales } = this.network.getState();
    return scales.find((scale) => scale.host === host && scale.port === port);
  }

  private findReachableScale(scaleId: string): FakeScale | undefined {
    const network = this.network.getState();
    const announcedScale = listAnnouncedScales(network).find(({ id }) => id === scaleId);
    const address = this.addresses.get(scaleId);
    if (announcedScale || !address || network.isPermissionRefused) return announcedScale;
    const scale = this.findScaleAt(address);
    if (!scale?.isRunning || scale.isAnnounced) return undefined;
    // A polled indicator answers only in its own protocol.
    return scale.protocol === 'stGs' || scale.protocol === address.protocol ? scale : undefined;
  }
}
