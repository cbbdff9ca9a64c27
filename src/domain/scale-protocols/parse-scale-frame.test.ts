import fc from 'fast-check';

import { INDICATORS } from '../../../dev/simulator/indicators';
import publishedFrames from '../../../dev/testing/fixtures/scale-frames.json';
import { SCALE_PROTOCOLS } from '../scale';
import { convertScaleWeight } from '../units';
import { parseScaleFrame } from './parse-scale-frame';
import { PROTOCOLS_BY_ID } from './protocols';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

const stripTerminators = (frame) => frame.replace(/[\r\n]/g, '');

const encodedFrames = fc
  .record({
    protocol: fc.constantFrom(...SCALE_PROTOCOLS),
    weight: fc.integer({ min: -9999, max: 99999 }),
    unit: fc.constantFrom('kg', 'lb', 'g', 't'),
    isStable: fc.boolean(),
    isNet: fc.boolean(),
  })
  .map(({ protocol, ...fields }) => {
    const weight = fields.weight / { kg: 10, lb: 10, g: 1, t: 10000 }[fields.unit];
    const frame = INDICATORS[protocol].encodeFrame({ ...fields, weight, range: 'normal' });
    return { ...fields, protocol, weight, line: stripTerminators(frame) };
  });

const validLines = fc.oneof(
  encodedFrames.map(({ line }) => line),
  fc.constantFrom(...publishedFrames.map(({ frame }) => stripTerminators(frame))),
);

test.each(publishedFrames)('decodes the $protocol frame $frame', ({ frame, expected }) => {
  expect(parseScaleFrame(stripTerminators(frame))).toEqual(expected);
});

test.each([
  ['OL,GS,-    .  kg', { status: 'underload' }],
  ['OL,-999999.9  g', { status: 'underload' }],
  ['OL,GS,--------,kg', { status: 'overload' }],
  ['ST,N ,+00412.5lb', { weight: 412.5, unit: 'lb', mode: 'net' }],
  ['ST,GS,-  12.5 kg', { weight: -12.5 }],
  ['ST,GS,   412,5,kg', { weight: 412.5 }],
  ['ST,GS,1,,-00013.5 kg', { weight: -13.5 }],
  ['US,NT,\u0001\u0085,   13.50 lb', { weight: 13.5, isStable: false, mode: 'net' }],
  ['ST,GS,-0000.00kg', { weight: 0 }],
  [' 1n      1.2500t  ', { weight: 1.25, unit: 't', mode: 'net' }],
  ['O1G  ----------kg ', { status: 'overload' }],
  ['S S    4875.2  lb', { weight: 4875.2, unit: 'lb' }],
])('decodes %j from the field tables', (line, expected) => {
  expect(parseScaleFrame(line)).toMatchObject(expected);
});

test.each([
  '',
  'ST,GS,+00412.5',
  'ST,GS,+00412.5oz',
  'ST,GS,+1,412.5kg',
  'ST,GS,+004 12.5kg',
  'ST,GS,+       kg',
  'ST,GS,+001e3kg',
  'ST,GS,+004ST,GS,+00412.5kg',
  'QT,+00000012 PC',
  'ST,TL,+00412.5kg',
  ' ST,GS,+00412.5kg',
  'S S     100.00 mg',
  'S S     1.0.00 g',
  'Z A',
  '1G       412.5kg ',
  'T1G       412.5kg ',
])('%j is not a weight', (line) => {
  expect(parseScaleFrame(line)).toEqual({ status: 'error' });
});

test.each([
  ['S S      250.0 kg', 250],
  ['S S     250000 g', 250],
  ['ST,GS,+000.250 t', 250],
  [' 1G     551.155lb ', 250],
])('%j is 250 kg in a metric template and 551.155 lb in an imperial one', (line, kilograms) => {
  const frame = parseScaleFrame(line);
  if (frame.status !== 'ok') throw new Error(`Expected a weight, got ${frame.status}`);
  expect(convertScaleWeight(frame.weight, frame.unit, 'metric')).toBeCloseTo(kilograms, 9);
  expect(convertScaleWeight(frame.weight, frame.unit, 'imperial')).toBeCloseTo(551.155, 9);
});

test('decodes any weight that an indicator encodes', () => {
  fc.assert(
    fc.property(encodedFrames, ({ protocol, line, weight, unit, isStable, isNet }) => {
      const flaggedMode = isNet ? 'net' : 'gross';
      const mode = protocol === 'mtSics' ? null : flaggedMode;
      expect(parseScaleFrame(line)).toEqual({ status: 'ok', weight, unit, isStable, mode });
    }),
    PROPERTY_OPTIONS,
  );
});

test('no parser throws, and every weight is finite', () => {
  const noise = fc.string({ unit: 'binary', maxLength: 40 });
  const corruptedLines = fc
    .tuple(validLines, fc.nat(20), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(([line, index, count, text]) => line.slice(0, index) + text + line.slice(index + count));
  fc.assert(
    fc.property(fc.oneof(noise, corruptedLines), (line) => {
      for (const { commands } of Object.values(PROTOCOLS_BY_ID)) {
        commands?.parseZeroReply(line);
        commands?.parseSerialNumberReply(line);
      }
      const frame = parseScaleFrame(line);
      expect(frame.status !== 'ok' || Number.isFinite(frame.weight)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no frame that is truncated at either end gives a different weight', () => {
  fc.assert(
    fc.property(validLines, (line) => {
      const fragments = [...line].flatMap((_, index) => [line.slice(0, index), line.slice(index)]);
      for (const frame of fragments.map(parseScaleFrame)) {
        if (frame.status === 'ok') expect(frame).toEqual(parseScaleFrame(line));
      }
    }),
    PROPERTY_OPTIONS,
  );
});
