import type { ScaleUnit } from '@/domain/units';

import type { Display, Instrument } from './indicators';

export interface LoadCellState {
  serialNumber: string | null;
  unit: ScaleUnit;
  /** Peak noise, in `unit`. */
  noise: number;
  /** How long the weight takes to reach a new load. */
  settlingMs: number;
  range: Display['range'];
  isNet: boolean;
  refusesZero: boolean;
}

export class LoadCell implements Instrument {
  private previousLoad: number;
  private loadChangedAt = -Infinity;
  private zeroOffset = 0;

  constructor(
    readonly state: LoadCellState,
    private load: number,
  ) {
    this.previousLoad = load;
  }

  setLoad(load: number): void {
    this.previousLoad = this.load;
    this.load = load;
    this.loadChangedAt = Date.now();
  }

  readDisplay(): Display {
    const { unit, noise, range, isNet } = this.state;
    const remainingRatio = this.getRemainingSettlingRatio();
    const settlingError = (this.previousLoad - this.load) * remainingRatio ** 3;
    const weight = this.load - this.zeroOffset + settlingError + noise * (2 * Math.random() - 1);
    return { weight, unit, range, isNet, isStable: remainingRatio === 0 };
  }

  zero(): boolean {
    const { refusesZero, range } = this.state;
    if (refusesZero || range === 'overload' || this.getRemainingSettlingRatio() > 0) return false;
    this.zeroOffset = this.load;
    this.state.range = 'normal';
    return true;
  }

  getSerialNumber(): string | null {
    return this.state.serialNumber;
  }

  private getRemainingSettlingRatio(): number {
    const elapsedMs = Date.now() - this.loadChangedAt;
    return elapsedMs >= this.state.settlingMs ? 0 : 1 - elapsedMs / this.state.settlingMs;
  }
}
