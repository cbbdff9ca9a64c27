import catalogue from '@/db/predefined-templates.json';

import { fr } from './fr';

/** Returns each string of `tree` under its dotted path. */
function listTexts(tree, path = ''): [string, string][] {
  if (typeof tree === 'string') return [[path, tree]];
  return Object.entries(tree ?? {}).flatMap(([key, value]) => listTexts(value, `${path}.${key}`));
}

const BREAKING_FRENCH_SPACE = /[^\u00A0\u202F][:;?!»](\s|$)|«[^\u00A0\u202F]/;

it('keeps French punctuation on the line of its word', () => {
  const catalogueTexts = listTexts(catalogue).filter(([path]) => path.endsWith('.fr'));
  const texts = [...listTexts(fr), ...catalogueTexts];
  expect(texts.filter(([, text]) => BREAKING_FRENCH_SPACE.test(text))).toEqual([]);
});
