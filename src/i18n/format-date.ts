import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { tr } from 'date-fns/locale/tr';

import type { Language } from '@/domain/language';

const DATE_LOCALES = { en: enGB, fr, tr };

// Months are always spelled out: 01/02 is ambiguous between regions.
const DATE_PATTERNS = {
  time: 'HH:mm',
  dayMonth: 'd MMM',
  shortDate: 'd MMM yyyy',
  longDate: 'd MMMM yyyy',
  shortDateTime: 'd MMM yyyy, HH:mm',
  longDateTime: 'd MMMM yyyy, HH:mm',
  monthYear: 'LLLL yyyy',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: Date | number, style: DateStyle, language: Language): string {
  return format(date, DATE_PATTERNS[style], { locale: DATE_LOCALES[language] });
}

export function formatTimeAgo(date: number, now: number, language: Language): string {
  return formatDistanceStrict(date, now, { addSuffix: true, locale: DATE_LOCALES[language] });
}
