import { navigateBack, showToast } from '@/components/ui';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { SavedReport } from '@/domain/report';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { confirmAction } from '@/store/dialog';
import { useSettings } from '@/store/settings';

import { deleteReport } from './delete-report';

interface ReportDeletion {
  /** Asks first, and leaves the screen afterwards. */
  requestDeletion(savedReport: SavedReport): Promise<void>;
  isDeleting: boolean;
}

export function useDeleteReport(): ReportDeletion {
  const { t } = useTranslation();
  const services = useServices();
  const deletion = useDatabaseMutation(
    ['reports', 'weighings', 'templates'],
    (database, id: string) =>
      deleteReport({ database, services, settings: useSettings.getState() }, id),
  );

  async function requestDeletion({ report }: SavedReport): Promise<void> {
    const { id, number } = report;
    const isConfirmed = await confirmAction({
      title: t('reports.delete.title', { number }),
      message: t('reports.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(id, {
      onSuccess: () => {
        navigateBack();
        showToast(t('reports.delete.done', { number }));
      },
    });
  }

  return { requestDeletion, isDeleting: deletion.isPending || deletion.isSuccess };
}
