import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { confirmAction } from '@/store/dialog';

import { discardWeighing } from './discard-weighing';

/** Returns a function that asks, then discards the weighing. */
export function useDiscardWeighing(): (weighing: Weighing) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useServices();
  const { mutate: deleteWeighing } = useDatabaseMutation(
    ['weighings'],
    (database, weighingId: string) => discardWeighing(database, files, weighingId),
  );

  return async (weighing) => {
    const isConfirmed = await confirmAction({
      title: t('weighing.discard.title'),
      message: t('weighing.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) deleteWeighing(weighing.id);
  };
}
