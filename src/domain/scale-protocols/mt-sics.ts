import type { ScaleFrame, ScaleProtocol, SerialNumberReply } from './scale-protocol';
import { parseWeightFields } from './weight-fields';

// The documented reply identifier is "S"; some implementations echo the command, "SI".
const WEIGHT_PATTERN = /^SI? ([SD]) ([ \d.+-]*\d) +([!-~]+) *$/;
const STATUS_PATTERN = /^SI? ([+I-]) *$/;
const ZERO_PATTERN = /^Z ([AI+-]) *$/;
const SERIAL_NUMBER_PATTERN = /^I4 (?:A "([ !#-~]*)"|I) *$/;
const ERROR_PATTERN = /^E[STL] *$/;

function parseFrame(line: string): ScaleFrame | null {
  const [, status] = STATUS_PATTERN.exec(line) ?? [];
  if (status === '+') return { status: 'overload' };
  if (status === '-') return { status: 'underload' };
  if (status === 'I') return { status: 'error' };
  const match = WEIGHT_PATTERN.exec(line);
  if (!match) return null;
  const [, motion, weightField = '', unitField = ''] = match;
  return parseWeightFields({ weightField, unitField, isStable: motion === 'S', mode: null });
}

function parseZeroReply(line: string): 'done' | 'refused' | null {
  const [, status] = ZERO_PATTERN.exec(line) ?? [];
  if (status === 'A') return 'done';
  return status !== undefined || ERROR_PATTERN.test(line) ? 'refused' : null;
}

function parseSerialNumberReply(line: string): SerialNumberReply | null {
  const match = SERIAL_NUMBER_PATTERN.exec(line);
  if (!match && !ERROR_PATTERN.test(line)) return null;
  return { serialNumber: match?.[1]?.trim() || null };
}

/** Mettler Toledo's Standard Interface Command Set, level 0. */
export const mtSics: ScaleProtocol = {
  parseFrame,
  commands: {
    weightRequest: 'SI\r\n',
    zeroRequest: 'Z\r\n',
    parseZeroReply,
    serialNumberRequest: 'I4\r\n',
    parseSerialNumberReply,
  },
};
