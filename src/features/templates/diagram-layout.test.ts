import { buildTemplate } from '../../../dev/testing/weighing-builders';

import { getTranslator } from '@/i18n/translate';

import { buildDiagramLayout } from './diagram-layout';

const WIDTH = 324;

function buildLayout(figures, arms, displayUnitSystem = 'metric') {
  const format = { language: 'en', decimals: 1, storedUnitSystem: 'metric', displayUnitSystem };
  return buildDiagramLayout(buildTemplate(figures, arms), WIDTH, format, getTranslator('en'));
}

const listTexts = (labels) => labels.map(({ lines }) => lines.join(' '));

test('the datum, points, chord and limits share one scale', () => {
  const figures = { lemac: 500, macLength: 1500, fwdLimit: 800, aftLimit: 900 };
  const { datumX, pointLabels, chord, limitRange } = buildLayout(figures, [-1000, 1000, 1000]);
  expect(pointLabels.map(({ x }) => x - datumX)).toEqual([-100, 100]);
  expect([chord.left - datumX, chord.width]).toEqual([50, 150]);
  expect(limitRange.left - datumX).toBeCloseTo(80);
  expect(limitRange.width).toBeCloseTo(10);
});

test('points at one arm share a label, in the display units', () => {
  expect(listTexts(buildLayout({}, [-254, 254, 254], 'imperial').pointLabels)).toEqual([
    '−10.00 Nose',
    '10.00 Left, Right',
  ]);
});

test('close points show their arm alone, in separate rows', () => {
  expect(buildLayout({}, [100, 1000, 1010]).pointLabels).toMatchObject([
    { lines: ['100'], rowIndex: 0 },
    { lines: ['1,000'], rowIndex: 0 },
    { lines: ['1,010'], rowIndex: 1 },
  ]);
});

test('blank and unparseable figures are left out', () => {
  const layout = buildLayout({ lemac: 700, macLength: NaN, fwdLimit: NaN }, [null, NaN, null]);
  expect(layout).toMatchObject({ isEmpty: true, chord: null, limitXs: [], pointLabels: [] });
});

test('reversed limits are named one by one and drawn with no range', () => {
  const layout = buildLayout({ fwdLimit: 900, aftLimit: 800 });
  expect(listTexts(layout.upperLabels)).toEqual(['Datum', 'Fwd 900', 'Aft 800']);
  expect(layout.limitRange).toBeNull();
});

test('a chord too short for its name is named above', () => {
  expect(listTexts(buildLayout({ lemac: 500, macLength: 20 }).upperLabels)).toContain('MAC');
});
