import { buildCapturedWeighing, buildTemplate } from '../../dev/testing/weighing-builders';
import { calculateResultChange } from './supersession';

const result = { kind: 'emptyWeight', totalWeight: 1004, cgLength: 1020 };

function buildPrevious(template, overrides = {}) {
  return {
    weighing: buildCapturedWeighing(template),
    result: { ...result, totalWeight: 1000, cgLength: 1016, ...overrides },
  };
}

test('subtracts the previous result', () => {
  expect(calculateResultChange(result, buildTemplate(), buildPrevious(buildTemplate()))).toEqual({
    weight: 4,
    cgLength: 4,
  });
});

test('converts a previous result in other units', () => {
  const previous = buildPrevious(buildTemplate({ unitSystem: 'imperial' }), {
    totalWeight: 2204.62,
    cgLength: 40,
  });
  expect(calculateResultChange(result, buildTemplate(), previous)).toEqual({
    weight: expect.closeTo(4, 9),
    cgLength: expect.closeTo(4, 9),
  });
});

test('recognises a predefined datum in any of its languages', () => {
  const predefined = buildTemplate({
    datumNote: { en: 'Firewall', fr: 'Cloison pare-feu', tr: 'Yangın duvarı' },
  });
  const copy = buildTemplate({ datumNote: 'cloison pare-feu' });
  expect(calculateResultChange(result, copy, buildPrevious(predefined))).not.toBeNull();
});

test('gives no change across datums', () => {
  expect(
    calculateResultChange(
      result,
      buildTemplate({ datumNote: 'Firewall' }),
      buildPrevious(buildTemplate()),
    ),
  ).toBeNull();
});

test('gives no change between two templates that describe no datum', () => {
  const previous = buildPrevious(buildTemplate({ datumNote: '' }));
  expect(calculateResultChange(result, buildTemplate({ datumNote: '' }), previous)).toBeNull();
});

test('gives no change across kinds of result', () => {
  expect(
    calculateResultChange(
      result,
      buildTemplate(),
      buildPrevious(buildTemplate(), { kind: 'asWeighed' }),
    ),
  ).toBeNull();
});
