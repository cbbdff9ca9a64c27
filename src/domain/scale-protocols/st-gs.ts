import type { ScaleFrame, ScaleProtocol } from './scale-protocol';
import { parseWeightFields } from './weight-fields';

// An optional RS-485 address, the status header, the mode header (absent on balances, where a sign
// follows at once), and the rest. The comma after the mode is optional too.
const FRAME_PATTERN = /^(?:@?\d{2})?(ST|US|OL|UL),(?:(GS|NT|G |N ),?|(?=[+-]))(.*)$/;
// CAS inserts a device id and a binary lamp byte before a fixed-width weight and unit.
const CAS_DATA_PATTERN = /^..,([ \d.+-]{8}) ([ A-Za-z]{2})$/;
// The weight may contain a decimal comma, so the line is never split on commas.
const DATA_PATTERN = /^([ \d.,+-]*?),?( *[A-Za-z]+ *)$/;
// A minus sign, as opposed to the row of dashes that stands in for a weight.
const NEGATIVE_PATTERN = /^(?:..,)? *-(?!-)/;

function parseFrame(line: string): ScaleFrame | null {
  const match = FRAME_PATTERN.exec(line);
  if (!match) return null;
  const [, status, modeHeader, data = ''] = match;
  if (status === 'UL') return { status: 'underload' };
  if (status === 'OL') return { status: NEGATIVE_PATTERN.test(data) ? 'underload' : 'overload' };
  const [, weightField = '', unitField = ''] =
    CAS_DATA_PATTERN.exec(data) ?? DATA_PATTERN.exec(data) ?? [];
  const mode = modeHeader?.startsWith('N') ? 'net' : 'gross';
  return parseWeightFields({
    weightField,
    unitField,
    isStable: status === 'ST',
    mode: modeHeader === undefined ? null : mode,
  });
}

/** The "ST,GS" continuous output. Its commands differ by maker, so none is sent. */
export const stGs: ScaleProtocol = { parseFrame, commands: null };
