import { useDatabase } from '@/db/database-context';
import { findArmsSourceRegistration } from '@/db/repositories/recent-aircraft';
import { useUpdateWeighing } from '@/db/use-weighing';
import { restoreTemplateArms } from '@/domain/arms';
import type { Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { chooseAction } from '@/store/dialog';

/**
 * Measured arms belong to one airframe, and only the user knows whether a changed registration is
 * the same one. The returned function resolves with true when the arms stay as they are.
 */
export function useConfirmReusedArms(
  weighing: Weighing,
): (registration: string) => Promise<boolean> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { mutateAsync: updateWeighing } = useUpdateWeighing(weighing.id);

  return async (registration) => {
    const source = findArmsSourceRegistration(database, { ...weighing, registration });
    if (source === null) return true;

    const action = await chooseAction({
      title: t('weighing.arms.reused.title', { registration: source }),
      actions: [
        { value: 'clear', icon: 'arrow-undo', label: t('weighing.arms.reused.clear') },
        { value: 'keep', icon: 'checkmark', label: t('weighing.arms.reused.keep') },
      ],
    });
    if (action === 'clear') await updateWeighing(restoreTemplateArms);
    return action === 'keep';
  };
}
