import type { ScaleProtocolId } from '@/domain/scale';
import type { ScaleUnit } from '@/domain/units';

export interface Display {
  weight: number;
  unit: ScaleUnit;
  isStable: boolean;
  isNet: boolean;
  range: 'normal' | 'overload' | 'underload';
}

/** The scale behind an indicator. */
export interface Instrument {
  readDisplay(): Display;
  /** False when the zero is refused. */
  zero(): boolean;
  /** Null when the indicator does not report one. */
  getSerialNumber(): string | null;
}

/** The device's side of a protocol, written apart from the app's parsers. */
interface Indicator {
  encodeFrame(display: Display): string;
  /** Returns one client's request handler. Absent on an indicator that streams. */
  createResponder?(instrument: Instrument): (request: string) => string;
}

const FRACTION_DIGITS: Record<ScaleUnit, number> = { kg: 1, lb: 1, g: 0, t: 4 };

function formatWeight({ weight, unit }: Display): string {
  return weight.toFixed(FRACTION_DIGITS[unit]);
}

const sma: Indicator = {
  encodeFrame(display) {
    const normalStatus = display.weight === 0 ? 'Z' : ' ';
    const status = { normal: normalStatus, overload: 'O', underload: 'U' }[display.range];
    const flags = `${status}1${display.isNet ? 'N' : 'G'}${display.isStable ? ' ' : 'M'} `;
    return `\n${flags}${formatWeight(display).padStart(10)}${display.unit.padEnd(3)}\r`;
  },
  createResponder(instrument) {
    let aboutLines: string[] = [];
    return (request) => {
      const serialNumber = instrument.getSerialNumber();
      if (request === 'A') {
        const serialLines = serialNumber === null ? [] : [`SN :${serialNumber}`];
        aboutLines = ['SMA:2/1.0', 'MFG:Aplomb', 'MOD:Simulator', ...serialLines, 'END:'];
      }
      if (request === 'A' || request === 'B') return `\n${aboutLines.shift() ?? '?'}\r`;
      if (request === 'Z' && !instrument.zero()) return '\nE1G  ----------kg \r';
      if (request === 'Z' || request === 'W') return sma.encodeFrame(instrument.readDisplay());
      return '\n?\r';
    };
  },
};

const mtSics: Indicator = {
  encodeFrame(display) {
    if (display.range !== 'normal') return `S ${display.range === 'overload' ? '+' : '-'}\r\n`;
    const motion = display.isStable ? 'S' : 'D';
    return `S ${motion} ${formatWeight(display).padStart(10)} ${display.unit}\r\n`;
  },
  createResponder(instrument) {
    return (request) => {
      const serialNumber = instrument.getSerialNumber();
      if (request === 'SI') return mtSics.encodeFrame(instrument.readDisplay());
      if (request === 'Z') return instrument.zero() ? 'Z A\r\n' : 'Z I\r\n';
      if (request === 'I4' && serialNumber !== null) return `I4 A "${serialNumber}"\r\n`;
      return 'ES\r\n';
    };
  },
};

const stGs: Indicator = {
  encodeFrame(display) {
    const mode = display.isNet ? 'NT' : 'GS';
    const unit = display.unit.padStart(2);
    if (display.range !== 'normal') {
      return `OL,${mode},${display.range === 'overload' ? '+' : '-'}    .  ${unit}\r\n`;
    }
    const sign = display.weight < 0 ? '-' : '+';
    const digits = formatWeight({ ...display, weight: Math.abs(display.weight) }).padStart(7, '0');
    return `${display.isStable ? 'ST' : 'US'},${mode},${sign}${digits}${unit}\r\n`;
  },
};

export const INDICATORS: Record<ScaleProtocolId, Indicator> = { sma, mtSics, stGs };
