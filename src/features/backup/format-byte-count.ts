import { formatNumber } from '@/domain/format-number';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/i18n/translate';

import { BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE } from './backup-limits';

const MIN_DISPLAYED_SIZE = 0.1;

export function formatByteCount(byteCount: number, language: Language): string {
  const isGigabytes = byteCount >= BYTES_PER_GIGABYTE;
  const value = byteCount / (isGigabytes ? BYTES_PER_GIGABYTE : BYTES_PER_MEGABYTE);
  const options = { fractionDigits: 1, hasTrailingZeros: false };
  const size = formatNumber(Math.max(value, MIN_DISPLAYED_SIZE), language, options);
  return getTranslator(language)(isGigabytes ? 'backup.gigabytes' : 'backup.megabytes', { size });
}
