import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/ui';
import type { SavedReport } from '@/domain/report';
import { getAircraftName } from '@/domain/template';
import { joinDetails } from '@/domain/text';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

export function ReportIdentity({ savedReport }: { savedReport: SavedReport }): ReactElement {
  const { t, language } = useTranslation();
  const { number, printedDetails } = savedReport.report;
  const date = formatDate(parseISO(printedDetails.performedAtLocal), 'shortDate', language);
  return (
    <RowGroup>
      <Row
        icon="airplane-outline"
        title={getAircraftName(savedReport.weighing.templateSnapshot, language)}
        subtitle={joinDetails(t('pdf.number', { number }), date)}
      />
    </RowGroup>
  );
}
