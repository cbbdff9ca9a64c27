import { runTransaction } from '@/db/database';
import { saveScale } from '@/db/repositories/scales';
import { updateWeighing } from '@/db/repositories/weighings';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { WeighingUpdate } from '@/db/use-weighing';
import { isScaleResponding } from '@/domain/live-scale';
import type { Scale } from '@/domain/scale';
import { proposeAssignments, recordAssignments } from '@/domain/scale-assignment';
import { getLiveScales } from '@/features/scales/live-scales';

import { useConfirmRecapture } from '../use-confirm-recapture';

export type ChangeAssignment = (update: WeighingUpdate) => Promise<void>;

/** Stores the proposed assignment with `update` applied, and remembers the scales that it uses. */
export function useChangeAssignment(
  weighingId: string,
  scales: readonly Scale[],
): ChangeAssignment {
  const confirmRecapture = useConfirmRecapture(weighingId);
  const { mutateAsync: storeAssignment } = useDatabaseMutation(
    ['weighings', 'scales'],
    (database, update: WeighingUpdate) =>
      runTransaction(database, (transaction) => {
        const weighing = updateWeighing(transaction, weighingId, (stored) =>
          update(proposeAssignments(stored, scales)),
        );
        const now = Date.now();
        for (const scale of recordAssignments(weighing, scales)) {
          const isSeen = isScaleResponding(getLiveScales()[scale.id]);
          saveScale(transaction, {
            ...scale,
            lastSeen: isSeen ? now : scale.lastSeen,
            updatedAt: now,
          });
        }
      }),
  );

  return async (update) => {
    if (await confirmRecapture(update)) await storeAssignment(update);
  };
}
