import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui';
import { getCountParameters } from '@/i18n/count-parameters';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

interface MonthHeaderProps {
  startTime: number;
  reportCount: number;
}

export function MonthHeader({ startTime, reportCount }: MonthHeaderProps): ReactElement {
  const { t, language } = useTranslation();

  return (
    <SectionHeader
      label={formatDate(startTime, 'monthYear', language)}
      trailingText={t('history.reportCount', getCountParameters(reportCount, language))}
    />
  );
}
