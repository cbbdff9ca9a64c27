import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { deleteUnfinishedWeighing, findWeighing } from '@/db/repositories/weighings';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { isWeighingBlank } from '@/domain/weighing-details';

/** Going back from a weighing with nothing typed leaves no unfinished weighing on Home. */
export function useDiscardBlankWeighing(weighingId: string): void {
  const navigation = useNavigation();
  const { mutate: discardIfBlank } = useDatabaseMutation(['weighings'], (database) => {
    const weighing = findWeighing(database, weighingId);
    if (weighing && isWeighingBlank(weighing)) deleteUnfinishedWeighing(database, weighingId);
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => discardIfBlank()),
    [navigation, discardIfBlank],
  );
}
