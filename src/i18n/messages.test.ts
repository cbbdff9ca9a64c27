import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { en } from './en';
import { fr } from './fr';
import { tr } from './tr';
import { getTranslator } from './translate';

const SOURCE_DIRECTORY = join(__dirname, '..');

/** `[key, text]` for every message; a plural message is represented by its `other` form. */
function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) => {
    const text = typeof value === 'string' ? value : value.one && value.other;
    return text ? [[prefix + name, text]] : listMessages(value, `${prefix}${name}.`);
  });
}

function listPlaceholders(messages) {
  return Object.fromEntries(
    listMessages(messages).map(([key, text]) => [key, (text.match(/%\{\w+\}/g) ?? []).sort()]),
  );
}

const KEY_LITERAL = /['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g;

/** One pattern for each key in the source; `${…}` in a template literal stands for one segment. */
function listKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => [
      ...readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').matchAll(KEY_LITERAL),
    ])
    .map(([, key]) => key.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.'))
    .map((pattern) => new RegExp(`^${pattern}$`));
}

test.each([
  ['French', fr],
  ['Turkish', tr],
])('%s messages take the parameters of the English ones', (_name, messages) => {
  expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
});

test('has no message that the source never uses', () => {
  const patterns = listKeyPatterns();
  const keys = listMessages(en).map(([key]) => key);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test.each([
  ['en', '0 corrections'],
  ['fr', '0 correction'],
])('pluralises 0 by the rule of %s', (language, expected) => {
  expect(getTranslator(language)('corrections.count', { count: 0 })).toBe(expected);
});

test('keeps French punctuation on the line of its word', () => {
  const breakingSpace = /[^\u00A0\u202F][:;?!»](\s|$)|«[^\u00A0\u202F]/;
  expect(listMessages(fr).filter(([, text]) => breakingSpace.test(text))).toEqual([]);
});
