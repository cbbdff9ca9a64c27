import { endOfYear } from 'date-fns/endOfYear';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';

import type { DateRange } from '@/db/repositories/report-list';
import type { Language } from '@/domain/language';
import { formatDate } from '@/i18n/format-date';
import { getTranslator } from '@/i18n/translate';

export const DATE_PRESETS = ['last30Days', 'thisYear', 'lastYear'] as const;

export function getPresetRange(preset: (typeof DATE_PRESETS)[number], now: number): DateRange {
  if (preset === 'last30Days') return { from: subDays(now, 29).getTime(), to: now };
  const day = preset === 'thisYear' ? now : subYears(now, 1);
  return { from: startOfYear(day).getTime(), to: endOfYear(day).getTime() };
}

/** Returns null when both ends are open. A whole calendar year is its number. */
export function describeDateRange({ from, to }: DateRange, language: Language): string | null {
  const t = getTranslator(language);
  const formatDay = (day: number): string => formatDate(day, 'shortDate', language);
  if (from === null) return to === null ? null : t('history.dates.until', { date: formatDay(to) });
  if (to === null) return t('history.dates.since', { date: formatDay(from) });

  if (isSameDay(from, to)) return formatDay(from);
  if (isSameDay(from, startOfYear(to)) && isSameDay(to, endOfYear(to))) {
    return String(new Date(to).getFullYear());
  }
  const fromText = isSameYear(from, to) ? formatDate(from, 'dayMonth', language) : formatDay(from);
  return `${fromText} – ${formatDay(to)}`;
}
