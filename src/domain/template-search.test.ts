import { buildTemplateIndex, searchTemplates } from './template-search';

const brands = [
  { id: 'vans', name: "Van's Aircraft", isPredefined: true },
  { id: 'piper', name: 'Piper', isPredefined: true },
  { id: 'tusas', name: 'TUSAŞ', isPredefined: false },
  { id: 'evektor', name: 'évektor', isPredefined: false },
];
const templates = [
  { brandId: 'vans', model: 'RV-10', isHidden: false },
  { brandId: 'vans', model: 'RV-7', isHidden: false },
  { brandId: 'piper', model: 'PA-28', isHidden: false },
  { brandId: 'piper', model: { en: 'Cub (floats)', fr: 'Cub (flotteurs)' }, isHidden: true },
  { brandId: 'tusas', model: 'Hürkuş Işık', isHidden: false },
];

function listMatches(query, visibility = 'visible') {
  return searchTemplates(buildTemplateIndex(brands, templates, 'fr'), query, visibility).map(
    (group) => `${group.brand.name}: ${group.templates.map(({ name }) => name).join(', ')}`,
  );
}

test("brands and models are in natural order, with a user's empty brand", () => {
  expect(listMatches('')).toEqual([
    'évektor: ',
    'Piper: PA-28',
    'TUSAŞ: Hürkuş Işık',
    "Van's Aircraft: RV-7, RV-10",
  ]);
});

test.each([
  ['HURKUS isik', 'TUSAŞ: Hürkuş Işık'],
  ['PİPER', 'Piper: PA-28'],
  ['pa28', 'Piper: PA-28'],
  ['pa 28', 'Piper: PA-28'],
  [' 7  van’s ', "Van's Aircraft: RV-7"],
])('%j finds %s', (query, expectedGroup) => {
  expect(listMatches(query)).toEqual([expectedGroup]);
});

test.each(['%', '_', '*', 'piper rv'])('%j finds nothing', (query) => {
  expect(listMatches(query)).toEqual([]);
});

test("hidden templates are searched apart, in the user's language", () => {
  expect(listMatches('flotteurs')).toEqual([]);
  expect(listMatches('flotteurs', 'hidden')).toEqual(['Piper: Cub (flotteurs)']);
});
