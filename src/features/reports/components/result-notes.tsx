import type { ReactElement } from 'react';

import { Badge, Notice, Text } from '@/components/ui';
import type { SavedReport } from '@/domain/report';
import { hasManualValues } from '@/domain/weighing-transitions';
import { useTranslation } from '@/i18n/use-translation';

import { listResultWarnings, needsLoadingCheck } from '../result-warnings';

/** What the PDF prints to qualify the key figures. */
export function ResultNotes({ savedReport }: { savedReport: SavedReport }): ReactElement {
  const { t } = useTranslation();
  const warnings = listResultWarnings(savedReport, t);
  return (
    <>
      {hasManualValues(savedReport.weighing) && (
        <Badge icon="create-outline" label={t('balance.manualValues')} />
      )}
      {needsLoadingCheck(savedReport) && (
        <Text variant="secondary" tone="tertiary">
          {t('balance.loadingCheck')}
        </Text>
      )}
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n')} />}
    </>
  );
}
