import { z } from 'zod';

export const MAX_LINE_LENGTH = 120;
export const MAX_MODEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

const ZERO_WIDTH_CHARACTERS = /[\u200B-\u200D\u2060\uFEFF]/g;

/** Removes zero-width characters and surplus whitespace from one-line text. */
export function normalizeLine(text: string): string {
  return text.replace(ZERO_WIDTH_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Folds case and accents in JavaScript, because SQLite's LIKE and NOCASE fold ASCII only. */
export function createSearchKey(text: string): string {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

/** The registration as it is stored and printed. */
export function normalizeRegistration(registration: string): string {
  return normalizeLine(registration).toUpperCase();
}

/** Identifies an aircraft: "f-gxyz", "F GXYZ" and "FGXYZ" have one key. */
export function createRegistrationKey(registration: string): string {
  return createSearchKey(registration).replace(/[\s\-\u2010-\u2015\u2212]/g, '');
}

/** Joins the parts that are present, for one line of details. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One normalized line. Messages are translation keys. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength, 'common.tooLong');
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createLineSchema(maxLength).min(1, 'common.required');
}

/** Keeps a short text, such as a date, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
