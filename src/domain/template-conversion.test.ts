import fc from 'fast-check';

import { buildTemplate } from '../../dev/testing/weighing-builders';

import { FIGURE_NAMES } from './template';
import { convertTemplate } from './template-conversion';
import { getOtherUnitSystem, UNIT_SYSTEMS } from './units';

test('each figure converts by its own quantity, and a blank stays blank', () => {
  const template = buildTemplate(
    { lemac: 254, maxTakeoffWeight: 1000, usableFuelVolume: 37.85411784 },
    [-25.4, 0, null],
  );
  expect(convertTemplate(template, 'imperial')).toMatchObject({
    unitSystem: 'imperial',
    lemac: 10,
    macLength: null,
    maxTakeoffWeight: 2204.62,
    usableFuelVolume: 10,
    points: [{ arm: -1 }, { arm: 0 }, { arm: null }],
  });
});

test('converting and converting back gives the typed figures exactly', () => {
  const typedFigure = fc.integer({ min: -1e8, max: 1e8 }).map((integer) => integer / 1000);
  fc.assert(
    fc.property(typedFigure, fc.constantFrom(...UNIT_SYSTEMS), (figure, unitSystem) => {
      const figures = Object.fromEntries(FIGURE_NAMES.map((name) => [name, figure]));
      const template = buildTemplate({ ...figures, unitSystem }, [figure, figure, figure]);
      const converted = convertTemplate(template, getOtherUnitSystem(unitSystem));
      expect(convertTemplate(converted, unitSystem)).toEqual(template);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
