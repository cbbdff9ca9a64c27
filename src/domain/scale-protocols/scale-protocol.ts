import type { ScaleUnit } from '../units';

export type ScaleFrame =
  | {
      status: 'ok';
      weight: number;
      unit: ScaleUnit;
      isStable: boolean;
      mode: 'gross' | 'net' | null;
    }
  | { status: 'overload' | 'underload' | 'error' };

/** What a line says in answer to a serial number request. */
export type SerialNumberReply =
  | { serialNumber: string | null }
  /** The answer continues: send this request for its next line. */
  | { nextRequest: string };

/** Each `parse…Reply` returns null for a line that does not answer its request. */
interface ScaleCommandSet {
  weightRequest: string;
  zeroRequest: string;
  parseZeroReply(line: string): 'done' | 'refused' | null;
  serialNumberRequest: string;
  parseSerialNumberReply(line: string): SerialNumberReply | null;
}

/** A line is latin1 text without its CR or LF. It is never trimmed and must match as a whole. */
export interface ScaleProtocol {
  /** Null when the line is not a weight or range frame of this protocol. */
  parseFrame(line: string): ScaleFrame | null;
  /** Null for an indicator that streams by itself and must be sent nothing. */
  commands: ScaleCommandSet | null;
}
