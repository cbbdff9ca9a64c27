import type { UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage, showToast } from '@/components/ui';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { saveReport, WeighingChangedError } from './save-report';

/** `mutate(weighingId)` saves a captured weighing and yields the report's id. A failure is a toast. */
export function useSaveReport(): UseMutationResult<string, Error, string> {
  const { t } = useTranslation();
  const services = useServices();

  function showSaveError(error: Error): void {
    const isChanged = error instanceof WeighingChangedError;
    showToast(isChanged ? t('reports.weighingChanged') : getErrorMessage(error, t), 'danger');
  }

  return useDatabaseMutation(
    ['reports', 'weighings'],
    (database, weighingId: string) =>
      saveReport({ database, services, settings: useSettings.getState() }, weighingId),
    { onError: showSaveError },
  );
}
