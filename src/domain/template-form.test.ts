import { buildTemplate } from '../../dev/testing/weighing-builders';

import { FIGURE_NAMES } from './template';
import { buildUserTemplate, createFormValues } from './template-form';

const noseLabel = { en: 'Nose wheel', fr: 'Roue avant', tr: 'Burun tekeri' };
const predefined = buildTemplate({
  key: 'testcraft-t-100',
  isPredefined: true,
  isHidden: true,
  armBasis: 'published',
  datumNote: { en: 'Firewall.', fr: 'Cloison pare-feu.', tr: 'Yangın duvarı.' },
  sources: [{ title: 'Flight manual', url: null, sourceType: 'primary' }],
});
const [nose, left, right] = createFormValues(predefined, 'fr').points;

function buildCopy(changes = {}, original = predefined, templateId = 'copy') {
  return buildUserTemplate(
    { ...createFormValues(original, 'fr'), ...changes },
    {
      templateId,
      original,
      storedUnitSystem: original.unitSystem,
      language: 'fr',
      standardLabels: [noseLabel],
      createId: () => 'point',
      now: 5,
    },
  );
}

test("a duplicate is the user's own visible template", () => {
  expect(buildCopy()).toMatchObject({
    id: 'copy',
    key: null,
    isPredefined: false,
    isHidden: false,
    createdAt: 5,
  });
});

test('an edit keeps the creation time and the hidden state', () => {
  const original = buildTemplate({ isHidden: true, createdAt: 1 });
  expect(buildCopy({}, original, original.id)).toMatchObject({
    isHidden: true,
    createdAt: 1,
    updatedAt: 5,
  });
});

test('text left as it was keeps its translations, and changed text is stored as typed', () => {
  expect(buildCopy().datumNote).toEqual(predefined.datumNote);
  expect(buildCopy({ datumNote: 'Cône' }).datumNote).toBe('Cône');
});

test('a standard point label is stored in every language', () => {
  const { points } = buildCopy({ points: [{ ...nose, label: 'Roue avant' }, left] });
  expect(points[0].label).toEqual(noseLabel);
});

test.each([
  ['the name', { model: 'Club aircraft' }],
  ['the unit system', { unitSystem: 'imperial' }],
  ['the order of the points', { points: [right, left, nose] }],
  ['a label', { points: [{ ...nose, label: 'Front' }, left, right] }],
])('changing %s keeps the citation', (_title, changes) => {
  expect(buildCopy(changes)).toMatchObject({ sources: predefined.sources, armBasis: 'published' });
});

test.each([
  ['an arm', { points: [{ ...nose, arm: 100.001 }, left, right] }],
  ['a position', { points: [{ ...nose, position: 'other' }, left, right] }],
  ['the number of points', { points: [nose, left] }],
  ['the datum', { datumNote: 'Cône' }],
  ['the kind of limits', { limitBasis: 'flight' }],
  ...FIGURE_NAMES.map((name) => [name, { [name]: 1 }]),
])('changing %s removes the citation', (_title, changes) => {
  expect(buildCopy(changes)).toMatchObject({ sources: [], armBasis: null });
});

test('a later edit of a figure removes the citation that a duplicate kept', () => {
  expect(buildCopy({ lemac: 700 }, buildCopy()).sources).toEqual([]);
});
