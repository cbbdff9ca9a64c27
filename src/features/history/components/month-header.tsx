import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui';
import { formatNumber } from '@/domain/format-number';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

interface MonthHeaderProps {
  startTime: number;
  reportCount: number;
}

export function MonthHeader({ startTime, reportCount }: MonthHeaderProps): ReactElement {
  const { t, language } = useTranslation();
  const formattedCount = formatNumber(reportCount, language, { fractionDigits: 0 });
  return (
    <SectionHeader
      label={formatDate(startTime, 'monthYear', language)}
      trailingText={t('history.reportCount', { count: reportCount, formattedCount })}
    />
  );
}
