import { z } from 'zod';

export const LANGUAGES = ['en', 'fr', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  tr: 'Türkçe',
};

/** A user's text is a plain string. Predefined text carries every language. */
export const localizedTextSchema = z.union([z.string(), z.record(z.enum(LANGUAGES), z.string())]);
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export function resolveText(text: LocalizedText, language: Language): string {
  return typeof text === 'string' ? text : text[language];
}

export const NUMBER_SEPARATORS: Record<Language, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  fr: { decimal: ',', group: '\u00A0' },
  tr: { decimal: ',', group: '.' },
};
