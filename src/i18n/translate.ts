import { I18n } from 'i18n-js';

import type { Language } from '@/domain/language';

import { en, type Messages } from './en';
import { fr } from './fr';
import { tr } from './tr';

/** A message is a string, or `{ one, other }` selected by the `count` parameter. */
type Message = string | { one: string; other: string };

type MessagePaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message
    ? Key
    : `${Key}.${MessagePaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = MessagePaths<Messages>;
export type MessageParameters = Record<string, string | number>;
export type Translate = (key: MessageKey, parameters?: MessageParameters) => string;

const i18n = new I18n({ en, fr, tr });
// French uses the singular for 0 as well as 1.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

function createTranslator(locale: Language): Translate {
  return (key, parameters) => i18n.t(key, { ...parameters, locale });
}

const TRANSLATORS: Record<Language, Translate> = {
  en: createTranslator('en'),
  fr: createTranslator('fr'),
  tr: createTranslator('tr'),
};

export function getTranslator(language: Language): Translate {
  return TRANSLATORS[language];
}
