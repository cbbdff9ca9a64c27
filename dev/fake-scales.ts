import type { ScaleProtocolId } from '@/domain/scale';
import type { ScaleUnit } from '@/domain/units';

export interface FakeScale {
  /** Also the serial number of an announced scale. */
  id: string;
  name: string;
  host: string;
  port: number;
  protocol: ScaleProtocolId;
  /** An unannounced scale reports no serial number and can only be added by address. */
  isAnnounced: boolean;
  isRunning: boolean;
  /** Stays announced and sends nothing. */
  isSilent: boolean;
  load: number;
  unit: ScaleUnit;
  /** The load at the last zero. */
  zeroOffset: number;
  /** Peak noise as a fraction of the weight; from about 0.001 the scale is never stable. */
  noiseRatio: number;
  range: 'normal' | 'overload' | 'underload';
  isNet: boolean;
  refusesZero: boolean;
}

/** Below the last digit that a light aircraft's weights show by default. */
export const SMALL_NOISE_RATIO = 0.00001;
export const LARGE_NOISE_RATIO = 0.01;

/** Index 0 is "Platform A", serial number 24-0117. Hosts are in the documentation range. */
export function createFakeScale(index: number, overrides: Partial<FakeScale> = {}): FakeScale {
  return {
    id: `24-0${117 + index}`,
    name: `Platform ${String.fromCharCode(65 + index)}`,
    host: `192.0.2.${11 + index}`,
    port: 10001,
    protocol: 'sma',
    isAnnounced: true,
    isRunning: true,
    isSilent: false,
    load: 512,
    unit: 'lb',
    zeroOffset: 0,
    noiseRatio: SMALL_NOISE_RATIO,
    range: 'normal',
    isNet: false,
    refusesZero: false,
    ...overrides,
  };
}

/** The nose, left and right wheels of a Cessna 172S. */
export function createCessnaScales(overrides: Partial<FakeScale> = {}): FakeScale[] {
  return [512, 573, 573].map((load, index) => createFakeScale(index, { load, ...overrides }));
}
