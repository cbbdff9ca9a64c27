import { useDatabase } from '@/db/database-context';
import { findWeighing } from '@/db/repositories/weighings';
import type { WeighingUpdate } from '@/db/use-weighing';
import { hasCapturedScaleWeights, reopenWeighing } from '@/domain/weighing-transitions';
import { useTranslation } from '@/i18n/use-translation';
import { confirmAction, waitForModalDismissal } from '@/store/dialog';

/** Asks only if `update` would clear weights captured from the scales. False means cancelled. */
export function useConfirmRecapture(
  weighingId: string,
): (update?: WeighingUpdate) => Promise<boolean> {
  const { t } = useTranslation();
  const database = useDatabase();

  return async (update = reopenWeighing) => {
    const stored = findWeighing(database, weighingId);
    const isDestructive =
      stored !== null &&
      hasCapturedScaleWeights(stored) &&
      !hasCapturedScaleWeights(update(stored));
    if (!isDestructive) return true;

    // The change can come from a dialog that is still closing.
    await waitForModalDismissal();
    return confirmAction({
      title: t('weighing.result.recaptureTitle'),
      message: t('weighing.result.recaptureMessage'),
      confirmLabel: t('weighing.result.recapture'),
    });
  };
}
