import type { ScaleAddress } from '@/domain/scale';
import type { ScaleUnit } from '@/domain/units';

export type Unsubscribe = () => void;

export interface FoundScale extends ScaleAddress {
  id: string;
  name: string;
  serialNumber: string | null;
}

export type PermissionState = 'granted' | 'denied' | 'unknown';

export type DiscoveryEvent =
  | { type: 'found'; scale: FoundScale }
  | { type: 'removed'; scaleId: string }
  | { type: 'permission'; state: PermissionState };

export interface ScaleSample {
  weight: number;
  unit: ScaleUnit;
  /** The indicator's own motion flag. */
  isStable: boolean;
  mode: 'gross' | 'net' | null;
}

export type ScaleEvent =
  | { type: 'sample'; sample: ScaleSample }
  | { type: 'overload' | 'underload' }
  | { type: 'connection'; state: 'connected' | 'disconnected' };

export type ZeroResult = 'done' | 'refused' | 'unsupported';

/** Stability and the loss timeout are computed above this interface. */
export interface ScaleLink {
  /** Reports announced scales, and a scale that gives its serial number at a registered address. */
  discover(listener: (event: DiscoveryEvent) => void): Unsubscribe;
  /** Connects, and reconnects by itself, until the last listener of `scaleId` unsubscribes. */
  subscribe(scaleId: string, listener: (event: ScaleEvent) => void): Unsubscribe;
  /** A scale that is not connected, or does not answer, counts as refusing. */
  zero(scaleId: string): Promise<ZeroResult>;
  /**
   * Registers a remembered address (with `id`) or a typed one, and returns the id to subscribe
   * with. A remembered address never replaces one that the link has learned from the network.
   */
  addScale(address: ScaleAddress & { id?: string }): string;
}
