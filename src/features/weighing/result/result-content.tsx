import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ResultSummary } from '@/components/result-summary';
import { Notice, Row, RowGroup, Section } from '@/components/ui';
import { findPreviousReport } from '@/db/repositories/reports';
import { useDatabaseQuery } from '@/db/use-database-query';
import { useUpdateWeighing } from '@/db/use-weighing';
import { resolveText } from '@/domain/language';
import type { Result } from '@/domain/report';
import { buildReportModel } from '@/domain/report-model';
import { calculateResultChange } from '@/domain/supersession';
import type { Weighing } from '@/domain/weighing';
import { reopenWeighing } from '@/domain/weighing-transitions';
import { PhotoSection } from '@/features/photos/components/photo-section';
import { useTranslation } from '@/i18n/use-translation';

import { FluidNotices } from '../corrections/fluid-notices';
import { useConfirmRecapture } from '../use-confirm-recapture';
import { useWeighingFormat } from '../use-weighing-format';
import { getCorrectionsRoute, getStepRoute } from '../weighing-routes';
import { BalanceTable } from './balance-table';
import { ReportSection } from './report-section';

interface ResultContentProps {
  weighing: Weighing;
  result: Result;
}

export function ResultContent({ weighing, result }: ResultContentProps): ReactElement {
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const confirmRecapture = useConfirmRecapture(weighing.id);
  const { registration, performedAt, templateSnapshot: template, corrections } = weighing;
  const previousReport = useDatabaseQuery(
    ['reports', 'previous', registration, performedAt],
    (database) => findPreviousReport(database, { registration, performedAt }),
  );
  const superseded = weighing.supersedesPrevious ? previousReport : null;
  const model = buildReportModel(weighing, result, format);
  const isOutsideFlightRange = model.limitBasis === 'flight' && model.margin?.side === 'outside';

  async function recaptureReadings(): Promise<void> {
    if (!(await confirmRecapture())) return;
    router.dismissTo(getStepRoute(weighing.id, 'live'));
    updateWeighing(reopenWeighing);
  }

  return (
    <>
      <ResultSummary
        weighing={weighing}
        result={result}
        change={superseded && calculateResultChange(result, template, superseded)}
        format={format}
      />
      {isOutsideFlightRange && (
        <Notice
          tone="neutral"
          message={`${t('balance.loadingCheck')} ${resolveText(template.limitNote, language)}`}
        />
      )}
      <FluidNotices weighing={weighing} />
      <Section
        label={t('weighing.result.readings')}
        action={{ label: t('weighing.result.recapture'), onPress: recaptureReadings }}
        footnote={model.hasManualValues ? t('balance.manualValues') : undefined}
      >
        <BalanceTable model={model} />
      </Section>
      <RowGroup>
        <Row
          icon="water-outline"
          title={t('corrections.title')}
          subtitle={
            corrections.length > 0
              ? t('corrections.count', { count: corrections.length })
              : t('corrections.summary')
          }
          onPress={() => router.push(getCorrectionsRoute(weighing.id))}
        />
      </RowGroup>
      <PhotoSection weighing={weighing} />
      <ReportSection weighing={weighing} previousReport={previousReport} />
    </>
  );
}
