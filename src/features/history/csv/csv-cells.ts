import { NUMBER_SEPARATORS, type Language } from '@/domain/language';

const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Text that a spreadsheet would rewrite as a number, a date or a time: "0042", "12-05", "1E5". */
const NUMBER_LIKE_PATTERN = /^[\s($€£]*[.,]?\d[\d\s.,:/-]*(e[+-]?\d+)?[\s%)$€£]*$/i;
/** A spreadsheet shows such an integer exactly as it is written. */
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/**
 * Keeps a user's text as text with a leading apostrophe. papaparse's `escapeFormulae` is not used,
 * because it applies to every cell and would turn negative figures into text.
 */
export function toTextCell(text: string): string {
  const isNumberLike = NUMBER_LIKE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
  return isNumberLike || FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The digits of a formatted figure, without the grouping and U+2212 that spreadsheets misread. */
export function toNumberCell(formattedNumber: string, language: Language): string {
  return formattedNumber.replaceAll(NUMBER_SEPARATORS[language].group, '').replace('−', '-');
}
