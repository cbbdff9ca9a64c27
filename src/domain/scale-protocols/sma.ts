import type { ScaleFrame, ScaleProtocol, SerialNumberReply } from './scale-protocol';
import { parseWeightFields } from './weight-fields';

// Status, range, gross/net/tare, motion, reserved, weight (10 characters), unit (3).
const FRAME_PATTERN = /^([ ZOUEIT])\d([GgNnT])([ M])[ -~]([ -~]{10})([ -~]{3})$/;
// A label of three characters, a colon and its value.
const ABOUT_PATTERN = /^([A-Z][A-Z0-9]{1,2}) ?:([ -~]*)$/;
const ERROR_REPLIES = ['?', '!'];

function parseFrame(line: string): ScaleFrame | null {
  const match = FRAME_PATTERN.exec(line);
  if (!match) return null;
  const [, status = '', mode = '', motion, weightField = '', unitField = ''] = match;
  if (mode === 'T' || 'EIT'.includes(status)) return { status: 'error' };
  if (status === 'O') return { status: 'overload' };
  if (status === 'U') return { status: 'underload' };
  return parseWeightFields({
    weightField,
    // The standard prints padding as underscores, and some implementations send them.
    unitField: unitField.replaceAll('_', ' '),
    isStable: motion !== 'M',
    mode: mode.toUpperCase() === 'N' ? 'net' : 'gross',
  });
}

function parseZeroReply(line: string): 'done' | 'refused' | null {
  if (ERROR_REPLIES.includes(line)) return 'refused';
  const frame = parseFrame(line);
  if (frame === null) return null;
  return frame.status === 'ok' ? 'done' : 'refused';
}

function parseSerialNumberReply(line: string): SerialNumberReply | null {
  const [, label, value = ''] = ABOUT_PATTERN.exec(line) ?? [];
  if (label === 'END' || ERROR_REPLIES.includes(line)) return { serialNumber: null };
  if (label === 'SN') return { serialNumber: value.trim() || null };
  return label === undefined ? null : { nextRequest: '\nB\r' };
}

/** The Scale Manufacturers Association's serial protocol, SCP-0499. */
export const sma: ScaleProtocol = {
  parseFrame,
  commands: {
    weightRequest: '\nW\r',
    zeroRequest: '\nZ\r',
    parseZeroReply,
    serialNumberRequest: '\nA\r',
    parseSerialNumberReply,
  },
};
