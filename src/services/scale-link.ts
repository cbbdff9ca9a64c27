import type { ScaleProtocolId } from '@/domain/scale';
import type { ScaleUnit } from '@/domain/units';

export type Unsubscribe = () => void;

export interface ScaleAddress {
  host: string;
  port: number;
  /** Null when unknown; the link then only listens. */
  protocol: ScaleProtocolId | null;
}

export interface FoundScale extends ScaleAddress {
  id: string;
  name: string;
  serialNumber: string | null;
}

export type DiscoveryEvent =
  | { type: 'found'; scale: FoundScale }
  | { type: 'removed'; scaleId: string }
  | { type: 'permission'; state: 'granted' | 'denied' | 'unknown' };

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
  | { type: 'connection'; state: 'connecting' | 'connected' | 'disconnected' };

export type ZeroResult = 'done' | 'refused' | 'unsupported';

/** Stability and the loss timeout are computed above this interface. */
export interface ScaleLink {
  discover(listener: (event: DiscoveryEvent) => void): Unsubscribe;
  subscribe(scaleId: string, listener: (event: ScaleEvent) => void): Unsubscribe;
  zero(scaleId: string): Promise<ZeroResult>;
  /** Registers a remembered or typed address, and returns the id to subscribe with. */
  addScale(address: ScaleAddress & { id?: string }): string;
}
