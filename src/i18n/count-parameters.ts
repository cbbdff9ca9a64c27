import { formatNumber } from '@/domain/format-number';
import type { Language } from '@/domain/language';

/** The parameters of a plural message: `count` selects its form and `number` is printed. */
export function getCountParameters(
  count: number,
  language: Language,
): { count: number; number: string } {
  return { count, number: formatNumber(count, language, { fractionDigits: 0 }) };
}
