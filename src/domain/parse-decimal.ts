import { NUMBER_SEPARATORS, type Language } from './language';

export type ParseDecimalResult =
  | { ok: true; value: number }
  | { ok: false; reason: 'empty' }
  | { ok: false; reason: 'invalid'; cause: 'character' | 'separator' | 'noDigits' | 'tooLarge' }
  /** `candidates` are the two readings, each as text that parses unambiguously. */
  | { ok: false; reason: 'ambiguous'; candidates: [string, string] };

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SIGN = /^[+\-−]/;
const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
// One repeated group separator, then optionally a different character as the decimal mark.
const GROUPED = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

export function parseDecimal(text: string, language: Language): ParseDecimalResult {
  const cleanText = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s/g, ' ').trim();
  if (cleanText === '') return { ok: false, reason: 'empty' };

  const sign = /^[-−]/.test(cleanText) ? '-' : '';
  const magnitude = cleanText.replace(SIGN, '').trimStart();
  if (/[^\d .,]/.test(magnitude)) return { ok: false, reason: 'invalid', cause: 'character' };
  if (!/\d/.test(magnitude)) return { ok: false, reason: 'invalid', cause: 'noDigits' };

  const ungrouped = UNGROUPED.exec(magnitude);
  if (ungrouped) {
    const [, integer = '', mark, fraction = ''] = ungrouped;
    const ownMark = NUMBER_SEPARATORS[language].decimal;
    const couldBeGrouping = integer.length <= 3 && Number(integer) > 0 && fraction.length === 3;
    if (couldBeGrouping && mark !== ownMark) {
      const candidates: [string, string] = [
        `${sign}${integer}${fraction}`,
        `${sign}${integer}${ownMark}${fraction}`,
      ];
      return { ok: false, reason: 'ambiguous', candidates };
    }
    return buildResult(sign, integer, fraction);
  }

  const grouped = GROUPED.exec(magnitude);
  if (!grouped) return { ok: false, reason: 'invalid', cause: 'separator' };
  const [, groupedInteger = '', , fraction = ''] = grouped;
  return buildResult(sign, groupedInteger.replace(/\D/g, ''), fraction);
}

function buildResult(sign: string, integer: string, fraction: string): ParseDecimalResult {
  const value = Number(`${sign}0${integer}.${fraction}0`);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    return { ok: false, reason: 'invalid', cause: 'tooLarge' };
  }
  return { ok: true, value: value === 0 ? 0 : value };
}

/** A form holds a blank as null, and unparseable text as NaN. */
export function isFiniteNumber(value: number | null): value is number {
  return Number.isFinite(value);
}
