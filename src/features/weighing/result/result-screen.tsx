import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ButtonRow, EmptyState, playHaptic } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { hasCompleteDetails } from '@/domain/weighing-details';
import { calculateResult } from '@/domain/weighing-result';
import { beginEditing } from '@/domain/weighing-transitions';
import { getReportRoute } from '@/features/reports/report-routes';
import { useSaveReport } from '@/features/reports/use-save-report';
import { useTranslation } from '@/i18n/use-translation';

import { StepScreen } from '../components/step-screen';
import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { getCorrectionsRoute, getResumeRoute, getStepRoute } from '../weighing-routes';
import { ResultContent } from './result-content';

export function ResultScreen(): ReactElement {
  return <WeighingLoader content={WeighingResult} />;
}

function WeighingResult({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: updateWeighing } = useUpdateWeighing(weighing.id);
  const { mutateAsync: saveReport, isPending: isSaving } = useSaveReport();
  // Edit values changes the step, which leads to its screen.
  if (weighing.step !== 'result') return <Redirect href={getResumeRoute(weighing)} />;

  const result = hasCompleteDetails(weighing) ? calculateResult(weighing) : null;

  async function saveAndOpenReport(): Promise<void> {
    const reportId = await saveReport(weighing.id);
    playHaptic('success');
    if (router.canDismiss()) router.dismissAll();
    router.push(getReportRoute(reportId));
  }

  return (
    <StepScreen
      weighing={weighing}
      step="result"
      title={t('weighing.result.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('weighing.result.editValues')}
            isDisabled={isSaving || !hasCompleteDetails(weighing)}
            onPress={() => updateWeighing(beginEditing)}
          />
          <Button
            label={t('weighing.result.saveReport')}
            isLoading={isSaving}
            isDisabled={result === null}
            onPress={saveAndOpenReport}
          />
        </ButtonRow>
      }
    >
      {result ? (
        <ResultContent weighing={weighing} result={result} />
      ) : (
        <MissingResult weighing={weighing} />
      )}
    </StepScreen>
  );
}

/** The details or the readings were changed after Capture, and no longer give a result. */
function MissingResult({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const cause = hasCompleteDetails(weighing)
    ? {
        title: t('corrections.errors.totalLeavesNoWeight'),
        label: t('corrections.title'),
        route: getCorrectionsRoute(weighing.id),
      }
    : {
        title: t('weighing.result.incompleteDetails'),
        label: t('weighing.details.title'),
        route: getStepRoute(weighing.id, 'details'),
      };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={cause.title}
      action={{ label: cause.label, onPress: () => router.push(cause.route) }}
    />
  );
}
