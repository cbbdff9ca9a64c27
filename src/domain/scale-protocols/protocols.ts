import type { ScaleProtocolId } from '../scale';
import { mtSics } from './mt-sics';
import type { ScaleProtocol } from './scale-protocol';
import { sma } from './sma';
import { stGs } from './st-gs';

export const PROTOCOLS_BY_ID: Record<ScaleProtocolId, ScaleProtocol> = { sma, mtSics, stGs };
