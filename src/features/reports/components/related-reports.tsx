import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice, Row, RowGroup, type Action } from '@/components/ui';
import type { RelatedReports, ReportLink } from '@/db/repositories/reports';
import type { Report } from '@/domain/report';
import { joinDetails } from '@/domain/text';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import { getReportRoute } from '../report-routes';

function openReport({ id }: ReportLink): void {
  router.push(getReportRoute(id));
}

export function RelatedReportNotices({
  relatedReports,
}: {
  relatedReports: RelatedReports;
}): ReactElement {
  const { t, language } = useTranslation();
  const { supersededBy, sameNumber } = relatedReports;
  const createAction = (link: ReportLink, name: string): Action => ({
    label: t('reports.open', { name, date: formatDate(link.performedAt, 'shortDate', language) }),
    onPress: () => openReport(link),
  });
  return (
    <>
      {supersededBy.map((link) => (
        <Notice
          key={link.id}
          tone="warning"
          title={t('reports.supersededBy.title', { number: link.number })}
          message={t('reports.supersededBy.message')}
          actions={[createAction(link, link.number)]}
        />
      ))}
      {sameNumber.map((link) => (
        <Notice
          key={link.id}
          title={t('reports.sameNumber.title')}
          message={t('reports.sameNumber.message')}
          actions={[createAction(link, link.registration)]}
        />
      ))}
    </>
  );
}

interface SupersededReportRowProps {
  report: Report;
  /** Null when the superseded report is no longer stored. */
  link: ReportLink | null;
}

export function SupersededReportRow({
  report,
  link,
}: SupersededReportRowProps): ReactElement | null {
  const { t, language } = useTranslation();
  const { superseded } = report.printedDetails;
  if (superseded === null) return null;

  const date = formatDate(parseISO(superseded.performedOn), 'shortDate', language);
  return (
    <RowGroup>
      <Row
        icon="time-outline"
        iconTone="neutral"
        title={t('reports.supersedes.title', { number: superseded.number })}
        subtitle={joinDetails(date, link === null && t('reports.supersedes.notStored'))}
        onPress={link ? () => openReport(link) : undefined}
      />
    </RowGroup>
  );
}
