import { NUMBER_SEPARATORS, type Language } from '@/domain/language';

const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Text that a spreadsheet would rewrite as a number: "0042", "1E5", "50%". */
const NUMBER_PATTERN = /^[\s($€£]*[.,]?\d[\d\s.,]*(e[+-]?\d+)?[%)$€£]?\s*$/i;
/** Text that it would rewrite as a date or a time: "12-05", but not the serial "28-7916123". */
const DATE_PATTERN = /^\s*\d{1,4}([-/:]\d{1,4})+\s*$/;
/** A spreadsheet shows such an integer exactly as it is written. */
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/**
 * Keeps a user's text as text with a leading apostrophe. papaparse's `escapeFormulae` is not used,
 * because it applies to every cell and would turn negative figures into text.
 */
export function toTextCell(text: string): string {
  if (PLAIN_INTEGER_PATTERN.test(text)) return text;
  const patterns = [FORMULA_PATTERN, NUMBER_PATTERN, DATE_PATTERN];
  return patterns.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

/** The digits of a formatted figure, without the grouping and U+2212 that spreadsheets misread. */
export function toNumberCell(formattedNumber: string, language: Language): string {
  return formattedNumber.replaceAll(NUMBER_SEPARATORS[language].group, '').replace('−', '-');
}
