import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup, Section, SwitchRow } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import type { SavedReport } from '@/domain/report';
import { getAircraftName } from '@/domain/template';
import { joinDetails } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { useSettings } from '@/store/settings';

import { getStepRoute } from '../weighing-routes';

interface ReportSectionProps {
  weighing: Weighing;
  previousReport: SavedReport | null;
}

/** What the report will say besides its figures, each with a way to change it. */
export function ReportSection({ weighing, previousReport }: ReportSectionProps): ReactElement {
  const { t, language } = useTranslation();
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const signerName = useSettings((settings) => settings.signerName);
  const signerLicenceNumber = useSettings((settings) => settings.signerLicenceNumber);
  const signer = joinDetails(signerName, signerLicenceNumber);

  return (
    <Section label={t('reports.title')}>
      <RowGroup>
        <Row
          icon="airplane-outline"
          title={t('weighing.details.title')}
          subtitle={joinDetails(
            weighing.registration,
            getAircraftName(weighing.templateSnapshot, language),
            formatDate(weighing.performedAt, 'shortDateTime', language),
          )}
          onPress={() => router.push(getStepRoute(weighing.id, 'details'))}
        />
        <Row
          icon="person-outline"
          title={t('pdf.weighedBy')}
          subtitle={signer || t('weighing.result.noSigner')}
          onPress={() => router.push('/settings/report')}
        />
        {previousReport && (
          <SwitchRow
            icon="swap-horizontal"
            title={t('reports.supersedes.title', { number: previousReport.report.number })}
            subtitle={formatDate(previousReport.weighing.performedAt, 'longDate', language)}
            value={weighing.supersedesPrevious}
            onChange={(supersedesPrevious) =>
              updateWeighing((stored) => ({ ...stored, supersedesPrevious }))
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
